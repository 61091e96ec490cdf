import {createBookingReportPdf} from '@kushalam/dev-server/actions/reports';
import {expectHeading, getButton, openJob} from '../support/bookings';
import {expectAccessible} from '../support/pageChecks';
import {
  createCollectedJob,
  getText,
  POTASSIUM,
  uploadReport,
} from '../support/records';
import {expect, test} from '../support/test';

test('a critical result stays on Home until the family acknowledges it', async ({
  server,
  openPhone,
}) => {
  const {daughter, lab, bookingId} = await createCollectedJob(server, [
    'electrolytes',
  ]);
  const phone = await openPhone({person: daughter, width: 320});
  const labPhone = await openPhone({person: lab});
  await getButton(phone.page, /^Packages/).scrollIntoViewIfNeeded();

  await uploadReport(
    labPhone,
    await createBookingReportPdf(lab, bookingId, {
      valuesByLoinc: {[POTASSIUM]: '6.8'},
    }),
  );
  await getButton(labPhone.page, 'Publish report').click();
  await labPhone.page
    .getByRole('radio', {name: 'Yes, alert the family'})
    .click();
  await getButton(labPhone.page, 'Confirm and publish').click();

  const card = phone.page.getByTestId('critical-result');
  await expect(card).toContainText(/Potassium.*6\.8/);
  await expect(card.getByRole('heading')).toBeInViewport();
  await phone.expectAccessible();
  await phone.restart();
  await getButton(card, 'Call the lab').click();
  await phone.expectDialled(lab.phone);
  await getButton(card, /112/).click();
  await phone.expectDialled('112');
  await getButton(card, 'I have seen this').click();
  await expect(card).toBeHidden();
});

test('a lab raises a critical result before the report, and phones when nobody responds', async ({
  server,
  openPhone,
}) => {
  const {daughter, lab} = await createCollectedJob(server, ['electrolytes']);
  const {page: familyPage} = await openPhone({person: daughter});
  const {page} = await openPhone({person: lab});

  await openJob(page);
  await getButton(page, 'Report a critical result').click();
  await page.getByRole('radio', {name: 'Potassium'}).click();
  await page.getByLabel('Value', {exact: true}).fill('6.8');
  await getButton(page, 'Alert the family').click();
  await getButton(page.getByRole('dialog'), 'Alert the family').click();
  await getButton(familyPage, /^Notifications/).click();
  await getButton(familyPage.getByRole('main'), /critical|urgent/i)
    .first()
    .click();
  await expectHeading(familyPage, 'Critical result');
  await expectHeading(familyPage, 'Critical result for Ramarao');
  await expectAccessible(familyPage);

  await expect(getButton(page, 'Upload report')).toBeVisible();
  await getButton(page, 'Back').click();
  await server.advanceClock(15);
  await expect(getText(page, 'Phone the family now')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Log the call').click();
  await page.getByLabel('Who phoned?').fill('Suresh');
  await page.getByLabel('Whom did you phone?').fill('Asha');
  await page.getByRole('radio', {name: 'Told them'}).click();
  await expectAccessible(page);
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Phone the family now')).toBeHidden();
});
