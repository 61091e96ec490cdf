import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useFormField, type FormFieldProps} from '../hooks/useFormField';
import TextInput, {type TextInputProps} from './TextInput';

export type TextFieldProps<Input extends FieldValues, Output> = FormFieldProps<
  Input,
  Output
> &
  Omit<TextInputProps, 'value' | 'error' | 'onBlur' | 'ref'>;

export default function TextField<Input extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...props
}: TextFieldProps<Input, Output>): ReactElement {
  const {ref, value, error, onChange, onBlur} = useFormField(control, name);
  return (
    <TextInput
      {...props}
      ref={ref}
      value={value ?? ''}
      error={error}
      onBlur={onBlur}
      onChangeText={text => {
        onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}
