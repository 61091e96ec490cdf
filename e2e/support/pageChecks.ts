import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';
import path from 'node:path';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MAX_SCAN_COUNT = 3;
const FADE_DURATION_MS = 500;

async function listViolations(page: Page) {
  const {violations} = await new AxeBuilder({page})
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.flatMap(violation =>
    violation.nodes.map(
      node => `${violation.id}: ${node.html}\n${node.failureSummary}`,
    ),
  );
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

/** Writes `name`.png to SCREENSHOT_DIRECTORY, by default e2e/screenshots. */
export async function saveScreenshot(page: Page, name: string) {
  const directory =
    process.env.SCREENSHOT_DIRECTORY ??
    path.join(import.meta.dirname, '../screenshots');
  await page.screenshot({
    path: path.join(directory, `${name}.png`),
    animations: 'disabled',
  });
}
