import {replaceFirstPage} from '../../api/replaceFirstPage';

function createPage(ids: string) {
  return {items: [...ids].map(id => ({id})), nextCursor: 'cursor'};
}

test.each([
  {change: 'an added item', firstIds: 'xab', expected: 'xabcdef'},
  {change: 'a removed item', firstIds: 'acd', expected: 'acdef'},
  {change: 'an item moved to the top', firstIds: 'eab', expected: 'eabcdf'},
])('a list holds each item once after $change', ({firstIds, expected}) => {
  const pages = replaceFirstPage(
    ['abc', 'def'].map(createPage),
    createPage(firstIds),
  );

  const ids = pages.flatMap(page => page.items).map(({id}) => id);
  expect(ids.join('')).toBe(expected);
});
