import {fork} from 'node:child_process';
import {dirname, extname, join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {
  createEmptyReading,
  type Reading,
} from '@kushalam/domain/results/reading';

export interface ProcessLimits {
  /** Per read, including the start of the process. */
  timeoutMs: number;
  idleTimeoutMs: number;
  /** Resident set size. */
  maxMemoryMb: number;
  maxPageCount: number;
}

export interface ReaderProcess {
  /** Reads one file at a time. Rejects only when the process cannot be started. */
  read(pdf: Uint8Array): Promise<Reading>;
  isRunning(): boolean;
  stop(): void;
}

export type ReaderMessage = 'ready' | Reading;

// A bundle must emit readerMain as a second entry point, in the directory of the first.
const MODULE_PATH = fileURLToPath(import.meta.url);
const ENTRY_PATH = join(
  dirname(MODULE_PATH),
  `readerMain${extname(MODULE_PATH)}`,
);
const LOADER_ARGUMENTS = ENTRY_PATH.endsWith('.ts') ? ['--import', 'tsx'] : [];

export function startReaderProcess(limits: ProcessLimits): ReaderProcess {
  const child = fork(
    ENTRY_PATH,
    [limits.maxMemoryMb, limits.maxPageCount].map(String),
    {
      cwd: dirname(ENTRY_PATH),
      execArgv: LOADER_ARGUMENTS,
      // The process parses untrusted files, so it inherits none of the server's secrets.
      env: {},
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    },
  );
  let pendingRead:
    {resolve(reading: Reading): void; reject(error: Error): void} | undefined;
  let timer: NodeJS.Timeout | undefined;
  let isReady = false;
  let isRunning = true;

  function stop(): void {
    isRunning = false;
    clearTimeout(timer);
    child.kill('SIGKILL');
  }

  child.on('message', (message: ReaderMessage) => {
    if (message === 'ready') {
      isReady = true;
      return;
    }
    clearTimeout(timer);
    timer = setTimeout(stop, limits.idleTimeoutMs).unref();
    pendingRead?.resolve(message);
  });
  child.on('error', error => {
    stop();
    pendingRead?.reject(error);
  });
  child.on('exit', (exitCode, signal) => {
    stop();
    if (signal) {
      // The memory watchdog, V8 and the kernel all end a process out of memory by signal.
      pendingRead?.resolve(createEmptyReading('too_complex'));
    } else if (isReady) {
      pendingRead?.resolve(createEmptyReading('damaged'));
    } else {
      pendingRead?.reject(
        new Error(`${ENTRY_PATH} exited at start with code ${exitCode}`),
      );
    }
  });
  // Only the timer of a read in progress keeps the parent's event loop alive.
  child.unref();
  child.channel?.unref();

  function read(pdf: Uint8Array): Promise<Reading> {
    return new Promise((resolve, reject) => {
      pendingRead = {resolve, reject};
      clearTimeout(timer);
      timer = setTimeout(() => {
        stop();
        resolve(createEmptyReading('timeout'));
      }, limits.timeoutMs);
      // A failed send means that the process has ended, which the exit listener reports.
      child.send(pdf, () => undefined);
    });
  }

  return {read, stop, isRunning: () => isRunning};
}
