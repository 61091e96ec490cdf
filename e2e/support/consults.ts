import {
  createDoctor,
  type DoctorDetails,
} from '@kushalam/dev-server/actions/consults';
import {createFamily} from '@kushalam/dev-server/actions/family';
import type {DevServer} from '@kushalam/dev-server/DevServer';
import type {Page} from '@playwright/test';
import {getButton} from './bookings';

/** Creates Asha, her consenting father, and Dr. Meera Iyer, whose fee is ₹499. */
export async function createFamilyAndDoctor(
  server: DevServer,
  details?: DoctorDetails,
) {
  const family = await createFamily(server);
  return {
    ...family,
    memberId: family.fatherMemberId,
    doctor: await createDoctor(server, details),
  };
}

export function getRadio(page: Page, name: string | RegExp) {
  return page.getByRole('radio', {name, exact: true});
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', {name, exact: true});
}

/** Goes from the provider list to the checkout of Dr. Meera Iyer's slot today. */
export async function chooseSlot(page: Page, time: string) {
  await getButton(page, /^Dr. Meera Iyer/).click();
  await getRadio(page, time).click();
  await getButton(page, 'Continue').click();
}

export async function reviewConsult(
  page: Page,
  patient: RegExp,
  symptoms: string,
) {
  await getRadio(page, patient).click();
  await getField(page, 'Symptoms or question').fill(symptoms);
  await getButton(page, 'Review and pay').click();
}
