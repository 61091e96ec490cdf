import {zodResolver} from '@hookform/resolvers/zod';
import {useRef, useState} from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type {z} from 'zod';
import {getProblem} from '../utils/apiError';
import {useFormDraft} from './useFormDraft';

export type SchemaForm<Input extends FieldValues, Output> = UseFormReturn<
  Input,
  unknown,
  Output
> & {
  /** Validates and submits. Does nothing while a submission is in flight. */
  submit: () => void;
  isSubmitting: boolean;
  /** The last submission's error, unless it is shown at the form's fields. */
  submitError: unknown;
  clearSubmitError: () => void;
  hasUnsavedChanges: boolean;
};

interface SchemaFormOptions<Input, Output> {
  defaultValues: DefaultValues<Input>;
  onSubmit: (values: Output) => unknown;
}

/** A form that validates with a contract schema and shows the server's field errors at the fields. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  {defaultValues, onSubmit}: SchemaFormOptions<NoInfer<Input>, NoInfer<Output>>,
): SchemaForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  useFormDraft(schema, form);
  const [submitError, setSubmitError] = useState<unknown>(null);
  const [isSaved, setIsSaved] = useState(false);
  const isInFlight = useRef(false);
  const {isDirty, isSubmitting} = form.formState;

  function showError(error: unknown): void {
    const serverErrors = getProblem(error)?.errors ?? [];
    const fieldErrors = serverErrors.filter(
      ({field}) => get(form.getValues(), field) !== undefined,
    );
    for (const {field, code} of fieldErrors) {
      form.setError(field as Path<Input>, {message: code}, {shouldFocus: true});
    }
    if (fieldErrors.length === 0 || fieldErrors.length < serverErrors.length) {
      setSubmitError(error);
    }
  }

  async function submitValues(values: Output): Promise<void> {
    try {
      await onSubmit(values);
      setIsSaved(true);
    } catch (error) {
      showError(error);
    }
  }

  function submit(): void {
    if (isInFlight.current) {
      return;
    }
    isInFlight.current = true;
    setSubmitError(null);
    setIsSaved(false);
    void form
      .handleSubmit(submitValues)()
      .finally(() => {
        isInFlight.current = false;
      });
  }

  return {
    ...form,
    submit,
    isSubmitting,
    submitError,
    clearSubmitError: () => setSubmitError(null),
    hasUnsavedChanges: isDirty && !isSaved,
  };
}
