import {getFieldErrorMessage} from '@kushalam/domain/contract/problem';
import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import {useLanguage} from './useLanguage';

export interface FormFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  label: string;
  hint?: string;
}

/** Binds a field to its form, with its error in the interface language. */
export function useFormField<Input extends FieldValues, Output>(
  control: Control<Input, unknown, Output>,
  name: Path<Input>,
): ControllerRenderProps<Input> & {error: string | undefined} {
  const language = useLanguage();
  const {field, fieldState} = useController({control, name});
  return {
    ...field,
    error:
      fieldState.error &&
      getFieldErrorMessage(fieldState.error.message ?? '', language),
  };
}
