import {joinConsult} from '@kushalam/backend/care/consults/joinConsult';
import {
  setConsultTerms,
  type ConsultTerms,
} from '@kushalam/backend/people/providers/setConsultTerms';
import {BOOKING_HOOKS} from '@kushalam/backend/services';
import {bookingRoutes, type Booking} from '@kushalam/domain/contract/bookings';
import {
  consultRoutes,
  type ConsultFields,
  type ConsultMode,
  type Queue,
} from '@kushalam/domain/contract/consults';
import {jobRoutes, type Job} from '@kushalam/domain/contract/jobs';
import type {
  ConsultNote,
  PrescribedMedicine,
} from '@kushalam/domain/contract/prescriptions';
import {
  providerRoutes,
  type ConsultantKind,
  type Schedule,
} from '@kushalam/domain/contract/providers';
import type {DevServer} from '../DevServer';
import {getBooking, payBooking} from './bookings';
import {createProvider, type Person, type ProviderDetails} from './people';

export type ConsultOrder = Partial<ConsultFields> & {memberId: string};

/** `startsAt` defaults to the first open slot. */
export type SlotOrder = ConsultOrder & {startsAt?: string};

export type QueueOrder = ConsultOrder & {requestedKind?: ConsultantKind};

export type DoctorDetails = Partial<ProviderDetails> &
  ConsultTerms & {schedule?: Schedule};

const SYMPTOMS = 'Tired and very thirsty for a week';

export const METFORMIN: PrescribedMedicine = {
  genericName: 'Metformin',
  strength: '500 mg',
  dose: '1 tablet',
  frequency: 'twice_daily',
  durationDays: 30,
  instructions: 'after food',
};

export function createDailySchedule(
  periods: [startTime: string, endTime: string][],
  durationMin: Schedule['durationMin'] = 30,
): Schedule {
  const weeklyHours = [0, 1, 2, 3, 4, 5, 6].flatMap(weekday =>
    periods.map(([startTime, endTime]) => ({weekday, startTime, endTime})),
  );
  return {durationMin, weeklyHours, daysOff: []};
}

/** The default is a verified general physician at ₹499, with 30-minute slots from 08:00 to 20:00 daily. */
export async function createDoctor(
  server: DevServer,
  {
    feePaise = 49900,
    specialty,
    schedule = createDailySchedule([['08:00', '20:00']]),
    ...details
  }: DoctorDetails = {},
): Promise<Person> {
  const doctor = await createProvider(server, {
    kind: 'doctor',
    name: 'Dr. Meera Iyer',
    qualifications: 'MBBS, MD',
    registrationNo: 'APMC/FMR/61204',
    ...details,
  });
  await server.database.runTransaction(transaction =>
    setConsultTerms(transaction, doctor.userId, {feePaise, specialty}),
  );
  if ((details.verification ?? 'verified') === 'verified') {
    await doctor.call(providerRoutes.saveSchedule, {body: schedule});
  }
  return doctor;
}

/** Creates an unpaid consult, which holds its slot. */
export async function bookConsult(
  person: Person,
  doctor: Person,
  {startsAt, ...order}: SlotOrder,
): Promise<Booking> {
  const {slots} = await person.call(providerRoutes.getProvider, {
    params: {id: doctor.userId},
  });
  const slot = slots.find(({start}) => !startsAt || start === startsAt);
  if (!slot) {
    throw new Error(`${doctor.name} has no open slot (startsAt: ${startsAt})`);
  }
  return person.call(bookingRoutes.createBooking, {
    body: {type: 'consult', slotId: slot.id, symptoms: SYMPTOMS, ...order},
  });
}

export async function createConfirmedConsult(
  person: Person,
  doctor: Person,
  order: SlotOrder,
): Promise<Booking> {
  const {id} = await bookConsult(person, doctor, order);
  await payBooking(person, id);
  return getBooking(person, id);
}

/** Creates an unpaid Consult Now. */
export function bookConsultNow(
  person: Person,
  order: QueueOrder,
): Promise<Booking> {
  return person.call(bookingRoutes.createBooking, {
    body: {type: 'consult_now', symptoms: SYMPTOMS, ...order},
  });
}

export async function createQueuedConsult(
  person: Person,
  order: QueueOrder,
): Promise<Booking> {
  const {id} = await bookConsultNow(person, order);
  await payBooking(person, id);
  return getBooking(person, id);
}

export function setOnDemand(doctor: Person, onDemand = true): Promise<Queue> {
  return doctor.call(consultRoutes.setOnDemand, {body: {onDemand}});
}

export function acceptConsultNow(doctor: Person, id: string): Promise<Job> {
  return doctor.call(jobRoutes.acceptConsultNow, {params: {id}});
}

/** Records that each person joined the call, without a socket or media. The call must be open. */
export async function recordJoins(
  server: DevServer,
  bookingId: string,
  people: Person[],
  mode: ConsultMode = 'video',
): Promise<void> {
  for (const {userId} of people) {
    await server.database.runTransaction(transaction =>
      joinConsult(
        {...transaction, bookingHooks: BOOKING_HOOKS},
        {bookingId, userId, mode},
      ),
    );
  }
}

/** The default is a prescription for `METFORMIN`. */
export function completeConsult(
  doctor: Person,
  id: string,
  note: Partial<ConsultNote> = {},
): Promise<Job> {
  return doctor.call(jobRoutes.completeConsult, {
    params: {id},
    body: {
      complaints: SYMPTOMS,
      diagnosis: 'Type 2 diabetes',
      advice: 'Walk for 30 minutes every day.',
      medicines: [METFORMIN],
      rulesConfirmed: true,
      ...note,
    },
  });
}
