import {
  createProvider,
  readSmsCode,
  signUp,
} from '@kushalam/dev-server/actions/people';
import type {DevServer} from '@kushalam/dev-server/DevServer';
import {authRoutes} from '@kushalam/domain/contract/auth';
import {familyRoutes} from '@kushalam/domain/contract/family';
import {DAY_MINUTES} from '@kushalam/domain/time';
import type {Page} from '@playwright/test';
import type {Phone} from '../support/Phone';
import {expect, test} from '../support/test';

const PHONE_NUMBER = '+919848022338';

async function requestCode(page: Page, typedNumber = '098480-22338') {
  await page.getByRole('button', {name: 'Continue'}).click();
  await page.getByRole('textbox', {name: 'Mobile number'}).fill(typedNumber);
  await page.getByRole('button', {name: 'Send code'}).click();
}

async function enterSentCode(
  page: Page,
  server: DevServer,
  label = '6-digit code',
) {
  const codeField = page.getByRole('textbox', {name: label});
  await codeField.waitFor();
  await codeField.fill(readSmsCode(server, PHONE_NUMBER));
}

async function signUpWithBirthDate(
  phone: Phone,
  server: DevServer,
  dob: string,
) {
  const {page} = phone;
  await requestCode(page);
  await enterSentCode(page, server);
  await page.getByRole('button', {name: 'Agree and continue'}).click();
  await page.getByRole('textbox', {name: 'Full name'}).fill('Ramarao');
  await phone.pickDate(page.getByRole('button', {name: 'Date of birth'}), dob);
  await page.getByRole('radio', {name: 'Male', exact: true}).click();
  await page.getByRole('button', {name: 'Continue'}).click();
}

test('acceptance 1: a new user who signs in with a code in Hindi sees Home in Hindi with the empty family prompt', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone();
  const {page} = phone;
  await page.getByRole('radio', {name: 'हिन्दी'}).click();
  await phone.expectAccessible();
  await page.getByRole('button', {name: 'आगे बढ़ें'}).click();

  await page.getByRole('textbox', {name: 'मोबाइल नंबर'}).fill('९८४८० २२३३८');
  await phone.expectAccessible();
  await page.getByRole('button', {name: 'कोड भेजें'}).click();
  await expect(page.getByText('+91 98480 22338')).toBeVisible();
  await phone.expectAccessible();
  await enterSentCode(page, server, '6 अंकों का कोड');

  await expect(page.getByRole('heading', {name: 'आपकी प्राइवेसी'})).toBeVisible();
  await phone.expectAccessible();
  await page.getByRole('button', {name: 'सहमत हूँ'}).click();

  await page.getByRole('textbox', {name: 'पूरा नाम'}).fill('आशा शर्मा');
  await phone.pickDate(
    page.getByRole('button', {name: 'जन्म की तारीख'}),
    '1986-04-12',
  );
  await page.getByRole('radio', {name: 'महिला'}).click();
  await phone.expectAccessible();
  await page.getByRole('button', {name: 'आगे बढ़ें'}).click();

  await expect(page.getByRole('heading', {name: 'आशा शर्मा'})).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'परिवार का सदस्य जोड़ें'}),
  ).toBeVisible();
  await expect(
    page.getByRole('tab', {name: 'होम', selected: true}),
  ).toBeVisible();
  await phone.expectAccessible();
});

test('a user who mistypes their number is told what a number looks like', async ({
  openPhone,
}) => {
  const {page} = await openPhone();
  await requestCode(page, '98480');
  await expect(page.getByText('Enter a 10-digit mobile number')).toBeVisible();
});

test('a user who enters five wrong codes waits 15 minutes, then signs in', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone();
  const {page} = phone;
  await requestCode(page);
  const codeField = page.getByRole('textbox', {name: '6-digit code'});
  const signInButton = page.getByRole('button', {name: 'Sign in'});
  await codeField.waitFor();
  await codeField.fill(
    readSmsCode(server, PHONE_NUMBER) === '000000' ? '111111' : '000000',
  );
  for (let attempt = 0; attempt < 5; attempt++) {
    await expect(page.getByText('That code is not right')).toBeVisible();
    await Promise.all([
      page.waitForResponse('**/auth/otp/verify'),
      signInButton.click(),
    ]);
  }

  await expect(
    page.getByText(/You can try again in 14 min \d+ sec/),
  ).toBeVisible();
  await expect(signInButton).toBeDisabled();
  await phone.expectAccessible();

  await server.advanceClock(16);
  await page.getByRole('button', {name: 'Send a new code'}).click();
  await expect(page.getByText('A new code is on its way')).toBeVisible();
  await enterSentCode(page, server);
  await expect(page.getByRole('heading', {name: 'Your privacy'})).toBeVisible();
});

test('a user whose request hangs sees a spinner for 10 seconds, then a retry', async ({
  openPhone,
}) => {
  const {page} = await openPhone();
  await page.route('**/auth/otp/request', () => {}, {times: 1});
  const startedAtMs = performance.now();
  await requestCode(page);
  await expect(page.getByRole('button', {name: 'Send code'})).toHaveAttribute(
    'aria-busy',
    'true',
  );

  const retryButton = page.getByRole('button', {name: 'Try again'});
  await retryButton.waitFor({timeout: 20_000});
  expect(performance.now() - startedAtMs).toBeGreaterThanOrEqual(10_000);
  await retryButton.click();
  await expect(
    page.getByRole('heading', {name: 'Enter the code'}),
  ).toBeVisible();
});

test('a minor who signs up is told the age limit at the field', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone();
  await signUpWithBirthDate(phone, server, '2015-03-01');
  await expect(
    phone.page.getByText('A parent or guardian can add you'),
  ).toBeVisible();
});

test('a father who consented by code recognises himself when he signs up', async ({
  server,
  openPhone,
}) => {
  const daughter = await signUp(server);
  const {id, dob} = await daughter.call(familyRoutes.addMember, {
    body: {
      name: 'K. Ramarao',
      dob: '1954-08-15',
      relation: 'father',
      phone: PHONE_NUMBER,
    },
  });
  await server.runDueWork();
  await daughter.call(familyRoutes.submitConsentCode, {
    params: {id},
    body: {code: readSmsCode(server, PHONE_NUMBER)},
  });

  const phone = await openPhone();
  const {page} = phone;
  await signUpWithBirthDate(phone, server, dob);
  await expect(page.getByRole('dialog', {name: 'Is this you?'})).toBeVisible();
  await phone.expectAccessible();
  await page.getByRole('button', {name: 'Yes, I am K. Ramarao'}).click();

  await page.getByRole('tab', {name: 'Family'}).click();
  await page.getByRole('button', {name: 'Who manages my care'}).click();
  await expect(
    page.getByRole('heading', {name: 'Asha manages your care'}),
  ).toBeVisible();
});

test('a user who returns after two days is still signed in', async ({
  server,
  openPhone,
}) => {
  const person = await signUp(server);
  const phone = await openPhone({person});
  await phone.page.getByRole('heading', {name: 'Asha'}).waitFor();
  await server.advanceClock(2 * DAY_MINUTES);
  await phone.restart();
  await phone.page.getByRole('heading', {name: 'Asha'}).waitFor();

  await person.call(familyRoutes.addMember, {
    body: {name: 'Meera', dob: '2020-09-15', relation: 'daughter'},
  });
  await expect(
    phone.page.getByRole('button', {name: 'Switch to Meera'}),
  ).toBeVisible();
});

test('a language chosen offline survives a restart and reaches the account', async ({
  server,
  openPhone,
}) => {
  const person = await signUp(server);
  const phone = await openPhone({person});
  const {page} = phone;
  await page.getByRole('button', {name: 'Settings'}).click();
  await phone.setAirplaneMode(true);
  await page.getByRole('radio', {name: 'తెలుగు'}).click();
  await phone.expectAccessible();

  await phone.restart();
  await expect(page.getByRole('tab', {name: 'కుటుంబం'})).toBeVisible();
  await phone.setAirplaneMode(false);
  await expect
    .poll(() => person.call(authRoutes.getCurrentUser))
    .toMatchObject({language: 'te'});
});

test('the next person to sign in on a phone sees nothing of the last', async ({
  server,
  openPhone,
}) => {
  await signUp(server, {name: 'Kiran', phone: PHONE_NUMBER});
  const {page} = await openPhone({person: await signUp(server)});
  await page.getByRole('heading', {name: 'Asha'}).waitFor();
  await page.getByRole('button', {name: 'Settings'}).click();
  await page.getByRole('button', {name: 'Sign out'}).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();

  await requestCode(page);
  await enterSentCode(page, server);
  await expect(page.getByRole('heading', {name: 'Kiran'})).toBeVisible();
  await expect(page.getByText('Asha')).toHaveCount(0);
});

test('a lab awaiting verification signs in to an explanation', async ({
  server,
  openPhone,
}) => {
  await createProvider(server, {phone: PHONE_NUMBER, verification: 'pending'});
  const phone = await openPhone();
  await requestCode(phone.page);
  await enterSentCode(phone.page, server);
  await expect(
    phone.page.getByText('We are checking your registration'),
  ).toBeVisible();
  await phone.expectAccessible();
});
