import type {File} from 'expo-file-system';
import {fetch} from 'expo/fetch';
import type {DownloadRequest, TransferResponse} from '../files';

/** Limits the wait for the next chunk, not the total: a large archive may take long on a slow network. */
const IDLE_TIMEOUT_MS = 60_000;

async function writeStream(
  body: ReadableStream<Uint8Array>,
  file: File,
  {signal, onChunk}: {signal: AbortSignal; onChunk: () => void},
): Promise<void> {
  file.create();
  const handle = file.open();
  const destination = new WritableStream<Uint8Array>({
    write(chunk): void {
      handle.writeBytes(chunk);
      onChunk();
    },
  });
  try {
    await body.pipeTo(destination, {signal});
  } finally {
    handle.close();
  }
}

/**
 * Streams the body of a 200 response into `file`.
 * `File.downloadFileAsync` would reject any other response without its body.
 */
export async function downloadToFile(
  request: DownloadRequest,
  file: File,
): Promise<TransferResponse> {
  const timeout = new AbortController();
  const signal = request.signal
    ? AbortSignal.any([request.signal, timeout.signal])
    : timeout.signal;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(() => timeout.abort(), IDLE_TIMEOUT_MS);
  }

  restartTimer();
  try {
    const response = await fetch(request.url, {
      headers: request.headers,
      signal,
    });
    const {status} = response;
    if (status !== 200 || !response.body) {
      return {status, body: await response.text()};
    }
    await writeStream(response.body, file, {signal, onChunk: restartTimer});
    return {status, body: ''};
  } finally {
    clearTimeout(timer);
  }
}
