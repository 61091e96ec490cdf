import type {Context} from '../context';
import type {Transaction} from '../database';
import {getRetryTime} from './backoff';

/** Works the rows of `table` (primary key `id uuid`) whose indexed `dueColumn` has passed. */
export interface Sweep {
  table: string;
  dueColumn: string;
  /** Runs with the row locked. It must move or clear `dueColumn`, or delete the row. */
  processRow(transaction: Transaction, rowId: string): Promise<void>;
}

interface DueRow {
  id: string;
  dueAt: string;
  attemptCount: number;
}

function getSweepName({table, dueColumn}: Sweep): string {
  return `${table}.${dueColumn}`;
}

function lockDueRow(
  transaction: Transaction,
  sweep: Sweep,
): Promise<DueRow | undefined> {
  const {table, dueColumn} = sweep;
  return transaction.queryOptional<DueRow>(
    `SELECT due.id, due.${dueColumn} AS "dueAt", coalesce(failure.attempt_count, 0) AS "attemptCount"
     FROM ${table} due
     LEFT JOIN sweep_failures failure ON failure.sweep_name = $2 AND failure.row_id = due.id
     WHERE due.${dueColumn} <= $1 AND (failure.retry_at IS NULL OR failure.retry_at <= $1)
     ORDER BY due.${dueColumn} LIMIT 1 FOR UPDATE OF due SKIP LOCKED`,
    [transaction.now, getSweepName(sweep)],
  );
}

async function processDueRow(
  transaction: Transaction,
  sweep: Sweep,
  row: DueRow,
): Promise<void> {
  await sweep.processRow(transaction, row.id);
  const unchangedRow = await transaction.queryOptional(
    `SELECT id FROM ${sweep.table} WHERE id = $1 AND ${sweep.dueColumn} = $2`,
    [row.id, row.dueAt],
  );
  if (unchangedRow) {
    throw new Error(`processRow left ${getSweepName(sweep)} unchanged`);
  }
  if (row.attemptCount > 0) {
    await transaction.query(
      'DELETE FROM sweep_failures WHERE sweep_name = $1 AND row_id = $2',
      [getSweepName(sweep), row.id],
    );
  }
}

async function recordFailure(
  transaction: Transaction,
  sweep: Sweep,
  row: DueRow,
): Promise<void> {
  const attemptCount = row.attemptCount + 1;
  await transaction.query(
    `INSERT INTO sweep_failures (sweep_name, row_id, attempt_count, retry_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (sweep_name, row_id) DO UPDATE SET attempt_count = $3, retry_at = $4`,
    [
      getSweepName(sweep),
      row.id,
      attemptCount,
      getRetryTime(transaction.now, attemptCount),
    ],
  );
}

/** Processes the earliest due row and returns the number of rows attempted, 0 or 1. */
export function runSweep(
  {database, logger}: Context,
  sweep: Sweep,
): Promise<number> {
  return database.runTransaction(async transaction => {
    const row = await lockDueRow(transaction, sweep);
    if (!row) {
      return 0;
    }
    // The savepoint keeps the row locked while its failure is recorded.
    const rollBackToSavepoint = await transaction.createSavepoint();
    try {
      await processDueRow(transaction, sweep, row);
    } catch (error) {
      logger.error(
        {error, sweep: getSweepName(sweep), rowId: row.id},
        'sweep failed',
      );
      await rollBackToSavepoint();
      await recordFailure(transaction, sweep, row);
    }
    return 1;
  });
}
