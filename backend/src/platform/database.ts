import pg from 'pg';
import type {Logger} from 'pino';
import type {Clock} from '../adapters';
import {
  isDeadlock,
  rethrowConnectError,
  rethrowQueryError,
} from './databaseErrors';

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
  /** `work` runs again after a deadlock, so it must have no effect outside the transaction. */
  runTransaction<Result>(
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result>;
  /** The number of callers that are waiting for a connection. */
  getWaitingCount(): number;
  close(): Promise<void>;
}

export interface DatabaseOptions {
  url: string;
  poolSize: number;
  clock: Clock;
  logger: Logger;
}

export const CONNECTION_TIMEOUT_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 60_000;
const MAX_TRANSACTION_ATTEMPTS = 3;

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
    const result = await client
      .query({
        name: getStatementName(sql),
        text: sql,
        values,
      })
      .catch(rethrowQueryError);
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
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // The client's own timeout, for a server that has stopped answering.
    query_timeout: STATEMENT_TIMEOUT_MS + CONNECTION_TIMEOUT_MS,
    // Releases the locks of a process that froze or lost its network.
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
    keepAlive: true,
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

  async function attemptTransaction<Result>(
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const client = await pool.connect().catch(rethrowConnectError);
    let isBroken = false;
    try {
      await client.query('BEGIN').catch(rethrowQueryError);
      const result = await work({...createQueryable(client), now: clock.now()});
      const {command} = await client.query('COMMIT').catch(rethrowQueryError);
      if (command !== 'COMMIT') {
        throw new Error('COMMIT rolled back: `work` caught a failed statement');
      }
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(() => {
        isBroken = true;
      });
      throw error;
    } finally {
      client.release(isBroken);
    }
  }

  async function runTransaction<Result>(
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    for (let attemptCount = 1; ; attemptCount++) {
      try {
        return await attemptTransaction(work);
      } catch (error) {
        if (!isDeadlock(error) || attemptCount === MAX_TRANSACTION_ATTEMPTS) {
          throw error;
        }
        logger.warn({error, attemptCount}, 'transaction deadlocked');
      }
    }
  }

  return {
    ...createQueryable(pool),
    runTransaction,
    getWaitingCount: () => pool.waitingCount,
    close: () => pool.end(),
  };
}
