import {
  bookLabTests,
  cancelBooking,
  collectSample,
  createCollectedBooking,
  createConfirmedBooking,
  createPaidBooking,
  receiveSample,
  acceptOffer,
} from '@kushalam/dev-server/actions/bookings';
import {createProvider} from '@kushalam/dev-server/actions/people';
import {publishReport} from '@kushalam/dev-server/actions/reports';
import {
  createFamilyAndLab,
  expectHeading,
  getButton,
  getTimeline,
  openBooking,
  openJob,
} from '../support/bookings';
import {expectAccessible, listTextsTopDown} from '../support/pageChecks';
import {expect, test} from '../support/test';

test('a father whose sample is rejected gives a free new one and gets his report', async ({
  server,
  openPhone,
}) => {
  const {daughter, lab, memberId} = await createFamilyAndLab(server);
  const {id} = await createCollectedBooking(daughter, lab, {memberId});
  const {page} = await openPhone({person: daughter});
  const labPage = (await openPhone({person: lab})).page;
  await openBooking(page);

  await openJob(labPage);
  await getButton(labPage, 'Reject sample').click();
  await labPage.getByRole('radio', {name: 'Haemolysed'}).click();
  await getButton(labPage.getByRole('dialog'), 'Reject sample').click();
  await expectHeading(page, 'The lab could not test the sample');
  await expect(getTimeline(page)).toContainText('The blood cells broke down');

  await getButton(page, 'Give a new sample').click();
  await page.getByRole('radio', {name: '9:00 am – 11:00 am'}).click();
  await getButton(page, 'Confirm new time').click();
  await expectHeading(page, 'The visit is confirmed');

  await collectSample(lab, id);
  await publishReport(lab, id);
  await expectHeading(page, 'The report is ready');
  expect(server.gateway.charges.size).toBe(1);
});

test('a daughter gets her money back once a delayed report passes its first promise', async ({
  server,
  openPhone,
}) => {
  const {daughter, lab, memberId} = await createFamilyAndLab(server);
  await createCollectedBooking(daughter, lab, {memberId});
  const {page} = await openPhone({person: daughter});
  const labPage = (await openPhone({person: lab})).page;
  await openBooking(page);

  await openJob(labPage);
  await getButton(labPage, 'Give a new time').click();
  await labPage.getByRole('radio').last().click();
  await labPage.getByLabel('Reason').fill('The analyser is being repaired');
  await getButton(labPage, 'Tell the family').click();
  await expect(getTimeline(page)).toContainText(
    'The analyser is being repaired',
  );

  await server.advanceClock(12 * 60 + 1);
  await expectHeading(labPage, /^Report overdue/);
  await expectHeading(page, 'The report is late');
  await expect(
    page.getByRole('main').getByText(/First promised today by 10:0\d pm/),
  ).toBeVisible();
  await getButton(page, 'Take a refund').click();
  await getButton(page, 'Refund ₹749').click();
  await expect(getTimeline(page)).toContainText('₹749 refunded');
});

test('a daughter gets another lab when nobody comes', async ({
  server,
  openPhone,
}) => {
  const {daughter, lab, memberId} = await createFamilyAndLab(server);
  const otherLab = await createProvider(server, {name: 'Krishna Labs'});
  const {id} = await createConfirmedBooking(daughter, lab, {memberId});
  await server.advanceClock(23 * 60 + 1);
  const {page} = await openPhone({person: daughter});
  await openBooking(page);
  await expectHeading(page, 'The collector is late');
  await expectAccessible(page);

  await getButton(page, 'Send someone else').click();
  await page.getByRole('radio', {name: '7:00 am – 9:00 am'}).click();
  await getButton(page, 'Confirm new time').click();
  await expectHeading(page, 'We are finding a lab for you');
  await acceptOffer(otherLab, id);
  await expect(getButton(page, 'Call Krishna Labs')).toBeVisible();
});

test('a daughter books a free new visit after the lab found nobody home', async ({
  server,
  openPhone,
}) => {
  const {daughter, lab, memberId} = await createFamilyAndLab(server);
  await createConfirmedBooking(daughter, lab, {memberId});
  await server.advanceClock(22 * 60);
  const labPage = (await openPhone({person: lab})).page;
  await openJob(labPage);
  await getButton(labPage, 'Nobody is home').click();
  await getButton(labPage, 'Tell the family').click();

  const {page} = await openPhone({person: daughter});
  await openBooking(page);
  await getButton(page, 'Choose a new time').click();
  await page.getByRole('radio', {name: '7:00 am – 9:00 am'}).click();
  await getButton(page, 'Confirm new time').click();
  await expect(getTimeline(page)).toContainText(
    /Nobody was home.*New visit booked/,
  );
  await getButton(labPage, 'See your jobs').click();
  await expect(labPage.getByTestId('offer')).toBeVisible();
});

test('a daughter whose connection drops during a status change catches up', async ({
  server,
  openPhone,
}) => {
  const {daughter, lab, memberId} = await createFamilyAndLab(server);
  const {id} = await createConfirmedBooking(daughter, lab, {memberId});
  const phone = await openPhone({person: daughter});
  await openBooking(phone.page);
  await expectHeading(phone.page, 'The visit is confirmed');

  await phone.setAirplaneMode(true);
  await collectSample(lab, id);
  await receiveSample(lab, id);
  await expectHeading(phone.page, 'The visit is confirmed');

  await phone.setAirplaneMode(false);
  await expectHeading(phone.page, 'The sample is at the lab');
});

test('a daughter reads a booking after a restart offline, and cannot change it', async ({
  server,
  openPhone,
}) => {
  const {daughter, lab, memberId} = await createFamilyAndLab(server);
  await createConfirmedBooking(daughter, lab, {memberId});
  const phone = await openPhone({person: daughter});
  const {page} = phone;
  await openBooking(page);
  await expectHeading(page, 'The visit is confirmed');

  await phone.restartOffline();
  await page.getByRole('tab', {name: 'Bookings'}).click();
  await openBooking(page);
  await expect(getTimeline(page)).toContainText('Confirmed by the lab');
  await expect(getButton(page, 'Cancel booking')).toBeDisabled();
});

test('a daughter sees what needs her first, and narrows the list to her father', async ({
  server,
  openPhone,
}) => {
  const {daughter, lab, memberId} = await createFamilyAndLab(server);
  await cancelBooking(
    daughter,
    (await createPaidBooking(daughter, {memberId})).id,
  );
  await createConfirmedBooking(daughter, lab, {memberId});
  await bookLabTests(daughter, {memberId: daughter.memberId});
  const {page} = await openPhone({person: daughter});
  await page.getByRole('tab', {name: 'Bookings'}).click();
  const sections = page.getByRole('heading', {level: 2});
  await expect
    .poll(() => listTextsTopDown(sections))
    .toEqual(['Needs you', 'Upcoming', 'Past']);

  await page.getByRole('radio', {name: 'Ramarao'}).click();
  await expect(getButton(page, /Ramarao · /)).toHaveCount(2);
  await expect(getButton(page, /Asha · /)).toBeHidden();
});
