import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Countdown} from '../../hooks/useCountdown';
import {isRetryable} from '../../utils/apiError';
import Button from '../Button';
import Screen from '../Screen';
import type {SubmittableForm} from '../SubmitButton';
import Text from '../Text';

interface SignInFrameProps {
  form: SubmittableForm;
  cooldown: Countdown;
  heading: string;
  message: string;
  submitLabel: string;
  children: ReactNode;
}

/** The screen around one step of signing in. */
export default function SignInFrame({
  form,
  cooldown,
  heading,
  message,
  submitLabel,
  children,
}: SignInFrameProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen
      title={t('auth.phone.title')}
      footer={
        <Button
          label={
            isRetryable(form.submitError) ? t('common.retry') : submitLabel
          }
          isLoading={form.isSubmitting}
          disabled={cooldown.isRunning}
          onPress={form.submit}
        />
      }>
      <Text variant="headline" headingLevel={2}>
        {heading}
      </Text>
      <Text color="muted">{message}</Text>
      {children}
    </Screen>
  );
}
