import {getBookingTitle} from '@kushalam/domain/bookings/describeStep';
import type {LocalizedText} from '@kushalam/domain/language';
import type {StoredBooking} from '../journey/storedBooking';

/** SQL for the `ChatMessage` of a row named `message`. */
export const MESSAGE_JSON = `json_build_object(
  'id', message.id, 'threadId', message.thread_id, 'sequence', message.sequence,
  'senderId', message.sender_id, 'senderName', (SELECT nullif(name, '') FROM users WHERE id = message.sender_id),
  'text', message.text,
  'attachmentUrl', CASE WHEN message.file_id IS NOT NULL THEN '/messages/' || message.id || '/attachment' END,
  'attachment', (SELECT json_build_object('name', name, 'mimeType', mime_type) FROM files WHERE id = message.file_id),
  'sentAt', to_char(message.sent_at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))`;

/** Selects a `ThreadHeader`, with `items` for its title, from `bookings`, `participant` and `inbox`. */
export const THREAD_COLUMNS = `
  bookings.id, bookings.id AS "bookingId", bookings.items, participant.member_id AS "memberId",
  (SELECT name FROM patients WHERE id = bookings.patient_id) AS "patientName",
  (SELECT name FROM users WHERE id = bookings.provider_id) AS "providerName",
  (SELECT count(*) FROM visible_messages
   WHERE thread_id = bookings.id AND user_id = participant.user_id
     AND sequence > coalesce(inbox.read_sequence, 0)) AS "unreadCount"`;

export type ThreadRow<View> = Omit<View, 'title'> &
  Pick<StoredBooking, 'items'>;

export function toThreadView<Row extends Pick<StoredBooking, 'items'>>({
  items,
  ...thread
}: Row): Omit<Row, 'items'> & {title: LocalizedText} {
  return {...thread, title: getBookingTitle(items)};
}
