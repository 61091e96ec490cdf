import type {Job} from '@kushalam/domain/contract/jobs';

export interface StepFormProps {
  job: Job;
  onDone: () => void;
}
