export interface LocalFile {
  /** Readable by `Image`, `PdfView`, `uploadFile` and `shareFile`. Not valid after a restart. */
  uri: string;
  name: string;
  mimeType: string;
}

export interface PickedFile extends LocalFile {
  /** Null if the file's provider does not report a size. */
  sizeBytes: number | null;
}

export type PickResult =
  | {status: 'picked'; file: PickedFile}
  | {status: 'cancelled' | 'denied' | 'unavailable'};

/** No function rejects: a failure is the status `unavailable`. */
export interface FilePicker {
  /** Offers PDF, JPEG and PNG files. */
  pickDocument: () => Promise<PickResult>;
  pickPhoto: () => Promise<PickResult>;
  takePhoto: () => Promise<PickResult>;
}

export const PHOTO_MIME_TYPES = ['image/jpeg', 'image/png'];
export const DOCUMENT_MIME_TYPES = ['application/pdf', ...PHOTO_MIME_TYPES];
export const UPLOAD_FIELD_NAME = 'file';

interface TransferRequest {
  /** Absolute URL. */
  url: string;
  headers: Record<string, string>;
  signal?: AbortSignal;
}

export interface UploadRequest extends TransferRequest {
  file: LocalFile;
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface DownloadRequest extends TransferRequest {
  /** Segments of letters, digits, `.`, `-` and `_`, joined by `/`: `memberId/recordId/fileId`. */
  key: string;
}

export interface TransferResponse {
  status: number;
  /** The response text. Empty for a successful download. */
  body: string;
}

export interface DownloadResponse extends TransferResponse {
  /** The stored file, or null unless `status` is 200. */
  uri: string | null;
}

/** A transfer resolves for every HTTP status. It rejects if the connection fails or `signal` aborts. */
export interface FileStore {
  /** Sends a multipart POST with the file in the field `UPLOAD_FIELD_NAME`. */
  uploadFile: (request: UploadRequest) => Promise<TransferResponse>;
  /** Stores the file under `key` only once it is complete. It is kept across restarts. */
  downloadFile: (request: DownloadRequest) => Promise<DownloadResponse>;
  /** Returns the URI of the file stored under `key`, or null. */
  findFile: (key: string) => Promise<string | null>;
  /** Returns the stored keys for which `hasKeyPrefix(key, prefix)` is true. */
  listKeys: (prefix: string) => Promise<string[]>;
  /** Removes the files that `listKeys(prefix)` returns. */
  removeFiles: (prefix: string) => Promise<void>;
}

/** `prefix` is whole segments. An empty prefix matches every key. */
export function hasKeyPrefix(key: string, prefix: string): boolean {
  const segments = key.split('/');
  return prefix
    .split('/')
    .filter(Boolean)
    .every((segment, index) => segment === segments[index]);
}

/** Each function resolves when the share sheet closes, and rejects if it cannot open. */
export interface Sharing {
  /** The recipient sees `file.name`, which needs its extension. */
  shareFile: (file: LocalFile) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}
