import type {Command} from 'commander';
import {exportCatalogue} from './catalogue/exportCatalogue';
import {importCatalogue} from './catalogue/importCatalogue';
import {parseCatalogue} from './catalogue/parseCatalogue';
import {readInputFile} from './readInputFile';
import type {RunTransaction} from './runTransaction';

const MAX_CATALOGUE_BYTES = 5 * 1024 * 1024;

export function addCatalogueCommands(
  program: Command,
  runTransaction: RunTransaction,
): void {
  const group = program
    .command('catalogue')
    .description('keep the lab tests, home-care services and packages');

  group
    .command('export')
    .description('print the catalogue as CSV')
    .action(async () => {
      process.stdout.write(await runTransaction(exportCatalogue));
    });

  group
    .command('import <file>')
    .description(
      'add and change the items in a CSV file, all or nothing; "active" set to no retires one',
    )
    .action(async (file: string) => {
      const rows = parseCatalogue(
        (await readInputFile(file, MAX_CATALOGUE_BYTES)).toString(),
      );
      const changes = await runTransaction(transaction =>
        importCatalogue(transaction, rows),
      );
      console.log(
        [
          ...changes,
          `${changes.length} of ${rows.length} items added or changed.`,
        ].join('\n'),
      );
    });
}
