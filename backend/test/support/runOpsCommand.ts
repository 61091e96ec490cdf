import type {DevServer} from '@kushalam/dev-server/DevServer';
import {Command} from 'commander';
import {vi} from 'vitest';
import {createOpsProgram} from '../../src/ops/program';

/** Runs an ops command in this process, so that it shares the server's clock. Returns its output. */
export async function runOpsCommand(server: DevServer, ...args: string[]) {
  const program = createOpsProgram(
    server.database.runTransaction,
    new Command().exitOverride().configureOutput({writeErr: () => {}}),
  );
  const lines: string[] = [];
  const spies = [
    vi.spyOn(console, 'log').mockImplementation(line => lines.push(line)),
    vi
      .spyOn(console, 'table')
      .mockImplementation(rows => lines.push(JSON.stringify(rows))),
  ];
  try {
    await program.parseAsync(args, {from: 'user'});
  } finally {
    spies.forEach(spy => spy.mockRestore());
  }
  return lines.join('\n');
}
