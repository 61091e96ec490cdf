import {readPdf} from '@kushalam/backend/health/results/reader/readPdf';
import {isBeyondCriticalLimit} from '@kushalam/domain/results/criticalLimits';
import {isOutsideRange, judgeRow} from '@kushalam/domain/results/judge';
import {matchAnalyte} from '@kushalam/domain/results/matchAnalyte';
import {matchPatientName} from '@kushalam/domain/results/patientName';
import {afterAll, expect, test} from 'vitest';
import {createCollectedBooking} from '../src/actions/bookings';
import {createFamily} from '../src/actions/family';
import {createProvider} from '../src/actions/people';
import {createReportRows} from '../src/reports/reportRows';
import {startTestServer} from '../src/startTestServer';

const server = await startTestServer();
afterAll(server.close);

const lab = await createProvider(server);
const {daughter, father, fatherMemberId} = await createFamily(server);
const booking = await createCollectedBooking(daughter, lab, {
  memberId: fatherMemberId,
  testIds: ['full_body_panel'],
});

async function readReport(kind: string) {
  const response = await fetch(
    `${server.url}/dev/reports/${booking.id}?kind=${kind}`,
  );
  return readPdf(new Uint8Array(await response.arrayBuffer()));
}

async function listLoincCodes(testIdPattern: string) {
  const rows = await server.database.query<{code: string}>(
    'SELECT DISTINCT unnest(loinc_codes) AS code FROM lab_tests WHERE id LIKE $1',
    [testIdPattern],
  );
  return rows.map(row => row.code).sort();
}

test('every analyte in the catalogue has a row that matches it', async () => {
  const codes = await listLoincCodes('%');
  expect(createReportRows(codes).map(row => matchAnalyte(row)?.code)).toEqual(
    codes,
  );
});

test('no default value is outside its range', async () => {
  const rows = createReportRows(await listLoincCodes('%'));
  expect(rows.filter(row => isOutsideRange(judgeRow(row, 'male')))).toEqual([]);
});

test('a normal report holds the analytes of the booked tests', async () => {
  const {rows} = await readReport('normal');
  expect(rows.map(row => matchAnalyte(row)?.code).sort()).toEqual(
    await listLoincCodes('full_body_panel'),
  );
});

test('a critical report has one value beyond a critical limit', async () => {
  const {rows} = await readReport('critical');
  expect(rows.filter(isBeyondCriticalLimit)).toHaveLength(1);
});

test.each([
  ['normal', 'match'],
  ['wrong-name', 'mismatch'],
])('the name on a %s report is a %s', async (kind, expected) => {
  const {patientName} = await readReport(kind);
  expect(
    matchPatientName(patientName, {name: father.name, gender: 'male'}),
  ).toBe(expected);
});
