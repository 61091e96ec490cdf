import {abhaIdentifierSchema, abhaRoutes} from '@kushalam/domain/contract/abha';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useCountdown} from '../../hooks/useCountdown';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import Button from '../Button';
import Callout from '../Callout';
import ChoiceGroup from '../ChoiceGroup';
import CooldownCallout from '../CooldownCallout';
import ErrorText from '../ErrorText';
import TextField from '../TextField';
import AbhaNumberField from './AbhaNumberField';
import type {SentOtp} from './AbhaOtpForm';

const IDENTIFIER_TYPES = ['number', 'address'] as const;

interface AbhaIdentifierFormProps {
  memberId: string;
  onSent: (sentOtp: SentOtp) => void;
}

export default function AbhaIdentifierForm({
  memberId,
  onSent,
}: AbhaIdentifierFormProps): ReactElement {
  const {t} = useTranslation();
  const cooldown = useCountdown();
  const requestOtp = useApiMutation(abhaRoutes.requestAbhaOtp, {
    onSuccess: ({mobileEnding}, {body}) =>
      onSent({identifier: body, mobileEnding}),
    invalidates: [],
  });
  const form = useSchemaForm(abhaIdentifierSchema, {
    defaultValues: {type: 'number', value: ''},
    onSubmit: body =>
      requestOtp
        .mutateAsync({params: {id: memberId}, body})
        .catch(cooldown.catchRateLimit),
  });
  const {control} = form;
  const selectedType = useWatch({control, name: 'type'});

  return (
    <>
      <Callout
        tone="sage"
        icon="qr-code-2"
        title={t('abha.introTitle')}
        message={t('abha.introMessage')}
      />
      <ChoiceGroup
        label={t('abha.linkBy')}
        options={IDENTIFIER_TYPES.map(value => ({
          value,
          label: t(`abha.${value}`),
        }))}
        value={selectedType}
        onChange={type => {
          if (type !== selectedType) {
            form.reset({type, value: ''});
            form.clearSubmitError();
          }
        }}
      />
      {selectedType === 'number' ? (
        <AbhaNumberField control={control} onSubmit={form.submit} />
      ) : (
        <TextField
          control={control}
          name="value"
          label={t('abha.address')}
          placeholder="name@abdm"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={form.submit}
        />
      )}
      <ErrorText error={form.submitError} />
      <CooldownCallout cooldown={cooldown} />
      <Button
        label={t('abha.sendOtp')}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
