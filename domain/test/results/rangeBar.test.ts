import fc from 'fast-check';
import {expect, test} from 'vitest';
import {layOutRangeBar} from '../../src/results/rangeBar';

test('the marker is on the bar, on the same side of each limit as the value', () => {
  const integer = fc.integer({min: -50, max: 500});
  fc.assert(
    fc.property(integer, integer, fc.nat(500), (number, rangeLow, length) => {
      const rangeHigh = rangeLow + length;
      const bar = layOutRangeBar({number, rangeLow, rangeHigh});
      expect(bar.marker > 0 && bar.marker < 1).toBe(true);
      expect(bar.marker < bar.rangeStart).toBe(number < rangeLow);
      expect(bar.marker > bar.rangeEnd).toBe(number > rangeHigh);
    }),
    {seed: 1},
  );
});

test('a range with only an upper limit starts at the end of the bar', () => {
  const bar = layOutRangeBar({number: 245, rangeLow: null, rangeHigh: 200});
  expect(bar.rangeStart).toBe(0);
});

test('a result without a range has no bar', () => {
  expect(
    layOutRangeBar({number: 4, rangeLow: null, rangeHigh: null}),
  ).toBeNull();
});
