import {toIndiaDate} from '@kushalam/domain/time';
import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {FormFieldProps} from '../hooks/useFormField';
import {useNow} from '../hooks/useNow';
import DateField from './DateField';

export default function BirthDateField<Input extends FieldValues, Output>(
  props: Omit<FormFieldProps<Input, Output>, 'label'>,
): ReactElement {
  const {t} = useTranslation();
  return (
    <DateField
      {...props}
      label={t('common.fields.dob')}
      minDate="1900-01-01"
      maxDate={toIndiaDate(useNow())}
    />
  );
}
