import * as ExpoSecureStore from 'expo-secure-store';
import type {SecureStore} from '../Device';

// Tokens are not restored from a backup onto another phone.
const OPTIONS: ExpoSecureStore.SecureStoreOptions = {
  keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secureStore: SecureStore = {
  getItem: key => ExpoSecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => ExpoSecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: key => ExpoSecureStore.deleteItemAsync(key, OPTIONS),
};
