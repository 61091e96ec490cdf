import type {ReactElement} from 'react';
import Button from './Button';
import ErrorText from './ErrorText';

export interface SubmittableForm {
  submit: () => void;
  isSubmitting: boolean;
  submitError: unknown;
}

interface SubmitButtonProps {
  form: SubmittableForm;
  label: string;
  isDestructive?: boolean;
}

/** A form's button, below the error of its last submission. */
export default function SubmitButton({
  form,
  label,
  isDestructive,
}: SubmitButtonProps): ReactElement {
  return (
    <>
      <ErrorText error={form.submitError} />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={label}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
