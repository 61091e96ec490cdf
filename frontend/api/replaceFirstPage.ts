import type {Page} from '@kushalam/domain/contract/page';

export type ListPage = Page<{id: string | number}>;

/** Puts `firstPage` in place of the first of `pages`, so that no item is repeated or skipped. */
export function replaceFirstPage(
  pages: ListPage[],
  firstPage: ListPage,
): ListPage[] {
  const ids = new Set(firstPage.items.map(({id}) => id));
  const previousItems = pages[0]?.items ?? [];
  // New items push these to the second page.
  const displacedItems = previousItems.slice(
    previousItems.findLastIndex(({id}) => ids.has(id)) + 1,
  );
  return [
    {...firstPage, items: [...firstPage.items, ...displacedItems]},
    ...pages.slice(1).map(page => ({
      ...page,
      items: page.items.filter(({id}) => !ids.has(id)),
    })),
  ];
}
