import {authRoutes} from '@kushalam/domain/contract/auth';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import SignInFrame from '../../components/auth/SignInFrame';
import Button from '../../components/Button';
import CooldownCallout from '../../components/CooldownCallout';
import ErrorText from '../../components/ErrorText';
import TextField from '../../components/TextField';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useCountdown} from '../../hooks/useCountdown';
import {useLanguage} from '../../hooks/useLanguage';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import type {ScreenProps} from '../../navigation/routes';

export default function PhoneScreen({
  navigation,
}: ScreenProps<'Phone'>): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const cooldown = useCountdown();
  const requestOtp = useApiMutation(authRoutes.requestOtp, {
    onSuccess({phone}) {
      // The user may have opened the emergency screen meanwhile.
      if (navigation.isFocused()) {
        navigation.navigate('Otp', {phone});
      }
    },
  });
  const form = useSchemaForm(authRoutes.requestOtp.body, {
    defaultValues: {phone: ''},
    onSubmit: ({phone}) =>
      requestOtp
        .mutateAsync({body: {phone, language}})
        .catch(cooldown.catchRateLimit),
  });

  return (
    <SignInFrame
      form={form}
      cooldown={cooldown}
      heading={t('auth.phone.heading')}
      message={t('auth.phone.message')}
      submitLabel={t('auth.phone.send')}>
      <TextField
        control={form.control}
        name="phone"
        label={t('common.fields.phone')}
        hint={t('auth.phone.hint')}
        inputMode="tel"
        autoComplete="tel"
        autoFocus
        // The limit may apply only to the previous number.
        onChangeText={() => cooldown.start(0)}
        onSubmitEditing={form.submit}
      />
      <ErrorText error={form.submitError} />
      <CooldownCallout cooldown={cooldown} />
      <Button
        variant="link"
        icon="lock-outline"
        isCompact
        label={t('auth.phone.privacy')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </SignInFrame>
  );
}
