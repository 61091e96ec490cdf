import pLimit, {type LimitFunction} from 'p-limit';
import type {Context} from '../context';
import type {Feature} from '../feature';
import {deleteExpiredRows} from './deleteExpiredRows';
import {createOutboxDispatcher} from './outbox';
import {runSweep} from './sweep';

const POLL_INTERVAL_MS = 1_000;
const EXPIRY_INTERVAL_MS = 60_000;
/** A sweep holds a connection, and the rest of the pool is for requests. */
const MAX_CONCURRENT_SWEEPS = 2;

export interface Worker {
  /** Resolves when no sweep or outbox message is due. */
  runDueWork(): Promise<void>;
  stop(): Promise<void>;
}

interface Task {
  intervalMs: number;
  /** Returns the number of items that it handled or started. */
  runBatch(): Promise<number>;
  /** For a task whose items outlast `runBatch`. */
  waitForItems?(): Promise<void>;
}

function listTasks(
  context: Context,
  feature: Feature,
  limitSweeps: LimitFunction,
): Task[] {
  const {sweeps = [], outboxHandlers = [], expiringTables = []} = feature;
  return [
    ...sweeps.map(sweep => ({
      intervalMs: POLL_INTERVAL_MS,
      runBatch: () => limitSweeps(runSweep, context, sweep),
    })),
    ...outboxHandlers.map(handler => {
      const dispatcher = createOutboxDispatcher(context, handler);
      return {
        intervalMs: POLL_INTERVAL_MS,
        runBatch: () => dispatcher.startDeliveries(),
        waitForItems: () => dispatcher.waitForDeliveries(),
      };
    }),
    ...expiringTables.map(table => ({
      intervalMs: EXPIRY_INTERVAL_MS,
      runBatch: () => limitSweeps(deleteExpiredRows, context, table),
    })),
  ];
}

/** Polls each task on its own timer, so that a slow gateway delays no SMS and no deadline. */
export function startWorker(context: Context, features: Feature[]): Worker {
  const limitSweeps = pLimit(MAX_CONCURRENT_SWEEPS);
  const tasks = features.flatMap(feature =>
    listTasks(context, feature, limitSweeps),
  );
  const activeRuns = new Map<Task, Promise<void>>();
  let completedBatchCount = 0;
  let isStopped = false;

  async function runBatches(task: Task): Promise<void> {
    while (!isStopped && (await task.runBatch()) > 0) {
      completedBatchCount += 1;
    }
  }

  /** Starts the task, or joins its active run. */
  function drainTask(task: Task): Promise<void> {
    let run = activeRuns.get(task);
    if (!run) {
      run = runBatches(task).finally(() => activeRuns.delete(task));
      activeRuns.set(task, run);
    }
    return run;
  }

  async function waitForStartedItems(): Promise<void> {
    for (const task of tasks) {
      await task.waitForItems?.();
    }
  }

  // One task can make another due, so passes repeat until one finds nothing.
  async function runDueWork(): Promise<void> {
    let previousBatchCount: number;
    do {
      previousBatchCount = completedBatchCount;
      await waitForStartedItems();
      for (const task of tasks) {
        // An active run may have read the clock before it moved.
        await activeRuns.get(task);
        await drainTask(task);
        await task.waitForItems?.();
      }
    } while (completedBatchCount > previousBatchCount);
  }

  const timers = tasks.map(task =>
    setInterval(() => {
      drainTask(task).catch((error: unknown) =>
        context.logger.error({error}, 'background task failed'),
      );
    }, task.intervalMs),
  );

  async function stop(): Promise<void> {
    isStopped = true;
    timers.forEach(clearInterval);
    await Promise.allSettled(activeRuns.values());
    await waitForStartedItems();
  }

  return {runDueWork, stop};
}
