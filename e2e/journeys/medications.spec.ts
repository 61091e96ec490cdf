import {METFORMIN} from '@kushalam/dev-server/actions/consults';
import {createFamily} from '@kushalam/dev-server/actions/family';
import {
  addMedication,
  advanceClockTo,
  createPrescription,
  listTodaysDoses,
} from '@kushalam/dev-server/actions/medications';
import {expectPdfDrawn} from '../support/records';
import {expect, test} from '../support/test';

function getButton(page, name) {
  return page.getByRole('button', {name, exact: true});
}

async function openFathersMedications(page) {
  await page.getByRole('tab', {name: 'Medications'}).click();
  await page.getByRole('radio', {name: 'Ramarao'}).click();
}

test('acceptance 9: a dose at 08:00 with no log by 10:00 is missed, and adherence updates', async ({
  server,
  openPhone,
}) => {
  await advanceClockTo(server, '07:30');
  const {daughter} = await createFamily(server);
  const phone = await openPhone({person: daughter});
  const {page} = phone;
  await openFathersMedications(page);
  await expect(page.getByText('No medications yet')).toBeVisible();
  await phone.saveScreenshot('medications-empty');

  await getButton(page, 'Add medication').click();
  await page.getByRole('textbox', {name: 'Medicine'}).fill('Metformin 500 mg');
  await page.getByRole('textbox', {name: 'Dose'}).fill('1 tablet');
  await page.getByRole('checkbox', {name: '8:00 am'}).click();
  await phone.pickDate(getButton(page, 'Another time'), '08:00');
  await expect(page.getByText('That time is already chosen.')).toBeVisible();
  await page.getByRole('checkbox', {name: 'No end date'}).click();
  await phone.pickDate(getButton(page, /^Last day/), '2027-01-01');
  await getButton(page, 'Save').click();
  await expect(
    page.getByText('The last day cannot be before the first day.'),
  ).toBeVisible();
  await phone.expectAccessible();
  await phone.saveScreenshot('medication-form');
  await phone.pickDate(getButton(page, /^Last day/), '2027-01-31');
  await getButton(page, 'Save').click();
  const adherence = page.getByTestId('adherence');
  await expect(adherence).toContainText('–');

  await advanceClockTo(server, '10:00');
  await expect(getButton(page, /8:00 am · Missed/)).toBeVisible();
  await expect(adherence.getByText(/^0\s%$/)).toBeVisible();

  await getButton(page, /Medicine time for Ramarao/).click();
  await expect(page.getByRole('heading', {name: '8:00 am dose'})).toBeVisible();
  await phone.expectAccessible();
  await phone.saveScreenshot('dose-missed');
  await getButton(page, 'Was taken: Metformin 500 mg').click();
  await getButton(page, 'Close').click();
  await expect(adherence.getByText(/^100\s%$/)).toBeVisible();
  await phone.expectAccessible();

  await getButton(page, /until 31 Jan 2027/).click();
  await page.getByRole('textbox', {name: 'Dose'}).fill('2 tablets');
  await getButton(page, 'Save').click();
  await getButton(page, /2 tablets/).click();
  await getButton(page, 'Stop this medication').click();
  await getButton(page, 'Stop').click();
  await expect(getButton(page, /2 tablets\s+Stopped/)).toBeVisible();
});

test('a dose taken offline at 08:05 on the easy Home reaches the daughter at 11:00', async ({
  server,
  openPhone,
}) => {
  await advanceClockTo(server, '06:30');
  const {daughter, father, fatherMemberId} = await createFamily(server);
  await addMedication(daughter, fatherMemberId);
  const fathersPhone = await openPhone({person: father});
  const {page} = fathersPhone;
  await getButton(page, 'Yes, simpler').click();
  await expect(page.getByText('Today, 8:00 am')).toBeVisible();
  await fathersPhone.restartOffline();

  await advanceClockTo(server, '08:05');
  await expect(getButton(page, /Medicine time for Ramarao/)).toBeVisible();
  await getButton(page, 'Taken').click();
  await expect(getButton(page, 'Noted')).toBeVisible();
  await fathersPhone.restart();
  await expect(page.getByText('Tomorrow, 8:00 am')).toBeVisible();
  await fathersPhone.expectAccessible();

  await advanceClockTo(server, '11:00');
  const {page: daughtersPage} = await openPhone({
    person: daughter,
    timeZone: 'Europe/London',
  });
  await openFathersMedications(daughtersPage);
  await getButton(daughtersPage, /8:00 am IST · Missed/).click();
  await fathersPhone.setAirplaneMode(false);

  await expect(
    daughtersPage.getByText('Marked by Ramarao · Today, 8:05 am IST'),
  ).toBeVisible();
  expect(await listTodaysDoses(daughter, fatherMemberId)).toMatchObject([
    {state: 'taken'},
  ]);
});

test("a daughter adds her father's prescription in one tap, and is warned that notifications are off", async ({
  server,
  openPhone,
}) => {
  const {daughter, fatherMemberId} = await createFamily(server);
  await createPrescription(server, daughter, {
    memberId: fatherMemberId,
    medicines: [
      METFORMIN,
      {...METFORMIN, genericName: 'Paracetamol', frequency: 'as_needed'},
    ],
  });
  const phone = await openPhone({person: daughter});
  const {page} = phone;
  await phone.denyNotifications();
  await page.getByRole('tab', {name: 'Records'}).click();
  await page.getByTestId('record').filter({hasText: 'Prescription'}).click();

  await getButton(page, 'Add to Medications').click();
  await expect(page.getByText('Added to Medications')).toBeVisible();
  await expectPdfDrawn(page);
  await phone.saveScreenshot('prescription-added');
  await getButton(page, 'Open Medications').click();

  await expect(
    getButton(
      page,
      /Metformin 500 mg.*8:00 am, 8:00 pm · until 10 Feb 2027, 8:00 am/,
    ),
  ).toBeVisible();
  await expect(page.getByText("Reminders won't alert you")).toBeVisible();
  await phone.saveScreenshot('notifications-denied');
});
