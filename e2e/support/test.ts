import type {DevServer} from '@kushalam/dev-server/DevServer';
import type {Language} from '@kushalam/domain/language';
import {
  test as base,
  expect,
  type BrowserContextOptions,
  type Page,
  type ViewportSize,
} from '@playwright/test';
import {PagePool} from './PagePool';
import {Phone, PHONE_ID} from './Phone';
import {ServerPool} from './ServerPool';

export interface PhoneOptions {
  /** Who is signed in. Omit it for a fresh install. */
  person?: {phone: string};
  /** Defaults to the person's language. */
  language?: Language;
  width?: number;
  height?: number;
  /** Defaults to India's. */
  timeZone?: string;
  /** 2 shows text at 200%. */
  fontScale?: number;
  /** Omit it to refuse the location permission. */
  location?: {latitude: number; longitude: number};
  /** The devices that are allowed. Chromium simulates them. */
  permissions?: ('camera' | 'microphone')[];
}

type PreviewOptions = BrowserContextOptions & {viewport: ViewportSize};

interface Fixtures {
  /** A test may close it, to see the app with the server down. */
  server: DevServer;
  /** Opens the preview with empty storage. An uncaught error in it fails the test. */
  openPreview: (
    query: Record<string, string>,
    options: PreviewOptions,
  ) => Promise<Page>;
  openPhone: (options?: PhoneOptions) => Promise<Phone>;
}

interface WorkerFixtures {
  serverPool: ServerPool;
  pagePool: PagePool;
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  serverPool: [
    async ({}, use) => {
      const serverPool = new ServerPool();
      await use(serverPool);
      await serverPool.closeServer();
    },
    {scope: 'worker'},
  ],

  server: async ({serverPool}, use) => use(await serverPool.acquireServer()),

  pagePool: [({browser}, use) => use(new PagePool(browser)), {scope: 'worker'}],

  openPreview: async ({browser, pagePool, server}, use) => {
    const cleanups: (() => Promise<void>)[] = [];
    const pageErrors: string[] = [];

    function recordError(error: Error) {
      pageErrors.push(error.stack || error.message);
    }

    async function openPage({viewport, ...contextOptions}: PreviewOptions) {
      // A context's options are fixed at its creation.
      if (Object.keys(contextOptions).length > 0) {
        const page = await browser.newPage({viewport, ...contextOptions});
        cleanups.push(() => page.close());
        return page;
      }
      const page = await pagePool.acquirePage();
      cleanups.push(() =>
        pagePool.releasePage(page.off('pageerror', recordError)),
      );
      await page.setViewportSize(viewport);
      return page;
    }

    await use(async (query, options) => {
      const page = await openPage(options);
      page.on('pageerror', recordError);
      const search = new URLSearchParams({api: server.url, ...query});
      await page.goto(`${process.env.PREVIEW_URL}/?${search}`);
      return page;
    });
    await Promise.all(cleanups.map(cleanup => cleanup()));
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },

  openPhone: async ({openPreview}, use) => {
    await use(
      async ({
        person,
        language,
        width = 390,
        height = 844,
        timeZone,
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
            ...(timeZone && {timezoneId: timeZone}),
            // Chromium applies `text-size-adjust` only to a mobile device.
            ...(fontScale !== 1 && {isMobile: true}),
            ...(permissions.length > 0 && {permissions}),
            ...(location && {
              geolocation: location,
              permissions: [...permissions, 'geolocation'],
            }),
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
