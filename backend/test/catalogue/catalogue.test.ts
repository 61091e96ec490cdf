import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {
  bookLabTests,
  createCollectedBooking,
  getBooking,
} from '@kushalam/dev-server/actions/bookings';
import {buyPackage} from '@kushalam/dev-server/actions/packages';
import {createProvider, signUp} from '@kushalam/dev-server/actions/people';
import {labRoutes} from '@kushalam/domain/contract/labs';
import {reportRoutes} from '@kushalam/domain/contract/reports';
import Papa from 'papaparse';
import {afterEach, expect, onTestFinished, test} from 'vitest';
import {priceCell} from '../../src/ops/catalogue/cellSchemas';
import {exportCatalogue} from '../../src/ops/catalogue/exportCatalogue';
import {importCatalogue} from '../../src/ops/catalogue/importCatalogue';
import {parseCatalogue} from '../../src/ops/catalogue/parseCatalogue';
import {runOps} from '../support/runOps';
import {setUpServer} from '../support/setUpServer';

const server = await setUpServer();
const lab = await createProvider(server);
const starterCsv = await exportCatalogue(server.database);
const starterRows = Papa.parse<Record<string, string>>(starterCsv, {
  header: true,
  skipEmptyLines: true,
}).data;

async function importCsv(csv: string) {
  const rows = parseCatalogue(csv);
  return server.database.runTransaction(transaction =>
    importCatalogue(transaction, rows),
  );
}

/** Returns a file with only the given starter rows, each with some cells replaced. */
function createCsv(editsById: Record<string, Record<string, string>>) {
  return Papa.unparse(
    Object.entries(editsById).map(([id, edits]) => ({
      ...starterRows.find(row => row.id === id),
      ...edits,
    })),
  );
}

async function findListedTest(id: string) {
  const {items} = await (await signUp(server)).call(labRoutes.listLabTests);
  return items.find(item => item.id === id);
}

afterEach(() => importCsv(starterCsv));

test('operations import a file and are told what changed', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'kushalam-catalogue-'));
  onTestFinished(() => rm(directory, {recursive: true}));
  const path = join(directory, 'catalogue.csv');
  await writeFile(path, createCsv({cbc: {price: '₹1,299'}, hba1c: {}}));
  const {stdout} = await runOps(['catalogue', 'import', path], {
    DATABASE_URL: server.context.settings.DATABASE_URL,
  });
  expect(stdout).toBe(
    'Changed lab cbc: price "299" → "1299"\n1 of 2 items added or changed.\n',
  );
});

test('a family sees an added test', async () => {
  await importCsv(createCsv({cbc: {id: 'cbc_express', price: '499.50'}}));
  expect(await findListedTest('cbc_express')).toMatchObject({
    pricePaise: 49_950,
  });
});

test('a retired test is not listed', async () => {
  await importCsv(createCsv({cbc: {active: 'No'}}));
  expect(await findListedTest('cbc')).toBeUndefined();
});

test('a retired test cannot be booked', async () => {
  const holder = await signUp(server);
  await importCsv(createCsv({cbc: {active: 'no'}}));
  await expect(
    bookLabTests(holder, {memberId: holder.memberId, testIds: ['cbc']}),
  ).rejects.toMatchObject({code: 'test_unavailable'});
});

test('an import does not alter a booking already made', async () => {
  const holder = await signUp(server);
  const {id} = await createCollectedBooking(holder, lab, {
    memberId: holder.memberId,
    testIds: ['hba1c'],
  });
  await server.runDueWork();
  const readBooking = () =>
    Promise.all([
      getBooking(holder, id),
      lab.call(reportRoutes.getReportDraft, {params: {id}}),
    ]);
  const expected = await readBooking();
  await importCsv(
    createCsv({
      hba1c: {
        price: '999',
        name_en: 'Renamed',
        loinc_codes: '718-7',
        turnaround_hours: '1',
        active: 'no',
      },
    }),
  );
  expect(await readBooking()).toEqual(expected);
});

test('one bad reference imports nothing', async () => {
  const csv = createCsv({
    cbc: {price: '1'},
    diabetes_year: {covers_id: 'unknown'},
  });
  await expect(importCsv(csv)).rejects.toThrow(
    'Row 3: covers_id "unknown" names no lab item.',
  );
  expect(await findListedTest('cbc')).toMatchObject({pricePaise: 29_900});
});

test('a service for which a family holds credits cannot be retired', async () => {
  await buyPackage(await signUp(server), 'monthly_vitals');
  await expect(
    importCsv(createCsv({vitals_check: {active: 'no'}})),
  ).rejects.toThrow('Row 2: vitals_check must stay active');
});

test('a name that looks like a formula is exported as text', async () => {
  await importCsv(createCsv({cbc: {name_en: '=1+1'}}));
  expect(await exportCatalogue(server.database)).toContain(`"'=1+1"`);
});

test('an escaped formula is imported without its escape', async () => {
  await importCsv(createCsv({cbc: {name_en: "'=1+1"}}));
  expect((await findListedTest('cbc'))?.name.en).toBe('=1+1');
});

const plainCsv = Papa.unparse(starterRows, {newline: '\n'});

test.each([
  ['a byte-order mark and CRLF', starterCsv],
  ['semicolons', Papa.unparse(starterRows, {delimiter: ';'})],
  ['tabs', Papa.unparse(starterRows, {delimiter: '\t'})],
  [
    'headers in capitals with spaces',
    plainCsv.replace(/^.*/, header =>
      header.toUpperCase().replaceAll('_', ' '),
    ),
  ],
  [
    'a title and blank rows',
    `Price list; January\n\n${plainCsv.replaceAll('\n', '\n,,,\n')}\n\n`,
  ],
])('a file saved with %s reads as the clean one', async (_form, csv) => {
  expect(parseCatalogue(csv).map(row => row.item)).toEqual(
    parseCatalogue(plainCsv).map(row => row.item),
  );
});

test.each([
  ['₹1,299', 129_900],
  ['Rs. 1,24,900/-', 12_490_000],
  ['1299,5', 129_950],
  ['१२९९.00', 129_900],
])('the price "%s" is %i paise', (price, expected) => {
  expect(priceCell.decode(price)).toBe(expected);
});

test.each([
  [{price: '1.299'}, 'Row 2: price "1.299" must be in rupees'],
  [{name_hi: '???? ????'}, 'Row 2: name_hi "???? ????" has lost its letters'],
  [{loinc_codes: 'Apr-48'}, 'Row 2: loinc_codes "Apr-48" must be codes'],
  [{section: 'scan'}, 'Row 2: section "scan" must be one of'],
  [{id: 'hba1c'}, 'Row 3: lab hba1c is also in row 2'],
])('the cells %j are refused with the row and the cause', (edits, expected) => {
  expect(() => parseCatalogue(createCsv({cbc: edits, hba1c: {}}))).toThrow(
    expected,
  );
});
