import {
  acceptConsultNow,
  completeConsult,
  createDoctor,
  createQueuedConsult,
  METFORMIN,
  recordJoins,
  setOnDemand,
} from '@kushalam/dev-server/actions/consults';
import {createFamily, saveAddress} from '@kushalam/dev-server/actions/family';
import {
  createBillPdf,
  createPharmacy,
  orderMedicines,
  sendQuote,
} from '@kushalam/dev-server/actions/medicines';
import type {Person} from '@kushalam/dev-server/actions/people';
import {addRecord} from '@kushalam/dev-server/actions/reports';
import type {DevServer} from '@kushalam/dev-server/DevServer';
import {pharmacyRoutes} from '@kushalam/domain/contract/pharmacy';
import type {Page} from '@playwright/test';
import {
  checkScreen,
  expectHeading,
  getButton,
  getTimeline,
  openBooking,
  openJob,
} from '../support/bookings';
import {getField, getRadio} from '../support/consults';
import {
  choosePdf,
  createOldReportPdf,
  expectPdfDrawn,
  getText,
  openRecords,
} from '../support/records';
import {expect, test} from '../support/test';

const ASKING = 'We are asking pharmacies for their prices';
const PREPARING = 'The pharmacy is preparing the order';
const PRICE = 'Price for the whole quantity (₹)';

async function createFamilyAndPharmacy(server: DevServer) {
  const {daughter, fatherMemberId} = await createFamily(server);
  await saveAddress(daughter);
  return {
    daughter,
    memberId: fatherMemberId,
    pharmacy: await createPharmacy(server),
  };
}

async function getFirstRequest(pharmacy: Person) {
  return (await pharmacy.call(pharmacyRoutes.listQuoteRequests)).items[0];
}

function createScannedPdf() {
  return createOldReportPdf('2027-01-04', []);
}

function getGroup(page: Page, name: string) {
  return page.getByRole('group', {name, exact: true});
}

async function typeMedicine(
  page: Page,
  number: number,
  name: string,
  quantity: string,
) {
  const group = getGroup(page, `Medicine ${number}`);
  await group.getByLabel('Name and strength').fill(name);
  await group.getByLabel('Quantity', {exact: true}).fill(quantity);
}

async function reviewQuote(page: Page, deliveryFee: string) {
  await getField(page, 'Delivery fee (₹)').fill(deliveryFee);
  await getButton(page, 'Review quote').click();
}

test("a daughter's order with two competing quotes ends in the pharmacy's bill", async ({
  server,
  openPhone,
}) => {
  test.slow();
  const {daughter, pharmacy} = await createFamilyAndPharmacy(server);
  const competitor = await createPharmacy(server, {name: 'Balaji Pharmacy'});
  const pharmacyPhone = await openPhone({person: pharmacy});
  const pharmacyPage = pharmacyPhone.page;
  const phone = await openPhone({person: daughter});
  const {page} = phone;
  await getButton(page, 'Medicines').click();
  await getRadio(page, /^Ramarao/).click();
  await typeMedicine(page, 1, 'Calcium 500 mg', '60 tablets');
  await getButton(page, 'Add a medicine').click();
  await typeMedicine(page, 2, 'Glucose strips', '50 strips');
  await checkScreen(phone);
  await getButton(page, 'Get prices').click();
  await expectHeading(page, ASKING);

  const {id} = await getFirstRequest(pharmacy);
  await sendQuote(competitor, id, {pricesPaise: [18000, null]});
  await expect(pharmacyPage.getByTestId('quote-request')).toContainText(
    'Calcium 500 mg, Glucose strips',
  );
  await expect(pharmacyPage.getByRole('main')).not.toContainText('Ramarao');
  await getButton(pharmacyPage, 'Give prices: Brodipet').click();
  await getGroup(pharmacyPage, 'Calcium 500 mg')
    .getByLabel(PRICE)
    .fill('190.50');
  await reviewQuote(pharmacyPage, '0');
  await expect(
    getGroup(pharmacyPage, 'Glucose strips').getByRole('alert'),
  ).toBeVisible();
  await checkScreen(pharmacyPhone);
  await getGroup(pharmacyPage, 'Glucose strips')
    .getByLabel(PRICE)
    .fill('₹1,050');
  await getButton(pharmacyPage, 'Review quote').click();
  await getButton(pharmacyPage, 'Send quote').click();

  await expect(page.getByTestId('quote')).toHaveText([
    /^Sri Sai Medicals₹1,240.50.*Has everything.*DeliveryFree/,
    /^Balaji Pharmacy₹210.*Glucose stripsNot in stockDelivery₹30/,
  ]);
  await getButton(page, 'Choose this quote: Balaji Pharmacy').click();
  await expect(getText(page, 'Not included: Glucose strips')).toBeInViewport();
  await getButton(page, 'Choose this quote: Sri Sai Medicals').click();
  await getButton(page, 'Pay ₹1,240.50 by UPI').click();
  await expectHeading(page, PREPARING);

  await openJob(pharmacyPage);
  await getButton(pharmacyPage, 'Mark packed').click();
  await expectHeading(page, 'The medicines are packed');
  await getButton(pharmacyPage, 'Mark dispatched').click();
  await getButton(pharmacyPage, 'Mark delivered').click();
  await choosePdf(pharmacyPhone, await createBillPdf(pharmacy, id));
  await expect(getButton(pharmacyPage, 'Confirm delivery')).toBeEnabled();
  await checkScreen(pharmacyPhone);
  await getButton(pharmacyPage, 'Confirm delivery').click();

  await expectHeading(page, 'The medicines are delivered');
  await getButton(page, 'Open bill').click();
  await expectHeading(page, 'Pharmacy bill');
  await expectPdfDrawn(page);
});

test("a daughter orders part of a doctor's prescription from Records", async ({
  server,
  openPhone,
}) => {
  const {daughter, pharmacy, memberId} = await createFamilyAndPharmacy(server);
  const doctor = await createDoctor(server);
  await setOnDemand(doctor);
  const {id} = await createQueuedConsult(daughter, {memberId});
  await acceptConsultNow(doctor, id);
  await recordJoins(server, id, [daughter, doctor]);
  await completeConsult(doctor, id, {
    medicines: [METFORMIN, {...METFORMIN, genericName: 'Paracetamol'}],
  });
  const phone = await openPhone({person: daughter});
  const {page} = phone;
  await openRecords(page);
  await getButton(page, /Prescription · /).click();
  await getButton(page, 'Order medicines').click();
  await page.getByRole('checkbox', {name: /^Paracetamol/}).click();
  await page.getByRole('checkbox', {name: /^Metformin/}).click();
  await getButton(page, 'Get prices').click();
  await expect(getText(page, 'Type the medicines')).toBeVisible();
  await checkScreen(phone);
  await page.getByRole('checkbox', {name: /^Metformin/}).click();
  await getButton(page, 'Get prices').click();

  await expectHeading(page, ASKING);
  expect(await getFirstRequest(pharmacy)).toMatchObject({
    lines: [{name: 'Metformin 500 mg'}],
    prescriptionFile: null,
  });
});

test('a pharmacy quotes from an uploaded prescription that the family shows', async ({
  server,
  openPhone,
}) => {
  const {daughter, pharmacy} = await createFamilyAndPharmacy(server);
  await addRecord(daughter, await createScannedPdf(), {
    memberId: daughter.memberId,
    type: 'prescription',
    title: 'Eye clinic',
    date: '2027-01-04',
  });
  const phone = await openPhone({person: daughter});
  const {page} = phone;
  await getButton(page, 'Medicines').click();
  await getButton(page, 'Choose a prescription').click();
  await getButton(page, /^Eye clinic/).click();
  await page.getByRole('checkbox', {name: /^Show it/}).click();
  await getButton(page, 'Get prices').click();

  const {page: pharmacyPage} = await openPhone({person: pharmacy});
  await getButton(pharmacyPage, 'Give prices: Brodipet').click();
  await getButton(pharmacyPage, 'Open the prescription').click();
  await expectPdfDrawn(pharmacyPage);
  await getButton(pharmacyPage, 'Close').click();
  await reviewQuote(pharmacyPage, '25');
  await expect(
    getText(pharmacyPage, 'Give a price for at least one medicine.'),
  ).toBeVisible();
  await getButton(pharmacyPage, 'Add a medicine').click();
  await typeMedicine(pharmacyPage, 1, 'Eye drops', '1 bottle');
  await getField(pharmacyPage, PRICE).fill('140');
  await getButton(pharmacyPage, 'Add a medicine').click();
  await typeMedicine(pharmacyPage, 2, 'Eye gel', '1 tube');
  await getGroup(pharmacyPage, 'Medicine 2')
    .getByRole('checkbox', {name: 'Not in stock'})
    .click();
  await getButton(pharmacyPage, 'Review quote').click();
  await getButton(pharmacyPage, 'Send quote').click();

  await expect(page.getByTestId('quote')).toHaveText([
    /₹165.*Eye drops.*Eye gelNot in stock/,
  ]);
});

test('a daughter adds a prescription before she can pay for a prescription-only medicine', async ({
  server,
  openPhone,
}) => {
  const {daughter, pharmacy, memberId} = await createFamilyAndPharmacy(server);
  const {id} = await orderMedicines(daughter, {memberId});
  await sendQuote(pharmacy, id, {needsPrescription: true});
  const phone = await openPhone({person: daughter});
  const {page} = phone;
  await openBooking(page);
  await getButton(page, /^Choose this quote/).click();
  await expect(
    getText(page, /A prescription is needed for Metformin/),
  ).toBeVisible();
  await expect(getButton(page, /^Pay /)).toHaveCount(0);
  await checkScreen(phone);

  await getButton(page, 'Attach a prescription').click();
  await getButton(page, 'Add a new prescription').click();
  await choosePdf(phone, await createScannedPdf());
  await getField(page, 'Title').fill('Sugar clinic');
  await getButton(page, 'Save record').click();
  await getButton(page, /^Sugar clinic/).click();
  await getButton(page, 'Pay ₹270 by UPI').click();
  await expectHeading(page, PREPARING);
});

test('a daughter who chooses an expired quote is told why and takes the other', async ({
  server,
  openPhone,
}) => {
  const {daughter, pharmacy, memberId} = await createFamilyAndPharmacy(server);
  const competitor = await createPharmacy(server, {name: 'Balaji Pharmacy'});
  const {id} = await orderMedicines(daughter, {memberId});
  await sendQuote(pharmacy, id);
  await server.advanceClock(23 * 60);
  await sendQuote(competitor, id, {deliveryFeePaise: 5000});
  const {page} = await openPhone({person: daughter});
  await openBooking(page);
  // The quote expires between the tap and its request.
  await page.route(
    '**/quotes/*/accept',
    async route => {
      await server.advanceClock(61);
      await route.fallback();
    },
    {times: 1},
  );
  await getButton(page, 'Choose this quote: Sri Sai Medicals').click();

  await expect(getText(page, 'This quote has expired.')).toBeVisible();
  await getButton(page, 'Choose this quote: Balaji Pharmacy').click();
  await expect(getButton(page, 'Pay ₹290 by UPI')).toBeVisible();
});

test('a daughter whose order had no quote in 24 hours is told so and sends it again', async ({
  server,
  openPhone,
}) => {
  const {daughter, pharmacy, memberId} = await createFamilyAndPharmacy(server);
  const {order} = await orderMedicines(daughter, {memberId});
  const phone = await openPhone({person: daughter});
  const {page} = phone;
  await openBooking(page);
  await expectHeading(page, ASKING);
  await server.advanceClock(24 * 60);
  await expect(
    getText(page, 'No pharmacy sent a price within 24 hours.'),
  ).toBeVisible();
  await expect(getTimeline(page)).toContainText('no pharmacy sent a quote');
  await checkScreen(phone);

  await getButton(page, 'Ask for prices again').click();
  await getButton(page, 'Get prices').click();
  await expectHeading(page, ASKING);
  expect((await getFirstRequest(pharmacy)).lines).toEqual(order?.lines);
});
