import {GENDERS} from '@kushalam/domain/contract/fields';
import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {FormFieldProps} from '../hooks/useFormField';
import ChoiceField from './ChoiceField';

export default function GenderField<Input extends FieldValues, Output>(
  props: FormFieldProps<Input, Output>,
): ReactElement {
  const {t} = useTranslation();
  return (
    <ChoiceField
      hint={t('common.fields.genderHint')}
      {...props}
      options={GENDERS.map(value => ({
        value,
        label: t(`common.genders.${value}`),
      }))}
    />
  );
}
