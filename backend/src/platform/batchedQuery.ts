import DataLoader from 'dataloader';
import {isDataException} from './databaseErrors';
import type {Queryable} from './statements';
import type {ScalarValue} from './transaction';

/** Several small batches run on several connections, and overlap with this process's own work. */
const MAX_BATCH_SIZE = 8;

type Loader = DataLoader<ScalarValue[], unknown[]>;

/**
 * As `query`, for a frequent and quick SELECT: the calls of one turn of the event loop share
 * a statement, which starts after all of them. Nothing is cached.
 *
 * Every parameter needs a cast, such as `$1::uuid`. Rows travel as JSON, so their timestamps
 * end in `+00:00`.
 */
export type BatchedQuery = <Row>(
  sql: string,
  values: ScalarValue[],
) => Promise<Row[]>;

/** Runs `sql` once for each element of $1, a JSON array of value arrays. */
function createBatchSql(sql: string): string {
  const correlatedSql = sql.replace(
    /\$(\d+)/g,
    (_match, number: string) => `(batch_values ->> ${Number(number) - 1})`,
  );
  // The filter is always true. It lowers the planner's estimate from 100 elements to one; at 100,
  // a small change of statistics makes PostgreSQL drop the cached plan and plan every execution.
  return `SELECT (SELECT json_agg(batch_row) FROM (${correlatedSql}) batch_row) AS rows
          FROM jsonb_array_elements($1) WITH ORDINALITY AS batch (batch_values, batch_position)
          WHERE jsonb_typeof(batch_values) = 'array' ORDER BY batch_position`;
}

function createLoader(database: Queryable, sql: string): Loader {
  const batchSql = createBatchSql(sql);

  async function queryBatch(
    batch: readonly ScalarValue[][],
  ): Promise<(unknown[] | Error)[]> {
    try {
      const results = await database.query<{rows: unknown[] | null}>(batchSql, [
        JSON.stringify(batch),
      ]);
      return results.map(({rows}) => rows ?? []);
    } catch (error) {
      if (!isDataException(error)) {
        throw error;
      }
      if (batch.length === 1) {
        return [error];
      }
      // One call's invalid value must not fail the other calls.
      const results = await Promise.all(
        batch.map(values => queryBatch([values])),
      );
      return results.flat();
    }
  }

  return new DataLoader(queryBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: setImmediate,
  });
}

export function createBatchedQuery(database: Queryable): BatchedQuery {
  const loadersBySql = new Map<string, Loader>();
  return <Row>(sql: string, values: ScalarValue[]) => {
    let loader = loadersBySql.get(sql);
    if (!loader) {
      loader = createLoader(database, sql);
      loadersBySql.set(sql, loader);
    }
    return loader.load(values) as Promise<Row[]>;
  };
}
