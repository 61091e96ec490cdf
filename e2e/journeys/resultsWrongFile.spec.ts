import {
  createBookingReportPdf,
  publishReport,
} from '@kushalam/dev-server/actions/reports';
import {getButton, openJob} from '../support/bookings';
import {saveScreenshot} from '../support/pageChecks';
import {choosePdf, createCollectedJob, getText} from '../support/records';
import {expect, test} from '../support/test';

test("a lab that starts to correct another patient's file is led to withdraw it", async ({
  server,
  openPhone,
}) => {
  const {lab, bookingId} = await createCollectedJob(server);
  const rightPdf = await createBookingReportPdf(lab, bookingId);
  await publishReport(lab, bookingId, {
    patientName: 'Lakshmi Devi',
    confirmNameMismatch: true,
  });
  const labPhone = await openPhone({person: lab});
  const {page} = labPhone;

  await openJob(page);
  await getButton(page, 'Correct report').click();
  await getButton(page, 'Use another file').click();
  await choosePdf(labPhone, rightPdf);
  await expect(getText(page, 'The name on the report matches')).toBeVisible();
  await getButton(page, 'Publish correction').click();
  await page.getByLabel('Reason for the correction').fill('Wrong file');
  await expect(getButton(page, 'Confirm and publish')).toBeDisabled();
  await saveScreenshot(page, 'results-replaced-file');

  await getButton(page, 'Withdraw instead').click();
  await page.getByLabel('Reason for withdrawing').fill('Wrong file');
  await getButton(page, 'Withdraw report').click();
  await getButton(page.getByRole('dialog'), 'Withdraw report').click();
  await expect(getButton(page, 'Upload report')).toBeVisible();
});
