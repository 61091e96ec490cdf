import type {Attachment} from '@kushalam/domain/contract/attachments';
import type {RecordType} from '@kushalam/domain/contract/records';
import {STORED_FILE_JSON} from '../../health/files/storedFile';
import type {Queryable, Transaction} from '../../platform/database';
import {ProblemError} from '../../platform/problemError';

/** Replaces the records that the booking's provider may open. Each must be its patient's, and of `type` if given. */
export async function setAttachments(
  transaction: Transaction,
  bookingId: string,
  recordIds: string[],
  type?: RecordType,
): Promise<void> {
  await transaction.query(
    'DELETE FROM booking_attachments WHERE booking_id = $1',
    [bookingId],
  );
  const attachments = await transaction.query(
    `INSERT INTO booking_attachments (booking_id, record_id)
     SELECT bookings.id, records.id FROM bookings JOIN records USING (patient_id)
     WHERE bookings.id = $1 AND records.id = ANY ($2) AND records.withdrawn_at IS NULL
       AND records.type = coalesce($3, records.type)
     FOR KEY SHARE OF records
     RETURNING record_id`,
    [bookingId, recordIds, type],
  );
  if (attachments.length !== new Set(recordIds).size) {
    throw new ProblemError('attachment_unavailable');
  }
}

/** Selects an `Attachment` from `records` joined to `files`. */
export const ATTACHMENT_FIELDS = `records.id, type, title, localized_title AS "localizedTitle", date, ${STORED_FILE_JSON} AS file`;

/** Selects the `Attachment` list of the enclosing query's row `booking`. */
export const ATTACHMENTS_COLUMN = `
  (SELECT coalesce(json_agg(attached), '[]') FROM (
     SELECT ${ATTACHMENT_FIELDS}
     FROM booking_attachments attachment
     JOIN records ON records.id = attachment.record_id
     JOIN files ON files.id = records.file_id
     WHERE attachment.booking_id = booking.id AND records.withdrawn_at IS NULL
     ORDER BY date DESC, records.sequence DESC
   ) attached) AS attachments`;

export async function listAttachments(
  database: Queryable,
  bookingId: string,
): Promise<Attachment[]> {
  const {attachments} = await database.queryOne<{attachments: Attachment[]}>(
    `SELECT ${ATTACHMENTS_COLUMN} FROM bookings booking WHERE id = $1`,
    [bookingId],
  );
  return attachments;
}
