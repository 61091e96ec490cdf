import {readdir, readFile} from 'node:fs/promises';
import {join} from 'node:path';
import type {Person} from '@kushalam/dev-server/actions/people';
import type {DevServer} from '@kushalam/dev-server/DevServer';
import {accountRoutes} from '@kushalam/domain/contract/account';
import {unzipSync} from 'fflate';
import {extractText} from 'unpdf';

export async function listTables({database}: DevServer) {
  const tables = await database.query<{name: string}>(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'dev_state'",
  );
  return tables.map(table => table.name);
}

export function listStoredFileIds({context}: DevServer) {
  return readdir(context.settings.FILES_DIRECTORY);
}

async function readStoredText({context}: DevServer, fileId: string) {
  const content = await readFile(
    join(context.settings.FILES_DIRECTORY, fileId),
  );
  return content.includes('%PDF')
    ? (await extractText(new Uint8Array(content), {mergePages: true})).text
    : content.toString();
}

/** Returns the names of the tables, and the ids of the stored files, that contain any of `texts`. */
export async function findTraces(server: DevServer, texts: string[]) {
  const locations: string[] = [];
  for (const table of await listTables(server)) {
    const rows = await server.database.query(
      `SELECT FROM ${table} AS entry WHERE entry::text ILIKE ANY ($1)`,
      [texts.map(text => `%${text}%`)],
    );
    if (rows.length > 0) {
      locations.push(table);
    }
  }
  for (const fileId of await listStoredFileIds(server)) {
    const storedText = await readStoredText(server, fileId);
    if (texts.some(text => storedText.includes(text))) {
      locations.push(fileId);
    }
  }
  return locations;
}

/** Returns the archive's entries by path. */
export async function downloadArchive(person: Person, memberId?: string) {
  const response = await person.send(accountRoutes.downloadArchive, {
    query: {memberId},
  });
  const entries = unzipSync(new Uint8Array(await response.arrayBuffer()));
  return new Map(
    Object.entries(entries).map(([path, bytes]) => [path, Buffer.from(bytes)]),
  );
}

export async function deleteAccount(person: Person) {
  const {refundPaise} = await person.call(accountRoutes.getDeletionPreview);
  await person.call(accountRoutes.requestDeletion, {
    body: {expectedRefundPaise: refundPaise},
  });
}
