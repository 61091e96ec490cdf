import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import type {Person} from '@kushalam/dev-server/actions/people';
import {
  createFamilyAndLab,
  dropNextResponse,
  expectHeading,
  getButton,
  getTimeline,
  openCheckout,
  openReview,
} from '../support/bookings';
import {expectAccessible} from '../support/pageChecks';
import type {Phone} from '../support/Phone';
import {expect, test as base} from '../support/test';

const PAY_BY_UPI = 'Pay ₹749 by UPI';
const PAID_HEADLINE = 'We are finding a lab for you';

const test = base.extend<{review: {phone: Phone; daughter: Person}}>({
  review: async ({server, openPhone}, use) => {
    const {daughter} = await createFamilyAndLab(server);
    const phone = await openPhone({person: daughter});
    await openCheckout(phone.page);
    await openReview(phone.page);
    await use({phone, daughter});
  },
});

test('a daughter whose UPI payment fails pays the same booking by card', async ({
  server,
  review,
}) => {
  const {page} = review.phone;
  server.gateway.nextOutcome = 'fail';
  await getButton(page, PAY_BY_UPI).click();
  await expect(page.getByRole('alert')).toContainText('did not go through');
  await expectAccessible(page);

  await page.getByRole('radio', {name: 'Card'}).click();
  await getButton(page, 'Pay ₹749 by card').click();
  await expect(getTimeline(page)).toContainText('Paid ₹749 by card');
  await expect(getTimeline(page)).toContainText(
    'Payment of ₹749 did not go through',
  );
});

test('a daughter pays in her UPI app and the booking moves on by itself', async ({
  server,
  review,
}) => {
  const {phone} = review;
  const {gateway} = server;
  const {createCharge} = gateway;
  const checkoutUrl = 'upi://pay?pa=kushalam@test&am=749';
  gateway.createCharge = async request => ({
    ...(await createCharge(request)),
    checkoutUrl,
  });
  gateway.nextOutcome = 'pending';

  await getButton(phone.page, PAY_BY_UPI).click();
  await expect(phone.getSystemSheet('Open link')).toContainText(checkoutUrl);
  await phone.closeSystemSheet();
  await expect(getButton(phone.page, 'Open UPI app')).toBeVisible();
  await expect(getButton(phone.page, PAY_BY_UPI)).toBeHidden();

  gateway.settlePendingCharges('succeed');
  await expectHeading(phone.page, PAID_HEADLINE);
});

test('a daughter can pay again after 15 minutes without an answer from the bank', async ({
  server,
  review,
}) => {
  const {page} = review.phone;
  server.gateway.nextOutcome = 'pending';
  await getButton(page, PAY_BY_UPI).click();
  await expectHeading(page, 'Waiting for your bank');
  await expectAccessible(page);

  await server.advanceClock(16);
  await expect(getTimeline(page)).toContainText(
    'did not confirm it in 15 minutes',
  );
  await getButton(page, PAY_BY_UPI).click();
  await expectHeading(page, PAID_HEADLINE);
});

test('a daughter who is offline is told so, and no payment is queued', async ({
  server,
  review,
}) => {
  const {phone} = review;
  const payButton = getButton(phone.page, PAY_BY_UPI);
  await phone.setAirplaneMode(true);
  await expect(phone.page.getByRole('dialog')).toContainText(/You.re offline/);
  await payButton.click();

  await phone.setAirplaneMode(false);
  await expect(phone.page.getByText(/internet to pay/)).toBeHidden();
  await expect(payButton).toBeEnabled();
  await server.runDueWork();
  expect(server.gateway.charges.size).toBe(0);
});

test('a daughter who taps Pay twice is charged once', async ({
  server,
  review,
}) => {
  await getButton(review.phone.page, PAY_BY_UPI).dblclick();
  await expectHeading(review.phone.page, PAID_HEADLINE);
  expect(server.gateway.charges.size).toBe(1);
});

test('a daughter who retries after a lost response has one booking', async ({
  review,
}) => {
  const {page} = review.phone;
  await dropNextResponse(page, '**/bookings');
  await getButton(page, PAY_BY_UPI).click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await getButton(page, PAY_BY_UPI).click();
  await expectHeading(page, PAID_HEADLINE);
  const {items} = await review.daughter.call(bookingRoutes.listBookings);
  expect(items).toHaveLength(1);
});

test('a daughter whose payment response is lost sees that she has paid', async ({
  server,
  review,
}) => {
  const {page} = review.phone;
  await dropNextResponse(page, '**/pay');
  await getButton(page, PAY_BY_UPI).click();
  await expectHeading(page, PAID_HEADLINE);
  expect(server.gateway.charges.size).toBe(1);
});
