import {
  bookHomeCare,
  createCareAssistant,
} from '@kushalam/dev-server/actions/homeCare';
import {buyPackage, payWithCredit} from '@kushalam/dev-server/actions/packages';
import {signUp} from '@kushalam/dev-server/actions/people';
import type {Page} from '@playwright/test';
import {
  checkScreen,
  expectHeading,
  getButton,
  getTimeline,
  openBooking,
} from '../support/bookings';
import {
  chooseSlot,
  createFamilyAndDoctor,
  reviewConsult,
} from '../support/consults';
import {expectPdfDrawn, getText} from '../support/records';
import {expect, test} from '../support/test';

const FAILED = 'The payment did not go through.';

async function openPackages(page: Page) {
  await getButton(page, /^Packages/).click();
}

/** Goes from a booking's detail to the balance. */
async function expectBalance(page: Page, balance: string) {
  await getButton(page, 'Back').click();
  await openPackages(page);
  await expect(page.getByTestId('balance')).toContainText(balance);
}

test('acceptance 6: a daughter cancels a consult 6 hours ahead and her package credit is restored', async ({
  server,
  openPhone,
}) => {
  const {daughter} = await createFamilyAndDoctor(server);
  const phone = await openPhone({person: daughter});
  const {page} = phone;
  await openPackages(page);
  await expect(page.getByTestId('package').first()).toHaveText(
    /^Family doctor₹1,299.*4 × .*180 days.*You save ₹697₹1,996 without/,
  );
  await getButton(page, 'Buy: Family doctor').click();
  await getButton(page, 'Pay ₹1,299 by UPI').click();
  await expect(page.getByTestId('balance')).toContainText('4 of 4 left');
  await checkScreen(phone);
  await expect(getText(page, 'Your credits are ready.')).toBeInViewport();
  await getButton(page, 'Receipt').click();
  await expectPdfDrawn(page);
  await getButton(page, 'Back').click();

  await getButton(page, 'Book now').click();
  await chooseSlot(page, '4:00 pm');
  await reviewConsult(page, /^Ramarao/, 'Tired and thirsty');
  await getButton(page, 'Use a credit').click();
  await expectHeading(page, 'The consult is confirmed');
  await expectBalance(page, '3 of 4 left');

  await getButton(page, 'Back').click();
  await openBooking(page);
  await getButton(page, 'Cancel booking').click();
  await getButton(page, 'Cancel and restore credit').click();
  await expect(getTimeline(page)).toContainText('Package credit restored');
  await expectBalance(page, '4 of 4 left');
  expect(server.gateway.charges.size).toBe(1);
  expect(server.gateway.refunds.size).toBe(0);
});

test('a buyer whose payment fails, and then stays pending over a restart, gets her credits once', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({person: await signUp(server)});
  const {page} = phone;
  await openPackages(page);
  await getButton(page, 'Buy: Monthly vitals at home').click();
  server.gateway.nextOutcome = 'fail';
  await getButton(page, 'Pay ₹1,499 by UPI').click();
  await expect(getText(page, FAILED)).toBeVisible();
  server.gateway.nextOutcome = 'pending';
  await getButton(page, 'Pay ₹1,499 by UPI').click();
  await expect(getText(page, 'Checking your payment of ₹1,499')).toBeVisible();

  await phone.restart();
  await openPackages(page);
  await expect(getButton(page, 'Buy: Monthly vitals at home')).toBeDisabled();
  server.gateway.settlePendingCharges('succeed');
  await expect(
    getText(page, 'Paid ₹1,499. Your credits are ready.'),
  ).toBeVisible();
  await expect(page.getByTestId('balance')).toHaveText([/6 of 6 left/]);
});

test('a buyer whose last credit was just spent is told so and pays by UPI', async ({
  server,
  openPhone,
}) => {
  const buyer = await signUp(server, {name: 'Ramarao'});
  await createCareAssistant(server);
  await buyPackage(buyer, 'monthly_vitals');
  const bookVisit = () => bookHomeCare(buyer, {memberId: buyer.memberId});
  await bookVisit();
  const {page} = await openPhone({person: buyer});
  await openBooking(page);
  // Another phone spends the credits between the tap and its request.
  await page.route(
    '**/bookings/*/credit',
    async route => {
      for (let count = 0; count < 6; count += 1) {
        await payWithCredit(buyer, (await bookVisit()).id);
      }
      await route.fallback();
    },
    {times: 1},
  );
  await getButton(page, 'Use a credit').click();

  await expect(
    getText(page, 'All the credits of your package are used.'),
  ).toBeVisible();
  await getButton(page, 'Pay ₹299 by UPI').click();
  await expect(getTimeline(page)).toContainText('Paid ₹299 by UPI');
});
