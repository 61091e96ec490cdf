import {
  expect,
  type FileChooser,
  type Locator,
  type Page,
} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import {expectAccessible, saveScreenshot} from './pageChecks';

export const PHONE_ID = 'test';
const SOCKET_IO_CONNECT_PACKET = '40';

type SystemSheetTitle =
  'Dialler' | 'New SMS' | 'Open link' | 'Share' | 'System settings';

/** The app in a phone-sized window, and the parts of the phone around it. */
export class Phone {
  constructor(readonly page: Page) {}

  /** The startup screen has no button outside the emergency banner. */
  async waitUntilStarted() {
    await this.page
      .locator('[role=button]:not([data-testid=emergency-banner] *)')
      .first()
      .waitFor({state: 'attached', timeout: 45_000});
  }

  /** Keeps the phone's storage and airplane mode. */
  async restart() {
    await this.page.reload();
    await this.waitUntilStarted();
  }

  async restartOffline() {
    await this.setAirplaneMode(true);
    await this.restart();
  }

  async setAirplaneMode(isOn: boolean) {
    await this.changeSetting('isAirplaneMode', isOn);
  }

  /** Resolves once a new socket receives live events. Unlike a query, a toast is not recovered after a gap. */
  async reconnectSocket() {
    await this.setAirplaneMode(true);
    const connected = this.page
      .waitForEvent('websocket')
      .then(socket =>
        socket.waitForEvent('framereceived', ({payload}) =>
          String(payload).startsWith(SOCKET_IO_CONNECT_PACKET),
        ),
      );
    await this.setAirplaneMode(false);
    await connected;
  }

  /** Makes the dialler fail to open, as on a tablet. */
  async removeDialler() {
    await this.changeSetting('hasDialler', false);
  }

  async denyNotifications() {
    await this.changeSetting('allowsNotifications', false);
  }

  async useTestPatternCamera() {
    await this.changeSetting('usesTestPattern', true);
  }

  /** Taps `trigger` and answers the document, photo or camera picker that it opens. */
  async chooseFile(
    trigger: Locator,
    file: Parameters<FileChooser['setFiles']>[0],
  ) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      trigger.click(),
    ]);
    await chooser.setFiles(file);
  }

  /** Taps `trigger` and answers the picker that it opens with YYYY-MM-DD or HH:mm. */
  async pickDate(trigger: Locator, value: string) {
    await trigger.click();
    const picker = this.page.getByTestId('date-time-picker');
    await picker.locator('input').fill(value);
    await picker.getByRole('button').click();
    await expect(picker, `the picker accepts ${value}`).toBeHidden();
  }

  getSystemSheet(title: SystemSheetTitle) {
    return this.page.getByRole('dialog', {name: title, exact: true});
  }

  async closeSystemSheet() {
    await this.page.getByRole('button', {name: 'Return to the app'}).click();
  }

  /** Checks the number in the dialler, then closes it. */
  async expectDialled(phoneNumber: string) {
    await expect(this.page.getByTestId('dialled-number')).toHaveText(
      phoneNumber,
    );
    await this.closeSystemSheet();
  }

  /** Returns the file in the share sheet, then closes it. */
  async receiveSharedFile() {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.getSystemSheet('Share').getByRole('link').click(),
    ]);
    const content = await readFile(await download.path());
    await this.closeSystemSheet();
    return {name: download.suggestedFilename(), content};
  }

  async expectAccessible() {
    await expectAccessible(this.page);
  }

  async saveScreenshot(name: string) {
    await saveScreenshot(this.page, name);
  }

  private async changeSetting(name: string, value: boolean) {
    await this.page.evaluate(
      ({key, json}) => {
        localStorage.setItem(key, json);
        window.dispatchEvent(new StorageEvent('storage', {key}));
      },
      {key: `${PHONE_ID}/settings/${name}`, json: JSON.stringify(value)},
    );
  }
}
