import {
  formatWindow,
  getBookingTitle,
  getStepDetailText,
  getStepTitle,
} from '@kushalam/domain/bookings/describeStep';
import {getEntry} from '@kushalam/domain/bookings/journey';
import {getJourney} from '@kushalam/domain/bookings/journeys';
import {
  needsRemedy,
  toPayerStatus,
  type StepDetail,
} from '@kushalam/domain/bookings/journeyState';
import {getNextStep} from '@kushalam/domain/bookings/timeline';
import type {Party} from '@kushalam/domain/contract/bookings';
import {createLocalizedText} from '@kushalam/domain/language';
import {formatRupees} from '@kushalam/domain/money';
import {notifyAccount, notifyFamily} from '../../people/notices/sendNotice';
import {createMessage, type Message} from '../../people/notices/templates';
import type {Transaction} from '../../platform/database';
import {publishEvent} from '../../platform/live/publishEvent';
import type {StepChange} from './hooks';
import {createBookingNotice, creditRestoredSms, refundSms} from './messages';
import type {StoredBooking} from './storedBooking';

export interface StepInput {
  step: string;
  party: Party;
  /** The user who takes the step. */
  actorId?: string;
  detail?: StepDetail;
  /** The account that is told of a money step, whatever has become of consent. */
  notifiedPayerId?: string;
}

export function publishBookingChange(
  transaction: Transaction,
  {id, status, patientId}: Pick<StoredBooking, 'id' | 'status' | 'patientId'>,
  otherUserIds: (string | null)[] = [],
): Promise<void> {
  return publishEvent(
    transaction,
    'booking.status',
    {bookingId: id, status},
    {patientId, userIds: otherUserIds.filter(userId => userId !== null)},
  );
}

function createPayerSms(
  step: string,
  {patientName, reference}: StoredBooking,
  {refundRef, amountPaise = 0}: StepDetail,
): Message<string> | undefined {
  if (step === 'credit_restored') {
    return createMessage(creditRestoredSms, {patientName, reference});
  }
  const amount = formatRupees(amountPaise);
  return refundRef
    ? createMessage(refundSms, {amount, patientName, reference, refundRef})
    : undefined;
}

/** Publishes a step's live event and sends the notices that its definition names. */
export async function announceStep(
  transaction: Transaction,
  {step, previous, booking}: StepChange,
  {actorId, detail = {}, notifiedPayerId}: StepInput,
): Promise<void> {
  const journey = getJourney(booking.type);
  const {notifies = [], isMoney} = getEntry(journey.steps, step);
  const providerId = booking.providerId ?? previous.providerId;
  const isVisibleToPayer =
    booking.status === 'cancelled' ||
    (isMoney && toPayerStatus(booking.status) === booking.status);
  await publishBookingChange(transaction, booking, [
    providerId,
    isVisibleToPayer ? booking.payerId : null,
  ]);

  const title = getStepTitle(journey, step, detail);
  const kind = `booking_${step}`;
  const target = {type: 'booking', id: booking.id} as const;
  const detailText = getStepDetailText(journey, booking.items, detail);

  if (notifies.includes('family')) {
    await notifyFamily(transaction, booking.patientId, {
      notice: createBookingNotice(kind, title, [
        booking.patientName,
        getBookingTitle(booking.items),
        detailText,
        needsRemedy(booking) ? getNextStep(journey, booking)?.hint : null,
      ]),
      target,
      excludedUserIds: actorId ? [actorId] : [],
    });
  }
  if (notifies.includes('provider') && providerId && providerId !== actorId) {
    // The notice outlives the provider's access to the job, so it does not name the patient.
    await notifyAccount(transaction, providerId, {
      notice: createBookingNotice(kind, title, [
        booking.reference,
        journey.isOnDemand
          ? journey.texts.typeName
          : createLocalizedText(language => formatWindow(booking, language)),
      ]),
      target: booking.providerId
        ? {type: 'job', id: booking.id}
        : {type: 'worklist'},
    });
  }
  if (notifiedPayerId) {
    await notifyAccount(transaction, notifiedPayerId, {
      notice: createBookingNotice(kind, title, [
        journey.texts.typeName,
        booking.reference,
        detailText,
      ]),
      sms: createPayerSms(step, booking, detail),
      target,
    });
  }
}
