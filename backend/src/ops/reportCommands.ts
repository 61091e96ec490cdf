import {MAX_FILE_SIZE_BYTES} from '@kushalam/domain/contract/files';
import {matchAnalyte} from '@kushalam/domain/results/matchAnalyte';
import type {Command} from 'commander';
import {createReportReader} from '../health/results/reader/reportReader';
import {readInputFile} from './readInputFile';

async function printReading(file: string): Promise<void> {
  const pdf = await readInputFile(file, MAX_FILE_SIZE_BYTES);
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
