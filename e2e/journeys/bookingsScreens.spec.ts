import {
  acceptOffer,
  collectSample,
  createConfirmedBooking,
  createPaidBooking,
  receiveSample,
} from '@kushalam/dev-server/actions/bookings';
import {
  createProvider,
  signUp,
  type Person,
} from '@kushalam/dev-server/actions/people';
import type {DevServer} from '@kushalam/dev-server/DevServer';
import {createRequire} from 'node:module';
import {
  checkScreen,
  createFamilyAndLab,
  getButton,
  getTimeToday,
  openJob,
} from '../support/bookings';
import {expect, test} from '../support/test';

// The app is a CommonJS package.
const loadModule = createRequire(import.meta.url);
const {te} = loadModule('../../frontend/locales/te/index.ts');
const {common, jobs} = te;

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

  test('a collector takes each step of a visit on an accessible form', async ({
    server,
    openPhone,
  }) => {
    const {daughter, lab, memberId} = await createFamilyAndLab(server);
    await createConfirmedBooking(daughter, lab, {
      memberId,
      notes: 'Hard of hearing; please ring twice',
    });
    await server.advanceClock(21 * 60 + 15);
    const phone = await openPhone({person: lab, ...NARROW_TELUGU});
    await openJob(phone.page);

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
