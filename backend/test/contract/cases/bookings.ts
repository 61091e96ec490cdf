import {
  bookLabTests,
  createCollectedBooking,
  createConfirmedBooking,
  createPaidBooking,
  getFirstWindowStart,
} from '@kushalam/dev-server/actions/bookings';
import {sendMessage} from '@kushalam/dev-server/actions/chat';
import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import {chatRequests, chatRoutes} from '@kushalam/domain/contract/chat';
import {jobRoutes} from '@kushalam/domain/contract/jobs';
import {labRoutes} from '@kushalam/domain/contract/labs';
import {paymentRoutes} from '@kushalam/domain/contract/payments';
import {
  addressTarget,
  defineCase,
  PRIVATE_TEXT,
  queryFather,
  uploadPhoto,
  type Fixture,
} from '../fixture';

const AVAILABILITY_QUERY = {pinCode: '522002', testIds: 'diabetes_panel'};

/** A payer who loses consent keeps the money steps, the receipt and Cancel. */
const OPEN_TO_PAYER = {openTo: ['the sender, revoked']};
/** An offer goes to every lab that serves the PIN code. */
const OPEN_TO_LABS = {openTo: ['an unassigned lab']};

function bookLabVisit({daughter, memberId}: Fixture) {
  return bookLabTests(daughter, {memberId, notes: PRIVATE_TEXT});
}

function payLabVisit({daughter, memberId}: Fixture) {
  return createPaidBooking(daughter, {memberId, notes: PRIVATE_TEXT});
}

function confirmLabVisit({daughter, providers, memberId}: Fixture) {
  return createConfirmedBooking(daughter, providers.lab, {
    memberId,
    notes: PRIVATE_TEXT,
  });
}

async function openLabWindow(fixture: Fixture) {
  const {database, clock} = fixture.server;
  const booking = await confirmLabVisit(fixture);
  // Opens the window without moving the clock, which would expire every token.
  await database.query('UPDATE bookings SET starts_at = $2 WHERE id = $1', [
    booking.id,
    clock.now(),
  ]);
  return booking;
}

export function collectLabSample({daughter, providers, memberId}: Fixture) {
  return createCollectedBooking(daughter, providers.lab, {
    memberId,
    notes: PRIVATE_TEXT,
  });
}

export async function sendPhotoMessage(fixture: Fixture) {
  const {server, daughter} = fixture;
  const {id} = await confirmLabVisit(fixture);
  return sendMessage(
    server,
    daughter,
    id,
    PRIVATE_TEXT,
    await uploadPhoto(daughter),
  );
}

async function startThread(fixture: Fixture) {
  return {id: (await sendPhotoMessage(fixture)).threadId};
}

export const BOOKING_CASES = [
  defineCase(labRoutes.getLabAvailability, {query: AVAILABILITY_QUERY}),
  defineCase(
    bookingRoutes.createBooking,
    async ({daughter, memberId, addressId}) => {
      const startsAt = getFirstWindowStart(
        await daughter.call(labRoutes.getLabAvailability, {
          query: AVAILABILITY_QUERY,
        }),
      );
      return {
        body: {
          type: 'lab',
          testIds: ['diabetes_panel'],
          notes: PRIVATE_TEXT,
          allowDuplicate: true,
          memberId,
          addressId,
          startsAt,
        },
      };
    },
    {variant: 'for a lab test'},
  ),
  defineCase(bookingRoutes.listBookings, queryFather(), OPEN_TO_PAYER),
  defineCase(
    bookingRoutes.getBooking,
    addressTarget(collectLabSample),
    OPEN_TO_PAYER,
  ),
  defineCase(
    bookingRoutes.getRefundQuote,
    addressTarget(payLabVisit),
    OPEN_TO_PAYER,
  ),
  defineCase(
    bookingRoutes.cancelBooking,
    async fixture => {
      const {id, amountPaise} = await payLabVisit(fixture);
      return {params: {id}, body: {expectedRefundPaise: amountPaise}};
    },
    OPEN_TO_PAYER,
  ),
  defineCase(
    bookingRoutes.getBookingAvailability,
    addressTarget(confirmLabVisit),
  ),
  defineCase(bookingRoutes.rescheduleBooking, async fixture => {
    const params = {id: (await confirmLabVisit(fixture)).id};
    const startsAt = getFirstWindowStart(
      await fixture.daughter.call(bookingRoutes.getBookingAvailability, {
        params,
      }),
    );
    return {params, body: {startsAt}};
  }),
  defineCase(bookingRoutes.getBookingCalendar, addressTarget(confirmLabVisit)),
  defineCase(
    bookingRoutes.getBookingReceipt,
    addressTarget(payLabVisit),
    OPEN_TO_PAYER,
  ),
  defineCase(
    paymentRoutes.payBooking,
    addressTarget(bookLabVisit, {method: 'upi'}),
  ),
  defineCase(
    paymentRoutes.getPayment,
    addressTarget(async fixture => (await payLabVisit(fixture)).payment!),
    OPEN_TO_PAYER,
  ),

  defineCase(jobRoutes.getWorklist, {query: {search: 'Ramarao'}}),
  defineCase(jobRoutes.getJob, addressTarget(confirmLabVisit)),
  defineCase(
    jobRoutes.acceptOffer,
    async fixture => {
      const {id, startsAt} = await payLabVisit(fixture);
      return {params: {id}, body: {startsAt}};
    },
    OPEN_TO_LABS,
  ),
  defineCase(jobRoutes.declineOffer, addressTarget(payLabVisit), OPEN_TO_LABS),
  defineCase(
    jobRoutes.dropJob,
    addressTarget(confirmLabVisit, {reason: 'No collector'}),
  ),
  defineCase(
    jobRoutes.startTrip,
    addressTarget(confirmLabVisit, {visitorName: 'Suresh'}),
  ),
  defineCase(jobRoutes.delayJob, async fixture => {
    const params = {id: (await collectLabSample(fixture)).id};
    const {delayOptions} = await fixture.providers.lab.call(jobRoutes.getJob, {
      params,
    });
    return {params, body: {dueAt: delayOptions[0], reason: PRIVATE_TEXT}};
  }),
  defineCase(jobRoutes.reportNobodyHome, addressTarget(openLabWindow)),
  defineCase(jobRoutes.reportNotFasting, addressTarget(openLabWindow)),
  defineCase(jobRoutes.collectSample, async fixture => {
    const {id, reference} = await confirmLabVisit(fixture);
    return {
      params: {id},
      body: {sampleNumber: reference, identityChecked: true},
    };
  }),
  defineCase(jobRoutes.receiveSample, addressTarget(collectLabSample)),
  defineCase(
    jobRoutes.rejectSample,
    addressTarget(collectLabSample, {reason: 'haemolysed', note: PRIVATE_TEXT}),
  ),

  defineCase(chatRoutes.listThreads, {query: {limit: 100}}),
  defineCase(chatRoutes.getThread, addressTarget(startThread)),
  defineCase(chatRoutes.listMessages, addressTarget(startThread)),
  defineCase(
    chatRoutes.markThreadRead,
    addressTarget(startThread, {sequence: 1}),
  ),
  defineCase(chatRoutes.downloadAttachment, addressTarget(sendPhotoMessage)),
  defineCase(chatRequests.sendMessage, async fixture => ({
    body: {
      threadId: (await confirmLabVisit(fixture)).id,
      text: PRIVATE_TEXT,
      attachmentUrl: await uploadPhoto(fixture.daughter),
    },
  })),
];
