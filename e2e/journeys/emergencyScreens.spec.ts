import type {Page} from '@playwright/test';
import {
  createFamilyWithCard,
  getBanner,
  getCard,
  openEmergencyScreen,
} from '../support/emergency';
import type {Phone} from '../support/Phone';
import {expect, test, type PhoneOptions} from '../support/test';

const LARGE_TEXT = {width: 320, height: 640, fontScale: 2};

const DISPLAYS: Record<string, PhoneOptions> = {
  'en-large-text-abroad': {
    language: 'en',
    ...LARGE_TEXT,
    timeZone: 'Asia/Riyadh',
  },
  'hi-large-text': {language: 'hi', ...LARGE_TEXT},
  'te-large-text': {language: 'te', ...LARGE_TEXT},
};

const EDIT_LABELS = {en: 'Edit', hi: 'बदलें', te: 'మార్చండి'};
const CHANGE_COUNTRY_LABELS = {
  en: 'Change country',
  hi: 'देश बदलें',
  te: 'దేశం మార్చండి',
};

/** Lists the text that is wider than its box or the screen. Member chips scroll sideways by design. */
function listClippedText(page: Page) {
  return page
    .getByRole('main')
    .locator('[dir]:not([role=radio] *, input, textarea)')
    .evaluateAll(elements =>
      elements
        .filter(
          element =>
            element.scrollWidth > element.clientWidth + 1 ||
            element.getBoundingClientRect().right > window.innerWidth,
        )
        .map(element => element.textContent),
    );
}

function listWrappedNumbers(page: Page) {
  return page
    .getByRole('main')
    .getByText(/^\d{3,5}$/)
    .evaluateAll(elements =>
      elements
        .filter(element => {
          const range = document.createRange();
          range.selectNodeContents(element);
          return range.getClientRects().length > 1;
        })
        .map(element => element.textContent),
    );
}

async function checkScreen(phone: Phone, {language}: PhoneOptions) {
  await expect(getBanner(phone.page)).toBeInViewport({ratio: 1});
  expect(await listClippedText(phone.page)).toEqual([]);
  expect(await listWrappedNumbers(phone.page)).toEqual([]);
  if (language === 'en') {
    await phone.expectAccessible();
  }
}

for (const [name, display] of Object.entries(DISPLAYS)) {
  test(`a user reads every emergency screen whole: ${name}`, async ({
    server,
    openPhone,
  }) => {
    const {daughter} = await createFamilyWithCard(server, {
      livesElsewhere: true,
    });
    const phone = await openPhone({person: daughter, ...display});
    const {page} = phone;

    await page.getByRole('button', {name: /Ramarao/}).click();
    await checkScreen(phone, display);

    await openEmergencyScreen(page);
    await expect(getCard(page)).toContainText('Ramarao');
    await checkScreen(phone, display);

    await page
      .getByRole('button', {name: CHANGE_COUNTRY_LABELS[display.language]})
      .click();
    await expect(page.getByRole('radio', {name: /9999/})).toBeVisible();
    await checkScreen(phone, display);
    await page.getByRole('radio', {checked: true}).click();

    await page
      .getByRole('button', {name: EDIT_LABELS[display.language], exact: true})
      .click();
    await expect(page.getByRole('radio', {name: 'O+'})).toBeVisible();
    await checkScreen(phone, display);
  });
}
