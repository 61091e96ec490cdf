import type {DevServer} from '@kushalam/dev-server/DevServer';
import {startTestServer} from '@kushalam/dev-server/startTestServer';
import type {Language} from '@kushalam/domain/language';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import {Phone, PHONE_ID} from './Phone';

export interface PhoneOptions {
  /** Who is signed in. Omit it for a fresh install. */
  person?: {phone: string};
  /** Defaults to the person's language. */
  language?: Language;
  width?: number;
  height?: number;
  timeZone?: string;
  /** 2 shows text at 200%. */
  fontScale?: number;
  /** Omit it to refuse the location permission. */
  location?: {latitude: number; longitude: number};
  /** The devices that are allowed. Chromium simulates them. */
  permissions?: ('camera' | 'microphone')[];
}

interface Fixtures {
  /** A test may close it, to see the app with the server down. */
  server: DevServer;
  /** Opens the preview with empty storage. An uncaught error in it fails the test. */
  openPreview: (
    query: Record<string, string>,
    options: BrowserContextOptions,
  ) => Promise<Page>;
  openPhone: (options?: PhoneOptions) => Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  server: async ({}, use) => {
    const server = await startTestServer({isClockFrozen: false});
    let closing: Promise<void> | undefined;
    const close = () => (closing ??= server.close());
    await use({...server, close});
    await close();
  },

  openPreview: async ({browser, server}, use) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];
    await use(async (query, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error =>
        pageErrors.push(error.stack || error.message),
      );
      const search = new URLSearchParams({api: server.url, ...query});
      await page.goto(`${process.env.PREVIEW_URL}/?${search}`);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },

  openPhone: async ({openPreview}, use) => {
    await use(
      async ({
        person,
        language,
        width = 390,
        height = 844,
        timeZone = 'Asia/Kolkata',
        fontScale = 1,
        location,
        permissions = [],
      } = {}) => {
        const page = await openPreview(
          {
            phone: PHONE_ID,
            as: person?.phone ?? 'nobody',
            fontScale: String(fontScale),
            ...(language && {language}),
          },
          {
            viewport: {width, height},
            timezoneId: timeZone,
            // Chromium applies `text-size-adjust` only to a mobile device.
            isMobile: fontScale !== 1,
            geolocation: location,
            permissions: location
              ? [...permissions, 'geolocation']
              : permissions,
          },
        );
        const phone = new Phone(page);
        await phone.waitUntilStarted();
        return phone;
      },
    );
  },
});

export {expect};
