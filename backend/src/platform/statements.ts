import type pg from 'pg';

/** Every statement is prepared, so `sql` must be constant text with values in `values`. */
export interface Queryable {
  query<Row>(sql: string, values?: unknown[]): Promise<Row[]>;
  queryOptional<Row>(sql: string, values?: unknown[]): Promise<Row | undefined>;
  /** Throws if the statement returns no row. */
  queryOne<Row>(sql: string, values?: unknown[]): Promise<Row>;
}

const statementNames = new Map<string, string>();

export function createStatement(
  sql: string,
  values?: unknown[],
): pg.QueryConfig {
  let name = statementNames.get(sql);
  if (!name) {
    name = `statement_${statementNames.size}`;
    statementNames.set(sql, name);
  }
  return {name, text: sql, values};
}

export function createQueryable(
  runStatement: (statement: pg.QueryConfig) => Promise<pg.QueryResult>,
): Queryable {
  async function query<Row>(sql: string, values?: unknown[]): Promise<Row[]> {
    const result = await runStatement(createStatement(sql, values));
    return result.rows as Row[];
  }

  async function queryOptional<Row>(
    sql: string,
    values?: unknown[],
  ): Promise<Row | undefined> {
    const [row] = await query<Row>(sql, values);
    return row;
  }

  async function queryOne<Row>(sql: string, values?: unknown[]): Promise<Row> {
    const [row] = await query<Row>(sql, values);
    if (row === undefined) {
      throw new Error(`Expected one row, received none: ${sql}`);
    }
    return row;
  }

  return {query, queryOptional, queryOne};
}
