import {
  acceptOffer,
  bookLabTests,
  collectSample,
  createConfirmedBooking,
  createPaidBooking,
  payBooking,
  receiveSample,
} from '@kushalam/dev-server/actions/bookings';
import {seedPeople, type Demo} from '@kushalam/dev-server/demo/seedPeople';
import type {DevServer} from '@kushalam/dev-server/DevServer';
import {TEST_START_TIME} from '@kushalam/dev-server/startTestServer';
import type {Page} from '@playwright/test';
import {expectAccessible, saveScreenshot} from '../support/pageChecks';
import {test as base, expect} from '../support/test';

function getPhone(page: Page, name: string) {
  const controls = page.getByRole('region', {name});
  return {controls, app: controls.frameLocator('iframe')};
}

interface Workbench {
  page: Page;
  demo: Demo;
  left: ReturnType<typeof getPhone>;
  right: ReturnType<typeof getPhone>;
}

const test = base.extend<{workbench: Workbench}>({
  workbench: async ({server, openPreview}, use) => {
    const demo = await seedPeople(server, TEST_START_TIME);
    const page = await openPreview({}, {viewport: {width: 1440, height: 900}});
    const left = getPhone(page, 'Left phone');
    const right = getPhone(page, 'Right phone');
    await left.app
      .getByRole('tab', {name: 'Family'})
      .waitFor({timeout: 45_000});
    await use({page, demo, left, right});
  },
});

async function confirmNewBooking(server: DevServer, demo: Demo) {
  const booking = await createPaidBooking(demo.daughter, {
    memberId: demo.childMemberId,
    testIds: ['creatinine'],
  });
  await server.runDueWork();
  await acceptOffer(demo.lab, booking.id);
  await server.runDueWork();
  return booking;
}

test('the workbench opens as the demo family and the demo lab', async ({
  workbench: {page, left, right},
}) => {
  await expect(left.controls.getByRole('button', {pressed: true})).toHaveText(
    'Asha',
  );
  await expect(
    right.app.getByRole('heading', {name: 'Sunrise Diagnostics'}),
  ).toBeVisible();
  await expectAccessible(page);
  await saveScreenshot(page, 'workbench');
});

test('a phone becomes another person in one click, and stays so after a reload', async ({
  workbench: {page, right},
}) => {
  const heading = right.app.getByRole('heading', {name: 'Krishna Path Labs'});
  await right.controls.getByRole('button', {name: 'Krishna Path Labs'}).click();
  await expect(heading).toBeVisible();

  await page.reload();

  await expect(heading).toBeVisible();
});

test('a fresh install signs in with the code from the SMS list', async ({
  workbench: {page, left},
}) => {
  await left.controls.getByRole('button', {name: 'Fresh install'}).click();
  await left.app.getByRole('button', {name: 'Continue'}).click();
  await left.app.getByLabel('Mobile number').fill('98480 22338');
  await left.app.getByRole('button', {name: 'Send code'}).click();

  const code = await page
    .getByRole('listitem')
    .filter({hasText: '+91 98480 22338'})
    .getByRole('mark')
    .innerText();
  await saveScreenshot(page, 'workbench-sms');
  await left.app.getByLabel('6-digit code').fill(code);

  await expect(
    left.app.getByRole('heading', {name: 'Your privacy'}),
  ).toBeVisible();
});

test('moving the clock moves it on the phones', async ({
  server,
  workbench: {page, demo, left},
}) => {
  await confirmNewBooking(server, demo);
  await left.app.getByRole('button', {name: /^Notifications/}).click();
  await expect(left.app.getByText(/Today, 10:0\d/).first()).toBeVisible();

  await page.getByRole('button', {name: '+1 day'}).click();

  await expect(page.getByRole('region', {name: 'Clock'})).toContainText(
    'Tue 12 Jan',
  );
  await expect(left.app.getByText(/Yesterday, 10:0\d/).first()).toBeAttached();
});

test('the next payment has the chosen outcome', async ({
  workbench: {page, demo},
}) => {
  const booking = await bookLabTests(demo.daughter, {
    memberId: demo.childMemberId,
    testIds: ['creatinine'],
  });

  await page.getByRole('button', {name: 'Fail'}).click();
  await page.getByRole('button', {name: 'Fail', pressed: true}).waitFor();

  expect(await payBooking(demo.daughter, booking.id)).toMatchObject({
    state: 'failed',
  });
});

test('airplane mode cuts off one phone alone', async ({
  workbench: {left, right},
}) => {
  await left.controls.getByRole('switch', {name: 'Airplane mode'}).check();

  await expect(left.app.getByText("You're offline")).toBeVisible();
  await expect(right.app.getByText("You're offline")).toBeHidden();
});

test("a tap on the family's notification opens its booking", async ({
  server,
  workbench: {page, demo, left},
}) => {
  const booking = await confirmNewBooking(server, demo);
  const notification = left.controls
    .getByRole('log')
    .getByRole('button', {name: /confirmed/i});
  await expect(notification).toBeVisible();
  await saveScreenshot(page, 'workbench-notification');

  await notification.click();

  await expect(
    left.app.getByText(booking.reference.replace('-', '-\u2060')).first(),
  ).toBeVisible();
});

test('the lab picks a generated report from its own file picker', async ({
  workbench: {page, demo, right},
}) => {
  const booking = await createConfirmedBooking(demo.daughter, demo.lab, {
    memberId: demo.childMemberId,
    testIds: ['creatinine'],
  });
  await collectSample(demo.lab, booking.id, 'WB-7001');
  await receiveSample(demo.lab, booking.id);
  const panel = page.getByRole('region', {name: 'Lab report'});
  await panel.getByLabel('Booking').selectOption(booking.id);
  await panel.getByRole('button', {name: 'Wrong name'}).click();
  await panel.getByRole('button', {name: 'Send to the phones'}).click();
  await panel.getByRole('status').waitFor();

  await right.app.getByLabel('Name or sample number').fill('WB-7001');
  await expect(
    right.app.getByRole('button', {name: 'Upload report'}),
  ).toHaveCount(1);
  await right.app.getByRole('button', {name: 'Upload report'}).click();
  await right.app.getByRole('button', {name: 'Choose a file'}).click();
  const file = right.app.getByRole('button', {
    name: `${booking.reference}-wrong-name.pdf`,
  });
  await file.waitFor();
  await saveScreenshot(page, 'workbench-report');
  await file.click();

  await expect(
    right.app.getByText('The report has another name'),
  ).toBeVisible();
});

test('resetting the demo signs both phones in to the new demo', async ({
  workbench: {page, left, right},
}) => {
  await left.controls.getByRole('button', {name: 'Fresh install'}).click();
  await left.app.getByText('Choose your language').waitFor();

  await page.getByRole('button', {name: 'Reset demo'}).click();
  await saveScreenshot(page, 'workbench-reset');
  await page.getByRole('button', {name: 'Delete and reset'}).click();
  await page.getByRole('dialog').waitFor({state: 'hidden', timeout: 60_000});

  await left.app.getByRole('tab', {name: 'Family'}).click();
  await expect(left.app.getByText('Consent given').first()).toBeVisible();
  await expect(right.app.getByText('Reports due').first()).toBeVisible();
});
