import {formatPhone} from '@kushalam/domain/phone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import OperatorContact from '../../components/auth/OperatorContact';
import ResendButton from '../../components/auth/ResendButton';
import BirthDateField from '../../components/BirthDateField';
import Button from '../../components/Button';
import CodeField from '../../components/CodeField';
import CooldownCallout from '../../components/CooldownCallout';
import ErrorText from '../../components/ErrorText';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import {useOtpSignIn} from '../../hooks/useOtpSignIn';
import type {ScreenProps} from '../../navigation/routes';
import {isRetryable} from '../../utils/apiError';

export default function OtpScreen({route}: ScreenProps<'Otp'>): ReactElement {
  const {t} = useTranslation();
  const {phone} = route.params;
  const {form, isDobRequired, cooldown, resend} = useOtpSignIn(phone);

  return (
    <Screen
      title={t('auth.phone.title')}
      footer={
        <Button
          label={t(
            isRetryable(form.submitError) ? 'common.retry' : 'auth.otp.verify',
          )}
          isLoading={form.isSubmitting}
          disabled={cooldown.isRunning}
          onPress={form.submit}
        />
      }>
      <Text variant="headline" headingLevel={2}>
        {t('auth.otp.heading')}
      </Text>
      <Text color="muted">
        {t('auth.otp.message', {phone: formatPhone(phone)})}
      </Text>
      <CodeField
        control={form.control}
        name="code"
        label={t('auth.otp.label')}
        autoComplete="one-time-code"
        autoFocus
        readOnly={cooldown.isRunning}
        onComplete={form.submit}
      />
      {isDobRequired && (
        <BirthDateField
          control={form.control}
          name="dob"
          hint={t('auth.otp.dobHint')}
        />
      )}
      <ErrorText error={resend.error ?? form.submitError} />
      <CooldownCallout cooldown={cooldown} />
      {!cooldown.isRunning && (
        <ResendButton
          delay={resend.delay}
          isLoading={resend.isPending}
          onPress={resend.sendCode}
        />
      )}
      {isDobRequired && <OperatorContact />}
    </Screen>
  );
}
