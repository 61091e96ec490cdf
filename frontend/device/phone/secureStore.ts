import * as ExpoSecureStore from 'expo-secure-store';
import type {SecureStore} from '../Device';

// Tokens are not restored from a backup onto another phone.
const OPTIONS: ExpoSecureStore.SecureStoreOptions = {
  keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** A value that Android's keystore cannot decrypt counts as missing, or every launch would fail on it. */
function ignoreDecryptionError(error: Error & {code?: string}): null {
  if (error.code !== 'ERR_DECRYPT') {
    throw error;
  }
  return null;
}

export const secureStore: SecureStore = {
  getItem: key =>
    ExpoSecureStore.getItemAsync(key, OPTIONS).catch(ignoreDecryptionError),
  setItem: (key, value) => ExpoSecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: key => ExpoSecureStore.deleteItemAsync(key, OPTIONS),
};
