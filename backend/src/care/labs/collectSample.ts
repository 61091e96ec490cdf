import type {Job, jobRoutes} from '@kushalam/domain/contract/jobs';
import type {BookingContext} from '../../bookings/journey/hooks';
import {takeJobStep} from '../../bookings/journey/takeJobStep';
import {acquireAdvisoryLock} from '../../platform/advisoryLock';
import type {RouteRequest} from '../../platform/http/endpoint';
import {ProblemError} from '../../platform/problemError';

export function collectSample(
  context: BookingContext,
  request: RouteRequest<typeof jobRoutes.collectSample>,
): Promise<Job> {
  const {sampleNumber} = request.body;
  const labId = request.user.id;
  return takeJobStep(context, request, {
    step: 'collected',
    detail: request.body,
    async prepare(transaction, booking) {
      // Labs reuse numbers over time, so only unfinished jobs must differ. That includes this
      // job's own rejected sample.
      await acquireAdvisoryLock(transaction, `sample:${labId}:${sampleNumber}`);
      const jobWithNumber = await transaction.queryOptional(
        'SELECT id FROM bookings WHERE provider_id = $1 AND finished_at IS NULL AND sample_number = $2',
        [labId, sampleNumber],
      );
      if (jobWithNumber) {
        throw new ProblemError('sample_number_in_use');
      }
      await transaction.query(
        'UPDATE bookings SET sample_number = $2 WHERE id = $1',
        [booking.id, sampleNumber],
      );
    },
  });
}
