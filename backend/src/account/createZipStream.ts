import {once} from 'node:events';
import {addAbortSignal, Readable} from 'node:stream';
import {ZipArchive} from 'archiver';
import type {Context} from '../platform/context';
import type {ArchiveEntry} from './listArchiveEntries';

/** Opens one file at a time, at the reader's pace. Destroying the stream stops the work. */
export function createZipStream(
  {fileStore, clock}: Context,
  entries: ArchiveEntry[],
): Readable {
  const archive = new ZipArchive();
  const abortController = new AbortController();
  const {signal} = abortController;
  archive.once('close', () => abortController.abort());

  function failArchive(error: Error): void {
    archive.destroy(error);
  }

  async function appendEntries(): Promise<void> {
    for (const entry of entries) {
      const isFile = 'fileId' in entry;
      const source = isFile
        ? await fileStore.getStream(entry.fileId)
        : Readable.from(entry.text);
      addAbortSignal(signal, source.on('error', failArchive));
      // PDFs and images are already compressed.
      archive.append(source, {
        name: entry.path,
        date: clock.now(),
        store: isFile,
      });
      await once(archive, 'entry', {signal});
    }
    await archive.finalize();
  }

  appendEntries().catch(failArchive);
  return archive;
}
