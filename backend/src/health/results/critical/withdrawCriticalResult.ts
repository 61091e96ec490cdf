import type {criticalResultRoutes} from '@kushalam/domain/contract/criticalResults';
import type {Result} from '@kushalam/domain/contract/results';
import type {Context} from '../../../platform/context';
import type {RouteRequest} from '../../../platform/http/endpoint';
import {ProblemError, requireFound} from '../../../platform/problemError';
import {RESULT_COLUMNS} from '../resultColumns';
import {notifyFamilyOfAlert} from './announceAlert';
import {findAlert, listAlerts, withdrawAlert} from './bookingAlerts';
import {criticalWithdrawnNotice} from './messages';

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
        `SELECT alert.id, bookings.id AS "bookingId"
         FROM critical_results alert JOIN bookings ON bookings.id = alert.booking_id
         WHERE alert.id = $1 AND alert.provider_id = $2 FOR NO KEY UPDATE OF bookings`,
        [params.id, user.id],
      ),
    );
    const alerts = await listAlerts(transaction, bookingId);
    const alert = alerts.find(candidate => candidate.id === id);
    if (!alert) {
      return;
    }
    const publishedResults = await transaction.query<Result>(
      `SELECT ${RESULT_COLUMNS} FROM bookings JOIN results USING (record_id)
       WHERE bookings.id = $1 AND results.is_critical`,
      [bookingId],
    );
    if (publishedResults.some(result => findAlert([alert], result))) {
      throw new ProblemError('critical_result_in_report');
    }
    const parties = await withdrawAlert(transaction, id, body.reason);
    await notifyFamilyOfAlert(transaction, parties, criticalWithdrawnNotice);
  });
}
