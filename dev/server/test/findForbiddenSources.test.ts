import {expect, test} from 'vitest';
import {findForbiddenSources} from '../src/bundles/findForbiddenSources';

const PRODUCT_SOURCES = [
  '/frontend/index.ts',
  '/frontend/device/phone/clock.ts',
  '/domain/src/time.ts',
  '/node_modules/expo/src/dev/index.ts',
];

test.each([
  '/dev/preview/phone/clock.ts',
  '/frontend/test/support/testDevice.tsx',
  '/node_modules/react-native-web/dist/index.js',
  '/frontend/node_modules/pdfjs-dist/build/pdf.mjs',
])('a phone bundle must not contain %s', source => {
  expect(findForbiddenSources([...PRODUCT_SOURCES, source])).toEqual([source]);
});

test('a source map with another path format fails the check', () => {
  expect(() =>
    findForbiddenSources(['index.ts', '../dev/preview/index.ts']),
  ).toThrow('cannot be checked');
});
