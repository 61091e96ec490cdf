import {createPaidBooking} from '@kushalam/dev-server/actions/bookings';
import {addChild, createFamily} from '@kushalam/dev-server/actions/family';
import {addMedication} from '@kushalam/dev-server/actions/medications';
import {
  createProvider,
  readSmsCode,
  signUp,
} from '@kushalam/dev-server/actions/people';
import type {DevServer} from '@kushalam/dev-server/DevServer';
import {accountRoutes} from '@kushalam/domain/contract/account';
import {authRoutes} from '@kushalam/domain/contract/auth';
import {DAY_MINUTES} from '@kushalam/domain/time';
import type {Phone} from '../support/Phone';
import {expect, test} from '../support/test';

function pressButton({page}: Phone, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true}).click();
}

function confirmDialog({page}: Phone, name: string) {
  return page
    .getByRole('dialog')
    .getByRole('button', {name, exact: true})
    .click();
}

async function enterSignInCode(
  phone: Phone,
  server: DevServer,
  phoneNumber: string,
) {
  const {page} = phone;
  await pressButton(phone, 'Continue');
  await page.getByRole('textbox', {name: 'Mobile number'}).fill(phoneNumber);
  await pressButton(phone, 'Send code');
  const codeField = page.getByRole('textbox', {name: '6-digit code'});
  await codeField.waitFor();
  await codeField.fill(readSmsCode(server, phoneNumber));
}

test('a user changes her name, mutes refunds, finds the contact and signs out everywhere', async ({
  server,
  openPhone,
}) => {
  const person = await signUp(server);
  const phone = await openPhone({person});
  const {page} = phone;
  await pressButton(phone, 'Settings');
  await pressButton(phone, /^Asha \+91/);
  await page.getByRole('textbox', {name: 'Full name'}).fill('Asha Kolli');
  await pressButton(phone, 'Save');
  await expect(
    page.getByRole('button', {name: /^Asha Kolli \+91/}),
  ).toBeVisible();
  await phone.expectAccessible();

  await pressButton(phone, 'Notifications');
  await page.getByRole('checkbox', {name: 'Refunds'}).click();
  await expect
    .poll(() => person.call(accountRoutes.getNoticePreferences))
    .toEqual({mutedCategories: ['refunds']});
  await pressButton(phone, 'Back');
  await pressButton(phone, /^Your privacy/);
  await expect(page.getByText('privacy@kushalam.example')).toBeVisible();
  await pressButton(phone, 'Back');

  await pressButton(phone, 'Sign out');
  await page.getByRole('checkbox', {name: 'On every other phone too'}).click();
  await confirmDialog(phone, 'Sign out');
  await expect(page.getByText('Choose your language')).toBeVisible();
  await expect(person.call(authRoutes.getCurrentUser)).rejects.toThrow(
    'unauthenticated',
  );
});

test("a mother downloads her son's records before she removes him", async ({
  server,
  openPhone,
}) => {
  const person = await signUp(server);
  await addMedication(person, (await addChild(person)).id);
  const phone = await openPhone({person});
  const {page} = phone;
  await page.getByRole('tab', {name: 'Family'}).click();
  await pressButton(phone, /^Ishaan Son/);
  await pressButton(phone, 'Remove from family');
  await expect(
    page.getByText('Their records will be deleted in 30 days'),
  ).toBeVisible();
  await pressButton(phone, 'Download their records first');
  const {content} = await phone.receiveSharedFile();
  expect(content.includes('data/medications.json')).toBe(true);

  await confirmDialog(phone, 'Remove');
  await expect(page.getByRole('button', {name: /^Asha Me/})).toBeVisible();
  await expect(page.getByRole('button', {name: /^Ishaan Son/})).toBeHidden();
});

test('a daughter deletes her account, then signs in and keeps it with her father', async ({
  server,
  openPhone,
}) => {
  await createProvider(server);
  const {daughter, fatherMemberId} = await createFamily(server);
  await createPaidBooking(daughter, {memberId: fatherMemberId});
  const phone = await openPhone({person: daughter});
  const {page} = phone;
  await pressButton(phone, 'Settings');
  await pressButton(phone, 'Delete account');
  await expect(page.getByText('₹749 of ₹749 refunded')).toBeVisible();
  await expect(page.getByText('Ramarao keeps everything')).toBeVisible();
  await phone.expectAccessible();
  await pressButton(phone, 'Delete my account');
  await confirmDialog(phone, 'Delete');
  await expect(page.getByText('Your account is closed')).toBeInViewport();

  await enterSignInCode(phone, server, daughter.phone);
  await pressButton(phone, 'Keep my account');
  await expect(
    page.getByRole('button', {name: 'Switch to Ramarao'}),
  ).toBeVisible();
});

test('a user who returns after 90 days signs in with her date of birth', async ({
  server,
  openPhone,
}) => {
  const person = await signUp(server);
  await server.advanceClock(90 * DAY_MINUTES);
  const phone = await openPhone();
  await enterSignInCode(phone, server, person.phone);
  await phone.pickDate(
    phone.page.getByRole('button', {name: 'Date of birth'}),
    person.dob,
  );
  await pressButton(phone, 'Sign in');
  await expect(phone.page.getByRole('heading', {name: 'Asha'})).toBeVisible();
});
