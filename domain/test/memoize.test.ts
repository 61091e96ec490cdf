import {expect, test, vi} from 'vitest';
import {memoize} from '../src/memoize';

test('each distinct argument list is computed once', () => {
  const compute = vi.fn((...texts: (string | null)[]) => texts.length);
  const countTexts = memoize(compute);

  const counts = [countTexts('a,b'), countTexts('a', 'b'), countTexts('a,b')];

  expect(counts).toEqual([1, 2, 1]);
  expect(compute).toHaveBeenCalledTimes(2);
});

test('the cache does not grow without limit', () => {
  const wrapText = memoize((text: string) => ({text}));
  const firstResult = wrapText('first');

  for (let index = 0; index < 1000; index++) {
    wrapText(String(index));
  }

  expect(wrapText('first')).not.toBe(firstResult);
});
