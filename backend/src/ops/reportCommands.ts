import {readFile} from 'node:fs/promises';
import {resolve} from 'node:path';
import {matchAnalyte} from '@kushalam/domain/results/matchAnalyte';
import type {Command} from 'commander';
import {createReportReader} from '../health/results/reader/reportReader';

async function printReading(
  file: string,
  _options: unknown,
  command: Command,
): Promise<void> {
  // npm runs scripts in the project's root, and passes the caller's directory as INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '.', file);
  const pdf = await readFile(path).catch((error: Error) =>
    command.error(`Cannot read ${path}: ${error.message}`),
  );
  const reader = createReportReader();
  const reading = await reader.read(pdf);
  reader.close();
  const rows = reading.rows.map(row => ({
    ...row,
    loincCode: matchAnalyte(row)?.code ?? null,
  }));
  console.log(JSON.stringify({...reading, rows}, null, 2));
}

export function addReportCommands(program: Command): void {
  program
    .command('read-report')
    .description('print what the report reader finds in a PDF, as JSON')
    .argument('<file>', "a lab's report")
    .action(printReading);
}
