import {createReadStream} from 'node:fs';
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
import {fileTypeFromFile} from 'file-type';
import multer, {MulterError} from 'multer';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';
import {ProblemError} from '../../platform/problemError';
import {storeFile} from './storeFile';

type UploadRequest = RouteRequest<typeof fileRoutes.uploadFile>;

const MAX_BASE_NAME_LENGTH = 60;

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

/** Streams the form's file into `directory`. */
function receiveFile(
  {request, response}: UploadRequest['http'],
  directory: string,
): Promise<Express.Multer.File> {
  // multer never calls back for a request that was aborted before it started.
  if (request.destroyed) {
    throw new ProblemError('file_missing');
  }
  const parseMultipart = multer({
    dest: directory,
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

export async function uploadFile(
  context: Context,
  {user, http}: UploadRequest,
): Promise<StoredFile> {
  // mkdtemp's mode 0700 hides the file from the machine's other accounts.
  const directory = await mkdtemp(join(tmpdir(), 'kushalam-upload-'));
  try {
    const upload = await receiveFile(http, directory);
    const fileType = await fileTypeFromFile(upload.path);
    const mimeType = mimeTypeSchema.safeParse(fileType?.mime).data;
    if (!fileType || !mimeType) {
      throw new ProblemError('file_type_unsupported');
    }
    return await storeFile(context, {
      name: createFileName(upload.originalname, fileType.ext),
      mimeType,
      sizeBytes: upload.size,
      uploadedBy: user.id,
      content: createReadStream(upload.path),
    });
  } finally {
    await rm(directory, {recursive: true, force: true});
  }
}
