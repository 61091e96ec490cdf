import {createFamily, saveAddress} from '@kushalam/dev-server/actions/family';
import {
  checkIn,
  createCareAssistant,
  createConfirmedHomeCare,
} from '@kushalam/dev-server/actions/homeCare';
import type {DevServer} from '@kushalam/dev-server/DevServer';
import {jobRoutes} from '@kushalam/domain/contract/jobs';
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
import {getText} from '../support/records';
import {expect, test} from '../support/test';

const NOTE = 'Had breakfast and walked to the gate.';

async function createFamilyAndAssistant(server: DevServer) {
  const {daughter, fatherMemberId} = await createFamily(server);
  await saveAddress(daughter);
  return {
    daughter,
    memberId: fatherMemberId,
    assistant: await createCareAssistant(server),
  };
}

async function createConfirmedVisit(server: DevServer) {
  const {daughter, assistant, memberId} =
    await createFamilyAndAssistant(server);
  const {id} = await createConfirmedHomeCare(daughter, assistant, {memberId});
  return {daughter, assistant, id};
}

async function saveReadings(page: Page, readings: Record<string, string>) {
  for (const [label, value] of Object.entries(readings)) {
    await getField(page, label).fill(value);
  }
  await getButton(page, 'Save readings').click();
}

function getVitals(page: Page) {
  return page.getByRole('main').getByTestId('vital');
}

test("a daughter's home visit for her father ends in his vitals record", async ({
  server,
  openPhone,
}) => {
  test.slow();
  const {daughter, assistant} = await createFamilyAndAssistant(server);
  const phone = await openPhone({person: daughter});
  const {page} = phone;
  await getButton(page, 'Switch to Ramarao').click();
  await getButton(page, 'Home care').click();
  await getButton(page, /^Vitals check/).click();
  await getRadio(page, '3:00 pm – 5:00 pm').click();
  await page.getByLabel('Notes for the visit').fill('He has chest pain');
  await expect(page.getByTestId('danger-card')).toBeVisible();
  await checkScreen(phone);
  await getButton(page, 'Review and pay').click();
  await getButton(page, 'Pay ₹299 by UPI').click();
  await expectHeading(page, 'We are finding a care assistant for you');

  const assistantPhone = await openPhone({person: assistant});
  const assistantPage = assistantPhone.page;
  await getButton(assistantPage, 'Accept').click();
  await checkScreen(assistantPhone);
  await getButton(assistantPage, /^Start trip/).click();
  await getButton(assistantPage, 'Tell the family').click();
  await getButton(assistantPage, /^Check in/).click();
  await expectHeading(page, 'The care assistant has arrived');
  await getButton(assistantPage, 'Record vitals').click();
  await saveReadings(assistantPage, {
    'Upper BP': '132',
    'Lower BP': '౮౪',
    Pulse: ' 74 ',
  });
  await expect(getVitals(assistantPage)).toHaveCount(2);
  await getButton(assistantPage, 'Check out').click();
  await getField(assistantPage, 'Note for the family').fill(NOTE);
  await getButton(assistantPage, 'Save note and check out').click();

  await expectHeading(page, 'The visit is complete');
  await getButton(page, 'Open visit record').click();
  await expectHeading(page, 'Home care visit');
  await expect(getVitals(page)).toHaveText([
    'Blood pressure132/84 mmHg',
    'Pulse74 /min',
  ]);
  await expect(page.getByRole('main')).toContainText(NOTE);
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /132\/84/)).toBeVisible();
});

test('an assistant corrects an impossible and a Fahrenheit reading without retyping the rest', async ({
  server,
  openPhone,
}) => {
  const {assistant, id} = await createConfirmedVisit(server);
  await checkIn(assistant, id);
  const phone = await openPhone({person: assistant});
  const {page} = phone;
  await openJob(page);
  await getButton(page, 'Record vitals').click();
  await saveReadings(page, {});
  await expect(getText(page, 'Enter at least one reading.')).toBeVisible();
  await saveReadings(page, {Pulse: '74', Oxygen: '980', Temperature: '98.6'});
  await expect(getText(page, 'This reading is not possible.')).toBeVisible();
  await expect(getText(page, 'This looks like °F.')).toBeVisible();
  await checkScreen(phone);

  await getButton(page, 'Use 37 °C').click();
  await saveReadings(page, {Oxygen: '98'});
  await expect(getVitals(page)).toHaveText([
    'Pulse74 /min',
    'Oxygen98 %',
    'Temperature37 °C',
  ]);
});

test('an alarming reading gives the assistant the emergency card, offline too, and alerts the family', async ({
  server,
  openPhone,
}) => {
  const {daughter, assistant, id} = await createConfirmedVisit(server);
  await checkIn(assistant, id);
  const familyPhone = await openPhone({person: daughter});
  const phone = await openPhone({person: assistant});
  const {page} = phone;
  await openJob(page);
  await getButton(page, 'Record vitals').click();
  await phone.setAirplaneMode(true);
  await saveReadings(page, {'Upper BP': '210', 'Lower BP': '118'});
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('210/118 mmHgVery high');
  await checkScreen(phone);
  await getButton(dialog.getByTestId('alarm-card'), /112/).click();
  await phone.expectDialled('112');
  expect(await assistant.call(jobRoutes.getJob, {params: {id}})).toMatchObject({
    vitals: [],
  });

  await phone.setAirplaneMode(false);
  await getButton(page, 'Yes, alert the family').click();
  await expect(
    page.getByRole('main').getByTestId('alarm-card'),
  ).toBeInViewport();
  await expect(getVitals(page)).toHaveCount(1);
  await checkScreen(phone);
  await expectHeading(familyPhone.page, 'Critical result for Ramarao');
  await expect(familyPhone.page.getByRole('main')).toContainText('210/118');
});

test("a daughter reads the assistant's reason for a visit that could not happen", async ({
  server,
  openPhone,
}) => {
  const {daughter, assistant} = await createConfirmedVisit(server);
  await createCareAssistant(server, {name: 'Mary'});
  const {page: familyPage} = await openPhone({person: daughter});
  await openBooking(familyPage);
  const {page} = await openPhone({person: assistant});
  await openJob(page);
  await getButton(page, 'Give up this job').click();
  await getField(page, 'Reason').fill('The road is flooded');
  await getButton(page.getByRole('dialog'), 'Give up this job').click();

  await expect(getTimeline(familyPage)).toContainText(
    /The assistant could not do this visit.*The road is flooded/,
  );
});
