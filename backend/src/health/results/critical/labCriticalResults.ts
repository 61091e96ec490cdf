import type {
  criticalResultRoutes,
  LabCriticalResult,
} from '@kushalam/domain/contract/criticalResults';
import type {Context} from '../../../platform/context';
import type {Queryable} from '../../../platform/database';
import type {RouteRequest} from '../../../platform/http/endpoint';
import {requireFound} from '../../../platform/problemError';

/** The booking's call-back number, then the patient's own if it differs. */
export const PHONES_COLUMN = `array_remove(
  ARRAY[bookings.callback_phone, nullif(patients.phone, bookings.callback_phone)], NULL) AS phones`;

const SELECT_LAB_ALERTS = `
  SELECT alert.id, alert.booking_id AS "bookingId", patients.name AS "patientName",
    alert.results AS "values", raised_at AS "raisedAt", acknowledged_at AS "acknowledgedAt",
    (SELECT name FROM users WHERE id = acknowledged_by) AS "acknowledgedByName",
    alert.is_open AND escalated_at IS NOT NULL AS "needsCall", ${PHONES_COLUMN},
    patients.phone AS "patientPhone",
    ARRAY(SELECT json_build_object('callerName', caller_name, 'calleeName', callee_name,
                                   'outcome', outcome, 'calledAt', called_at)
          FROM critical_result_calls WHERE critical_result_id = alert.id ORDER BY id) AS calls
  FROM critical_results alert
  JOIN patients ON patients.id = alert.patient_id
  JOIN bookings ON bookings.id = alert.booking_id
  WHERE alert.provider_id = $1 AND alert.withdrawn_at IS NULL`;

export async function getLabCriticalResult(
  database: Queryable,
  providerId: string,
  alertId: string,
): Promise<LabCriticalResult> {
  return requireFound(
    await database.queryOptional<LabCriticalResult>(
      `${SELECT_LAB_ALERTS} AND alert.id = $2`,
      [providerId, alertId],
    ),
  );
}

export async function listLabCriticalResults(
  {database}: Context,
  {
    user,
    query,
  }: RouteRequest<typeof criticalResultRoutes.listLabCriticalResults>,
): Promise<{items: LabCriticalResult[]}> {
  // A provider who gave up the job keeps only the alerts that still need a call.
  const condition = query.bookingId
    ? 'alert.booking_id = $2 AND (alert.is_open OR bookings.provider_id = $1)'
    : 'alert.is_open';
  const items = await database.query<LabCriticalResult>(
    `${SELECT_LAB_ALERTS} AND ${condition} ORDER BY "needsCall" DESC, alert.sequence`,
    query.bookingId ? [user.id, query.bookingId] : [user.id],
  );
  return {items};
}
