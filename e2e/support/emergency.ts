import {editEmergencyCard} from '@kushalam/dev-server/actions/emergency';
import {createFamily} from '@kushalam/dev-server/actions/family';
import type {DevServer} from '@kushalam/dev-server/DevServer';
import type {EmergencyCardInput} from '@kushalam/domain/contract/emergency';
import {expect, type Page} from '@playwright/test';
import type {Phone} from './Phone';

export const NEIGHBOUR_PHONE = '+919848099001';

export async function createFamilyWithCard(
  server: DevServer,
  changes: Partial<EmergencyCardInput> = {},
) {
  const family = await createFamily(server);
  await editEmergencyCard(family.daughter, family.fatherMemberId, {
    address: '4-12, Brodipet, Guntur 522002',
    landmark: 'Opposite the post office',
    bloodGroup: 'B-',
    conditions: ['diabetes'],
    allergies: ['penicillin'],
    contacts: [{name: 'Subbarao', phone: NEIGHBOUR_PHONE}],
    hospitalName: 'City Hospital',
    hospitalPhone: '0863 200 0000',
    ...changes,
  });
  return family;
}

/** Covered screens keep their banners in the DOM, but only the top screen has the `main` role. */
export function getBanner(page: Page) {
  return page.getByRole('main').getByTestId('emergency-banner');
}

export function getCard(page: Page) {
  return page.getByRole('main').getByTestId('emergency-card');
}

export async function expectBannerToDial(phone: Phone, number = '112') {
  const banner = getBanner(phone.page);
  const callButton = banner.getByRole('button').first();
  await expect(banner).toBeInViewport({ratio: 1});
  await expect(callButton).toContainText(number);
  await callButton.click();
  await phone.expectDialled(number);
}

export async function openEmergencyScreen(page: Page) {
  await getBanner(page).getByRole('button').last().click();
}

export async function openFathersCard(page: Page) {
  await openEmergencyScreen(page);
  await page.getByRole('radio', {name: 'Ramarao'}).click();
}

/** Returns all that the phone has stored, as one string. */
export function readStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}
