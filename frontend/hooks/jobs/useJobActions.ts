import {jobRoutes, type JobAction} from '@kushalam/domain/contract/jobs';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useApiMutation} from '../useApiMutation';
import {useFailureToast} from './useFailureToast';

const ACTION_SCREENS = {
  publish_report: 'PublishReport',
  correct_report: 'CorrectReport',
  withdraw_report: 'WithdrawReport',
  raise_critical: 'MarkCritical',
} as const;

type ScreenAction = keyof typeof ACTION_SCREENS;
export type FormAction = Exclude<JobAction, ScreenAction | 'receive_sample'>;

export interface JobStep {
  bookingId: string;
  action: FormAction;
}

export interface JobActions {
  /** Takes the step at once, or opens its form or screen. */
  startAction: (bookingId: string, action: JobAction) => void;
  /** The job whose one-tap step is in flight. */
  pendingJobId: string | null;
  /** The step whose form is open. */
  openStep: JobStep | null;
  closeStep: () => void;
}

function isScreenAction(action: JobAction): action is ScreenAction {
  return action in ACTION_SCREENS;
}

export function useJobActions(): JobActions {
  const navigation = useNavigation();
  const showFailure = useFailureToast();
  const [openStep, setOpenStep] = useState<JobStep | null>(null);
  const reception = useApiMutation(jobRoutes.receiveSample);

  return {
    startAction(bookingId, action) {
      if (isScreenAction(action)) {
        navigation.navigate(ACTION_SCREENS[action], {bookingId});
      } else if (action === 'receive_sample') {
        reception.mutateAsync({params: {id: bookingId}}).catch(showFailure);
      } else {
        setOpenStep({bookingId, action});
      }
    },
    pendingJobId: reception.isPending ? reception.variables.params.id : null,
    openStep,
    closeStep: () => setOpenStep(null),
  };
}
