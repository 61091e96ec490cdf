import pg from 'pg';
import type {Logger} from 'pino';
import type {Clock} from '../adapters';

/** Every statement is prepared, so `sql` must be constant text with values in `values`. */
export interface Queryable {
  query<Row>(sql: string, values?: unknown[]): Promise<Row[]>;
  queryOptional<Row>(sql: string, values?: unknown[]): Promise<Row | undefined>;
  /** Throws if the statement returns no row. */
  queryOne<Row>(sql: string, values?: unknown[]): Promise<Row>;
}

export interface Transaction extends Queryable {
  /** The injected clock's time when the transaction began. */
  now: Date;
}

export interface Database extends Queryable {
  runTransaction<Result>(
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result>;
  close(): Promise<void>;
}

export interface DatabaseOptions {
  url: string;
  poolSize: number;
  clock: Clock;
  logger: Logger;
}

const CONNECTION_TIMEOUT_MS = 10_000;

// Rows use the contract's representation: ISO strings for dates and timestamps, numbers for bigint.
const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(pg.types.builtins.DATE, text => text);
typeParsers.setTypeParser(pg.types.builtins.TIMESTAMPTZ, text =>
  new Date(text).toISOString(),
);
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);

const statementNames = new Map<string, string>();

function getStatementName(sql: string): string {
  let name = statementNames.get(sql);
  if (!name) {
    name = `statement_${statementNames.size}`;
    statementNames.set(sql, name);
  }
  return name;
}

function createQueryable(client: pg.Pool | pg.PoolClient): Queryable {
  async function query<Row>(sql: string, values?: unknown[]): Promise<Row[]> {
    const result = await client.query({
      name: getStatementName(sql),
      text: sql,
      values,
    });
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

export function openDatabase({
  url,
  poolSize,
  clock,
  logger,
}: DatabaseOptions): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    options: '-c TimeZone=UTC -c DateStyle=ISO -c jit=off',
    types: typeParsers,
  });

  // An unhandled `error` event ends the process. The pool listens only on idle connections.
  function logConnectionError(error: Error): void {
    logger.warn({error}, 'database connection lost');
  }
  pool.on('error', logConnectionError);
  pool.on('acquire', client => client.on('error', logConnectionError));
  pool.on('release', (_error, client) =>
    client.off('error', logConnectionError),
  );

  async function runTransaction<Result>(
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const client = await pool.connect();
    try {
      await client.query('BEGIN');
      const result = await work({...createQueryable(client), now: clock.now()});
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(logConnectionError);
      throw error;
    } finally {
      client.release();
    }
  }

  return {...createQueryable(pool), runTransaction, close: () => pool.end()};
}
