import {signUp} from '@kushalam/dev-server/actions/people';
import {
  createFamilyAndLab,
  getButton,
  openCheckout,
  openReview,
} from '../support/bookings';
import {
  expectBannerToDial,
  getBanner,
  openEmergencyScreen,
} from '../support/emergency';
import {expect, test} from '../support/test';

test('a visitor who is signed out reaches each emergency number in two taps', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await openEmergencyScreen(phone.page);

  for (const number of ['112', '108', '102', '14416']) {
    await getButton(phone.page, new RegExp(`^${number}`)).click();
    await phone.expectDialled(number);
  }
  await expect(
    phone.page.getByRole('heading', {name: 'Call 112 now if:'}),
  ).toBeVisible();
});

test('a user can dial after a restart without a network', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({person: await signUp(server)});

  await phone.restartOffline();

  await expectBannerToDial(phone);
});

test('a user can dial while the server is down', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({person: await signUp(server)});

  await server.close();
  await phone.restart();

  await expectBannerToDial(phone);
});

test('a user can dial after a crash', async ({server, openPhone}) => {
  const phone = await openPhone({person: await signUp(server)});
  await phone.page.route('**/members', async route =>
    route.fulfill({
      response: await route.fetch(),
      json: {items: [{consent: 'granted'}]},
    }),
  );

  await phone.restart();

  await expect(
    phone.page.getByText('Kushalam ran into a problem'),
  ).toBeVisible();
  await expectBannerToDial(phone);
});

test('a user who scrolls to the end of Home still has the banner', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({
    person: await signUp(server),
    width: 320,
    height: 568,
  });

  await getButton(phone.page, 'No, thanks').scrollIntoViewIfNeeded();

  await expectBannerToDial(phone);
});

test('a daughter can dial while the payment sheet is open', async ({
  server,
  openPhone,
}) => {
  const {daughter} = await createFamilyAndLab(server);
  const phone = await openPhone({person: daughter});
  await openCheckout(phone.page);
  await openReview(phone.page);

  await getButton(
    phone.page.getByRole('dialog'),
    'Emergency: call 112 now',
  ).click();

  await phone.expectDialled('112');
});

test('a screen reader user reaches the call button first and hears its urgency', async ({
  server,
  openPhone,
}) => {
  const {page} = await openPhone({person: await signUp(server)});
  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();

  const [, firstElement] = (await page.getByRole('main').ariaSnapshot()).split(
    '\n',
  );

  expect(firstElement).toContain('button "Emergency: call 112 now"');
});

test('a user whose dialler does not open sees the number across the screen', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.removeDialler();

  await getButton(phone.page, 'Emergency: call 112 now').click();

  const fallback = phone.page.getByRole('dialog', {
    name: 'Dial this from any phone',
  });
  await expect(fallback).toContainText('No call has been made');
  expect(
    (await fallback.getByText('112').boundingBox()).height,
  ).toBeGreaterThan(150);
  await phone.expectAccessible();
});

test("a user in London is offered 999 first, with India's number beside it", async ({
  openPhone,
}) => {
  const phone = await openPhone({timeZone: 'Europe/London'});

  await expect(getBanner(phone.page)).toContainText(/UK\s*999\s*India\s*112/);
  await expectBannerToDial(phone, '999');
});

test("a user in Tokyo is told that the numbers are India's", async ({
  openPhone,
}) => {
  const {page} = await openPhone({timeZone: 'Asia/Tokyo'});

  await expect(getBanner(page)).toContainText("These numbers are India's");
});

test("a user in Muscat whose phone keeps Dubai's time corrects the country once", async ({
  openPhone,
}) => {
  const phone = await openPhone({timeZone: 'Asia/Dubai'});
  await openEmergencyScreen(phone.page);

  await getButton(phone.page, /^Numbers for UAE/).click();
  await phone.page.getByRole('radio', {name: 'Oman'}).click();
  await phone.restartOffline();

  await expectBannerToDial(phone, '9999');
});

test('a daughter who types a danger phrase in the notes is offered 112 until she denies it', async ({
  server,
  openPhone,
}) => {
  const {daughter} = await createFamilyAndLab(server);
  const phone = await openPhone({person: daughter});
  const notes = phone.page.getByLabel(/^Notes for the visit/);
  const dangerCard = phone.page.getByTestId('danger-card');
  await openCheckout(phone.page);

  await notes.pressSequentially('papa ke seene me dard');
  await expect(getButton(dangerCard, 'Call 112')).toBeInViewport();
  await notes.pressSequentially(' nahi hai');

  await expect(dangerCard).toBeHidden();
});

test('a user who writes of self-harm is offered Tele-MANAS under the emergency number', async ({
  server,
  openPhone,
}) => {
  const {daughter} = await createFamilyAndLab(server);
  const phone = await openPhone({person: daughter});
  await openCheckout(phone.page);

  await phone.page.getByLabel(/^Notes for the visit/).fill('నాకు బతకాలని లేదు');

  await expect(
    phone.page.getByTestId('danger-card').getByRole('button'),
  ).toContainText(['112', '108', '14416']);
  await phone.expectAccessible();
});
