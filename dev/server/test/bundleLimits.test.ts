import {expect, test} from 'vitest';
import {findUnusedFonts} from '../src/bundles/bundleLimits';

const ICON_SET = [
  '/node_modules/icons/Fonts/MaterialIcons.ttf',
  '/node_modules/icons/glyphmaps/MaterialIcons.json',
];

test('a second icon set and a bundled text font are reported', () => {
  const sources = [
    '/frontend/index.ts',
    ...ICON_SET,
    '/node_modules/icons/glyphmaps/Ionicons.json',
    '/node_modules/fonts/NotoSans_100Thin.ttf',
  ];

  expect(findUnusedFonts(sources)).toEqual([
    'Ionicons.json',
    'NotoSans_100Thin.ttf',
  ]);
});

test('a source map that lists no fonts is refused', () => {
  expect(() => findUnusedFonts(['/frontend/index.ts'])).toThrow(/icon set/);
});
