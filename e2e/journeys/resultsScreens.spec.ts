import {
  addRecord,
  correctReport,
  createBookingReportPdf,
  publishReport,
} from '@kushalam/dev-server/actions/reports';
import {createReportRows} from '@kushalam/dev-server/reports/reportRows';
import {createRequire} from 'node:module';
import {getButton, openJob} from '../support/bookings';
import {
  createCollectedJob,
  createOldReportPdf,
  expectPdfDrawn,
  getRecordCards,
  getResultCards,
  HBA1C,
  POTASSIUM,
} from '../support/records';
import {expect, test} from '../support/test';

// The app is a CommonJS package.
const loadModule = createRequire(import.meta.url);
const {te} = loadModule('../../frontend/locales/te/index.ts');
const {common, records, results, publishing, jobs} = te;

/** The longest text on the narrowest phone. */
const DISPLAY = {language: 'te', width: 320} as const;

const HBA1C_HISTORY = {
  '2026-01-12': '8.9',
  '2026-03-09': '8.4',
  '2026-07-06': '8.6',
  '2026-10-08': '7.9',
};

async function checkScreen(phone, name, landmark) {
  await expect(landmark.first()).toBeVisible();
  await phone.saveScreenshot(`results-${name}`);
  await phone.expectAccessible();
}

function chooseReport(phone, buffer) {
  return phone.chooseFile(getButton(phone.page, records.file.pickDocument), {
    name: 'GN-20418.pdf',
    mimeType: 'application/pdf',
    buffer,
  });
}

test("a family's result screens are accessible", async ({
  server,
  openPhone,
}) => {
  test.slow();
  const {daughter, memberId, lab, bookingId} = await createCollectedJob(
    server,
    ['diabetes_panel'],
  );
  for (const [date, value] of Object.entries(HBA1C_HISTORY)) {
    const pdf = await createOldReportPdf(
      date,
      createReportRows([HBA1C], {[HBA1C]: value}),
    );
    await addRecord(daughter, pdf, {
      memberId,
      date,
      title: 'Sugar check',
      type: 'lab_report',
    });
  }
  await publishReport(lab, bookingId, {
    valuesByLoinc: {[HBA1C]: '7.2', '1558-6': '128'},
  });
  const phone = await openPhone({person: daughter, ...DISPLAY});
  const {page} = phone;
  const tap = name => getButton(page, name).first().click();

  await page.getByRole('tab').nth(2).click();
  await page.getByRole('radio', {name: 'Ramarao'}).click();
  await checkScreen(phone, 'records', getRecordCards(page));
  await tap(results.latest.title);
  await checkScreen(phone, 'latest', getResultCards(page));
  await tap(common.back);

  await tap(new RegExp(`${records.types.lab_report} · `));
  await checkScreen(phone, 'result', getResultCards(page));
  await getResultCards(page).first().click();
  await checkScreen(phone, 'trend', page.getByRole('img'));
  await tap(common.back);
  await tap(records.detail.original);
  await expectPdfDrawn(page);
  await checkScreen(phone, 'viewer', page.getByTestId('pdf-page'));
  await tap(common.close);
  await tap(common.share);
  await checkScreen(phone, 'share', page.getByRole('dialog'));
  await tap(common.close);

  await correctReport(lab, bookingId, {[HBA1C]: '7.4'});
  // The notice's toast covers part of the screen until it is tapped.
  await tap(/Ramarao.*Sunrise Diagnostics/);
  await checkScreen(
    phone,
    'corrected',
    page.getByRole('group', {name: /7\.4/}),
  );
  await correctReport(lab, bookingId, {'1558-6': '480'});
  await phone.restart();
  await checkScreen(phone, 'critical', page.getByTestId('critical-result'));

  await page.getByRole('tab').nth(2).click();
  await tap(records.list.add);
  await checkScreen(phone, 'upload', getButton(page, records.file.takePhoto));
  await chooseReport(
    phone,
    await createOldReportPdf('2025-06-02', createReportRows([HBA1C])),
  );
  await checkScreen(phone, 'upload-check', getButton(page, records.form.save));
  await page.getByRole('radio', {name: 'Ramarao'}).click();
  await tap(records.form.save);
  await tap(records.detail.editOrDelete);
  await checkScreen(phone, 'edit', getButton(page, records.delete.action));
});

test("a lab's publishing screens are accessible", async ({
  server,
  openPhone,
}) => {
  test.slow();
  const {lab, bookingId} = await createCollectedJob(server, [
    'hba1c',
    'creatinine',
    'electrolytes',
  ]);
  const phone = await openPhone({person: lab, ...DISPLAY});
  const {page} = phone;
  const tap = name => getButton(page, name).first().click();
  const dialog = page.getByRole('dialog');
  const valuesByLoinc = {[HBA1C]: '7.2', [POTASSIUM]: '6.8'};

  await openJob(page);
  await tap(jobs.actions.raise_critical);
  await checkScreen(
    phone,
    'mark-critical',
    getButton(page, publishing.critical.action),
  );
  await tap(common.back);
  await tap(jobs.actions.publish_report);
  await chooseReport(
    phone,
    await createBookingReportPdf(lab, bookingId, {valuesByLoinc}),
  );
  await checkScreen(
    phone,
    'publish',
    getButton(page, publishing.publish.action),
  );
  for (const [name, label] of [
    ['review', publishing.publish.partial],
    ['row', publishing.rows.add],
    ['paste', publishing.paste.title],
  ]) {
    await tap(label);
    await checkScreen(phone, name, dialog);
    await tap(common.close);
  }

  await publishReport(lab, bookingId, {valuesByLoinc});
  await server.advanceClock(15);
  await phone.restart();
  await checkScreen(phone, 'calls', getButton(page, publishing.calls.record));
  await tap(publishing.calls.record);
  await checkScreen(phone, 'call-record', dialog);
  await tap(common.close);
  await openJob(page);
  await tap(jobs.actions.withdraw_report);
  await checkScreen(
    phone,
    'withdraw',
    page.getByLabel(publishing.withdraw.reason),
  );
});
