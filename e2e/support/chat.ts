import {expect, type Page} from '@playwright/test';
import {getButton} from './bookings';

export function getComposer(page: Page) {
  return page.getByRole('textbox', {name: 'Message'});
}

/** Newest first. */
export function getMessages(page: Page) {
  return page.getByTestId('message');
}

export async function writeMessage(page: Page, text: string) {
  await getComposer(page).fill(text);
  await getButton(page, 'Send').click();
  await expect(getMessages(page).first()).toContainText(text);
  await expect(getComposer(page)).toHaveValue('');
}
