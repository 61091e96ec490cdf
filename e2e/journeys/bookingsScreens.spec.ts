import {
  acceptOffer,
  bookLabTests,
  collectSample,
  createConfirmedBooking,
  createPaidBooking,
  payBooking,
  receiveSample,
  startTrip,
} from '@kushalam/dev-server/actions/bookings';
import {
  createProvider,
  signUp,
  type Person,
} from '@kushalam/dev-server/actions/people';
import {publishReport} from '@kushalam/dev-server/actions/reports';
import type {DevServer} from '@kushalam/dev-server/DevServer';
import {familyRoutes} from '@kushalam/domain/contract/family';
import {createRequire} from 'node:module';
import {
  checkScreen,
  createFamilyAndLab,
  getButton,
  getTimeToday,
  openBooking,
  openJob,
} from '../support/bookings';
import {expect, test} from '../support/test';

// The app is a CommonJS package.
const loadModule = createRequire(import.meta.url);
const {te} = loadModule('../../frontend/locales/te/index.ts');
const {bookings, common, jobs, labs} = te;

const NARROW_TELUGU = {language: 'te', width: 320} as const;

const PATIENT_NAMES = [
  'K. Lakshmi',
  'Venkata Subba Rao Chintalapati',
  'Farida Begum',
  'సరోజిని',
  'Joseph',
];
const TEST_IDS = [
  'cbc',
  'hba1c',
  'thyroid_profile',
  'vitamin_d',
  'kidney_function',
  'tsh',
];

/** Creates 2 offers, 24 visits and 14 reports due, some of them overdue. */
async function createFortyJobs(server: DevServer, lab: Person) {
  const patients = await Promise.all(
    PATIENT_NAMES.map((name, index) =>
      signUp(server, {name, dob: `${1950 + index * 7}-03-01`}),
    ),
  );
  for (let index = 0; index < 40; index += 1) {
    if (index === 14) {
      await server.advanceClock(17 * 60);
    }
    const patient = patients[index % patients.length];
    const times = index < 14 ? ['13:00'] : ['07:00', '09:00', '11:00', '15:00'];
    const {id} = await createPaidBooking(patient, {
      memberId: patient.memberId,
      testIds: [TEST_IDS[index % TEST_IDS.length]],
      startsAt: getTimeToday(server, times[index % times.length]),
    });
    if (index < 38) {
      await acceptOffer(lab, id);
    }
    if (index < 14) {
      await collectSample(lab, id);
      await receiveSample(lab, id);
    }
  }
}

test.describe('in Telugu at 320 px', () => {
  test.slow();

  test('a daughter books on accessible screens', async ({
    server,
    openPhone,
  }) => {
    const {daughter} = await createFamilyAndLab(server);
    await daughter.call(familyRoutes.addMember, {
      body: {
        name: 'Savitri',
        dob: '1958-02-01',
        relation: 'mother',
        phone: '+919848099999',
      },
    });
    const phone = await openPhone({person: daughter, ...NARROW_TELUGU});
    const {page} = phone;
    await page.getByRole('tab', {name: bookings.list.title}).click();
    await checkScreen(phone);

    await getButton(page, bookings.list.emptyAction).click();
    await checkScreen(phone);
    await getButton(page.getByRole('dialog'), bookings.types.lab).click();
    await page.getByRole('checkbox', {name: /₹749/}).first().click();
    await checkScreen(phone);

    await getButton(page, common.continue).click();
    await checkScreen(phone);
    await getButton(page, bookings.address.add).click();
    await getButton(page, bookings.address.save).click();
    await checkScreen(phone);

    await page.getByRole('radio', {name: /^4-12/}).click();
    await page.getByRole('radio', {name: /7:00/}).click();
    await page.getByLabel(bookings.checkout.notes).fill('Second floor');
    await checkScreen(phone);
    await getButton(page, bookings.checkout.review).click();
    await checkScreen(phone);

    await createPaidBooking(daughter, {memberId: daughter.memberId});
    await getButton(page.getByRole('dialog'), /₹749/).click();
    await expect(getButton(page, labs.duplicate.open)).toBeVisible();
    await checkScreen(phone);
  });

  test('a daughter tracks a booking on accessible screens', async ({
    server,
    openPhone,
  }) => {
    const {daughter, lab, memberId} = await createFamilyAndLab(server);
    await createProvider(server, {name: 'Krishna Labs'});
    await createConfirmedBooking(daughter, lab, {
      memberId: daughter.memberId,
      testIds: ['thyroid_profile', 'vitamin_d'],
    });
    const {id} = await bookLabTests(daughter, {memberId});
    server.gateway.nextOutcome = 'fail';
    await payBooking(daughter, id);
    const phone = await openPhone({person: daughter, ...NARROW_TELUGU});
    const {page} = phone;
    await expect(getButton(page, /Ramarao · /)).toBeVisible();
    await checkScreen(phone);
    await page.getByRole('tab', {name: bookings.list.title}).click();
    await checkScreen(phone);
    await openBooking(page);
    await checkScreen(phone);

    server.gateway.nextOutcome = 'pending';
    await getButton(page, /UPI/).click();
    await expect(page.getByRole('radio')).toHaveCount(0);
    await checkScreen(phone);
    server.gateway.settlePendingCharges('succeed');
    await expect(getButton(page, bookings.detail.receipt)).toBeVisible();
    await acceptOffer(lab, id);

    await getButton(page, bookings.actions.reschedule).click();
    await checkScreen(phone);
    await getButton(page, common.back).click();
    await checkScreen(phone);
    await getButton(page, bookings.actions.cancel).click();
    await checkScreen(phone);

    await server.advanceClock(23 * 60 + 5);
    await phone.restart();
    await openBooking(page);
    await expect(getButton(page, bookings.actions.refund)).toBeVisible();
    await checkScreen(phone);

    await collectSample(lab, id);
    await publishReport(lab, id);
    await expect(getButton(page, bookings.byType.lab.openRecord)).toBeVisible();
    await checkScreen(phone);
  });

  test('a collector takes each step on accessible screens', async ({
    server,
    openPhone,
  }) => {
    const {daughter, lab, memberId} = await createFamilyAndLab(server);
    const {id} = await createConfirmedBooking(daughter, lab, {
      memberId,
      notes: 'Hard of hearing; please ring twice',
    });
    await server.advanceClock(21 * 60 + 15);
    const phone = await openPhone({person: lab, ...NARROW_TELUGU});
    await openJob(phone.page);
    await checkScreen(phone);

    async function checkForm(action: string) {
      await getButton(phone.page, jobs.actions[action]).click();
      await checkScreen(phone);
      await getButton(phone.page, common.close).click();
    }
    for (const action of [
      'start_trip',
      'collect_sample',
      'delay',
      'not_fasting',
      'drop',
    ] as const) {
      await checkForm(action);
    }
    await startTrip(lab, id);
    await collectSample(lab, id);
    await receiveSample(lab, id);
    await checkForm('reject_sample');

    const familyPhone = await openPhone({person: daughter, ...NARROW_TELUGU});
    await openBooking(familyPhone.page);
    await checkScreen(familyPhone);
  });

  test('a lab with 40 jobs reaches its overdue reports in one tap', async ({
    server,
    openPhone,
  }) => {
    const lab = await createProvider(server);
    await createFortyJobs(server, lab);
    const phone = await openPhone({person: lab, ...NARROW_TELUGU});
    const {page} = phone;
    await expect(page.getByTestId('offer')).toHaveCount(2);
    await checkScreen(phone);
    await page
      .getByRole('checkbox', {name: `24 ${jobs.byType.lab.visitsToday}`})
      .click();
    await checkScreen(phone);
    await page
      .getByRole('checkbox', {name: `14 ${jobs.byType.lab.reportsDue}`})
      .click();
    await expect(
      page.getByRole('heading', {name: jobs.byType.lab.reportsDue}),
    ).toBeInViewport();
    await checkScreen(phone);
  });
});
