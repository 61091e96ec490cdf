import type {
  CriticalResult,
  criticalResultRoutes,
} from '@kushalam/domain/contract/criticalResults';
import {addMinutes, DAY_MINUTES} from '@kushalam/domain/time';
import {markUserNoticesRead} from '../../../people/notices/markNoticesRead';
import type {Context} from '../../../platform/context';
import type {RouteRequest} from '../../../platform/http/endpoint';
import {ProblemError, requireFound} from '../../../platform/problemError';
import {announceAlert} from './announceAlert';

/** For this long, an acknowledged alert is also listed for somebody who gained access after it was sent. */
const RECENT_ALERT_MINUTES = DAY_MINUTES;

const COLUMNS = `
  alert.id, alert.booking_id AS "bookingId", access.member_id AS "memberId",
  patients.name AS "patientName", alert.results AS "values", raised_at AS "raisedAt",
  alert.acknowledged_at AS "acknowledgedAt",
  recipient.acknowledged_at IS NOT NULL AS "isAcknowledgedByUser",
  (SELECT name FROM users WHERE id = acknowledged_by) AS "acknowledgedByName",
  (SELECT id FROM records WHERE booking_id = alert.booking_id AND type = 'lab_report'
                            AND withdrawn_at IS NULL) AS "recordId",
  provider.role AS "providerKind", provider.name AS "providerName",
  coalesce(provider.phone, alert.provider_phone) AS "providerPhone"`;

const VISIBLE_ALERTS = `
  critical_results alert
  JOIN patient_access access ON access.patient_id = alert.patient_id AND access.user_id = $1
  JOIN patients ON patients.id = alert.patient_id
  JOIN users provider ON provider.id = alert.provider_id
  LEFT JOIN critical_result_recipients recipient
    ON recipient.critical_result_id = alert.id AND recipient.user_id = $1`;

export async function listCriticalResults(
  {database, clock}: Context,
  {user}: RouteRequest<typeof criticalResultRoutes.listCriticalResults>,
): Promise<{items: CriticalResult[]}> {
  const items = await database.query<CriticalResult>(
    `SELECT ${COLUMNS} FROM ${VISIBLE_ALERTS}
     WHERE withdrawn_at IS NULL AND recipient.acknowledged_at IS NULL
       AND (recipient.user_id IS NOT NULL OR alert.acknowledged_at IS NULL OR raised_at > $2)
     ORDER BY alert.sequence`,
    [user.id, addMinutes(clock.now(), -RECENT_ALERT_MINUTES)],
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

/** Clears the user's own card. The family's first acknowledgement also stops the repeat and the escalation. */
export async function acknowledgeCriticalResult(
  context: Context,
  request: RouteRequest<typeof criticalResultRoutes.acknowledgeCriticalResult>,
): Promise<CriticalResult> {
  const {user, params} = request;
  await context.database.runTransaction(async transaction => {
    const alert = await transaction.queryOptional<{id: string}>(
      `UPDATE critical_results alert
       SET acknowledged_by = CASE WHEN acknowledged_at IS NULL THEN access.user_id ELSE acknowledged_by END,
           acknowledged_at = coalesce(acknowledged_at, $3), repeat_at = NULL
       FROM patient_access access
       WHERE access.user_id = $1 AND access.patient_id = alert.patient_id AND alert.id = $2
         AND withdrawn_at IS NULL
       RETURNING alert.id`,
      [user.id, params.id, transaction.now],
    );
    if (!alert) {
      return;
    }
    await transaction.query(
      `INSERT INTO critical_result_recipients AS recipient (user_id, critical_result_id, acknowledged_at)
       VALUES ($1, $2, $3)
       ON CONFLICT (critical_result_id, user_id)
       DO UPDATE SET acknowledged_at = $3 WHERE recipient.acknowledged_at IS NULL`,
      [user.id, alert.id, transaction.now],
    );
    await markUserNoticesRead(transaction, user.id, transaction.now, {
      targetType: 'critical_result',
      targetId: alert.id,
    });
    await announceAlert(transaction, alert.id);
  });
  return getCriticalResult(context, request);
}
