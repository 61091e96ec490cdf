import {createFamily, saveAddress} from '@kushalam/dev-server/actions/family';
import {createProvider} from '@kushalam/dev-server/actions/people';
import type {DevServer} from '@kushalam/dev-server/DevServer';
import {fromIndiaTime, toIndiaDate} from '@kushalam/domain/time';
import {expect, type Locator, type Page} from '@playwright/test';
import type {Phone} from './Phone';

/** Creates Asha with a saved address, her consenting father, and a lab. */
export async function createFamilyAndLab(server: DevServer) {
  const family = await createFamily(server);
  await saveAddress(family.daughter);
  return {
    ...family,
    memberId: family.fatherMemberId,
    lab: await createProvider(server),
  };
}

/** The test server starts at 10:00 India time. */
export function getTimeToday(server: DevServer, time: string) {
  return fromIndiaTime(toIndiaDate(server.clock.now()), time).toISOString();
}

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', {name, exact: true});
}

export function getTimeline(page: Page) {
  return page.getByRole('list', {name: 'Timeline'});
}

export async function expectHeading(page: Page, name: string | RegExp) {
  await expect(page.getByRole('heading', {name, exact: true})).toBeVisible();
}

/** Runs axe once the screen has loaded. */
export async function checkScreen(phone: Phone) {
  await expect(phone.page.getByRole('progressbar')).toHaveCount(0);
  await phone.expectAccessible();
}

/** Opens Ramarao's first booking card on Home or in Bookings. */
export async function openBooking(page: Page) {
  await getButton(page, /Ramarao · /)
    .first()
    .click();
}

export async function openJob(page: Page) {
  await getButton(page, /^Ramarao, 72/)
    .first()
    .click();
}

/** Goes from Home to the checkout for the diabetes panel. */
export async function openCheckout(page: Page) {
  await getButton(page, 'Lab tests').click();
  await page.getByRole('checkbox', {name: /^Diabetes panel/}).click();
  await getButton(page, 'Continue').click();
}

/** Goes from the checkout to the review of Ramarao's visit tomorrow at 7. */
export async function openReview(page: Page) {
  await page.getByRole('radio', {name: /^Ramarao/}).click();
  await page.getByRole('radio', {name: '7:00 am – 9:00 am'}).click();
  await getButton(page, 'Review and pay').click();
}

/** Lets the next POST to `urlPattern` reach the server, and drops its response. */
export async function dropNextResponse(page: Page, urlPattern: string) {
  let hasDropped = false;
  await page.route(urlPattern, async route => {
    if (hasDropped || route.request().method() !== 'POST') {
      return route.fallback();
    }
    hasDropped = true;
    await route.fetch();
    await route.abort('connectionreset');
  });
}
