import {
  formatWindow,
  getBookingTitle,
} from '@kushalam/domain/bookings/describeStep';
import {isScheduled} from '@kushalam/domain/bookings/journeyState';
import {getReminderTime} from '@kushalam/domain/bookings/windows';
import {createLocalizedText} from '@kushalam/domain/language';
import {notifyAccounts} from '../../people/notices/sendNotice';
import type {Transaction} from '../../platform/database';
import {publishEvent} from '../../platform/live/publishEvent';
import type {StepChange} from '../journey/hooks';
import {createBookingNotice} from '../journey/messages';
import type {StoredBooking} from '../journey/storedBooking';
import {NEW_OFFER_TITLE} from './messages';
import {getVisitProviders} from './visitProviders';

export function isOffered(booking: StoredBooking): boolean {
  return booking.stage === 'awaiting_provider';
}

async function announceOffer(
  transaction: Transaction,
  booking: StoredBooking,
): Promise<void> {
  const {servingIds, offeredIds} = await getVisitProviders(
    transaction,
    booking.id,
  );
  await publishEvent(
    transaction,
    'offer.changed',
    {bookingId: booking.id},
    {userIds: servingIds},
  );
  if (!isOffered(booking)) {
    return;
  }
  const notice = createBookingNotice('job_offered', NEW_OFFER_TITLE, [
    getBookingTitle(booking.items),
    booking.address?.locality,
    createLocalizedText(language => formatWindow(booking, language)),
  ]);
  await notifyAccounts(transaction, offeredIds, {
    notice,
    target: {type: 'worklist'},
  });
}

/** The `afterStep` hook of every visit: opens and closes the offer, and sets the reminder. */
export async function updateVisit(
  transaction: Transaction,
  {previous, booking}: StepChange,
): Promise<void> {
  const hasMoved = previous.startsAt.getTime() !== booking.startsAt.getTime();
  if (hasMoved || isScheduled(previous) !== isScheduled(booking)) {
    const remindAt = isScheduled(booking)
      ? getReminderTime(booking.startsAt)
      : null;
    await transaction.query('UPDATE visits SET remind_at = $2 WHERE id = $1', [
      booking.id,
      remindAt,
    ]);
  }
  if (
    isOffered(previous) !== isOffered(booking) ||
    (isOffered(booking) && hasMoved)
  ) {
    await transaction.query('UPDATE visits SET is_offered = $2 WHERE id = $1', [
      booking.id,
      isOffered(booking),
    ]);
    await announceOffer(transaction, booking);
  }
}
