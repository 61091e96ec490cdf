import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {afterAll, expect, test} from 'vitest';
import {runOps} from '../support/runOps';
import {drawPrintout} from './printout';

const directory = await mkdtemp(join(tmpdir(), 'read-report-'));
afterAll(() => rm(directory, {recursive: true}));

test('operations staff read a report in their own directory without a database', async () => {
  const printout = drawPrintout(`
    Test     Result    Unit     Normal Range
    Urea     28        mg/dL    13 - 43`);
  await writeFile(join(directory, 'report.pdf'), await printout.toBuffer());

  const {stdout} = await runOps(['read-report', 'report.pdf'], {
    INIT_CWD: directory,
  });

  expect(JSON.parse(stdout).rows).toEqual([
    {
      test: 'Urea',
      value: '28',
      unit: 'mg/dL',
      range: '13 - 43',
      loincCode: '3091-6',
    },
  ]);
});

test('a missing file is named in the error', async () => {
  const path = join(directory, 'missing.pdf');
  expect(await runOps(['read-report', path])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(`Cannot read ${path}`),
  });
});
