import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import TextField, {type TextFieldProps} from './TextField';

export default function NameField<Input extends FieldValues, Output>(
  props: Omit<TextFieldProps<Input, Output>, 'label'>,
): ReactElement {
  const {t} = useTranslation();
  return (
    <TextField
      {...props}
      label={t('common.fields.name')}
      hint={t('common.fields.nameHint')}
      autoCapitalize="words"
      autoCorrect={false}
    />
  );
}
