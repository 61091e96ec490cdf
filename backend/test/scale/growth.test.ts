import {
  bookLabTests,
  createConfirmedBooking,
  payBooking,
} from '@kushalam/dev-server/actions/bookings';
import {
  bookConsultNow,
  createDoctor,
  createQueuedConsult,
  METFORMIN,
  setOnDemand,
} from '@kushalam/dev-server/actions/consults';
import {addChild, saveAddress} from '@kushalam/dev-server/actions/family';
import {createPrescription} from '@kushalam/dev-server/actions/medications';
import {
  createPharmacy,
  orderMedicines,
} from '@kushalam/dev-server/actions/medicines';
import {createProvider, signUp} from '@kushalam/dev-server/actions/people';
import {accountRoutes} from '@kushalam/domain/contract/account';
import {familyRoutes} from '@kushalam/domain/contract/family';
import {jobRoutes} from '@kushalam/domain/contract/jobs';
import {medicationRoutes} from '@kushalam/domain/contract/medications';
import pg from 'pg';
import {describe, expect, test, vi} from 'vitest';
import {runOpsCommand} from '../support/runOpsCommand';
import {listNotices} from '../bookings/scenario';
import {setUpServer} from '../support/setUpServer';

// Without its timers the worker sends no statements, so each one counted is the request's.
vi.useFakeTimers({toFake: ['setInterval']});
const server = await setUpServer();
vi.useRealTimers();

async function countStatements(sendRequest: () => Promise<unknown>) {
  const query = vi.spyOn(pg.Client.prototype, 'query');
  await sendRequest();
  const statementCount = query.mock.calls.length;
  query.mockRestore();
  return statementCount;
}

describe('the number of statements does not grow', () => {
  test('with the labs that are offered a visit', async () => {
    const user = await signUp(server);
    async function addLabAndPay() {
      await createProvider(server);
      const {id} = await bookLabTests(user, {memberId: user.memberId});
      return countStatements(() => payBooking(user, id));
    }
    expect(await addLabAndPay()).toBe(await addLabAndPay());
  });

  test('with the pharmacies that are asked to quote', async () => {
    const user = await signUp(server);
    await saveAddress(user);
    async function addPharmacyAndOrder() {
      await createPharmacy(server);
      return countStatements(() =>
        orderMedicines(user, {memberId: user.memberId}),
      );
    }
    expect(await addPharmacyAndOrder()).toBe(await addPharmacyAndOrder());
  });

  test('with the doctors and patients of the queue', async () => {
    async function addDoctorAndQueue() {
      await setOnDemand(await createDoctor(server));
      const user = await signUp(server);
      const {id} = await bookConsultNow(user, {memberId: user.memberId});
      return countStatements(() => payBooking(user, id));
    }
    expect(await addDoctorAndQueue()).toBe(await addDoctorAndQueue());
  });

  test('with the members in an archive', async () => {
    const user = await signUp(server);
    async function addChildAndDownload(name: string) {
      await addChild(user, {name});
      return countStatements(() => user.call(accountRoutes.downloadArchive));
    }
    expect(await addChildAndDownload('Ishaan')).toBe(
      await addChildAndDownload('Meera'),
    );
  });

  test("with a prescription's medicines", async () => {
    async function addPrescribed(genericNames: string[]) {
      const user = await signUp(server);
      const id = await createPrescription(server, user, {
        memberId: user.memberId,
        medicines: genericNames.map(genericName => ({
          ...METFORMIN,
          genericName,
        })),
      });
      return countStatements(() =>
        user.call(medicationRoutes.addPrescribedMedications, {
          params: {id: id!},
        }),
      );
    }
    expect(await addPrescribed(['Metformin'])).toBe(
      await addPrescribed(['Metformin', 'Amoxicillin']),
    );
  });
});

test('a waiting patient is announced to the 10 doctors who were online last', async () => {
  const doctors = [];
  while (doctors.length < 11) {
    await server.advanceClock(1);
    const doctor = await createDoctor(server);
    await setOnDemand(doctor);
    doctors.push(doctor);
  }
  const user = await signUp(server);
  await createQueuedConsult(user, {memberId: user.memberId});
  const notices = await Promise.all(
    doctors.map(doctor => listNotices(doctor, 'patient_waiting')),
  );
  expect(notices.map(({length}) => length)).toEqual([0, ...Array(10).fill(1)]);
});

test("a lab's search follows a change of the patient's name", async () => {
  const [user, lab] = [await signUp(server), await createProvider(server)];
  const {id} = await createConfirmedBooking(user, lab, {
    memberId: user.memberId,
  });
  await user.call(familyRoutes.updateMember, {
    params: {id: user.memberId},
    body: {name: 'Usha Rani'},
  });
  const worklist = await lab.call(jobRoutes.getWorklist, {
    query: {search: 'RANI'},
  });
  expect(worklist.later).toMatchObject([{id}]);
});

test('the provider list continues on a second page', async () => {
  for (let index = 0; index < 100; index++) {
    await createProvider(server, {pinPrefixes: []});
  }
  const {phone} = await createPharmacy(server, {name: 'Zenith Medicals'});
  const firstPage = await runOpsCommand(server, 'provider', 'list');
  expect(firstPage).not.toContain(phone);
  expect(firstPage).toContain('--page 2');
  expect(
    await runOpsCommand(server, 'provider', 'list', '--page', '2'),
  ).toContain(phone);
});

test('every foreign key to a table whose rows are deleted has an index', async () => {
  const permanentTables = [
    'consultants',
    'package_credits',
    'payments',
    'providers',
  ];
  const unindexedKeys = await server.database.query(
    `SELECT conname FROM pg_constraint
     WHERE contype = 'f' AND confrelid::regclass::text <> ALL ($1)
       AND NOT EXISTS (SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = conkey[1])`,
    [permanentTables],
  );
  expect(unindexedKeys).toEqual([]);
});
