import {JOB_ACTIONS, type JobSummary} from '@kushalam/domain/contract/jobs';
import type {JobStep} from '../../hooks/jobs/useJobActions';
import {PARTS_BY_TYPE} from '../bookings/partsByType';

/** Pairs each of `actions` with its handler, and omits those that have none. */
export function listJobSteps(
  job: JobSummary,
  actions: (string | null)[],
): JobStep[] {
  return JOB_ACTIONS.flatMap(action => {
    const handler = PARTS_BY_TYPE[job.type].jobActions[action];
    return handler && actions.includes(action)
      ? [{...handler, action, bookingId: job.id}]
      : [];
  });
}
