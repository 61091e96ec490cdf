import {createQueuedConsult} from '@kushalam/dev-server/actions/consults';
import {signUp} from '@kushalam/dev-server/actions/people';
import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import {
  checkScreen,
  expectHeading,
  getButton,
  openBooking,
} from '../support/bookings';
import {createFamilyAndDoctor, reviewConsult} from '../support/consults';
import {getText} from '../support/records';
import {expect, test} from '../support/test';

test('acceptance 5: with no doctor online, a daughter is refunded and told after 10 minutes', async ({
  server,
  openPhone,
}) => {
  const {daughter} = await createFamilyAndDoctor(server);
  const phone = await openPhone({person: daughter});
  const {page} = phone;
  await getButton(page, 'Consult now').click();
  await expect(getText(page, 'No doctor is online right now')).toBeVisible();
  await checkScreen(phone);
  await reviewConsult(page, /^Ramarao/, 'Fever since last night');
  await getButton(page, /^Pay .* by UPI/).click();
  await expect(getText(page, 'You are first in the queue')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^9:\d\d/);

  await server.advanceClock(10);

  await expectHeading(page, 'Your refund has been sent');
  await expect(page.getByTestId('danger-card')).toBeInViewport();
  await checkScreen(phone);
  expect(
    (await daughter.call(bookingRoutes.listBookings, {query: {}})).items,
  ).toMatchObject([{status: 'refunded'}]);
  await getButton(page, 'Back').click();
  await getButton(page, /^Notifications/).click();
  await expect(
    page.getByRole('main').getByText(/Nobody was free in 10 minutes/),
  ).toBeVisible();
});

test('a daughter moves up the queue as a doctor takes one patient at a time', async ({
  server,
  openPhone,
}) => {
  const {daughter, doctor, memberId} = await createFamilyAndDoctor(server);
  const stranger = await signUp(server);
  await createQueuedConsult(stranger, {memberId: stranger.memberId});
  await createQueuedConsult(daughter, {memberId});
  const {page} = await openPhone({person: daughter});
  await openBooking(page);
  await expect(getText(page, 'You are number 2 in the queue')).toBeVisible();

  const doctorPhone = await openPhone({person: doctor});
  const doctorPage = doctorPhone.page;
  await doctorPage.getByRole('switch', {name: /^Consult now/}).click();
  await expect(doctorPage.getByTestId('queue-entry')).toHaveCount(2);
  await checkScreen(doctorPhone);
  await getButton(doctorPage, 'Accept').first().click();
  await expect(getButton(doctorPage, 'Join call')).toBeVisible();

  await expect(getText(page, 'You are first in the queue')).toBeVisible();
  await getButton(doctorPage, 'Back').click();
  await expect(
    getButton(doctorPage, 'Finish your present consult first'),
  ).toBeVisible();
  await expect(getButton(doctorPage, 'Accept')).toBeHidden();
});
