import {addressRoutes, type Address} from '@kushalam/domain/contract/addresses';
import {bookingRoutes, type Booking} from '@kushalam/domain/contract/bookings';
import {jobRoutes, type Job} from '@kushalam/domain/contract/jobs';
import {
  labRoutes,
  type Availability,
  type NewLabBooking,
} from '@kushalam/domain/contract/labs';
import {
  paymentRoutes,
  type Payment,
  type PaymentMethod,
} from '@kushalam/domain/contract/payments';
import type {ApiClient} from '../apiClient';
import {saveAddress} from './family';
import type {Person} from './people';

/** The defaults are the diabetes panel, the newest saved address and the first bookable window. */
export type LabOrder = Partial<NewLabBooking> & {memberId: string};

let lastSampleNumber = 20400;

export function getFirstWindowStart({days}: Availability): string {
  const startsAt = days[0]?.windows[0]?.startsAt;
  if (!startsAt) {
    throw new Error(
      'No window is bookable: create a verified provider that serves the PIN code first',
    );
  }
  return startsAt;
}

export function getBooking(person: ApiClient, id: string): Promise<Booking> {
  return person.call(bookingRoutes.getBooking, {params: {id}});
}

/** Returns the address `addressId`, or else the newest. */
export async function findOrSaveAddress(
  person: Person,
  addressId?: string,
): Promise<Address> {
  const {items} = await person.call(addressRoutes.listAddresses);
  return (
    items.find(({id}) => !addressId || id === addressId) ?? saveAddress(person)
  );
}

/** Creates an unpaid lab booking. */
export async function bookLabTests(
  person: Person,
  order: LabOrder,
): Promise<Booking> {
  const {testIds = ['diabetes_panel'], addressId} = order;
  const address = await findOrSaveAddress(person, addressId);
  const query = {pinCode: address.pinCode, testIds: testIds.join(',')};
  const startsAt =
    order.startsAt ??
    getFirstWindowStart(
      await person.call(labRoutes.getLabAvailability, {query}),
    );
  return person.call(bookingRoutes.createBooking, {
    body: {
      type: 'lab',
      addressId: address.id,
      allowDuplicate: true,
      ...order,
      testIds,
      startsAt,
    },
  });
}

export function payBooking(
  person: ApiClient,
  id: string,
  method: PaymentMethod = 'upi',
): Promise<Payment> {
  return person.call(paymentRoutes.payBooking, {params: {id}, body: {method}});
}

/** Cancels at the refund that the server quotes. */
export async function cancelBooking(
  person: ApiClient,
  id: string,
): Promise<Booking> {
  const quote = await person.call(bookingRoutes.getRefundQuote, {params: {id}});
  return person.call(bookingRoutes.cancelBooking, {
    params: {id},
    body: {
      expectedRefundPaise: quote.refundPaise,
      expectedCredit: quote.credit,
    },
  });
}

/** Moves the visit to `startsAt`, or to the first other bookable window. Also books a recollection. */
export async function rescheduleBooking(
  person: ApiClient,
  id: string,
  options: {startsAt?: string; changeProvider?: boolean} = {},
): Promise<Booking> {
  const params = {id};
  const startsAt =
    options.startsAt ??
    getFirstWindowStart(
      await person.call(bookingRoutes.getBookingAvailability, {params}),
    );
  return person.call(bookingRoutes.rescheduleBooking, {
    params,
    body: {...options, startsAt},
  });
}

export function acceptOffer(lab: ApiClient, id: string): Promise<Job> {
  return lab.call(jobRoutes.acceptOffer, {params: {id}, body: {}});
}

export function startTrip(
  lab: ApiClient,
  id: string,
  visitorName = 'Suresh',
): Promise<Job> {
  return lab.call(jobRoutes.startTrip, {params: {id}, body: {visitorName}});
}

export function collectSample(
  lab: ApiClient,
  id: string,
  sampleNumber?: string,
): Promise<Job> {
  lastSampleNumber += 1;
  return lab.call(jobRoutes.collectSample, {
    params: {id},
    body: {
      sampleNumber: sampleNumber ?? `GN-${lastSampleNumber}`,
      identityChecked: true,
    },
  });
}

export function receiveSample(lab: ApiClient, id: string): Promise<Job> {
  return lab.call(jobRoutes.receiveSample, {params: {id}});
}

export function rejectSample(lab: ApiClient, id: string): Promise<Job> {
  return lab.call(jobRoutes.rejectSample, {
    params: {id},
    body: {reason: 'haemolysed'},
  });
}

export async function createPaidBooking(
  person: Person,
  order: LabOrder,
): Promise<Booking> {
  const {id} = await bookLabTests(person, order);
  await payBooking(person, id);
  return getBooking(person, id);
}

export async function createConfirmedBooking(
  person: Person,
  lab: ApiClient,
  order: LabOrder,
): Promise<Booking> {
  const {id} = await createPaidBooking(person, order);
  await acceptOffer(lab, id);
  return getBooking(person, id);
}

/** The sample is collected at once, ahead of its window. */
export async function createCollectedBooking(
  person: Person,
  lab: ApiClient,
  order: LabOrder,
): Promise<Booking> {
  const {id} = await createConfirmedBooking(person, lab, order);
  await collectSample(lab, id);
  return getBooking(person, id);
}
