import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useFormField, type FormFieldProps} from '../hooks/useFormField';
import ChoiceGroup, {type ChoiceGroupProps} from './ChoiceGroup';
import FieldFrame from './FieldFrame';

type ChoiceFieldProps<Input extends FieldValues, Output> = FormFieldProps<
  Input,
  Output
> &
  Pick<ChoiceGroupProps<unknown>, 'options' | 'layout'>;

export default function ChoiceField<Input extends FieldValues, Output>({
  control,
  name,
  hint,
  ...props
}: ChoiceFieldProps<Input, Output>): ReactElement {
  const {value, error, onChange} = useFormField(control, name);
  return (
    <FieldFrame label={props.label} hint={hint} error={error}>
      <ChoiceGroup {...props} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
