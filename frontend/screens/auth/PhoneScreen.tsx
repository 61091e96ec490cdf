import {authRoutes} from '@kushalam/domain/contract/auth';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import CooldownCallout from '../../components/CooldownCallout';
import ErrorText from '../../components/ErrorText';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useCountdown} from '../../hooks/useCountdown';
import {useLanguage} from '../../hooks/useLanguage';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import type {ScreenProps} from '../../navigation/routes';
import {isRetryable} from '../../utils/apiError';

export default function PhoneScreen({
  navigation,
}: ScreenProps<'Phone'>): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const cooldown = useCountdown();
  const requestOtp = useApiMutation(authRoutes.requestOtp, {
    onSuccess: ({phone}) => navigation.navigate('Otp', {phone}),
  });
  const form = useSchemaForm(authRoutes.requestOtp.body, {
    defaultValues: {phone: ''},
    onSubmit: ({phone}) =>
      requestOtp
        .mutateAsync({body: {phone, language}})
        .catch(cooldown.catchRateLimit),
  });

  return (
    <Screen
      title={t('auth.phone.title')}
      footer={
        <Button
          label={t(
            isRetryable(form.submitError) ? 'common.retry' : 'auth.phone.send',
          )}
          isLoading={form.isSubmitting}
          disabled={cooldown.isRunning}
          onPress={form.submit}
        />
      }>
      <Text variant="headline" headingLevel={2}>
        {t('auth.phone.heading')}
      </Text>
      <Text color="muted">{t('auth.phone.message')}</Text>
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
    </Screen>
  );
}
