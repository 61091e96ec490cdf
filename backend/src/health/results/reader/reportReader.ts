import {
  createEmptyReading,
  type Reading,
} from '@kushalam/domain/results/reading';
import pLimit from 'p-limit';
import {
  startReaderProcess,
  type ProcessLimits,
  type ReaderProcess,
} from './process/readerProcess';

export interface ReaderLimits extends ProcessLimits {
  maxProcessCount: number;
  /** Reads that may wait for a process. Further reads are answered with `busy`. */
  maxQueueLength: number;
}

export interface ReportReader {
  /** Never rejects because of the file: `unreadReason` says why it has no rows. */
  read(pdf: Uint8Array): Promise<Reading>;
  close(): void;
}

const DEFAULT_LIMITS: ReaderLimits = {
  timeoutMs: 20_000,
  idleTimeoutMs: 600_000,
  maxMemoryMb: 512,
  maxPageCount: 150,
  maxProcessCount: 2,
  maxQueueLength: 16,
};

/** Reads lab reports in a pool of child processes, which start on demand and are reused. */
export function createReportReader(
  overrides: Partial<ReaderLimits> = {},
): ReportReader {
  const limits = {...DEFAULT_LIMITS, ...overrides};
  const queue = pLimit(limits.maxProcessCount);
  let idleProcesses: ReaderProcess[] = [];
  let isClosed = false;

  async function readInProcess(pdf: Uint8Array): Promise<Reading> {
    idleProcesses = idleProcesses.filter(child => child.isRunning());
    const child = idleProcesses.pop() ?? startReaderProcess(limits);
    const reading = await child.read(pdf);
    if (isClosed) {
      child.stop();
    } else {
      idleProcesses.push(child);
    }
    return reading;
  }

  return {
    async read(pdf) {
      const capacity = limits.maxProcessCount + limits.maxQueueLength;
      if (queue.activeCount + queue.pendingCount >= capacity) {
        return createEmptyReading('busy');
      }
      return queue(readInProcess, pdf);
    },
    close() {
      isClosed = true;
      idleProcesses.forEach(child => child.stop());
    },
  };
}
