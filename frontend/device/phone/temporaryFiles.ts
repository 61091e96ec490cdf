import {randomUUID} from 'expo-crypto';
import {Directory, File, Paths} from 'expo-file-system';

type Purpose = 'picked' | 'shared' | 'downloading';

/** Keeps a name of three-byte characters under the file systems' limit of 255 bytes. */
const MAX_NAME_LENGTH = 80;

/** Returns a path in a new cache directory, with `name` reduced to a valid file name. */
export function createTemporaryPath(purpose: Purpose, name: string): File {
  const directory = new Directory(Paths.cache, purpose, randomUUID());
  directory.create({intermediates: true});
  const fileName = name.replace(/[^\p{L}\p{M}\p{N}._-]+/gu, '-');
  return new File(directory, fileName.slice(-MAX_NAME_LENGTH));
}

export function removeTemporaryFiles(purpose: Purpose): void {
  const directory = new Directory(Paths.cache, purpose);
  if (directory.exists) {
    directory.delete();
  }
}
