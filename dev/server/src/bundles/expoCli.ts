import {
  execFile,
  spawn,
  type ChildProcess,
  type StdioOptions,
} from 'node:child_process';
import {createRequire} from 'node:module';
import path from 'node:path';
import {promisify} from 'node:util';

const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../../../..');
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

export interface ExpoCommand {
  project: 'frontend' | 'dev/preview' | 'dev/phone' | 'dev/empty-app';
  args: string[];
  env?: Record<string, string>;
}

function getProcessOptions({project, env}: ExpoCommand): {
  cwd: string;
  env: NodeJS.ProcessEnv;
} {
  return {
    cwd: path.join(REPOSITORY_DIRECTORY, project),
    env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env},
  };
}

export function spawnExpo(
  command: ExpoCommand,
  stdio: StdioOptions,
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...command.args], {
    ...getProcessOptions(command),
    stdio,
  });
}

/** Runs the command to its end. Rejects with its error output if it fails. */
export async function runExpo(command: ExpoCommand): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, ...command.args],
    getProcessOptions(command),
  );
}
