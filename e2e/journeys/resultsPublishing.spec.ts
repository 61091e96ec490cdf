import {
  cancelBooking,
  getBooking,
  rejectSample,
} from '@kushalam/dev-server/actions/bookings';
import {
  createBookingReportPdf,
  publishReport,
} from '@kushalam/dev-server/actions/reports';
import {createLockedPdf} from '@kushalam/dev-server/reports/createLockedPdf';
import {createReportRows} from '@kushalam/dev-server/reports/reportRows';
import {dropNextResponse, getButton, openJob} from '../support/bookings';
import {expectAccessible, saveScreenshot} from '../support/pageChecks';
import {
  choosePdf,
  createCollectedJob,
  expectPdfDrawn,
  getRecordCards,
  getResultCards,
  getText,
  HBA1C,
  openLabReport,
  openRecords,
  uploadReport,
} from '../support/records';
import {expect, test} from '../support/test';

test('acceptance 7: a lab uploads a PDF, the booking is report_ready, and the record appears', async ({
  server,
  openPhone,
}) => {
  const {daughter, lab, bookingId} = await createCollectedJob(server);
  const {page} = await openPhone({person: daughter});
  const labPhone = await openPhone({person: lab});
  await openRecords(page);

  await uploadReport(
    labPhone,
    await createBookingReportPdf(lab, bookingId, {
      valuesByLoinc: {[HBA1C]: '7.2'},
    }),
  );
  await expect(
    getText(labPhone.page, 'The name on the report matches'),
  ).toBeVisible();
  await getButton(labPhone.page, 'Publish report').click();

  const card = getRecordCards(page).filter({hasText: 'Lab report'});
  await expect(card).toContainText(/Ramarao.*New.*1 outside range/);
  expect((await getBooking(daughter, bookingId)).status).toBe('report_ready');
  await openLabReport(page);
  await expect(getResultCards(page)).toHaveText([
    /HbA1c.*High.*7\.2 %/,
    /Creatinine.*In range/,
  ]);
  await getButton(page, "Lab's report").click();
  await expectPdfDrawn(page);
});

test('a family reads a partial report, and the rest joins it', async ({
  server,
  openPhone,
}) => {
  const {father, lab, bookingId} = await createCollectedJob(server);
  const {page} = await openPhone({person: father});
  const labPhone = await openPhone({person: lab});

  await uploadReport(
    labPhone,
    await createBookingReportPdf(lab, bookingId, {
      rows: createReportRows([HBA1C]),
    }),
  );
  await getButton(labPhone.page, 'More to follow').click();
  await labPhone.page.getByRole('checkbox', {name: /Creatinine/i}).click();
  await labPhone.expectAccessible();
  await getButton(labPhone.page, 'Confirm and publish').click();

  await openLabReport(page);
  await expect(getText(page, /To follow: .*creatinine/i)).toBeVisible();
  await expectAccessible(page);
  await saveScreenshot(page, 'results-partial');
  expect((await getBooking(father, bookingId)).status).toBe('sample_collected');

  await getButton(labPhone.page, 'Upload report').click();
  await choosePdf(labPhone, await createBookingReportPdf(lab, bookingId));
  await getButton(labPhone.page, 'Publish report').click();
  await expect(getResultCards(page)).toHaveCount(2);
  await expect(getText(page, /To follow:/)).toBeHidden();
});

test('a partial report stops promising a test that was refunded', async ({
  server,
  openPhone,
}) => {
  const {father, lab, bookingId} = await createCollectedJob(server);
  await publishReport(lab, bookingId, {
    rows: createReportRows([HBA1C]),
    pendingTestIds: ['creatinine'],
  });
  await rejectSample(lab, bookingId);
  await cancelBooking(father, bookingId);
  const {page} = await openPhone({person: father});

  await openLabReport(page);

  await expect(getResultCards(page)).toHaveCount(1);
  await expect(getText(page, /To follow:/)).toBeHidden();
});

test('a family sees the reason and the old and new values of a correction', async ({
  server,
  openPhone,
}) => {
  const {father, lab, bookingId} = await createCollectedJob(server);
  await publishReport(lab, bookingId, {valuesByLoinc: {[HBA1C]: '7.2'}});
  const {page} = await openPhone({person: father});
  const {page: labPage} = await openPhone({person: lab});
  await openLabReport(page);

  await openJob(labPage);
  await getButton(labPage, 'Correct report').click();
  await labPage.getByLabel(/Value of .*HbA1c/).fill('6.2');
  await getButton(labPage, 'Publish correction').click();
  await labPage.getByLabel('Reason for the correction').fill('Typing error');
  await getButton(labPage, 'Confirm and publish').click();

  await expect(
    page.getByRole('group', {name: 'HbA1c: was 7.2 %, now 6.2 %'}),
  ).toBeVisible();
  await expect(page.getByRole('main')).toContainText('Reason: Typing error');
  await expect(getResultCards(page).first()).toContainText('6.2');
});

test('a family that is reading a report sees it withdrawn', async ({
  server,
  openPhone,
}) => {
  const {father, lab, bookingId} = await createCollectedJob(server);
  await publishReport(lab, bookingId);
  const {page} = await openPhone({person: father});
  const {page: labPage} = await openPhone({person: lab});
  await openLabReport(page);

  await openJob(labPage);
  await getButton(labPage, 'Withdraw report').click();
  await labPage.getByLabel('Reason for withdrawing').fill('Samples mixed up');
  await getButton(labPage, 'Withdraw report').click();
  await getButton(labPage.getByRole('dialog'), 'Withdraw report').click();

  await expect(getText(page, 'This report was withdrawn')).toBeVisible();
  await expect(getButton(labPage, 'Upload report')).toBeVisible();
});

test('a lab cannot publish a report with another name until it confirms', async ({
  server,
  openPhone,
}) => {
  const {lab, bookingId} = await createCollectedJob(server);
  const labPhone = await openPhone({person: lab});
  const {page} = labPhone;

  await uploadReport(
    labPhone,
    await createBookingReportPdf(lab, bookingId, {patientName: 'Lakshmi Devi'}),
  );
  await expect(
    getText(page, 'The report has another name: Lakshmi Devi'),
  ).toBeVisible();
  await getButton(page, 'Publish report').click();
  await expect(getButton(page, 'Confirm and publish')).toBeDisabled();

  await page.getByRole('checkbox', {name: /this report is Ramarao's/}).click();
  await getButton(page, 'Confirm and publish').click();
  await expect(getButton(page, 'Correct report')).toBeVisible();
});

test('a lab pastes the rows of a file that cannot be read, and is told of an ambiguous line', async ({
  server,
  openPhone,
}) => {
  const {father, lab} = await createCollectedJob(server);
  const labPhone = await openPhone({person: lab});
  const {page} = labPhone;
  await uploadReport(labPhone, await createLockedPdf('secret'));
  await expect(getText(page, /because this PDF has a password/)).toBeVisible();

  await getButton(page, 'Paste rows').click();
  const field = page.getByLabel('Rows from a spreadsheet');
  await field.fill('S. Creatinine;1.0;mg/dL;0.7-1.3\nHbA1c;7,2;%;4-5.6');
  await getButton(page, 'Add these rows').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    'Line 2',
  );
  await expectAccessible(page);
  await field.fill('S. Creatinine;1.0;mg/dL;0.7-1.3\nHbA1c;7.2;%;4-5.6');
  await getButton(page, 'Add these rows').click();
  await getButton(page, 'Publish report').click();

  const {page: familyPage} = await openPhone({person: father});
  await openLabReport(familyPage);
  await expect(getResultCards(familyPage)).toHaveText([
    /7\.2 %/,
    /1\.0 mg\/dL/,
  ]);
});

test('a lab whose reply was lost keeps its edits and publishes once', async ({
  server,
  openPhone,
}) => {
  const {father, lab, bookingId} = await createCollectedJob(server);
  const labPhone = await openPhone({person: lab});
  const {page} = labPhone;
  await uploadReport(labPhone, await createBookingReportPdf(lab, bookingId));
  await page.getByLabel(/Value of .*HbA1c/).fill('6.1');
  await getButton(page, /Creatinine/).click();
  await expectAccessible(page);
  await getButton(page, 'Remove row').click();

  await dropNextResponse(page, '**/report');
  await getButton(page, 'Publish report').click();
  await expect(getText(page, 'No value for: Creatinine')).toBeVisible();
  await getButton(page, 'Confirm and publish').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await getButton(page, 'Confirm and publish').click();
  await expect(getButton(page, 'Correct report')).toBeVisible();

  const {page: familyPage} = await openPhone({person: father});
  await openLabReport(familyPage);
  await expect(getResultCards(familyPage)).toHaveText([/6\.1 %/]);
});

test('a lab is asked before another file replaces the values that it typed', async ({
  server,
  openPhone,
}) => {
  const {lab, bookingId} = await createCollectedJob(server);
  const labPhone = await openPhone({person: lab});
  const {page} = labPhone;
  await uploadReport(labPhone, await createLockedPdf('secret'));
  await page.getByLabel('Value of HbA1c').fill('6.1');

  await getButton(page, 'Use another file').click();
  await choosePdf(labPhone, await createBookingReportPdf(lab, bookingId));
  await getButton(page, 'Keep mine').click();
  await expect(page.getByLabel('Value of HbA1c')).toHaveValue('6.1');
});
