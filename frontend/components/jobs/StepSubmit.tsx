import type {Job} from '@kushalam/domain/contract/jobs';
import type {ReactElement} from 'react';
import Button from '../Button';
import ErrorText from '../ErrorText';

export interface StepFormProps {
  job: Job;
  onDone: () => void;
}

interface StepSubmitProps {
  form: {submit: () => void; isSubmitting: boolean; submitError: unknown};
  label: string;
  isDestructive?: boolean;
}

/** The end of a step's form: its error and its button. */
export default function StepSubmit({
  form,
  label,
  isDestructive,
}: StepSubmitProps): ReactElement {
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
