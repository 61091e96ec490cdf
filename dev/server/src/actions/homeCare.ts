import type {VitalValues} from '@kushalam/domain/care/vitals';
import {bookingRoutes, type Booking} from '@kushalam/domain/contract/bookings';
import {
  homeCareRoutes,
  type NewHomeCareBooking,
} from '@kushalam/domain/contract/homeCare';
import {jobRoutes, type Job} from '@kushalam/domain/contract/jobs';
import type {DevServer} from '../DevServer';
import {
  acceptOffer,
  findOrSaveAddress,
  getBooking,
  getFirstWindowStart,
  payBooking,
} from './bookings';
import {createProvider, type Person, type ProviderDetails} from './people';

/** The defaults are a vitals check, the newest saved address and the first bookable window. */
export type HomeCareOrder = Partial<NewHomeCareBooking> & {memberId: string};

export function createCareAssistant(
  server: DevServer,
  details: Partial<ProviderDetails> = {},
): Promise<Person> {
  return createProvider(server, {
    kind: 'care_assistant',
    name: 'Sujatha',
    ...details,
  });
}

/** Creates an unpaid visit. */
export async function bookHomeCare(
  person: Person,
  order: HomeCareOrder,
): Promise<Booking> {
  const {id: addressId, pinCode} = await findOrSaveAddress(
    person,
    order.addressId,
  );
  const startsAt =
    order.startsAt ??
    getFirstWindowStart(
      await person.call(homeCareRoutes.getHomeCareAvailability, {
        query: {pinCode},
      }),
    );
  return person.call(bookingRoutes.createBooking, {
    body: {
      type: 'home_care',
      serviceId: 'vitals_check',
      addressId,
      ...order,
      startsAt,
    },
  });
}

export async function createConfirmedHomeCare(
  person: Person,
  assistant: Person,
  order: HomeCareOrder,
): Promise<Booking> {
  const {id} = await bookHomeCare(person, order);
  await payBooking(person, id);
  await acceptOffer(assistant, id);
  return getBooking(person, id);
}

export function checkIn(assistant: Person, id: string): Promise<Job> {
  return assistant.call(jobRoutes.checkIn, {params: {id}});
}

/** Confirms any alarming reading. */
export function recordVitals(
  assistant: Person,
  id: string,
  values: Partial<VitalValues> = {bpSys: 138, bpDia: 86, pulse: 74},
): Promise<Job> {
  return assistant.call(jobRoutes.recordVitals, {
    params: {id},
    body: {...values, isAlarmConfirmed: true},
  });
}

export function checkOut(
  assistant: Person,
  id: string,
  note = 'Had breakfast and took the morning tablets.',
): Promise<Job> {
  return assistant.call(jobRoutes.checkOut, {params: {id}, body: {note}});
}

export async function createCompletedHomeCare(
  person: Person,
  assistant: Person,
  order: HomeCareOrder,
): Promise<Job> {
  const {id} = await createConfirmedHomeCare(person, assistant, order);
  await checkIn(assistant, id);
  await recordVitals(assistant, id);
  return checkOut(assistant, id);
}
