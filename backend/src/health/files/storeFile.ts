import {createHash, randomUUID, type Hash} from 'node:crypto';
import {Readable} from 'node:stream';
import {
  FILE_URL_PREFIX,
  type StoredFile,
} from '@kushalam/domain/contract/files';
import {addMinutes, DAY_MINUTES} from '@kushalam/domain/time';
import type {Context} from '../../platform/context';

interface NewFile extends Pick<StoredFile, 'name' | 'mimeType' | 'sizeBytes'> {
  uploadedBy: string | null;
  content: Readable;
}

async function* hashChunks(
  chunks: AsyncIterable<Buffer>,
  hash: Hash,
): AsyncGenerator<Buffer> {
  for await (const chunk of chunks) {
    hash.update(chunk);
    yield chunk;
  }
}

/** Stores a file that expires after a day unless `retainFile` is called. Not for use inside a transaction. */
export async function storeFile(
  {database, fileStore, clock}: Context,
  {name, mimeType, sizeBytes, uploadedBy, content}: NewFile,
): Promise<StoredFile> {
  const id = randomUUID();
  const hash = createHash('sha256');
  const now = clock.now();
  try {
    // The row commits first, so that its expiry also deletes content that a crash left behind.
    await database.query(
      `INSERT INTO files (id, uploaded_by, name, mime_type, size_bytes, created_at, expires_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7)`,
      [
        id,
        uploadedBy,
        name,
        mimeType,
        sizeBytes,
        now,
        addMinutes(now, DAY_MINUTES),
      ],
    );
    await fileStore.putStream(id, Readable.from(hashChunks(content, hash)), {
      contentType: mimeType,
      contentLength: sizeBytes,
    });
  } finally {
    content.destroy();
  }
  await database.query('UPDATE files SET sha256 = $2 WHERE id = $1', [
    id,
    hash.digest('hex'),
  ]);
  return {id, fileUrl: FILE_URL_PREFIX + id, name, mimeType, sizeBytes};
}

/** Returns the file's id. */
export async function storeGeneratedPdf(
  context: Context,
  name: string,
  pdf: Buffer,
): Promise<string> {
  const file = await storeFile(context, {
    name,
    mimeType: 'application/pdf',
    sizeBytes: pdf.length,
    uploadedBy: null,
    content: Readable.from(pdf),
  });
  return file.id;
}
