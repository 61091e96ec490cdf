import {Directory, File, Paths, UploadType} from 'expo-file-system';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {TEMPORARY_KEY_PREFIX} from '../../utils/fileKeys';
import {
  hasKeyPrefix,
  UPLOAD_FIELD_NAME,
  type DownloadRequest,
  type DownloadResponse,
  type FileStore,
} from '../files';
import {downloadToFile} from './downloadToFile';
import {createTemporaryPath, removeTemporaryFiles} from './temporaryFiles';

/** Replaces `/` in a key, so that all files are in one directory. */
const SEPARATOR = '~';
const DIRECTORY_NAME = 'files';

const directory = new Directory(Paths.document, DIRECTORY_NAME);

function getFile(key: string): File {
  return new File(directory, key.replaceAll('/', SEPARATOR));
}

function listKeys(prefix: string): string[] {
  return (directory.exists ? directory.list() : [])
    .map(file => file.name.replaceAll(SEPARATOR, '/'))
    .filter(key => hasKeyPrefix(key, prefix));
}

function removeFiles(prefix: string): void {
  listKeys(prefix).forEach(key => getFile(key).delete());
  // An export is removed when its share sheet closes, before an Android app may have read the copy.
  if (!prefix.startsWith(`${TEMPORARY_KEY_PREFIX}/`)) {
    removeTemporaryFiles('shared');
  }
  if (prefix === '') {
    removeTemporaryFiles('picked');
    removeTemporaryFiles('downloading');
  }
}

async function storeFile(key: string, temporaryFile: File): Promise<string> {
  directory.create({idempotent: true});
  if (Platform.OS === 'ios') {
    await BlobUtil.ios.excludeFromBackupKey(
      `${BlobUtil.fs.dirs.DocumentDir}/${DIRECTORY_NAME}`,
    );
  }
  const file = getFile(key);
  await temporaryFile.move(file, {overwrite: true});
  return file.uri;
}

async function downloadFile(
  request: DownloadRequest,
): Promise<DownloadResponse> {
  const temporaryFile = createTemporaryPath('downloading', 'file');
  const temporaryDirectory = temporaryFile.parentDirectory;
  try {
    const response = await downloadToFile(request, temporaryFile);
    const uri =
      response.status === 200
        ? await storeFile(request.key, temporaryFile)
        : null;
    return {...response, uri};
  } finally {
    // A sign-out during the download has removed it already.
    if (temporaryDirectory.exists) {
      temporaryDirectory.delete();
    }
  }
}

export const fileStore: FileStore = {
  uploadFile: ({url, headers, signal, file, onProgress}) =>
    new File(file.uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: UPLOAD_FIELD_NAME,
      mimeType: file.mimeType,
      headers,
      signal,
      // A background session on iOS waits for a connection instead of failing.
      sessionType: 'foreground',
      onProgress: ({bytesSent, totalBytes}) =>
        onProgress?.(totalBytes > 0 ? bytesSent / totalBytes : 0),
    }),
  downloadFile,
  findFile: key => {
    const file = getFile(key);
    return Promise.resolve(file.exists ? file.uri : null);
  },
  listKeys: prefix => Promise.resolve(prefix).then(listKeys),
  removeFiles: prefix => Promise.resolve(prefix).then(removeFiles),
};
