import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Countdown} from '../../hooks/useCountdown';
import Button from '../Button';
import Text from '../Text';

interface ResendButtonProps {
  /** Shown in place of the button while it runs. */
  delay: Countdown;
  isLoading: boolean;
  onPress: () => void;
}

export default function ResendButton({
  delay,
  ...buttonProps
}: ResendButtonProps): ReactElement {
  const {t} = useTranslation();
  return delay.isRunning ? (
    <Text variant="small" color="muted">
      {t('auth.otp.resendIn', {time: delay.label})}
    </Text>
  ) : (
    <Button
      {...buttonProps}
      variant="link"
      icon="refresh"
      isCompact
      label={t('auth.otp.resend')}
    />
  );
}
