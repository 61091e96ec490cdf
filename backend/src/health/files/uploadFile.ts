import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {
  MAX_FILE_SIZE_BYTES,
  mimeTypeSchema,
  type fileRoutes,
  type StoredFile,
} from '@kushalam/domain/contract/files';
import {normalizeText} from '@kushalam/domain/text';
import {fileTypeFromBuffer, fileTypeFromFile} from 'file-type';
import multer, {MulterError, type StorageEngine} from 'multer';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';
import {ProblemError} from '../../platform/problemError';
import {storeFile} from './storeFile';

type UploadRequest = RouteRequest<typeof fileRoutes.uploadFile>;

const MAX_BASE_NAME_LENGTH = 60;
/** A larger request, or one of unknown length, goes through a temporary file. */
const MAX_BUFFERED_REQUEST_BYTES = 512 * 1024;

const FORM_LIMITS = {
  fileSize: MAX_FILE_SIZE_BYTES,
  files: 1,
  fields: 10,
  fieldSize: 1024,
};

function toUploadError(error: unknown): Error {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new ProblemError('file_too_large');
  }
  // A failed system call, such as a full disk, is the server's fault. Anything else is a malformed form.
  return error instanceof Error && 'syscall' in error
    ? error
    : new ProblemError('file_missing');
}

function receiveFile(
  {request, response}: UploadRequest['http'],
  storage: StorageEngine,
): Promise<Express.Multer.File> {
  // multer never calls back for a request that was aborted before it started.
  if (request.destroyed) {
    throw new ProblemError('file_missing');
  }
  const parseMultipart = multer({
    storage,
    defParamCharset: 'utf8',
    limits: FORM_LIMITS,
  }).single('file');
  return new Promise((resolve, reject) => {
    parseMultipart(request, response, (error?: unknown) => {
      if (error || !request.file) {
        reject(toUploadError(error));
      } else {
        resolve(request.file);
      }
    });
  });
}

/** Returns a name that is safe on any file system, with the extension of the detected type. */
function createFileName(originalName: string, extension: string): string {
  const baseName = originalName
    .replace(/\.[a-z]{3,4}$/i, '')
    .replace(/[\\/:*?"<>|]|^\.+/g, ' ')
    .slice(0, MAX_BASE_NAME_LENGTH);
  return `${normalizeText(baseName) || 'file'}.${extension}`;
}

async function storeUpload(
  context: Context,
  userId: string,
  {path, buffer, originalname, size}: Express.Multer.File,
): Promise<StoredFile> {
  const fileType = await (path
    ? fileTypeFromFile(path)
    : fileTypeFromBuffer(buffer));
  const mimeType = mimeTypeSchema.safeParse(fileType?.mime).data;
  if (!fileType || !mimeType) {
    throw new ProblemError('file_type_unsupported');
  }
  return storeFile(context, {
    name: createFileName(originalname, fileType.ext),
    mimeType,
    sizeBytes: size,
    uploadedBy: userId,
    content: path ? {path} : buffer,
  });
}

export async function uploadFile(
  context: Context,
  {user, http}: UploadRequest,
): Promise<StoredFile> {
  const requestBytes = Number(http.request.get('Content-Length') ?? Infinity);
  if (requestBytes <= MAX_BUFFERED_REQUEST_BYTES) {
    const upload = await receiveFile(http, multer.memoryStorage());
    return storeUpload(context, user.id, upload);
  }
  // mkdtemp's mode 0700 hides the file from the machine's other accounts.
  const destination = await mkdtemp(join(tmpdir(), 'kushalam-upload-'));
  try {
    const upload = await receiveFile(http, multer.diskStorage({destination}));
    return await storeUpload(context, user.id, upload);
  } finally {
    await rm(destination, {recursive: true, force: true});
  }
}
