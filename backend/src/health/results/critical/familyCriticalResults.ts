import type {
  CriticalResult,
  criticalResultRoutes,
} from '@kushalam/domain/contract/criticalResults';
import type {Context} from '../../../platform/context';
import type {RouteRequest} from '../../../platform/http/endpoint';
import {ProblemError, requireFound} from '../../../platform/problemError';
import {announceAlert} from './announceAlert';

const COLUMNS = `
  alert.id, alert.booking_id AS "bookingId", access.member_id AS "memberId",
  patients.name AS "patientName", alert.results AS "values", raised_at AS "raisedAt",
  acknowledged_at AS "acknowledgedAt",
  (SELECT name FROM users WHERE id = acknowledged_by) AS "acknowledgedByName",
  (SELECT id FROM records WHERE booking_id = alert.booking_id AND type = 'lab_report'
                            AND withdrawn_at IS NULL) AS "recordId",
  provider.role AS "providerKind", provider.name AS "providerName",
  coalesce(provider.phone, alert.provider_phone) AS "providerPhone"`;

const VISIBLE_ALERTS = `
  critical_results alert
  JOIN patient_access access ON access.patient_id = alert.patient_id AND access.user_id = $1
  JOIN patients ON patients.id = alert.patient_id
  JOIN users provider ON provider.id = alert.provider_id`;

export async function listCriticalResults(
  {database}: Context,
  {user}: RouteRequest<typeof criticalResultRoutes.listCriticalResults>,
): Promise<{items: CriticalResult[]}> {
  const items = await database.query<CriticalResult>(
    `SELECT ${COLUMNS} FROM ${VISIBLE_ALERTS}
     WHERE acknowledged_at IS NULL AND withdrawn_at IS NULL ORDER BY alert.sequence`,
    [user.id],
  );
  return {items};
}

export async function getCriticalResult(
  {database}: Context,
  {user, params}: RouteRequest<typeof criticalResultRoutes.getCriticalResult>,
): Promise<CriticalResult> {
  const {isWithdrawn, ...criticalResult} = requireFound(
    await database.queryOptional<CriticalResult & {isWithdrawn: boolean}>(
      `SELECT ${COLUMNS}, withdrawn_at IS NOT NULL AS "isWithdrawn"
       FROM ${VISIBLE_ALERTS} WHERE alert.id = $2`,
      [user.id, params.id],
    ),
  );
  if (isWithdrawn) {
    throw new ProblemError('critical_result_withdrawn');
  }
  return criticalResult;
}

/** The first acknowledgement stands; a later one changes nothing. */
export async function acknowledgeCriticalResult(
  context: Context,
  request: RouteRequest<typeof criticalResultRoutes.acknowledgeCriticalResult>,
): Promise<CriticalResult> {
  await context.database.runTransaction(async transaction => {
    const alert = await transaction.queryOptional<{id: string}>(
      `UPDATE critical_results alert SET acknowledged_at = $3, acknowledged_by = $1, repeat_at = NULL
       FROM patient_access access
       WHERE access.user_id = $1 AND access.patient_id = alert.patient_id AND alert.id = $2
         AND acknowledged_at IS NULL AND withdrawn_at IS NULL
       RETURNING alert.id`,
      [request.user.id, request.params.id, transaction.now],
    );
    if (alert) {
      await announceAlert(transaction, alert.id);
    }
  });
  return getCriticalResult(context, request);
}
