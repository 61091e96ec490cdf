import {authRoutes} from '@kushalam/domain/contract/auth';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../utils/toast';
import {useApiMutation} from './useApiMutation';
import {useCountdown, type Countdown} from './useCountdown';
import {useLanguage} from './useLanguage';
import {useSchemaForm, type SchemaForm} from './useSchemaForm';
import {useServices} from './useServices';

const RESEND_DELAY_SECONDS = 30;

const codeFormSchema = authRoutes.verifyOtp.body.pick({code: true});

interface OtpSignIn {
  form: SchemaForm<{code: string}, {code: string}>;
  /** Runs while the server refuses every code for this number. */
  cooldown: Countdown;
  resend: {
    sendCode: () => void;
    delay: Countdown;
    isPending: boolean;
    error: unknown;
  };
}

export function useOtpSignIn(phone: string): OtpSignIn {
  const {t} = useTranslation();
  const language = useLanguage();
  const {sessionStore} = useServices();
  const cooldown = useCountdown();
  const delay = useCountdown(RESEND_DELAY_SECONDS);
  const [resendError, setResendError] = useState<unknown>(null);

  const verifyOtp = useApiMutation(authRoutes.verifyOtp, {
    onSuccess: session => sessionStore.getState().startSession(session),
    invalidates: [],
  });
  const form = useSchemaForm(codeFormSchema, {
    defaultValues: {code: ''},
    onSubmit({code}) {
      setResendError(null);
      return verifyOtp
        .mutateAsync({body: {phone, code, language}})
        .catch(cooldown.catchRateLimit);
    },
  });
  const requestOtp = useApiMutation(authRoutes.requestOtp, {
    onSuccess() {
      form.reset();
      delay.start(RESEND_DELAY_SECONDS);
      showToast({title: t('auth.otp.resent')});
    },
  });

  function sendCode(): void {
    setResendError(null);
    form.clearSubmitError();
    requestOtp
      .mutateAsync({body: {phone, language}})
      .catch(delay.catchRateLimit)
      .catch(setResendError);
  }

  return {
    form,
    cooldown,
    resend: {
      sendCode,
      delay,
      isPending: requestOtp.isPending,
      error: resendError,
    },
  };
}
