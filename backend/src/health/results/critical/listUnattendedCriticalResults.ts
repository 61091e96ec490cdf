import type {Transaction} from '../../../platform/database';
import {PHONES_COLUMN} from './labCriticalResults';

export interface UnattendedCriticalResult {
  id: string;
  bookingId: string;
  bookingReference: string;
  patientName: string;
  phones: string[];
  providerName: string;
  providerPhone: string;
  raisedAt: string;
  /** Calls from the lab that nobody answered. */
  callCount: number;
}

/** Lists, oldest first, what nobody has acknowledged or heard by phone after 30 minutes, or had nobody to tell. */
export function listUnattendedCriticalResults(
  transaction: Transaction,
): Promise<UnattendedCriticalResult[]> {
  return transaction.query<UnattendedCriticalResult>(
    `SELECT alert.id, alert.booking_id AS "bookingId", bookings.reference AS "bookingReference",
       patients.name AS "patientName", ${PHONES_COLUMN}, lab.name AS "providerName",
       coalesce(lab.phone, alert.provider_phone) AS "providerPhone", raised_at AS "raisedAt",
       (SELECT count(*) FROM critical_result_calls WHERE critical_result_id = alert.id) AS "callCount"
     FROM critical_results alert
     JOIN patients ON patients.id = alert.patient_id
     JOIN bookings ON bookings.id = alert.booking_id
     JOIN users lab ON lab.id = alert.provider_id
     WHERE alert.is_open AND alert.attention_at <= $1 ORDER BY alert.sequence`,
    [transaction.now],
  );
}
