import {authRoutes} from '@kushalam/domain/contract/auth';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {hasErrorCode} from '../utils/apiError';
import {showToast} from '../utils/toast';
import {useApiMutation} from './useApiMutation';
import {useCountdown, type Countdown} from './useCountdown';
import {useLanguage} from './useLanguage';
import {useSchemaForm, type SchemaForm} from './useSchemaForm';
import {useServices} from './useServices';

const RESEND_DELAY_SECONDS = 30;

const codeFormSchema = authRoutes.verifyOtp.body.pick({code: true, dob: true});
type CodeForm = z.infer<typeof codeFormSchema>;

interface OtpSignIn {
  form: SchemaForm<CodeForm, CodeForm>;
  /** True once the server has asked for the date of birth of a dormant account. */
  isDobRequired: boolean;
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
  const [isDobRequired, setIsDobRequired] = useState(false);

  const verifyOtp = useApiMutation(authRoutes.verifyOtp, {
    onSuccess: session => sessionStore.getState().startSession(session),
    invalidates: [],
  });
  const form = useSchemaForm(codeFormSchema, {
    defaultValues: {code: ''},
    async onSubmit({code, dob}) {
      setResendError(null);
      try {
        await verifyOtp.mutateAsync({body: {phone, code, dob, language}});
      } catch (error) {
        if (hasErrorCode(error, 'dob_required') && !isDobRequired) {
          setIsDobRequired(true);
        } else {
          cooldown.catchRateLimit(error);
        }
      }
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
    isDobRequired,
    cooldown,
    resend: {
      sendCode,
      delay,
      isPending: requestOtp.isPending,
      error: resendError,
    },
  };
}
