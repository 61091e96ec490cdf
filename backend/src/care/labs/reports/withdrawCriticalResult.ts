import type {criticalResultRoutes} from '@kushalam/domain/contract/criticalResults';
import {notifyFamilyOfAlert} from '../../../health/results/critical/announceAlert';
import {
  findAlert,
  listAlerts,
  withdrawAlert,
} from '../../../health/results/critical/bookingAlerts';
import {criticalWithdrawnNotice} from '../../../health/results/critical/messages';
import type {Context} from '../../../platform/context';
import type {RouteRequest} from '../../../platform/http/endpoint';
import {ProblemError, requireFound} from '../../../platform/problemError';
import {lockLabJob} from '../labJobs';
import {findStandingReport} from './standingReport';

/** A repeat changes nothing. */
export function withdrawCriticalResult(
  {database}: Context,
  {
    user,
    params,
    body,
  }: RouteRequest<typeof criticalResultRoutes.withdrawCriticalResult>,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const {id, bookingId} = requireFound(
      await transaction.queryOptional<{id: string; bookingId: string}>(
        'SELECT id, booking_id AS "bookingId" FROM critical_results WHERE id = $1',
        [params.id],
      ),
    );
    const job = await lockLabJob(transaction, bookingId, user.id);
    const alerts = await listAlerts(transaction, bookingId);
    const alert = alerts.find(candidate => candidate.id === id);
    if (!alert) {
      return;
    }
    const standing = await findStandingReport(transaction, job);
    if (
      standing?.results.some(
        result => result.isCritical && findAlert([alert], result),
      )
    ) {
      throw new ProblemError('critical_result_in_report');
    }
    const parties = await withdrawAlert(transaction, id, body.reason);
    await notifyFamilyOfAlert(transaction, parties, criticalWithdrawnNotice);
  });
}
