import type {Browser, Page} from '@playwright/test';

/** The preview server answers this path with an empty document. */
export const BLANK_PATH = '/blank';

/**
 * Reuses pages between tests, each in a context of its own. A page that has run the preview
 * keeps its renderer process and its compiled code, which halves the cost of the next start.
 */
export class PagePool {
  private readonly idlePages: Page[] = [];

  constructor(private readonly browser: Browser) {}

  async acquirePage(): Promise<Page> {
    return this.idlePages.pop() ?? this.browser.newPage();
  }

  /** Unloads the app, and removes the page's routes and storage. */
  async releasePage(page: Page) {
    if (page.isClosed()) {
      return;
    }
    await page.unrouteAll({behavior: 'ignoreErrors'});
    await page.goto(`${process.env.PREVIEW_URL}${BLANK_PATH}`);
    await page.evaluate(async () => {
      localStorage.clear();
      for (const {name} of await indexedDB.databases()) {
        await new Promise((resolve, reject) => {
          const request = indexedDB.deleteDatabase(name!);
          request.onsuccess = resolve;
          request.onerror = reject;
        });
      }
    });
    this.idlePages.push(page);
  }
}
