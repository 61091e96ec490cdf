import {isValidDelay} from '@kushalam/domain/bookings/delays';
import type {Job, jobRoutes} from '@kushalam/domain/contract/jobs';
import type {RouteRequest} from '../../platform/http/endpoint';
import {ProblemError} from '../../platform/problemError';
import type {BookingContext} from './hooks';
import {takeJobStep} from './takeJobStep';

export function delayJob(
  context: BookingContext,
  request: RouteRequest<typeof jobRoutes.delayJob>,
): Promise<Job> {
  const dueAt = new Date(request.body.dueAt);
  return takeJobStep(context, request, {
    step: 'delayed',
    detail: request.body,
    prepare(transaction, booking) {
      if (dueAt.getTime() === booking.dueAt?.getTime()) {
        throw new ProblemError('step_already_taken');
      }
      if (!isValidDelay(booking, dueAt, transaction.now)) {
        throw new ProblemError('invalid_new_time');
      }
    },
  });
}
