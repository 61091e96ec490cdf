import {createHash, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createReadStream} from 'node:fs';
import {
  FILE_URL_PREFIX,
  type StoredFile,
} from '@kushalam/domain/contract/files';
import {addMinutes, DAY_MINUTES} from '@kushalam/domain/time';
import type {Context} from '../../platform/context';

/** Bytes in memory, or a temporary file. */
export type FileContent = Buffer | {path: string};

interface NewFile extends Pick<StoredFile, 'name' | 'mimeType' | 'sizeBytes'> {
  uploadedBy: string | null;
  content: FileContent;
}

async function hashContent(content: FileContent): Promise<string> {
  const hash = createHash('sha256');
  const chunks = Buffer.isBuffer(content)
    ? [content]
    : createReadStream(content.path);
  for await (const chunk of chunks) {
    hash.update(chunk as Buffer);
  }
  return hash.digest('hex');
}

async function writeContent(
  {fileStore}: Context,
  id: string,
  {content, mimeType, sizeBytes}: NewFile,
): Promise<void> {
  const options = {contentType: mimeType, contentLength: sizeBytes};
  if (Buffer.isBuffer(content)) {
    await fileStore.put(id, content, options);
    return;
  }
  const stream = createReadStream(content.path);
  try {
    await once(stream, 'ready');
    await fileStore.putStream(id, stream, options);
  } finally {
    stream.destroy();
  }
}

/** Stores a file that expires after a day unless `retainFile` is called. Not for use inside a transaction. */
export async function storeFile(
  context: Context,
  file: NewFile,
): Promise<StoredFile> {
  const {name, mimeType, sizeBytes, uploadedBy, content} = file;
  const id = randomUUID();
  const now = context.clock.now();
  // The row commits first, so that its expiry also deletes content that a crash left behind.
  // Nobody learns the id until the content is stored.
  await context.database.query(
    `INSERT INTO files (id, uploaded_by, name, mime_type, size_bytes, sha256, created_at, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [
      id,
      uploadedBy,
      name,
      mimeType,
      sizeBytes,
      await hashContent(content),
      now,
      addMinutes(now, DAY_MINUTES),
    ],
  );
  await writeContent(context, id, file);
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
    content: pdf,
  });
  return file.id;
}
