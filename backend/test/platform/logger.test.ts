import {expect, test} from 'vitest';
import {createLogger} from '../../src/platform/logger';
import {setUpServer} from '../support/setUpServer';

const {database} = await setUpServer();

function formatLogLine(error: unknown) {
  const lines: string[] = [];
  createLogger('error', {write: line => lines.push(line)}).error(
    {error},
    'failed',
  );
  return lines.join('');
}

test("a phone number in an adapter's error is masked", () => {
  expect(formatLogLine(new Error('cannot reach +919848022338'))).toContain(
    'cannot reach +[digits]',
  );
});

test('a value that PostgreSQL quotes in its message is not logged', async () => {
  const error = await database
    .query('SELECT $1::date', ['Ramarao'])
    .catch(caught => caught);
  expect(formatLogLine(error)).toContain('22007');
  expect(formatLogLine(error)).not.toContain('Ramarao');
});

test('a row that PostgreSQL quotes in its detail is not logged', async () => {
  const error = await database
    .query('INSERT INTO patients (name) VALUES ($1)', ['Ramarao'])
    .catch(caught => caught);
  expect(error.detail).toContain('Ramarao');
  expect(formatLogLine(error)).not.toContain('Ramarao');
});
