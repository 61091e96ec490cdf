import pLimit from 'p-limit';
import type {Context} from '../context';
import type {Feature} from '../feature';
import {listDueTasks, listTasks, type Task} from './tasks';

/** A sweep holds a connection, and the rest of the pool is for requests. */
const MAX_CONCURRENT_SWEEPS = 2;

export interface Worker {
  /** Resolves when no sweep or outbox message is due. */
  runDueWork(): Promise<void>;
  stop(): Promise<void>;
}

/** Runs each due task independently, so that a slow gateway delays no SMS and no deadline. */
export function startWorker(context: Context, features: Feature[]): Worker {
  const limitSweeps = pLimit(MAX_CONCURRENT_SWEEPS);
  const tasks = features.flatMap(feature =>
    listTasks(context, feature, limitSweeps),
  );
  const activeRuns = new Map<Task, Promise<void>>();
  /** By interval. */
  const activePolls = new Map<number, Promise<void>>();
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
      const dueTasks = await listDueTasks(context, tasks);
      for (const task of tasks) {
        // An active run may have read the clock before it moved.
        await activeRuns.get(task);
        if (dueTasks.includes(task)) {
          await drainTask(task);
        }
        await task.waitForItems?.();
      }
    } while (completedBatchCount > previousBatchCount);
  }

  function logError(error: unknown): void {
    context.logger.error({error}, 'background task failed');
  }

  async function startDueTasks(intervalMs: number): Promise<void> {
    const polledTasks = tasks.filter(task => task.intervalMs === intervalMs);
    for (const task of await listDueTasks(context, polledTasks)) {
      drainTask(task).catch(logError);
    }
  }

  function pollUnlessActive(intervalMs: number): void {
    if (!activePolls.has(intervalMs)) {
      const poll = startDueTasks(intervalMs)
        .catch(logError)
        .finally(() => activePolls.delete(intervalMs));
      activePolls.set(intervalMs, poll);
    }
  }

  const timers = [...new Set(tasks.map(task => task.intervalMs))].map(
    intervalMs => setInterval(pollUnlessActive, intervalMs, intervalMs),
  );

  async function stop(): Promise<void> {
    isStopped = true;
    timers.forEach(clearInterval);
    await Promise.allSettled([...activePolls.values(), ...activeRuns.values()]);
    await waitForStartedItems();
  }

  return {runDueWork, stop};
}
