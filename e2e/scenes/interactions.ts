import type {Page} from '@playwright/test';
import type {Labels} from './labels';
import type {SceneContext} from './Scene';

export async function tapButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', {name}).first().click();
}

/** Returns an interaction that taps the first button whose name contains the label. */
export function createTap(
  getLabel: (labels: Labels) => string,
): (context: SceneContext) => Promise<void> {
  return ({page, labels}) => tapButton(page, getLabel(labels));
}

export async function choosePdf(
  {page, labels}: SceneContext,
  buffer: Buffer,
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, labels.records.file.pickDocument),
  ]);
  await chooser.setFiles({
    name: 'results.pdf',
    mimeType: 'application/pdf',
    buffer,
  });
  await page.getByRole('main').getByText('results.pdf').waitFor();
}
