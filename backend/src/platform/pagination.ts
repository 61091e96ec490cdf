import type {Page} from '@kushalam/domain/contract/page';
import type {z} from 'zod';
import {createFieldProblem} from './problemError';

/** Returns the sort key that `createPage` encoded, or undefined for the first page. */
export function decodeCursor<SortKey>(
  cursor: string | undefined,
  schema: z.ZodType<SortKey>,
): SortKey | undefined {
  if (!cursor) {
    return undefined;
  }
  try {
    return schema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw createFieldProblem('cursor', 'invalid');
  }
}

/** `rows` must come from a query with `LIMIT limit + 1`; the extra row shows that more follow. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) {
    return {items, nextCursor: null};
  }
  const sortKey = JSON.stringify(getSortKey(lastItem));
  return {items, nextCursor: Buffer.from(sortKey).toString('base64url')};
}
