import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import {addDays, fromIndiaTime, toIndiaDate} from '@kushalam/domain/time';
import {payBooking} from '../actions/bookings';
import {
  bookConsult,
  completeConsult,
  createConfirmedConsult,
  createDailySchedule,
  createDoctor,
  recordJoins,
  type DoctorDetails,
} from '../actions/consults';
import {
  checkIn,
  checkOut,
  createCareAssistant,
  createConfirmedHomeCare,
  recordVitals,
} from '../actions/homeCare';
import {
  acceptQuote,
  createPharmacy,
  deliverOrder,
  dispatchOrder,
  orderMedicines,
  packOrder,
  sendQuote,
} from '../actions/medicines';
import {buyPackage, payWithCredit} from '../actions/packages';
import type {Person} from '../actions/people';
import type {DevServer} from '../DevServer';
import {DEMO_PEOPLE} from './people';
import type {Demo} from './seedPeople';

/** The finished bookings took place this many days from the demo's day. */
const HISTORY_DAY = -3;

const CLINIC_HOURS = createDailySchedule([
  ['09:00', '13:00'],
  ['17:00', '20:00'],
]);

const OTHER_CONSULTANTS: DoctorDetails[] = [
  {
    ...DEMO_PEOPLE.nutritionist,
    kind: 'nutritionist',
    qualifications: 'MSc (Nutrition), RD',
    registrationNo: 'IDA/RD/2214',
    languages: ['en', 'te'],
    feePaise: 39900,
  },
  {
    ...DEMO_PEOPLE.unverifiedDoctor,
    registrationNo: 'DMC/R/30877',
    verification: 'pending',
  },
  {
    name: 'Dr. Srinivas Reddy',
    phone: '+919000000024',
    specialty: 'diabetology',
    qualifications: 'MBBS, MD, DM',
    registrationNo: 'APMC/FMR/48110',
    languages: ['te', 'en'],
    feePaise: 69900,
  },
  {
    name: 'Dr. Farah Siddiqui',
    phone: '+919000000025',
    city: 'Lucknow',
    specialty: 'paediatrics',
    qualifications: 'MBBS, DCH',
    registrationNo: 'UPMC/77352',
    languages: ['hi', 'en'],
    feePaise: 54900,
  },
  {
    name: 'Neha Sharma',
    phone: '+919000000026',
    city: 'Jaipur',
    kind: 'nutritionist',
    qualifications: 'MSc (Dietetics), RD',
    registrationNo: 'IDA/RD/3068',
    languages: ['hi'],
    feePaise: 34900,
  },
];

async function seedProviders(
  server: DevServer,
): Promise<Record<'doctor' | 'assistant' | 'pharmacy', Person>> {
  for (const details of OTHER_CONSULTANTS) {
    await createDoctor(server, {...details, schedule: CLINIC_HOURS});
  }
  await createPharmacy(server, DEMO_PEOPLE.secondPharmacy);
  return {
    doctor: await createDoctor(server, {
      ...DEMO_PEOPLE.doctor,
      languages: ['en', 'hi', 'te'],
      schedule: createDailySchedule([['08:00', '22:00']]),
    }),
    assistant: await createCareAssistant(server, {
      ...DEMO_PEOPLE.careAssistant,
      qualifications: 'ANM',
    }),
    pharmacy: await createPharmacy(server, DEMO_PEOPLE.pharmacy),
  };
}

/** The father's consult, medicines and vitals check on one past day, and a follow-up paid by a credit. */
export async function seedCare(
  server: DevServer,
  {now, daughter, father, fatherMemberId: memberId}: Demo,
): Promise<void> {
  const getTime = (day: number, time: string): Date =>
    fromIndiaTime(addDays(toIndiaDate(now), day), time);
  const advanceTo = (time: string): void =>
    server.clock.setTime(getTime(HISTORY_DAY, time));

  advanceTo('08:20');
  const {doctor, assistant, pharmacy} = await seedProviders(server);
  const visit = await createConfirmedHomeCare(daughter, assistant, {
    memberId,
    startsAt: getTime(HISTORY_DAY, '17:00').toISOString(),
  });
  const consult = await createConfirmedConsult(daughter, doctor, {
    memberId,
    startsAt: getTime(HISTORY_DAY, '10:00').toISOString(),
  });
  advanceTo('10:01');
  await recordJoins(server, consult.id, [father, doctor]);
  advanceTo('10:18');
  const {recordId} = await completeConsult(doctor, consult.id);
  await daughter.call(bookingRoutes.rateConsult, {
    params: {id: consult.id},
    body: {stars: 5},
  });
  const order = await orderMedicines(daughter, {
    memberId,
    lines: [],
    prescriptionRecordId: recordId ?? undefined,
  });

  advanceTo('10:45');
  const quote = await sendQuote(pharmacy, order.id, {needsPrescription: true});
  await acceptQuote(daughter, quote.id);
  await payBooking(daughter, order.id);
  advanceTo('12:10');
  await packOrder(pharmacy, order.id);
  await dispatchOrder(pharmacy, order.id);
  advanceTo('13:05');
  await deliverOrder(pharmacy, order.id);

  advanceTo('17:10');
  await checkIn(assistant, visit.id);
  await recordVitals(assistant, visit.id);
  advanceTo('17:40');
  await checkOut(
    assistant,
    visit.id,
    'Comfortable. Has started the new tablets.',
  );

  await buyPackage(daughter);
  const followUp = await bookConsult(daughter, doctor, {
    memberId,
    symptoms: 'Follow-up on the new tablets',
    startsAt: getTime(4, '18:00').toISOString(),
  });
  await payWithCredit(daughter, followUp.id);
}
