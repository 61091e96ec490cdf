import {linkAbha} from '@kushalam/dev-server/actions/abha';
import {createDoctor} from '@kushalam/dev-server/actions/consults';
import {
  addConsentedMember,
  addMemberByCode,
} from '@kushalam/dev-server/actions/family';
import {createCareAssistant} from '@kushalam/dev-server/actions/homeCare';
import {addMedication} from '@kushalam/dev-server/actions/medications';
import {createPharmacy} from '@kushalam/dev-server/actions/medicines';
import {
  createPhoneNumber,
  createProvider,
  signIn,
  signUp,
} from '@kushalam/dev-server/actions/people';
import {addRecord} from '@kushalam/dev-server/actions/reports';
import {DEMO_PEOPLE} from '@kushalam/dev-server/demo/people';
import {resetDemo} from '@kushalam/dev-server/demo/seedDemo';
import type {DevServer} from '@kushalam/dev-server/DevServer';
import {createLockedPdf} from '@kushalam/dev-server/reports/createLockedPdf';
import {accountRoutes} from '@kushalam/domain/contract/account';
import {familyRoutes} from '@kushalam/domain/contract/family';
import {providerRoutes} from '@kushalam/domain/contract/providers';
import {recordRoutes} from '@kushalam/domain/contract/records';
import {
  seedConsults,
  seedHomeCare,
  seedLabBookings,
  seedOrders,
} from './seedOpenBookings';

/** No seeded address has a PIN code that starts with this. */
const UNUSED_PIN_PREFIX = '79';

/** A family with long names, a consent to obtain and a consent request to answer. */
async function seedSecondFamily(server: DevServer) {
  const carer = await signUp(server, {name: 'Padmavathi Subramanian'});
  const father = await signUp(server, {
    name: 'Satyanarayana Murthy',
    dob: '1949-02-03',
    gender: 'male',
  });
  const memberId = await addConsentedMember(carer, father);
  const pendingMember = await carer.call(familyRoutes.addMember, {
    body: {
      name: 'అన్నపూర్ణమ్మ',
      dob: '1955-11-20',
      relation: 'mother',
      phone: createPhoneNumber(),
    },
  });
  const {name, dob, phone} = carer;
  await father.call(familyRoutes.addMember, {
    body: {name, dob, phone, relation: 'daughter'},
  });
  return {carer, memberId, pendingMemberId: pendingMember.id};
}

async function seedEmptyAccounts(server: DevServer) {
  const closedAccount = await signUp(server, {name: 'Farhan Ali'});
  await closedAccount.call(accountRoutes.requestDeletion, {
    body: {expectedRefundPaise: 0},
  });
  const pinPrefixes = [UNUSED_PIN_PREFIX];
  return {
    closedAccount,
    newUser: (await signIn(server, createPhoneNumber())).user,
    emptyAccount: await signUp(server, {name: 'Nandini'}),
    idleLab: await createProvider(server, {name: 'Hill Labs', pinPrefixes}),
    idlePharmacy: await createPharmacy(server, {
      name: 'Hill Medicals',
      pinPrefixes,
    }),
  };
}

/** Seeds the demo family for its history, a second family for bookings in progress, and empty accounts. */
export async function seedSceneData(server: DevServer) {
  const demo = await resetDemo(server, server.clock.now());
  const {daughter, father, lab} = demo;
  await linkAbha(server, daughter, daughter.memberId);

  const {carer, memberId, pendingMemberId} = await seedSecondFamily(server);
  await linkAbha(server, carer, memberId, 'lakshmi@abdm');
  const doctor = await createDoctor(server, {
    name: 'Dr. Anuradha Krishnamurthy',
    registrationNo: 'APMC/FMR/70219',
  });
  const assistant = await createCareAssistant(server, {name: 'Mary Joseph'});
  const pharmacy = await createPharmacy(server, {name: 'Balaji Medical Hall'});
  const family = {server, carer, memberId};
  const labs = await seedLabBookings(family, lab);
  const consults = await seedConsults(family, doctor);
  const bookings = {
    labs,
    consults,
    homeCare: await seedHomeCare(family, assistant),
    orders: await seedOrders(
      family,
      pharmacy,
      consults.completed.recordId ?? undefined,
    ),
  };
  await addMemberByCode(server, await signUp(server, {name: 'Anita Joseph'}), {
    name: assistant.name,
    phone: assistant.phone,
    dob: '1968-03-09',
  });
  const uploadedReport = await addRecord(
    carer,
    await createLockedPdf('secret'),
    {
      memberId,
      type: 'lab_report',
      title: 'Urine test',
      date: '2026-09-14',
      rows: [
        {
          section: 'Urine chemistry',
          test: 'Sodium',
          value: '62',
          unit: 'mmol/L',
          range: '40 - 220',
        },
      ],
    },
  );
  const medication = await addMedication(carer, memberId);
  const emptyAccounts = await seedEmptyAccounts(server);
  await server.runDueWork();

  const {slots} = await carer.call(providerRoutes.getProvider, {
    params: {id: doctor.userId},
  });
  const {items: fatherRecords} = await daughter.call(recordRoutes.listRecords, {
    query: {memberId: demo.fatherMemberId},
  });
  return {
    people: {
      daughter,
      father,
      carer,
      lab,
      doctor,
      assistant,
      pharmacy,
      nutritionist: DEMO_PEOPLE.nutritionist,
      unverifiedDoctor: DEMO_PEOPLE.unverifiedDoctor,
      ...emptyAccounts,
    },
    demo,
    fatherRecords,
    slots,
    /** The carer's member link to her father, the patient of `bookings`. */
    patientMemberId: memberId,
    pendingMemberId,
    uploadedReportId: uploadedReport.id,
    medicationId: medication.id,
    bookings,
  };
}

export type SceneData = Awaited<ReturnType<typeof seedSceneData>>;
