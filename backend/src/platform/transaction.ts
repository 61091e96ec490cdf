import type pg from 'pg';
import type {Clock} from '../adapters';
import {rethrowConnectError, rethrowQueryError} from './databaseErrors';
import {createQueryable, createStatement, type Queryable} from './statements';

/** Values that pg cannot fail to serialize. Such a failure would not stop a COMMIT sent behind it. */
export type ScalarValue = string | number | boolean | Date | null | undefined;

export interface Transaction extends Queryable {
  /** The injected clock's time when the transaction began. */
  now: Date;
  /**
   * For a statement whose result is not needed. It is sent, in order, with the next query or the
   * commit, which saves a round trip. If it fails, that query or the commit throws its error.
   */
  deferStatement(
    sql: string,
    values: (ScalarValue | string[])[],
  ): Promise<void>;
  /** Returns a function that undoes every later statement, whether sent, failed or still deferred. */
  createSavepoint(): Promise<() => Promise<void>>;
}

const MAX_DEFERRED_STATEMENTS = 50;

/** Runs `work` once. The pool's clients must be in pipeline mode. */
export async function attemptTransaction<Result>(
  pool: pg.Pool,
  clock: Clock,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect().catch(rethrowConnectError);
  const deferredStatements: pg.QueryConfig[] = [{text: 'BEGIN'}];
  let isOpen = true;
  let isBroken = false;
  let savepointCount = 0;

  async function runStatement(
    statement: pg.QueryConfig,
  ): Promise<pg.QueryResult> {
    if (!isOpen) {
      throw new Error(`The transaction has ended: ${statement.text}`);
    }
    // The statements of one tick share one system call.
    const {stream} = client.connection;
    stream.cork();
    process.nextTick(() => stream.uncork());
    const deferredResults = deferredStatements
      .splice(0)
      .map(deferred => client.query(deferred));
    // Results arrive in order, so this rejects with the error that aborted the transaction.
    const [result] = await Promise.all([
      client.query(statement),
      ...deferredResults,
    ]).catch(rethrowQueryError);
    return result;
  }

  async function deferStatement(sql: string, values: unknown[]): Promise<void> {
    const statement = createStatement(sql, values);
    if (isOpen && deferredStatements.length < MAX_DEFERRED_STATEMENTS) {
      deferredStatements.push(statement);
    } else {
      await runStatement(statement);
    }
  }

  async function createSavepoint(): Promise<() => Promise<void>> {
    const name = `savepoint_${++savepointCount}`;
    await runStatement({text: `SAVEPOINT ${name}`});
    return async () => {
      deferredStatements.length = 0;
      await runStatement({text: `ROLLBACK TO SAVEPOINT ${name}`});
    };
  }

  try {
    const result = await work({
      now: clock.now(),
      deferStatement,
      createSavepoint,
      ...createQueryable(runStatement),
    });
    const commit = runStatement({text: 'COMMIT'});
    isOpen = false;
    if ((await commit).command !== 'COMMIT') {
      throw new Error('COMMIT rolled back: `work` caught a failed statement');
    }
    return result;
  } catch (error) {
    isOpen = false;
    await client.query('ROLLBACK').catch(() => {
      isBroken = true;
    });
    throw error;
  } finally {
    client.release(isBroken);
  }
}
