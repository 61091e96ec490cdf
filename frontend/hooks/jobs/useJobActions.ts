import {
  jobRoutes,
  type Job,
  type JobAction,
} from '@kushalam/domain/contract/jobs';
import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useState, type ComponentType} from 'react';
import {
  openBookingScreen,
  type BookingScreenName,
} from '../../navigation/openBookingScreen';
import type {IconName} from '../../theme';
import {useRefreshAll} from '../useRefreshAll';
import {useServices} from '../useServices';
import {useFailureToast} from './useFailureToast';

type OneTapRoute = (typeof jobRoutes)[
  'receiveSample' | 'checkIn' | 'packOrder' | 'dispatchOrder'];

interface FormHandler {
  Form: ComponentType<{job: Job; onDone: () => void}>;
}

interface RouteHandler {
  route: OneTapRoute;
  /** The work goes on in the job's screen, which opens after the step. */
  opensJob?: boolean;
  /** True if the job's screen must be read first. From a list, the job then opens instead. */
  needsReview?: (job: Job) => boolean;
}

/** Opens `Form` in a sheet, opens `screen`, or calls `route` at once. */
export type JobActionHandler = {
  icon: IconName;
  /** Stays in the status card when another action is the next one. */
  isProminent?: boolean;
} & (FormHandler | {screen: BookingScreenName} | RouteHandler);

interface StepTarget {
  bookingId: string;
  action: JobAction;
}
export type JobStep = StepTarget & JobActionHandler;
export type FormStep = StepTarget & FormHandler;

export interface JobActions {
  startStep: (step: JobStep) => void;
  /** The job whose one-tap step is in flight. */
  pendingJobId: string | null;
  /** The step whose form is open. */
  openStep: FormStep | null;
  closeStep: () => void;
}

export function useJobActions({
  isJobOpen = false,
}: {isJobOpen?: boolean} = {}): JobActions {
  const navigation = useNavigation();
  const {client} = useServices();
  const refreshAll = useRefreshAll();
  const [openStep, setOpenStep] = useState<FormStep | null>(null);

  async function requestStep({
    route,
    bookingId,
    needsReview,
  }: StepTarget & RouteHandler): Promise<'taken' | 'needs_review'> {
    const params = {id: bookingId};
    if (needsReview && !isJobOpen) {
      // A list holds only the job's summary.
      const job = await client.request(jobRoutes.getJob, {params});
      if (needsReview(job)) {
        return 'needs_review';
      }
    }
    await client.request(route, {params});
    return 'taken';
  }

  const request = useMutation({
    mutationFn: requestStep,
    onError: useFailureToast(),
    onSettled: () => refreshAll(),
  });

  return {
    startStep(step) {
      if ('screen' in step) {
        openBookingScreen(step.screen, step.bookingId);
      } else if ('route' in step) {
        request.mutate(step, {
          onSuccess(outcome) {
            const opensJob = outcome === 'needs_review' || step.opensJob;
            if (opensJob && navigation.isFocused()) {
              navigation.navigate('JobDetail', {bookingId: step.bookingId});
            }
          },
        });
      } else {
        setOpenStep(step);
      }
    },
    pendingJobId: request.isPending ? request.variables.bookingId : null,
    openStep,
    closeStep: () => setOpenStep(null),
  };
}
