import {createFamily, revokeConsent} from '@kushalam/dev-server/actions/family';
import {signUp} from '@kushalam/dev-server/actions/people';
import {expect, test} from '../support/test';

test('a new user sees what the empty inbox is for', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({person: await signUp(server)});
  await phone.page.getByRole('button', {name: 'Notifications'}).click();
  await expect(phone.page.getByText('No notifications yet')).toBeVisible();
  await phone.expectAccessible();
});

test('a daughter with the app open gets a toast that opens what it is about', async ({
  server,
  openPhone,
}) => {
  const {daughter, father, fatherMemberId} = await createFamily(server);
  const phone = await openPhone({person: daughter});
  const {page} = phone;
  await page.getByRole('button', {name: 'Settings'}).click();
  await phone.expectAccessible();
  await phone.reconnectSocket();

  await revokeConsent(father, fatherMemberId);
  await page
    .getByRole('status')
    .getByRole('button', {name: 'Ramarao has withdrawn consent'})
    .click();
  await expect(
    page.getByRole('button', {name: 'Ramarao Father'}),
  ).toContainText('Consent withdrawn');
});

test('a notice that a daughter opens stops counting as unread', async ({
  server,
  openPhone,
}) => {
  const {daughter, father, fatherMemberId} = await createFamily(server);
  await revokeConsent(father, fatherMemberId);
  const phone = await openPhone({person: daughter});
  const {page} = phone;
  await page.getByRole('button', {name: 'Notifications, 2 unread'}).click();
  const notice = page.getByRole('button', {name: 'Ramarao has agreed'});
  await expect(notice).toContainText('New');
  await phone.expectAccessible();

  await notice.click();
  await page.getByRole('tab', {name: 'Home'}).click();
  await expect(
    page.getByRole('button', {name: 'Notifications, 1 unread'}),
  ).toBeVisible();
});

test('a daughter marks every notice as read at once', async ({
  server,
  openPhone,
}) => {
  const {daughter} = await createFamily(server);
  const {page} = await openPhone({person: daughter});
  await page.getByRole('button', {name: 'Notifications, 1 unread'}).click();
  await page.getByRole('button', {name: 'Mark all as read'}).click();
  await page.getByRole('button', {name: 'Back'}).click();
  await expect(
    page.getByRole('button', {name: 'Notifications', exact: true}),
  ).toBeVisible();
});

test('a daughter who was offline finds the notice when she reconnects', async ({
  server,
  openPhone,
}) => {
  const {daughter, father, fatherMemberId} = await createFamily(server);
  const phone = await openPhone({person: daughter});
  await phone.page
    .getByRole('button', {name: 'Notifications, 1 unread'})
    .waitFor();
  await phone.setAirplaneMode(true);
  await expect(phone.page.getByText("You're offline")).toBeVisible();

  await revokeConsent(father, fatherMemberId);
  await phone.setAirplaneMode(false);
  await expect(
    phone.page.getByRole('button', {name: 'Notifications, 2 unread'}),
  ).toBeVisible();
});
