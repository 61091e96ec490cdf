import {formatWindow} from '@kushalam/domain/bookings/describeStep';
import {createLocalizedText, type Language} from '@kushalam/domain/language';
import {notifyFamily} from '../../people/notices/sendNotice';
import {createMessage, toSmsMessage} from '../../people/notices/templates';
import type {Transaction} from '../../platform/database';
import {SELECT_BOOKING, type BookingRow} from '../journey/storedBooking';
import {NO_PREPARATION, visitReminderNotice} from './messages';

export function formatPreparation(
  {preparation}: Pick<BookingRow, 'preparation'>,
  language: Language,
): string {
  return (
    preparation.map(instruction => instruction[language]).join(' ') ||
    NO_PREPARATION[language]
  );
}

/** Runs with the visit locked, so it must not lock the booking. */
export async function sendReminder(
  transaction: Transaction,
  bookingId: string,
): Promise<void> {
  await transaction.query('UPDATE visits SET remind_at = NULL WHERE id = $1', [
    bookingId,
  ]);
  const booking = await transaction.queryOne<BookingRow>(SELECT_BOOKING, [
    bookingId,
  ]);
  if (new Date(booking.startsAt) <= transaction.now) {
    return;
  }
  const notice = createMessage(visitReminderNotice, {
    patientName: booking.patientName,
    window: createLocalizedText(language => formatWindow(booking, language)),
    preparation: createLocalizedText(language =>
      formatPreparation(booking, language),
    ),
  });
  await notifyFamily(transaction, booking.patientId, {
    notice,
    sms: toSmsMessage(notice),
    target: {type: 'booking', id: bookingId},
  });
}
