import {getCallOpeningTime} from '@kushalam/domain/bookings/consultJourney';
import {formatTime} from '@kushalam/domain/dateFormat';
import {createLocalizedText} from '@kushalam/domain/language';
import {publishBookingChange} from '../../bookings/journey/announceStep';
import type {StepChange} from '../../bookings/journey/hooks';
import {
  SELECT_BOOKING,
  type BookingRow,
} from '../../bookings/journey/storedBooking';
import {notifyAccount, notifyFamily} from '../../people/notices/sendNotice';
import {createMessage, toSmsMessage} from '../../people/notices/templates';
import type {Transaction} from '../../platform/database';
import {callOpenNotice} from './messages';

export async function scheduleCallAnnouncement(
  transaction: Transaction,
  {step, booking}: StepChange,
): Promise<void> {
  if (step === 'confirmed' || step === 'rescheduled') {
    await transaction.query(
      'UPDATE consults SET remind_at = $2 WHERE id = $1',
      [booking.id, getCallOpeningTime(booking)],
    );
  }
}

/** Runs with the consult locked, so it must not lock the booking. */
export async function announceCall(
  transaction: Transaction,
  id: string,
): Promise<void> {
  await transaction.query(
    'UPDATE consults SET remind_at = NULL WHERE id = $1',
    [id],
  );
  const booking = await transaction.queryOne<BookingRow>(SELECT_BOOKING, [id]);
  if (booking.status !== 'confirmed' || !booking.providerId) {
    return;
  }
  await publishBookingChange(transaction, booking, [booking.providerId]);
  const time = createLocalizedText(language =>
    formatTime(booking.startsAt, language),
  );
  const notice = createMessage(callOpenNotice, {
    subject: booking.patientName,
    time,
  });
  await notifyFamily(transaction, booking.patientId, {
    notice,
    sms: toSmsMessage(notice),
    target: {type: 'booking', id},
  });
  await notifyAccount(transaction, booking.providerId, {
    notice: createMessage(callOpenNotice, {subject: booking.reference, time}),
    target: {type: 'job', id},
  });
}
