import pg from 'pg';
import type {Logger} from 'pino';
import type {Clock} from '../adapters';
import {createBatchedQuery, type BatchedQuery} from './batchedQuery';
import {isDeadlock, rethrowQueryError} from './databaseErrors';
import {createQueryable, type Queryable} from './statements';
import {attemptTransaction, type Transaction} from './transaction';

export type {Queryable, Transaction};

export interface Database extends Queryable {
  queryBatched: BatchedQuery;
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
    pipeline: true,
    // The default random_page_cost assumes spinning disks, and prefers scans to index order.
    options:
      '-c TimeZone=UTC -c DateStyle=ISO -c jit=off -c random_page_cost=1.1',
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
    for (let attemptCount = 1; ; attemptCount++) {
      try {
        return await attemptTransaction(pool, clock, work);
      } catch (error) {
        if (!isDeadlock(error) || attemptCount === MAX_TRANSACTION_ATTEMPTS) {
          throw error;
        }
        logger.warn({error, attemptCount}, 'transaction deadlocked');
      }
    }
  }

  const queryable = createQueryable(statement =>
    pool.query(statement).catch(rethrowQueryError),
  );
  return {
    ...queryable,
    queryBatched: createBatchedQuery(queryable),
    runTransaction,
    getWaitingCount: () => pool.waitingCount,
    close: () => pool.end(),
  };
}
