import {
  acceptOffer,
  cancelBooking,
  collectSample,
  createConfirmedBooking,
  createPaidBooking,
  getBooking,
  startTrip,
} from '@kushalam/dev-server/actions/bookings';
import {createProvider} from '@kushalam/dev-server/actions/people';
import {
  createFamilyAndLab,
  expectHeading,
  getButton,
  getTimeline,
  openJob,
} from '../support/bookings';
import {expect, test} from '../support/test';

test('a lab finds a job by sample number or by name', async ({
  server,
  openPhone,
}) => {
  const {daughter, lab, memberId} = await createFamilyAndLab(server);
  const {id} = await createConfirmedBooking(daughter, lab, {memberId});
  await collectSample(lab, id, 'GN-777');
  await createConfirmedBooking(daughter, lab, {memberId: daughter.memberId});
  const {page} = await openPhone({person: lab});
  const jobs = page.getByTestId('job').filter({visible: true});

  await page.getByLabel('Name or sample number').fill('gn-777');
  await expect(jobs).toHaveText([/Ramarao/]);
  await page.getByLabel('Name or sample number').fill('asha');
  await expect(jobs).toHaveText([/Asha/]);
});

test('a lab sees an offer leave when another lab accepts it', async ({
  server,
  openPhone,
}) => {
  const {daughter, lab, memberId} = await createFamilyAndLab(server);
  const otherLab = await createProvider(server, {name: 'Krishna Labs'});
  const {id} = await createPaidBooking(daughter, {memberId});
  const {page} = await openPhone({person: lab});
  await expect(page.getByTestId('offer')).toBeVisible();
  await acceptOffer(otherLab, id);
  await expect(page.getByText('No jobs right now')).toBeVisible();
});

test('a lab declines an offer, and the family is offered a refund', async ({
  server,
  openPhone,
}) => {
  const {daughter, lab, memberId} = await createFamilyAndLab(server);
  const {id} = await createPaidBooking(daughter, {memberId});
  const {page} = await openPhone({person: lab});
  await getButton(page, 'Decline').click();
  await getButton(page.getByRole('dialog'), 'Decline').click();
  await expect(page.getByText('No jobs right now')).toBeVisible();
  expect((await getBooking(daughter, id)).actions).toContain('refund');
});

test('a lab gives up a job, and it leaves the worklist', async ({
  server,
  openPhone,
}) => {
  const {daughter, lab, memberId} = await createFamilyAndLab(server);
  await createConfirmedBooking(daughter, lab, {memberId});
  const {page} = await openPhone({person: lab});
  await openJob(page);
  await getButton(page, 'Give up this job').click();
  await page.getByLabel('Reason').fill('Our collector is ill');
  await getButton(page.getByRole('dialog'), 'Give up this job').click();
  await expect(page.getByText('No jobs right now')).toBeVisible();
});

test('a collector who loses the connection keeps the form and sends it once', async ({
  server,
  openPhone,
}) => {
  const {daughter, lab, memberId} = await createFamilyAndLab(server);
  const {id} = await createConfirmedBooking(daughter, lab, {memberId});
  await startTrip(lab, id);
  const phone = await openPhone({person: lab});
  const {page} = phone;
  await openJob(page);
  await getButton(page, 'Collect sample').click();
  await page.getByRole('checkbox', {name: /^I checked the name/}).click();
  await page.getByLabel('Sample number', {exact: true}).fill('GN-1');

  await phone.setAirplaneMode(true);
  await getButton(page, 'Mark collected').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    'offline',
  );
  await phone.setAirplaneMode(false);
  await getButton(page, 'Mark collected').click();
  await expectHeading(page, 'Collected · GN-1');
  await expect(getTimeline(page).getByText('Sample collected')).toHaveCount(1);
});

test('a collector who opens the emergency screen keeps what was typed in the sheet', async ({
  server,
  openPhone,
}) => {
  const {daughter, lab, memberId} = await createFamilyAndLab(server);
  await createConfirmedBooking(daughter, lab, {memberId});
  const {page} = await openPhone({person: lab});
  await getButton(page, 'Start trip: Ramarao').click();
  await page.getByLabel('Who is going?').fill('Suresh');

  await page
    .getByRole('dialog')
    .getByTestId('emergency-banner')
    .getByRole('button')
    .last()
    .click();
  await getButton(page, 'Close').click();

  await expect(page.getByLabel('Who is going?')).toHaveValue('Suresh');
});

test('a collector is told when the family cancels while the form is open', async ({
  server,
  openPhone,
}) => {
  const {daughter, lab, memberId} = await createFamilyAndLab(server);
  const {id} = await createConfirmedBooking(daughter, lab, {memberId});
  const {page} = await openPhone({person: lab});
  await getButton(page, 'Start trip: Ramarao').click();
  await page.getByLabel('Who is going?').fill('Suresh');
  await cancelBooking(daughter, id);
  await expect(page.getByRole('dialog')).toContainText(
    'This booking has changed',
  );
});
