import {Worker} from 'node:worker_threads';

const CHECK_INTERVAL_MS = 50;

// Inline, so that a bundle needs no further entry point.
const WATCHDOG_SOURCE = `
  const {maxBytes, parentPid, intervalMs} = require('node:worker_threads').workerData;
  setInterval(() => {
    if (process.memoryUsage.rss() > maxBytes || process.ppid !== parentPid) {
      process.kill(process.pid, 'SIGKILL');
    }
  }, intervalMs);
`;

/**
 * Kills this process when it exceeds `maxMemoryMb` or loses its parent. V8's heap limit does
 * not cover decompression buffers, and parsing blocks the main thread, so a worker thread checks.
 */
export function startWatchdog(maxMemoryMb: number): void {
  new Worker(WATCHDOG_SOURCE, {
    eval: true,
    execArgv: [],
    workerData: {
      maxBytes: maxMemoryMb * 2 ** 20,
      parentPid: process.ppid,
      intervalMs: CHECK_INTERVAL_MS,
    },
  }).unref();
}
