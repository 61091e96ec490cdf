import {FIELD_ERRORS, PROBLEMS} from '@kushalam/domain/contract/problem';
import {Command, InvalidArgumentError} from 'commander';
import type {Clock} from '../adapters';
import {openDatabase} from '../platform/database';
import {createLogger} from '../platform/logger';
import {migrateDatabase} from '../platform/migrateDatabase';
import {ProblemError} from '../platform/problemError';
import {BOOKING_HOOKS} from '../services';
import {addAccountCommands} from './accountCommands';
import {addBookingCommands} from './bookingCommands';
import {addCatalogueCommands} from './catalogueCommands';
import {addPatientCommands} from './patientCommands';
import {addProviderCommands} from './providerCommands';
import {addReportCommands} from './reportCommands';
import type {RunTransaction} from './runTransaction';

export interface OpsTarget {
  databaseUrl: string;
  clock: Clock;
}

function describeProblem({code, options}: ProblemError): string {
  const fieldMessages = options.fieldErrors?.map(
    fieldError => `${fieldError.field}: ${FIELD_ERRORS[fieldError.code].en}`,
  );
  return fieldMessages?.join('\n') ?? PROBLEMS[code].en;
}

/** The commands inherit the exit and output settings of `rootCommand`. */
export function createOpsProgram(
  runTransaction: RunTransaction,
  rootCommand: Command = new Command(),
): Command {
  const program = rootCommand
    .name('ops')
    .description("Commands for Kushalam's operations staff")
    .showHelpAfterError();
  addProviderCommands(program, runTransaction, BOOKING_HOOKS);
  addBookingCommands(program, runTransaction, BOOKING_HOOKS);
  addAccountCommands(program, runTransaction);
  addPatientCommands(program, runTransaction);
  addCatalogueCommands(program, runTransaction);
  addReportCommands(program);
  return program;
}

/** Runs the command in `process.argv`. `resolveTarget` is called only if it needs the database. */
export async function runOpsProgram(
  resolveTarget: () => OpsTarget | Promise<OpsTarget>,
): Promise<void> {
  const runTransaction: RunTransaction = async work => {
    const {databaseUrl, clock} = await resolveTarget();
    const logger = createLogger('error', process.stderr);
    await migrateDatabase(databaseUrl, logger);
    const database = openDatabase({
      url: databaseUrl,
      poolSize: 1,
      clock,
      logger,
    });
    try {
      return await database.runTransaction(work);
    } finally {
      await database.close();
    }
  };

  try {
    await createOpsProgram(runTransaction).parseAsync();
  } catch (error) {
    if (!(
      error instanceof ProblemError || error instanceof InvalidArgumentError
    )) {
      throw error;
    }
    console.error(
      error instanceof ProblemError ? describeProblem(error) : error.message,
    );
    process.exitCode = 1;
  }
}
