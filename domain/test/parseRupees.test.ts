import {expect, test} from 'vitest';
import {parseRupees} from '../src/parseRupees';

test.each([
  ['0', 0],
  ['250', 25000],
  ['19.99', 1999],
  ['374.5', 37450],
  ['45,50', 4550],
  [' ₹ 1,299 ', 129900],
  ['Rs. 1,50,000/-', 15000000],
  ['౧౨౦', 12000],
  ['१२०.५०', 12050],
])('a pharmacist who types "%s" means %i paise', (text, expectedPaise) => {
  expect(parseRupees(text)).toBe(expectedPaise);
});

test.each(['', 'free', '-5', '1.299', '1,2,3', '1e3'])(
  'a pharmacist who types "%s" has given no amount',
  text => {
    expect(parseRupees(text)).toBeNull();
  },
);
