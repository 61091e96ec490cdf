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
  createFamilyAndLab,
  getButton,
  getTimeToday,
  openBooking,
  openJob,
} from '../support/bookings';
import type {Phone} from '../support/Phone';
import {expect, test} from '../support/test';

// The app is a CommonJS package.
const loadModule = createRequire(import.meta.url);
const {en} = loadModule('../../frontend/locales/en/index.ts');
const {te} = loadModule('../../frontend/locales/te/index.ts');

const VARIANTS = [
  {language: 'en', width: 390, texts: en},
  {language: 'te', width: 320, texts: te},
] as const;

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

for (const {language, width, texts} of VARIANTS) {
  const {bookings, common, jobs, labs} = texts;

  async function checkScreen(phone: Phone, name: string) {
    await expect(phone.page.getByRole('progressbar')).toHaveCount(0);
    await phone.saveScreenshot(`${language}-${width}-${name}`);
    await phone.expectAccessible();
  }

  test.describe(`in ${language} at ${width} px`, () => {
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
      const phone = await openPhone({person: daughter, language, width});
      const {page} = phone;
      await page.getByRole('tab', {name: bookings.list.title}).click();
      await checkScreen(phone, 'bookings-empty');

      await getButton(page, labs.choose).click();
      await page.getByRole('checkbox', {name: /₹749/}).first().click();
      await checkScreen(phone, 'catalogue');

      await getButton(page, common.continue).click();
      await checkScreen(phone, 'checkout');
      await getButton(page, bookings.address.add).click();
      await getButton(page, bookings.address.save).click();
      await checkScreen(phone, 'address');

      await page.getByRole('radio', {name: /^4-12/}).click();
      await page.getByRole('radio', {name: /7:00/}).click();
      await page.getByLabel(bookings.checkout.notes).fill('Second floor');
      await checkScreen(phone, 'window');
      await getButton(page, bookings.checkout.review).click();
      await checkScreen(phone, 'review');

      await createPaidBooking(daughter, {memberId: daughter.memberId});
      await getButton(page.getByRole('dialog'), /₹749/).click();
      await expect(getButton(page, labs.duplicate.open)).toBeVisible();
      await checkScreen(phone, 'duplicate');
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
      const phone = await openPhone({person: daughter, language, width});
      const {page} = phone;
      await expect(getButton(page, /Ramarao · /)).toBeVisible();
      await checkScreen(phone, 'home');
      await page.getByRole('tab', {name: bookings.list.title}).click();
      await checkScreen(phone, 'bookings');
      await openBooking(page);
      await checkScreen(phone, 'payment-failed');

      server.gateway.nextOutcome = 'pending';
      await getButton(page, /UPI/).click();
      await expect(page.getByRole('radio')).toHaveCount(0);
      await checkScreen(phone, 'payment-pending');
      server.gateway.settlePendingCharges('succeed');
      await expect(getButton(page, bookings.detail.receipt)).toBeVisible();
      await acceptOffer(lab, id);

      await getButton(page, bookings.actions.reschedule).click();
      await checkScreen(phone, 'reschedule');
      await getButton(page, common.back).click();
      await checkScreen(phone, 'confirmed');
      await getButton(page, bookings.actions.cancel).click();
      await checkScreen(phone, 'cancel');

      await server.advanceClock(23 * 60 + 5);
      await phone.restart();
      await openBooking(page);
      await expect(getButton(page, bookings.actions.refund)).toBeVisible();
      await checkScreen(phone, 'overdue');

      await collectSample(lab, id);
      await publishReport(lab, id);
      await expect(getButton(page, bookings.detail.openReport)).toBeVisible();
      await checkScreen(phone, 'report-ready');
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
      const phone = await openPhone({person: lab, language, width});
      await openJob(phone.page);
      await checkScreen(phone, 'job');

      async function checkForm(action: string) {
        await getButton(phone.page, jobs.actions[action]).click();
        await checkScreen(phone, `job-${action}`);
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

      const familyPhone = await openPhone({person: daughter, language, width});
      await openBooking(familyPhone.page);
      await checkScreen(familyPhone, 'at-lab');
    });

    test('a lab with 40 jobs reaches its overdue reports in one tap', async ({
      server,
      openPhone,
    }) => {
      const lab = await createProvider(server);
      await createFortyJobs(server, lab);
      const phone = await openPhone({person: lab, language, width});
      const {page} = phone;
      await expect(page.getByTestId('offer')).toHaveCount(2);
      await checkScreen(phone, 'worklist');
      await page
        .getByRole('checkbox', {name: `24 ${jobs.sections.visitsToday}`})
        .click();
      await checkScreen(phone, 'worklist-visits');
      await page
        .getByRole('checkbox', {name: `14 ${jobs.sections.reportsDue}`})
        .click();
      await expect(
        page.getByRole('heading', {name: jobs.sections.reportsDue}),
      ).toBeInViewport();
      await checkScreen(phone, 'worklist-reports');
    });
  });
}
