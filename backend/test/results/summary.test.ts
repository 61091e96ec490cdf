import {signUp} from '@kushalam/dev-server/actions/people';
import {addRecord} from '@kushalam/dev-server/actions/reports';
import {createReportRows} from '@kushalam/dev-server/reports/reportRows';
import {resultRoutes} from '@kushalam/domain/contract/results';
import {LANGUAGES} from '@kushalam/domain/language';
import {ANALYTES} from '@kushalam/domain/results/analytes';
import {extractText} from 'unpdf';
import {expect, test} from 'vitest';
import {createBlankPdf, createHba1cRow, createRow} from '../records/fixtures';
import {setUpServer} from '../support/setUpServer';

const server = await setUpServer();

async function readSummary(rowsByDate, language = 'en') {
  const asha = await signUp(server);
  const {memberId} = asha;
  for (const [date, rows] of Object.entries(rowsByDate)) {
    await addRecord(asha, await createBlankPdf(), {
      memberId,
      type: 'lab_report',
      title: 'Check-up',
      date,
      rows,
    });
  }
  const response = await asha.send(resultRoutes.downloadResultSummary, {
    query: {memberId, language},
  });
  return extractText(new Uint8Array(await response.arrayBuffer()), {
    mergePages: true,
  });
}

const LONG_HISTORY = {
  '2026-12-01': [
    ...Array.from({length: 12}, (_, index) =>
      createRow(
        `Apolipoprotein fraction ${index}`,
        '90',
        'mg/dL',
        'Desirable: <100 Borderline: 100-129 High: >=130',
      ),
    ),
    ...createReportRows(ANALYTES.map(analyte => analyte.code)),
    createRow('Homocysteine', '41.5', 'µmol/L', '5 - 15'),
  ],
};

test("a doctor reads the patient's newest value with its flag, range, origin and previous value", async () => {
  const {text} = await readSummary({
    '2026-06-01': [createHba1cRow('7.9')],
    '2026-12-01': [createHba1cRow('7.2')],
  });

  expect(text).toContain('Asha');
  expect(text).toContain('HbA1c 7.2 % High 4.0 - 5.6 01/12/26* 7.9 (01/06/26)');
  expect(text).toContain('* Added by family');
});

test.each(LANGUAGES)(
  'a doctor gets a long history on one page in %s',
  async language => {
    expect((await readSummary(LONG_HISTORY, language)).totalPages).toBe(1);
  },
);

test('a doctor sees an unknown test that is outside range, and that other results were left off', async () => {
  const {text} = await readSummary(LONG_HISTORY);

  expect(text).toContain('Homocysteine 41.5');
  expect(text).toMatch(/not on this page: \d+ \(outside range: 0\)/);
});

test('a doctor is not shown a result from years before the newest', async () => {
  const {text} = await readSummary({
    '2021-06-01': [createRow('Sodium', '121', 'mmol/L', '136 - 145')],
    '2026-12-01': [createHba1cRow('5.2')],
  });

  expect(text).not.toContain('Sodium');
});

test('a person without results gets a page that says so', async () => {
  expect((await readSummary({})).text).toContain('no results');
});
