import {availableParallelism} from 'node:os';

/** Each worker's servers have their own connection pools, and PostgreSQL allows 100 connections by default. */
const MAX_WORKER_COUNT = 4;

/** One more than the cores, because a worker also waits for timers and for the disk. */
export const TEST_WORKER_COUNT = Math.min(
  availableParallelism() + 1,
  MAX_WORKER_COUNT,
);
