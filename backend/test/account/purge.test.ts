import {
  addChild,
  addConsentedMember,
} from '@kushalam/dev-server/actions/family';
import {signIn, signUp} from '@kushalam/dev-server/actions/people';
import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import {chatRoutes} from '@kushalam/domain/contract/chat';
import {familyRoutes} from '@kushalam/domain/contract/family';
import {DAY_MINUTES} from '@kushalam/domain/time';
import {expect, test} from 'vitest';
import {PATIENT_TABLES} from '../../src/account/dataInventory';
import {requirePatientAccess} from '../../src/people/access/requirePatientAccess';
import {addDocument} from '../records/fixtures';
import {setUpServer} from '../support/setUpServer';
import {createProviders, exerciseFeatures} from './exerciseFeatures';
import {
  deleteAccount,
  downloadArchive,
  findTraces,
  listStoredFileIds,
} from './fixtures';

const server = await setUpServer();
const {database} = server;

async function countPatientRows(patientId: string) {
  const rowCounts: Record<string, number> = {};
  for (const [table, {rows}] of Object.entries(PATIENT_TABLES)) {
    const sql = `SELECT FROM ${table} WHERE ${rows}`;
    rowCounts[table] = (await database.query(sql, [patientId])).length;
  }
  return rowCounts;
}

async function listFileIds(patientId: string) {
  const files = await database.query<{id: string}>(
    'SELECT DISTINCT file_id AS id FROM patient_files WHERE patient_id = $1 ORDER BY id',
    [patientId],
  );
  return files.map(file => file.id);
}

function readLedger() {
  return database.query(
    'SELECT receipt_number, amount_paise, gateway_ref FROM payments ORDER BY id',
  );
}

// A daughter uses every feature for herself and for her father, who has his own account. She alone
// manages her son, and her husband manages her. She deletes her account, and 30 days pass.
const daughter = await signUp(server, {name: 'Ashalatha'});
const father = await signUp(server, {name: 'Ramarao', dob: '1954-08-15'});
const husband = await signUp(server, {name: 'Kiran', dob: '1984-01-20'});
const fatherMemberId = await addConsentedMember(daughter, father);
await addConsentedMember(husband, daughter, 'spouse');
await addDocument(daughter, (await addChild(daughter)).id);
const scenario = {
  server,
  manager: daughter,
  ...(await createProviders(server)),
};
await exerciseFeatures({
  ...scenario,
  memberId: daughter.memberId,
  abhaAddress: 'asha@abdm',
});
await exerciseFeatures({
  ...scenario,
  memberId: fatherMemberId,
  abhaAddress: 'ramarao@abdm',
});

const daughterPatient = await requirePatientAccess(
  database,
  daughter.userId,
  daughter.memberId,
);
const fatherPatient = await requirePatientAccess(
  database,
  father.userId,
  father.memberId,
);
const personalTexts = [
  daughter.name,
  daughter.phone.slice(-10),
  daughter.dob,
  daughterPatient.id,
  'asha@abdm',
];
const before = {
  daughterRowCounts: await countPatientRows(daughterPatient.id),
  daughterFileIds: await listFileIds(daughterPatient.id),
  fatherRowCounts: await countPatientRows(fatherPatient.id),
  fatherFileIds: await listFileIds(fatherPatient.id),
  storedFileIds: await listStoredFileIds(server),
  traces: await findTraces(server, personalTexts),
  archivePaths: [...(await downloadArchive(daughter)).keys()],
  ledger: await readLedger(),
};
await deleteAccount(daughter);
await server.advanceClock(30 * DAY_MINUTES);
// Live events, which hold only ids, expire after 10 minutes.
await server.advanceClock(10);

test('before deletion she has rows in every patient table but that of live calls', () => {
  const emptyTables = Object.keys(PATIENT_TABLES).filter(
    table => before.daughterRowCounts[table] === 0,
  );
  expect(emptyTables).toEqual(['call_peers']);
});

test('before deletion the search finds her in tables and inside PDFs', () => {
  expect(before.traces).toContain('users');
  expect(before.daughterFileIds.some(id => before.traces.includes(id))).toBe(
    true,
  );
});

test('her archive holds every exported table', () => {
  const directory = `Ashalatha ${daughterPatient.id.slice(0, 8)}/data`;
  const expectedPaths = Object.entries(PATIENT_TABLES)
    .filter(([, {exportedRows}]) => exportedRows)
    .map(([table]) => `${directory}/${table}.json`);
  expect(before.archivePaths).toEqual(
    expect.arrayContaining([...expectedPaths, 'Account/payments.json']),
  );
});

test("her archive holds every one of her family's files", () => {
  const filePaths = before.archivePaths.filter(path => !path.endsWith('.json'));
  expect(filePaths).toHaveLength(before.storedFileIds.length);
});

test('no table and no stored file holds a trace of her', async () => {
  expect(await findTraces(server, personalTexts)).toEqual([]);
});

test('the son whom she alone managed is purged with her', async () => {
  expect(await findTraces(server, ['Ishaan'])).toEqual([]);
});

test("exactly her father's files remain in the store", async () => {
  expect((await listStoredFileIds(server)).sort()).toEqual(
    before.fatherFileIds,
  );
});

test('her father has lost no row', async () => {
  // The first four held her inbox and read marks. The other two have gained rows.
  const {
    notices,
    record_openings,
    chat_inboxes,
    critical_result_recipients,
    dose_logs,
    consent_events,
    ...expectedCounts
  } = before.fatherRowCounts;
  expect(await countPatientRows(fatherPatient.id)).toMatchObject(
    expectedCounts,
  );
});

test('her father still opens the bookings that she made, and her messages', async () => {
  const {items} = await father.call(bookingRoutes.listBookings);
  const texts = [];
  for (const {id} of items) {
    await father.call(bookingRoutes.getBooking, {params: {id}});
    const messages = await father.call(chatRoutes.listMessages, {params: {id}});
    texts.push(...messages.items.map(message => message.text));
  }
  expect({bookingCount: items.length, texts}).toEqual({
    bookingCount: 4,
    texts: ['It started on Monday'],
  });
});

test('her father keeps the proof of his consent, without her name', async () => {
  const {items} = await father.call(familyRoutes.listConsentEvents);
  expect(items).toContainEqual(
    expect.objectContaining({kind: 'granted', managerName: null}),
  );
});

test('the money ledger is unchanged', async () => {
  expect(await readLedger()).toEqual(before.ledger);
});

test('her number starts a new account', async () => {
  const {user} = await signIn(server, daughter.phone);
  expect(user).toMatchObject({name: null, deletionDueAt: null});
});
