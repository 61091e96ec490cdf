import {notifyAccount, notifyFamily} from '../../../people/notices/sendNotice';
import {
  createMessage,
  toSmsMessage,
  type NoticeTemplate,
} from '../../../people/notices/templates';
import type {Transaction} from '../../../platform/database';
import {publishEvent} from '../../../platform/live/publishEvent';
import {criticalCallNotice, type AlertVariables} from './messages';

export interface AlertParties {
  id: string;
  bookingId: string;
  patientId: string;
  patientName: string;
  providerId: string;
  providerName: string;
  providerPhone: string;
  isProviderVerified: boolean;
  /** False once the provider has given up the job. */
  isProviderAssigned: boolean;
  isOpen: boolean;
}

/** Tells the open apps of the family and the provider that the alert changed. */
export async function announceAlert(
  transaction: Transaction,
  alertId: string,
): Promise<AlertParties> {
  const alert = await transaction.queryOne<AlertParties>(
    `SELECT alert.id, booking_id AS "bookingId", patient_id AS "patientId", patients.name AS "patientName",
            provider_id AS "providerId", provider.name AS "providerName",
            coalesce(provider.phone, alert.provider_phone) AS "providerPhone", is_open AS "isOpen",
            (SELECT verification = 'verified' FROM providers WHERE user_id = provider_id) AS "isProviderVerified",
            EXISTS (SELECT FROM bookings WHERE bookings.id = alert.booking_id
                                           AND bookings.provider_id = alert.provider_id) AS "isProviderAssigned"
     FROM critical_results alert
     JOIN patients ON patients.id = patient_id JOIN users provider ON provider.id = provider_id
     WHERE alert.id = $1`,
    [alertId],
  );
  await publishEvent(
    transaction,
    'critical.changed',
    {criticalResultId: alertId},
    {patientId: alert.patientId, userIds: [alert.providerId]},
  );
  return alert;
}

/** Returns the number of people told. */
export function notifyFamilyOfAlert(
  transaction: Transaction,
  {id, patientId, patientName, providerName, providerPhone}: AlertParties,
  template: NoticeTemplate<AlertVariables>,
): Promise<number> {
  const notice = createMessage(template, {
    patientName,
    providerName,
    providerPhone,
  });
  return notifyFamily(transaction, patientId, {
    notice,
    sms: toSmsMessage(notice),
    target: {type: 'critical_result', id},
  });
}

export async function escalateToOperations(
  transaction: Transaction,
  alertId: string,
): Promise<void> {
  await transaction.query(
    `UPDATE critical_results
     SET attention_at = least(attention_at, $2), escalated_at = coalesce(escalated_at, $2) WHERE id = $1`,
    [alertId, transaction.now],
  );
}

/** A provider that is no longer verified has no access, so operations take the call instead. */
export async function askProviderToCall(
  transaction: Transaction,
  {
    id,
    bookingId,
    providerId,
    patientId,
    patientName,
    isProviderVerified,
    isProviderAssigned,
  }: AlertParties,
): Promise<void> {
  if (!isProviderVerified) {
    await escalateToOperations(transaction, id);
    return;
  }
  const notice = createMessage(criticalCallNotice, {patientName});
  await notifyAccount(transaction, providerId, {
    notice,
    sms: toSmsMessage(notice),
    target: isProviderAssigned
      ? {type: 'job', id: bookingId}
      : {type: 'worklist'},
    mentionedPatientId: patientId,
  });
}
