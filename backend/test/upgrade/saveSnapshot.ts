// Saves a family's data as this release stores it. Usage: npm run snapshot -- VERSION. Needs pg_dump.
import {execFileSync} from 'node:child_process';
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {startTestServer} from '@kushalam/dev-server/startTestServer';
import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import {chatRoutes} from '@kushalam/domain/contract/chat';
import {zipSync} from 'fflate';
import {createFixture, createProviders} from '../contract/fixture';
import {seedHistory} from '../contract/seedHistory';

const [version] = process.argv.slice(2);
if (!/^\d+\.\d+\.\d+$/.test(version)) {
  throw new Error('Expected a version argument, such as 1.0.0');
}

function dumpDatabase(databaseUrl: string) {
  const sql = execFileSync(
    'pg_dump',
    [
      '--inserts',
      '--no-owner',
      '--no-privileges',
      '--no-comments',
      databaseUrl,
    ],
    {
      encoding: 'utf8',
      maxBuffer: Infinity,
    },
  );
  // Only psql understands backslash commands, and only PostgreSQL 17 and later transaction_timeout.
  return sql.replaceAll(/^(\\(un)?restrict|SET transaction_timeout) .*$/gm, '');
}

const server = await startTestServer();
try {
  const {DATABASE_URL, FILES_DIRECTORY} = server.context.settings;
  const fixture = await createFixture(server, await createProviders(server));
  const {daughter, providers, memberId} = fixture;
  await seedHistory(fixture);
  await server.runDueWork();

  const token = await daughter.getToken();
  const [thread] = (await daughter.call(chatRoutes.listThreads)).items;
  const responseByPath = {};
  for (const path of [
    '/members',
    '/addresses',
    '/records',
    '/critical-results',
    '/medications',
    '/emergency-cards',
    '/notices',
    `/results/latest?memberId=${memberId}`,
    `/threads/${thread.id}/messages`,
  ]) {
    const response = await fetch(server.url + path, {
      headers: {Authorization: `Bearer ${token}`},
    });
    responseByPath[path] = await response.json();
  }
  const {items} = await daughter.call(bookingRoutes.listBookings);
  const expected = {
    token,
    labToken: await providers.lab.getToken(),
    responseByPath,
    bookings: items.map(({id, type, status, amountPaise}) => ({
      id,
      type,
      status,
      amountPaise,
    })),
  };

  const files = readdirSync(FILES_DIRECTORY).map(id => [
    id,
    readFileSync(join(FILES_DIRECTORY, id)),
  ]);
  writeFileSync(
    join(import.meta.dirname, 'snapshots', `${version}.zip`),
    zipSync({
      'database.sql': Buffer.from(dumpDatabase(DATABASE_URL)),
      'expected.json': Buffer.from(JSON.stringify(expected)),
      ...Object.fromEntries(files),
    }),
  );
} finally {
  await server.close();
}
