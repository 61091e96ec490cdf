import {ABHA_RESEND_DELAY_SECONDS} from '@kushalam/domain/abha';
import {abhaRoutes, type AbhaIdentifier} from '@kushalam/domain/contract/abha';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAndroidBack} from '../../hooks/useAndroidBack';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useCountdown} from '../../hooks/useCountdown';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import ResendButton from '../auth/ResendButton';
import Button from '../Button';
import CodeField from '../CodeField';
import ErrorText from '../ErrorText';
import Text from '../Text';

export interface SentOtp {
  identifier: AbhaIdentifier;
  mobileEnding: string;
}

interface AbhaOtpFormProps {
  memberId: string;
  sentOtp: SentOtp;
  onCancel: () => void;
}

export default function AbhaOtpForm({
  memberId,
  sentOtp: {identifier, mobileEnding},
  onCancel,
}: AbhaOtpFormProps): ReactElement {
  const {t} = useTranslation();
  const params = {id: memberId};
  const delay = useCountdown(ABHA_RESEND_DELAY_SECONDS);
  const [resendError, setResendError] = useState<unknown>(null);
  const link = useApiMutation(abhaRoutes.linkAbha);
  const form = useSchemaForm(abhaRoutes.linkAbha.body, {
    defaultValues: {code: ''},
    onSubmit: body => link.mutateAsync({params, body}),
  });
  const resend = useApiMutation(abhaRoutes.requestAbhaOtp, {
    onSuccess: () => delay.start(ABHA_RESEND_DELAY_SECONDS),
    invalidates: [],
  });
  useAndroidBack(onCancel);

  function resendOtp(): void {
    setResendError(null);
    form.reset();
    form.clearSubmitError();
    resend
      .mutateAsync({params, body: identifier})
      .catch(delay.catchRateLimit)
      .catch(setResendError);
  }

  return (
    <>
      <Text variant="headline" headingLevel={2}>
        {t('abha.otpHeading')}
      </Text>
      <Text color="muted">{t('abha.otpMessage', {mobileEnding})}</Text>
      <CodeField
        control={form.control}
        name="code"
        label={t('auth.otp.label')}
        autoComplete="one-time-code"
        autoFocus
        onComplete={form.submit}
      />
      <ErrorText error={form.submitError ?? resendError} />
      <ResendButton
        delay={delay}
        isLoading={resend.isPending}
        onPress={resendOtp}
      />
      <Button
        label={t('abha.link')}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
      <Button
        variant="secondary"
        label={t('abha.startAgain')}
        onPress={onCancel}
      />
    </>
  );
}
