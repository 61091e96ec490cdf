import {readdirSync, readFileSync} from 'node:fs';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {collectSample, getBooking} from '@kushalam/dev-server/actions/bookings';
import {publishReport} from '@kushalam/dev-server/actions/reports';
import {createApiClient} from '@kushalam/dev-server/apiClient';
import {createThrowawayDatabase} from '@kushalam/dev-server/database/manageDatabases';
import {loadEnvironmentFile} from '@kushalam/dev-server/loadEnvironmentFile';
import {startDevServer} from '@kushalam/dev-server/startDevServer';
import {TEST_START_TIME} from '@kushalam/dev-server/startTestServer';
import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import {fileRoutes, getFileId} from '@kushalam/domain/contract/files';
import {strFromU8, unzipSync} from 'fflate';
import pg from 'pg';
import {beforeAll, describe, expect, test} from 'vitest';

const SNAPSHOTS_DIRECTORY = join(import.meta.dirname, 'snapshots');

loadEnvironmentFile();

/** Restores a snapshot and starts the present server on it, which migrates it. */
async function startRestoredServer(
  sql: string,
  files: Record<string, Uint8Array>,
) {
  const database = await createThrowawayDatabase();
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query(sql).finally(() => client.end());
  const directory = await mkdtemp(join(tmpdir(), 'kushalam-files-'));
  for (const [id, content] of Object.entries(files)) {
    await writeFile(join(directory, id), content);
  }
  const server = await startDevServer({
    environment: {
      DATABASE_URL: database.url,
      DATABASE_POOL_SIZE: '5',
      FILES_DIRECTORY: directory,
      PORT: '0',
    },
    startTime: TEST_START_TIME,
    isClockFrozen: true,
  });
  async function close() {
    await server.close();
    await database.drop();
    await rm(directory, {recursive: true});
  }
  return {...server, close};
}

describe.each(readdirSync(SNAPSHOTS_DIRECTORY))(
  'after an upgrade from %s',
  name => {
    const {
      'database.sql': sql,
      'expected.json': json,
      ...files
    } = unzipSync(readFileSync(join(SNAPSHOTS_DIRECTORY, name)));
    const expected = JSON.parse(strFromU8(json));
    let server;
    let daughter;

    beforeAll(async () => {
      server = await startRestoredServer(strFromU8(sql), files);
      daughter = createApiClient(server.url, async () => expected.token);
      return server.close;
    });

    test.each(Object.keys(expected.responseByPath))(
      'a family still sees its %s',
      async path => {
        const response = await fetch(server.url + path, {
          headers: {Authorization: `Bearer ${expected.token}`},
        });
        expect((await response.json()).items).toMatchObject(
          expected.responseByPath[path].items,
        );
      },
    );

    test('a family still sees its bookings', async () => {
      expect(
        (await daughter.call(bookingRoutes.listBookings)).items,
      ).toMatchObject(expected.bookings);
    });

    test("a family still opens every record's file", async () => {
      for (const {fileUrl} of expected.responseByPath['/records'].items) {
        const id = getFileId(fileUrl);
        const response = await daughter.send(fileRoutes.downloadFile, {
          params: {id},
        });
        expect(
          Buffer.from(await response.arrayBuffer()).equals(files[id]),
          id,
        ).toBe(true);
      }
    });

    test('a lab finishes a booking that it accepted before', async () => {
      const lab = {
        ...createApiClient(server.url, async () => expected.labToken),
        name: 'Sunrise Diagnostics',
      };
      const {id} = expected.bookings.find(
        ({type, status}) => type === 'lab' && status === 'confirmed',
      );
      await collectSample(lab, id, 'UPGRADE-1');
      await publishReport(lab, id);
      expect((await getBooking(daughter, id)).status).toBe('report_ready');
    });
  },
);
