import type {KeyValueStore} from '@kushalam/frontend/device/Device';
import {clear, createStore, type UseStore} from 'idb-keyval';

export interface PhoneStorage {
  secureStore: KeyValueStore;
  keyValueStore: KeyValueStore;
  /** The app's private files, as blobs. */
  appFiles: UseStore;
  /** Files that the workbench sent to the phone, which its document picker offers. */
  downloads: UseStore;
  eraseAll: () => Promise<void>;
}

function listStorageKeys(prefix: string): string[] {
  return Object.keys(localStorage).filter(key => key.startsWith(prefix));
}

function createKeyValueStore(prefix: string): KeyValueStore {
  return {
    getItem: key => Promise.resolve(localStorage.getItem(prefix + key)),
    setItem: (key, value) =>
      Promise.resolve(localStorage.setItem(prefix + key, value)),
    removeItem: key => Promise.resolve(localStorage.removeItem(prefix + key)),
    getAllKeys: () =>
      Promise.resolve(
        listStorageKeys(prefix).map(key => key.slice(prefix.length)),
      ),
  };
}

export function createPhoneStorage(phoneId: string): PhoneStorage {
  const appFiles = createStore(`${phoneId}/appFiles`, 'files');
  const downloads = createStore(`${phoneId}/downloads`, 'files');
  return {
    secureStore: createKeyValueStore(`${phoneId}/secure/`),
    keyValueStore: createKeyValueStore(`${phoneId}/data/`),
    appFiles,
    downloads,
    eraseAll: async () => {
      for (const key of listStorageKeys(`${phoneId}/`)) {
        localStorage.removeItem(key);
      }
      await Promise.all([clear(appFiles), clear(downloads)]);
    },
  };
}
