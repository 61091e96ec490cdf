import {execFile} from 'node:child_process';
import {fileURLToPath} from 'node:url';

const REPOSITORY_ROOT = fileURLToPath(new URL('../../..', import.meta.url));

/** Runs a TypeScript entry point in a child process, with only PATH and `environment` set. */
export function runScript(
  path: string,
  args: string[],
  environment: Record<string, string> = {},
) {
  return new Promise<{exitCode: number | null; stdout: string; stderr: string}>(
    resolve => {
      const child = execFile(
        process.execPath,
        ['--import', 'tsx', path, ...args],
        {
          cwd: REPOSITORY_ROOT,
          env: {
            PATH: process.env.PATH,
            PGPASSWORD: process.env.PGPASSWORD,
            ...environment,
          },
        },
        (_error, stdout, stderr) =>
          resolve({exitCode: child.exitCode, stdout, stderr}),
      );
    },
  );
}

export function runOps(args: string[], environment?: Record<string, string>) {
  return runScript('backend/src/ops/main.ts', args, environment);
}
