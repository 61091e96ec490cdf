import {
  medicationRoutes,
  type Dose,
  type Medication,
  type MedicationInput,
} from '@kushalam/domain/contract/medications';
import type {PrescribedMedicine} from '@kushalam/domain/contract/prescriptions';
import {addDays, fromIndiaTime, toIndiaDate} from '@kushalam/domain/time';
import type {DevServer} from '../DevServer';
import {getBooking} from './bookings';
import {
  acceptConsultNow,
  completeConsult,
  createDoctor,
  createQueuedConsult,
  recordJoins,
  setOnDemand,
} from './consults';
import type {Person} from './people';

/** Adds open-ended Metformin at 08:00, unless `fields` says otherwise. */
export function addMedication(
  manager: Person,
  memberId: string,
  fields: Partial<MedicationInput> = {},
): Promise<Medication> {
  return manager.call(medicationRoutes.addMedication, {
    body: {
      memberId,
      name: 'Metformin 500 mg',
      dose: '1 tablet',
      times: ['08:00'],
      startDate: '2025-01-01',
      ...fields,
    },
  });
}

/** Has a new doctor prescribe `medicines` in a consult. Returns the record's id. */
export async function createPrescription(
  server: DevServer,
  manager: Person,
  {memberId, medicines}: {memberId: string; medicines: PrescribedMedicine[]},
): Promise<string | null> {
  const doctor = await createDoctor(server);
  await setOnDemand(doctor);
  const {id} = await createQueuedConsult(manager, {memberId});
  await acceptConsultNow(doctor, id);
  await recordJoins(server, id, [manager, doctor]);
  await completeConsult(doctor, id, {medicines});
  return (await getBooking(manager, id)).recordId;
}

export async function listTodaysDoses(
  manager: Person,
  memberId: string,
): Promise<Dose[]> {
  const {items} = await manager.call(medicationRoutes.listDoses, {
    query: {memberId},
  });
  return items;
}

/** Moves the clock forward to the next time that India's clock shows `time`, and runs the due work. */
export async function advanceClockTo(
  server: DevServer,
  time: string,
): Promise<void> {
  const now = server.clock.now();
  const today = toIndiaDate(now);
  const date = fromIndiaTime(today, time) > now ? today : addDays(today, 1);
  server.clock.setTime(fromIndiaTime(date, time));
  await server.runDueWork();
}
