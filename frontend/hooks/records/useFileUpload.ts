import {
  fileRoutes,
  MAX_FILE_SIZE_BYTES,
  storedFileSchema,
  type StoredFile,
} from '@kushalam/domain/contract/files';
import type {ProblemCode} from '@kushalam/domain/contract/problem';
import {useEffect, useRef, useState} from 'react';
import {useDevice} from '../../device/DeviceContext';
import type {FilePicker, PickedFile} from '../../device/files';
import {ApiError, hasErrorCode} from '../../utils/apiError';
import {useServices} from '../useServices';

export type FileSource = keyof FilePicker;

export type UploadState =
  | {status: 'idle' | 'denied' | 'unavailable'}
  | {status: 'uploading' | 'reading'; fileName: string; fraction: number}
  | {status: 'failed'; fileName: string; error: unknown; retry?: () => void};

export interface FileUpload {
  state: UploadState;
  isBusy: boolean;
  pickFile: (source: FileSource) => void;
  cancelUpload: () => void;
}

/** Longer than the server's own limit, so that its answer says why nothing was read. */
const READ_TIMEOUT_MS = 60_000;

/** Sending the same file again would get the same answer. */
const FILE_REFUSAL_CODES: ProblemCode[] = [
  'file_too_large',
  'file_type_unsupported',
  'file_unavailable',
];

/** Picks a file, uploads it, has the server read it with `readFile`, and passes the result to `onRead`. */
export function useFileUpload<Draft>(
  readFile: (
    file: StoredFile,
    options: {signal: AbortSignal; timeoutMs: number},
  ) => Promise<Draft>,
  onRead: (draft: Draft) => void,
): FileUpload {
  const {client} = useServices();
  const {filePicker, files} = useDevice();
  const [state, setState] = useState<UploadState>({status: 'idle'});
  const controller = useRef<AbortController>(null);
  // The user may go on typing during an upload, so its result goes to the newest callback.
  const latestOnRead = useRef(onRead);
  useEffect(() => {
    latestOnRead.current = onRead;
  });
  useEffect(() => () => controller.current?.abort(), []);

  async function uploadFile(
    file: PickedFile,
    signal: AbortSignal,
  ): Promise<StoredFile> {
    if ((file.sizeBytes ?? 0) > MAX_FILE_SIZE_BYTES) {
      throw new ApiError({status: 413, code: 'file_too_large', title: ''});
    }
    const onProgress = (fraction: number): void => {
      if (!signal.aborted) {
        setState({status: 'uploading', fileName: file.name, fraction});
      }
    };
    onProgress(0);
    const {body} = await client.transfer(
      fileRoutes.uploadFile.path,
      target => files.uploadFile({...target, file, onProgress, signal}),
      signal,
    );
    return storedFileSchema.parse(JSON.parse(body));
  }

  /** With `uploadedFile`, only the reading is repeated. */
  async function processFile(
    file: PickedFile,
    uploadedFile?: StoredFile,
  ): Promise<void> {
    controller.current = new AbortController();
    const {signal} = controller.current;
    let storedFile = uploadedFile;
    try {
      storedFile ??= await uploadFile(file, signal);
      setState({status: 'reading', fileName: file.name, fraction: 1});
      const draft = await readFile(storedFile, {
        signal,
        timeoutMs: READ_TIMEOUT_MS,
      });
      latestOnRead.current(draft);
      setState({status: 'idle'});
    } catch (error) {
      const retry = FILE_REFUSAL_CODES.some(code => hasErrorCode(error, code))
        ? undefined
        : (): void => void processFile(file, storedFile);
      setState(
        signal.aborted
          ? {status: 'idle'}
          : {status: 'failed', fileName: file.name, error, retry},
      );
    }
  }

  async function pickFile(source: FileSource): Promise<void> {
    const result = await filePicker[source]();
    if (result.status === 'picked') {
      await processFile(result.file);
    } else if (result.status !== 'cancelled') {
      setState({status: result.status});
    }
  }

  return {
    state,
    isBusy: state.status === 'uploading' || state.status === 'reading',
    pickFile: source => void pickFile(source),
    cancelUpload: () => controller.current?.abort(),
  };
}
