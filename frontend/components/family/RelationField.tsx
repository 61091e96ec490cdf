import {FAMILY_RELATIONS} from '@kushalam/domain/contract/family';
import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {FormFieldProps} from '../../hooks/useFormField';
import ChoiceField from '../ChoiceField';

export default function RelationField<Input extends FieldValues, Output>(
  props: Omit<FormFieldProps<Input, Output>, 'label'>,
): ReactElement {
  const {t} = useTranslation();
  return (
    <ChoiceField
      {...props}
      label={t('family.add.relation')}
      options={FAMILY_RELATIONS.map(value => ({
        value,
        label: t(`family.relations.${value}`),
      }))}
    />
  );
}
