import type {DevServer} from '@kushalam/dev-server/DevServer';
import {Command} from 'commander';
import {vi} from 'vitest';
import {addAccountCommands} from '../../src/ops/accountCommands';
import {addBookingCommands} from '../../src/ops/bookingCommands';
import {addPatientCommands} from '../../src/ops/patientCommands';
import {addProviderCommands} from '../../src/ops/providerCommands';
import {BOOKING_HOOKS} from '../../src/services';

/** Runs an ops command in this process, so that it shares the server's clock. Returns its output. */
export async function runOpsCommand(server: DevServer, ...args: string[]) {
  const program = new Command()
    .exitOverride()
    .configureOutput({writeErr: () => {}});
  addAccountCommands(program, server.database.runTransaction);
  addBookingCommands(program, server.database.runTransaction, BOOKING_HOOKS);
  addPatientCommands(program, server.database.runTransaction);
  addProviderCommands(program, server.database.runTransaction, BOOKING_HOOKS);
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
