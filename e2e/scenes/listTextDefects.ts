import type {Locator, Page} from '@playwright/test';

/** Values that belong in code or storage, never on a screen. */
const RAW_VALUE_PATTERNS = {
  id: /[\da-f]{8}-[\da-f]{4}-/,
  enum: /\b[a-z]+_[a-z_]+\b/,
  'ISO date': /\b\d{4}-\d\d-\d\d(?!\d)/,
  'translation key': /(?<![\w@.])[a-z]\w+(\.[a-z]\w+)+(?<!\.pdf)(?![\w@.])/,
  placeholder: /\{\{|\b(undefined|null|NaN|Invalid Date)\b/,
};

/** Runs in the page, so it refers to nothing outside itself. */
function listLayoutDefects(root: Element): string[] {
  const defects: string[] = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const block = node.parentElement?.closest('[dir]:not(span, textarea)');
    if (!block?.checkVisibility()) {
      continue;
    }
    let isInCarousel = false;
    let {left, right} = root.getBoundingClientRect();
    for (
      let box: Element | null = block;
      box && !isInCarousel;
      box = box.parentElement
    ) {
      isInCarousel = getComputedStyle(box).overflowX === 'auto';
      if (box.clientWidth > 0) {
        left = Math.max(left, box.getBoundingClientRect().left);
        right = Math.min(right, box.getBoundingClientRect().right);
      }
    }
    const words = (node.textContent ?? '').matchAll(
      /₹?\d[\d.,:]*\d|[\p{L}\p{M}\p{Cf}\d]+/gu,
    );
    for (const {0: word, index} of words) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const rects = [...range.getClientRects()].filter(({width}) => width > 0);
      if (new Set(rects.map(({top}) => top)).size > 1) {
        defects.push(`split across lines: ${word}`);
      } else if (
        !isInCarousel &&
        rects.some(rect => rect.left < left - 1 || rect.right > right + 1)
      ) {
        defects.push(`outside its box: ${word}`);
      }
    }
  }
  return defects;
}

async function listRawValues(root: Locator): Promise<string[]> {
  const text = await root.innerText();
  return Object.entries(RAW_VALUE_PATTERNS).flatMap(([kind, pattern]) => {
    const match = pattern.exec(text);
    return match ? [`${kind}: ${match[0]}`] : [];
  });
}

/** The open sheet, or else the focused screen. */
export function getTopLayer(page: Page): Locator {
  return page.locator('main:not([aria-hidden=true] *), [aria-modal]').last();
}

/** Lists words that are split or overflow a container, and raw values. */
export async function listTextDefects(page: Page): Promise<string[]> {
  const root = getTopLayer(page);
  return [
    ...new Set(await root.evaluate(listLayoutDefects)),
    ...(await listRawValues(root)),
  ];
}
