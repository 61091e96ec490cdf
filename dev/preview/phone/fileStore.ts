import {
  hasKeyPrefix,
  UPLOAD_FIELD_NAME,
  type FileStore,
} from '@kushalam/frontend/device/files';
import axios from 'axios';
import {delMany, get, keys, set, type UseStore} from 'idb-keyval';

const httpClient = axios.create({validateStatus: null});

export function createFileStore(store: UseStore): FileStore {
  // A phone returns the same URI for a key every time, so that views do not reload.
  const urisByKey = new Map<string, string>();

  async function findFile(key: string): Promise<string | null> {
    const blob = await get<Blob>(key, store);
    if (!blob) {
      return null;
    }
    const uri = urisByKey.get(key) ?? URL.createObjectURL(blob);
    urisByKey.set(key, uri);
    return uri;
  }

  async function listKeys(prefix: string): Promise<string[]> {
    const allKeys = await keys<string>(store);
    return allKeys.filter(key => hasKeyPrefix(key, prefix));
  }

  return {
    findFile,
    listKeys,
    uploadFile: async ({url, headers, signal, file, onProgress}) => {
      const blob = await (await fetch(file.uri)).blob();
      const form = new FormData();
      form.append(UPLOAD_FIELD_NAME, blob, file.name);
      const {status, data} = await httpClient.post<string>(url, form, {
        headers,
        signal,
        responseType: 'text',
        onUploadProgress: event => onProgress?.(event.progress ?? 0),
      });
      return {status, body: data};
    },
    downloadFile: async ({url, headers, signal, key}) => {
      const {status, data} = await httpClient.get<Blob>(url, {
        headers,
        signal,
        responseType: 'blob',
      });
      if (status !== 200) {
        return {status, body: await data.text(), uri: null};
      }
      await set(key, data, store);
      urisByKey.delete(key);
      return {status, body: '', uri: await findFile(key)};
    },
    removeFiles: async prefix => delMany(await listKeys(prefix), store),
  };
}
