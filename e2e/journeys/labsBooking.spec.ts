import {createPaidBooking} from '@kushalam/dev-server/actions/bookings';
import {saveAddress} from '@kushalam/dev-server/actions/family';
import {createProvider, signUp} from '@kushalam/dev-server/actions/people';
import {createBookingReportPdf} from '@kushalam/dev-server/actions/reports';
import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import type {Page} from '@playwright/test';
import {
  createFamilyAndLab,
  expectHeading,
  getButton,
  getTimeline,
  openCheckout,
  openReview,
} from '../support/bookings';
import {expectAccessible} from '../support/pageChecks';
import {expect, test} from '../support/test';

async function enterAddress(page: Page, pinCode: string) {
  await page.getByLabel('House number and street').fill('7-3, Temple Street');
  await page.getByLabel('Area or village').fill('Arundelpet');
  await page.getByLabel('City or town').fill('Guntur');
  await page.getByLabel('PIN code').fill(pinCode);
  await getButton(page, 'Save address').click();
}

test('a daughter books a test and follows it live to the report', async ({
  server,
  openPhone,
}) => {
  const {daughter, lab} = await createFamilyAndLab(server);
  const {page} = await openPhone({person: daughter});
  const labPhone = await openPhone({person: lab});
  const labPage = labPhone.page;

  await openCheckout(page);
  await openReview(page);
  await getButton(page, 'Pay ₹749 by UPI').click();
  await expectHeading(page, 'We are finding a lab for you');
  await expect(getTimeline(page)).toContainText('Paid ₹749 by UPI');

  await expect(labPage.getByTestId('offer')).toContainText('Brodipet');
  await expect(labPage.getByTestId('offer')).not.toContainText('Ramarao');
  await getButton(labPage, 'Accept').click();
  await expectHeading(page, 'The visit is confirmed');

  await server.advanceClock(21 * 60);
  await getButton(labPage, 'Start trip: Ramarao').click();
  await labPage.getByLabel('Who is going?').fill('Suresh');
  await getButton(labPage, 'Tell the family').click();
  await expectHeading(page, 'The collector is on the way');
  await expect(getTimeline(page)).toContainText('Suresh');

  await getButton(labPage, 'Collect sample: Ramarao').click();
  await labPage.getByRole('checkbox', {name: /^I checked the name/}).click();
  await labPage.getByLabel('Sample number', {exact: true}).fill('gn-20418');
  await getButton(labPage, 'Mark collected').click();
  await expect(getTimeline(page)).toContainText('Sample GN-20418');

  await getButton(labPage, 'Reached lab: Ramarao').click();
  await expectHeading(page, 'The sample is at the lab');

  const [booking] = (await daughter.call(bookingRoutes.listBookings)).items;
  await getButton(labPage, 'Upload report: Ramarao').click();
  await labPhone.chooseFile(getButton(labPage, 'Choose a file'), {
    name: 'GN-20418.pdf',
    mimeType: 'application/pdf',
    buffer: await createBookingReportPdf(lab, booking.id),
  });
  await expect(
    labPage.getByText('The name on the report matches'),
  ).toBeVisible();
  await getButton(labPage, 'Publish report').click();
  await expectHeading(page, 'The report is ready');

  await getButton(getTimeline(page), /^Report in Records/).click();
  await expect(page.getByRole('main')).toContainText('within range');
});

test('acceptance 2: booking for a pending father is blocked until he approves, and then succeeds', async ({
  server,
  openPhone,
}) => {
  await createProvider(server);
  const daughter = await signUp(server);
  const father = await signUp(server, {
    name: 'Ramarao',
    dob: '1956-08-15',
    gender: 'male',
  });
  const phone = await openPhone({person: daughter});
  const {page} = phone;

  await getButton(page, /Add a family member/).click();
  await page.getByLabel('Full name').fill(father.name);
  await phone.pickDate(getButton(page, /^Date of birth/), father.dob);
  await page.getByRole('radio', {name: 'Father', exact: true}).click();
  await page.getByRole('textbox', {name: /mobile number/i}).fill(father.phone);
  await getButton(page, 'Add to family').click();
  await expect(page.getByRole('main')).toContainText('Waiting for consent');
  await getButton(page, 'Back').click();

  await openCheckout(page);
  const fatherOption = page.getByRole('radio', {name: /^Ramarao/});
  await expect(fatherOption).toBeDisabled();
  await expect(fatherOption).toContainText('Waiting for consent');
  await expect(getButton(page, 'Get consent from Ramarao')).toBeVisible();

  const fatherPage = (await openPhone({person: father})).page;
  await getButton(fatherPage, 'Review request').click();
  await getButton(fatherPage, 'Approve').click();

  await enterAddress(page, '522002');
  await openReview(page);
  await getButton(page, 'Pay ₹749 by UPI').click();
  await expectHeading(page, 'We are finding a lab for you');
  await expect(page.getByRole('main')).toContainText('Ramarao · booking');
});

test('a daughter finds a sugar test by its everyday word in any language', async ({
  server,
  openPhone,
}) => {
  const {page} = await openPhone({person: await signUp(server)});
  await getButton(page, 'Lab tests').click();
  const search = page.getByLabel(/^Search/);
  for (const query of ['sugar test', 'शुगर', 'షుగర్']) {
    await search.fill('x-ray');
    await expect(page.getByText('No test matches')).toBeVisible();
    await search.fill(query);
    await expect(page.getByRole('checkbox', {name: /^HbA1c/})).toBeVisible();
  }
});

test('a daughter does not pay for a test that her panel includes', async ({
  server,
  openPhone,
}) => {
  const {page} = await openPhone({person: await signUp(server)});
  await getButton(page, 'Lab tests').click();
  await page.getByLabel(/^Search/).fill('sugar');
  const singleTest = page.getByRole('checkbox', {name: /^HbA1c/});
  await singleTest.click();
  await page.getByRole('checkbox', {name: /^Diabetes panel/}).click();
  await expect(singleTest).not.toBeChecked();
  await expect(singleTest).toContainText('Included in Diabetes panel');
});

test('a daughter removes a chosen test that her search has hidden', async ({
  server,
  openPhone,
}) => {
  const {page} = await openPhone({person: await signUp(server)});
  await getButton(page, 'Lab tests').click();
  await page.getByRole('checkbox', {name: /^Diabetes panel/}).click();
  await page.getByLabel(/^Search/).fill('thyroid');
  await page.getByRole('checkbox', {name: /^Thyroid profile/}).click();
  await getButton(page, '₹1,198 2 tests').click();
  await getButton(page, 'Remove Diabetes panel').click();
  await getButton(page, 'Close').click();
  await expect(getButton(page, '₹449 1 test')).toBeVisible();
});

test('a daughter in airplane mode is told that booking needs the internet', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({person: await signUp(server)});
  await expect(getButton(phone.page, 'Lab tests')).toBeVisible();
  await phone.setAirplaneMode(true);
  await getButton(phone.page, 'Lab tests').click();
  await expect(
    phone.page.getByText('You’re offline. Connect to the internet to book.'),
  ).toBeVisible();
});

test('a daughter learns before paying that no lab serves her new address', async ({
  server,
  openPhone,
}) => {
  await createProvider(server, {pinPrefixes: ['522']});
  const {page} = await openPhone({person: await signUp(server)});
  await openCheckout(page);
  await getButton(page, 'Save address').click();
  await expect(page.getByRole('alert').first()).toBeVisible();
  await expectAccessible(page);
  await enterAddress(page, '110 001');
  await expect(page.getByText('We do not visit this PIN code')).toBeVisible();
  await getButton(page, 'Review and pay').click();
  await expect(page.getByRole('alert')).toContainText(
    'Choose an address that we visit',
  );
});

test('a daughter deletes a saved address', async ({server, openPhone}) => {
  const {daughter} = await createFamilyAndLab(server);
  await saveAddress(daughter, {line: 'Old flat'});
  const {page} = await openPhone({person: daughter});
  await openCheckout(page);
  await getButton(page, 'Delete address Old flat').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('radio', {name: /^4-12/})).toBeChecked();
  await expect(page.getByRole('radio', {name: /^Old flat/})).toBeHidden();
});

test('a daughter is warned that her father has already booked the test', async ({
  server,
  openPhone,
}) => {
  const {daughter, father} = await createFamilyAndLab(server);
  await createPaidBooking(father, {memberId: father.memberId});
  const {page} = await openPhone({person: daughter});
  await openCheckout(page);
  await openReview(page);
  await getButton(page, 'Pay ₹749 by UPI').click();
  await expect(page.getByRole('dialog')).toContainText('booked by Ramarao');
  await expectAccessible(page);
  expect(server.gateway.charges.size).toBe(1);

  await getButton(page, 'Book it again anyway').click();
  await getButton(page, 'Pay ₹749 by UPI').click();
  await expectHeading(page, 'We are finding a lab for you');
  expect(server.gateway.charges.size).toBe(2);
});

test('a daughter who notes chest pain sees the emergency card before paying', async ({
  server,
  openPhone,
}) => {
  const {daughter} = await createFamilyAndLab(server);
  const {page} = await openPhone({person: daughter});
  await openCheckout(page);
  await page.getByLabel(/^Notes for the visit/).fill('He has chest pain');
  await openReview(page);
  await expect(
    page.getByRole('dialog').getByTestId('danger-card'),
  ).toBeInViewport();
  await expect(getButton(page, 'Pay ₹749 by UPI')).toBeEnabled();
  await expectAccessible(page);
});

test('a daughter is offered the address last used for each patient', async ({
  server,
  openPhone,
}) => {
  const {daughter, memberId} = await createFamilyAndLab(server);
  await createPaidBooking(daughter, {memberId, testIds: ['cbc']});
  await saveAddress(daughter, {line: 'Flat 12', locality: 'Arundelpet'});
  const {page} = await openPhone({person: daughter});
  await openCheckout(page);
  await expect(page.getByRole('radio', {name: /Arundelpet/})).toBeChecked();

  await page.getByRole('radio', {name: /^Ramarao/}).click();

  await expect(page.getByRole('radio', {name: /Brodipet/})).toBeChecked();
});
