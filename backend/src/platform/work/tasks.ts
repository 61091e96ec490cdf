import type {LimitFunction} from 'p-limit';
import pg from 'pg';
import type {Context} from '../context';
import type {Feature} from '../feature';
import {deleteExpiredRows} from './deleteExpiredRows';
import {createOutboxDispatcher} from './outbox';
import {runSweep} from './sweep';

const POLL_INTERVAL_MS = 1_000;
const EXPIRY_INTERVAL_MS = 60_000;

export interface Task {
  intervalMs: number;
  /** Selects the earliest due time of the task's rows, from an index. */
  nextDueTimeSql: string;
  /** Returns the number of items that it handled or started. */
  runBatch(): Promise<number>;
  /** For a task whose items outlast `runBatch`. */
  waitForItems?(): Promise<void>;
}

export function listTasks(
  context: Context,
  feature: Feature,
  limitSweeps: LimitFunction,
): Task[] {
  const {sweeps = [], outboxHandlers = [], expiringTables = []} = feature;
  return [
    ...sweeps.map(sweep => ({
      intervalMs: POLL_INTERVAL_MS,
      nextDueTimeSql: `SELECT min(${sweep.dueColumn}) FROM ${sweep.table}`,
      runBatch: () => limitSweeps(runSweep, context, sweep),
    })),
    ...outboxHandlers.map(handler => {
      const dispatcher = createOutboxDispatcher(context, handler);
      return {
        intervalMs: POLL_INTERVAL_MS,
        nextDueTimeSql: `SELECT min(due_at) FROM outbox WHERE kind = ${pg.escapeLiteral(handler.kind)}`,
        runBatch: () => dispatcher.startDeliveries(),
        waitForItems: () => dispatcher.waitForDeliveries(),
      };
    }),
    ...expiringTables.map(table => ({
      intervalMs: EXPIRY_INTERVAL_MS,
      nextDueTimeSql: `SELECT min(expires_at) FROM ${table}`,
      runBatch: () => limitSweeps(deleteExpiredRows, context, table),
    })),
  ];
}

/** Returns the tasks that have a due row. One statement asks for all, because most have none. */
export async function listDueTasks(
  {database, clock}: Context,
  tasks: Task[],
): Promise<Task[]> {
  const conditions = tasks.map(task => `(${task.nextDueTimeSql}) <= $1`);
  const {dueFlags} = await database.queryOne<{dueFlags: (boolean | null)[]}>(
    `SELECT ARRAY[${conditions.join(', ')}] AS "dueFlags"`,
    [clock.now()],
  );
  return tasks.filter((_task, index) => dueFlags[index]);
}
