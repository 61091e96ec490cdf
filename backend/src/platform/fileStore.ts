import {access, constants, mkdir, open, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import type {Readable} from 'node:stream';
import {Disk} from 'flydrive';
import {FSDriver} from 'flydrive/drivers/fs';
import type {DriverContract} from 'flydrive/types';
import pLimit from 'p-limit';
import {ConfigurationError, type S3Settings, type Settings} from '../settings';

const S3_CONNECTION_TIMEOUT_MS = 5_000;
const S3_IDLE_TIMEOUT_MS = 30_000;

async function syncPath(path: string): Promise<void> {
  const handle = await open(path);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Flushes each file and its directory entry, so that an acknowledged upload survives a power failure. */
class DurableDirectoryDriver extends FSDriver {
  readonly #directory: string;
  readonly #runSerially = pLimit(1);
  #queuedSync: Promise<void> | undefined;

  constructor(directory: string) {
    super({location: directory, visibility: 'private'});
    this.#directory = directory;
  }

  /** Concurrent writes share the next flush that has not started. */
  #syncDirectory(): Promise<void> {
    this.#queuedSync ??= this.#runSerially(() => {
      this.#queuedSync = undefined;
      return syncPath(this.#directory);
    });
    return this.#queuedSync;
  }

  override async put(
    key: string,
    content: string | Uint8Array | Readable,
  ): Promise<void> {
    await writeFile(join(this.#directory, key), content, {flush: true});
    await this.#syncDirectory();
  }

  override putStream(key: string, content: Readable): Promise<void> {
    return this.put(key, content);
  }
}

async function createDirectoryDriver(
  directory: string,
): Promise<DriverContract> {
  try {
    await mkdir(directory, {recursive: true, mode: 0o700});
    await access(directory, constants.W_OK);
  } catch (error) {
    throw new ConfigurationError(
      `FILES_DIRECTORY is not writable: ${(error as Error).message}.`,
    );
  }
  return new DurableDirectoryDriver(directory);
}

async function createS3Driver(s3: S3Settings): Promise<DriverContract> {
  // Imported on demand: the AWS client is slow to load.
  const {S3Driver} = await import('flydrive/drivers/s3');
  return new S3Driver({
    bucket: s3.S3_BUCKET,
    endpoint: s3.S3_ENDPOINT,
    region: s3.S3_REGION,
    credentials: {
      accessKeyId: s3.S3_ACCESS_KEY_ID,
      secretAccessKey: s3.S3_SECRET_ACCESS_KEY,
    },
    defaultsMode: 'standard',
    requestHandler: {
      connectionTimeout: S3_CONNECTION_TIMEOUT_MS,
      socketTimeout: S3_IDLE_TIMEOUT_MS,
    },
    visibility: 'private',
    // Not every S3-compatible store has bucket subdomains, ACLs or trailing checksums.
    forcePathStyle: true,
    supportsACL: false,
    requestChecksumCalculation: 'WHEN_REQUIRED',
  });
}

export async function openFileStore(settings: Settings): Promise<Disk> {
  return new Disk(
    settings.s3
      ? await createS3Driver(settings.s3)
      : await createDirectoryDriver(settings.FILES_DIRECTORY),
  );
}
