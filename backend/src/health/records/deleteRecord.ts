import type {recordRoutes} from '@kushalam/domain/contract/records';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database';
import type {RouteRequest} from '../../platform/http/endpoint';
import {ProblemError} from '../../platform/problemError';
import {deleteUnusedFiles} from '../files/fileRetention';
import {lockOwnRecord} from './lockOwnRecord';
import {publishRecordChange} from './writeRecord';

/** A prescription cannot be attached again after payment, and the pharmacy needs it to dispense. */
async function assertNotOnPaidOrder(
  transaction: Transaction,
  recordId: string,
): Promise<void> {
  const order = await transaction.queryOptional(
    `SELECT bookings.id FROM booking_attachments JOIN bookings ON bookings.id = booking_id
     WHERE booking_attachments.record_id = $1 AND type = 'medicine' AND is_paid AND finished_at IS NULL
     LIMIT 1`,
    [recordId],
  );
  if (order) {
    throw new ProblemError('record_in_use');
  }
}

export function deleteRecord(
  {database}: Context,
  {user, params}: RouteRequest<typeof recordRoutes.deleteRecord>,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const record = await lockOwnRecord(transaction, user.id, params.id);
    await assertNotOnPaidOrder(transaction, record.id);
    await transaction.query('DELETE FROM records WHERE id = $1', [record.id]);
    await deleteUnusedFiles(transaction, [record.fileId]);
    await publishRecordChange(transaction, record.id, record.patientId);
  });
}
