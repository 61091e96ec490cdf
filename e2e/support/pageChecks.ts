import {expect, type Locator, type Page} from '@playwright/test';
import type AxeCore from 'axe-core';
import {createRequire} from 'node:module';
import path from 'node:path';

/** The page's global that AXE_SCRIPT_PATH defines. */
declare const axe: typeof AxeCore;

const AXE_SCRIPT_PATH = createRequire(import.meta.url).resolve(
  'axe-core/axe.min.js',
);
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MAX_SCAN_COUNT = 3;
const FADE_DURATION_MS = 500;

async function injectAxeIfMissing(page: Page) {
  for (const frame of page.frames()) {
    if (await frame.evaluate(() => typeof axe === 'undefined')) {
      await frame.addScriptTag({path: AXE_SCRIPT_PATH});
    }
  }
}

async function listViolations(page: Page) {
  await injectAxeIfMissing(page);
  return page.evaluate(async tags => {
    const {violations} = await axe.run({
      runOnly: {type: 'tag', values: tags},
      resultTypes: ['violations'],
    });
    return violations.flatMap(violation =>
      violation.nodes.map(
        node => `${violation.id}: ${node.html}\n${node.failureSummary}`,
      ),
    );
  }, WCAG_TAGS);
}

export async function expectAccessible(page: Page) {
  // A sheet gets its dialog role when its fade-in ends.
  await expect(page.locator('[aria-modal]:not([role])')).toHaveCount(0);
  let violations = await listViolations(page);
  // A live event can fade a toast in during a scan, which lowers its measured contrast.
  for (
    let scanCount = 1;
    violations.length > 0 && scanCount < MAX_SCAN_COUNT;
    scanCount++
  ) {
    await page.waitForTimeout(FADE_DURATION_MS);
    violations = await listViolations(page);
  }
  expect(violations, 'axe violations').toEqual([]);
}

/** A list recycles its views, so their order in the page is not their order on the screen. */
export function listTextsTopDown(locator: Locator): Promise<string[]> {
  return locator.evaluateAll(elements =>
    elements
      .sort(
        (first, second) =>
          first.getBoundingClientRect().top -
          second.getBoundingClientRect().top,
      )
      .map(element => element.textContent ?? ''),
  );
}

/** Writes `name`.png to SCREENSHOT_DIRECTORY, if that is set. */
export async function saveScreenshot(page: Page, name: string) {
  const directory = process.env.SCREENSHOT_DIRECTORY;
  if (!directory) {
    return;
  }
  await page.screenshot({
    path: path.join(directory, `${name}.png`),
    animations: 'disabled',
  });
}
