import {ABHA_NUMBER_LENGTH, hasValidCheckDigit} from '@kushalam/domain/abha';
import type {AbhaIdentifier} from '@kushalam/domain/contract/abha';
import {normalizeDigits} from '@kushalam/domain/text';
import type {ReactElement} from 'react';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useMaskedInputProps} from 'react-native-mask-input';
import {useFormField} from '../../hooks/useFormField';
import Callout from '../Callout';
import TextInput from '../TextInput';

const PLACEHOLDER = 'XX-XXXX-XXXX-XXXX';
const MASK = [...PLACEHOLDER].map(character =>
  character === 'X' ? /\d/ : character,
);

interface AbhaNumberFieldProps {
  control: Control<AbhaIdentifier, unknown, AbhaIdentifier>;
  onSubmit: () => void;
}

export default function AbhaNumberField({
  control,
  onSubmit,
}: AbhaNumberFieldProps): ReactElement {
  const {t} = useTranslation();
  const {ref, value, error, onChange} = useFormField(control, 'value');
  const maskedInput = useMaskedInputProps({
    value,
    mask: MASK,
    onChangeText: (_masked, digits) => onChange(digits),
  });
  const failsChecksum =
    value.length === ABHA_NUMBER_LENGTH && !hasValidCheckDigit(value);

  return (
    <>
      <TextInput
        ref={ref}
        label={t('abha.number')}
        placeholder={PLACEHOLDER}
        inputMode="numeric"
        value={maskedInput.value}
        error={error}
        onChangeText={text => maskedInput.onChangeText(normalizeDigits(text))}
        onSubmitEditing={onSubmit}
      />
      {failsChecksum && (
        <Callout icon="info-outline" message={t('abha.checkNumber')} />
      )}
    </>
  );
}
