import {formatPhone} from '@kushalam/domain/phone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import OperatorContact from '../../components/auth/OperatorContact';
import ResendButton from '../../components/auth/ResendButton';
import SignInFrame from '../../components/auth/SignInFrame';
import BirthDateField from '../../components/BirthDateField';
import CodeField from '../../components/CodeField';
import CooldownCallout from '../../components/CooldownCallout';
import ErrorText from '../../components/ErrorText';
import {useOtpSignIn} from '../../hooks/useOtpSignIn';
import type {ScreenProps} from '../../navigation/routes';

export default function OtpScreen({route}: ScreenProps<'Otp'>): ReactElement {
  const {t} = useTranslation();
  const {phone} = route.params;
  const {form, isDobRequired, cooldown, resend} = useOtpSignIn(phone);

  return (
    <SignInFrame
      form={form}
      cooldown={cooldown}
      heading={t('auth.otp.heading')}
      message={t('auth.otp.message', {phone: formatPhone(phone)})}
      submitLabel={t('auth.otp.verify')}>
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
    </SignInFrame>
  );
}
