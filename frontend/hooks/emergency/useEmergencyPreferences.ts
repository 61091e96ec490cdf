import type {CallerCountry} from '@kushalam/domain/emergency/emergencyNumbers';
import {createStore, useStore, type StoreApi} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import type {KeyValueStore} from '../../device/Device';
import {useDevice} from '../../device/DeviceContext';

interface EmergencyPreferences {
  /** The user's correction of the country, and the time zone in which they made it. */
  countryChoice: {country: CallerCountry; timeZone: string} | null;
  /** The accounts that have answered Home's invitation on this phone. */
  invitedUserIds: string[];
}

type PreferenceStore = StoreApi<EmergencyPreferences>;

// Not part of the app's services, because the banner is drawn before those exist.
const stores = new WeakMap<KeyValueStore, PreferenceStore>();

function getStore(keyValueStore: KeyValueStore): PreferenceStore {
  const store =
    stores.get(keyValueStore) ??
    createStore(
      persist<EmergencyPreferences>(
        () => ({countryChoice: null, invitedUserIds: []}),
        {
          name: 'emergency.preferences',
          storage: createJSONStorage(() => keyValueStore),
        },
      ),
    );
  stores.set(keyValueStore, store);
  return store;
}

export function useEmergencyPreferences(): [
  EmergencyPreferences,
  (changes: Partial<EmergencyPreferences>) => void,
] {
  const store = getStore(useDevice().keyValueStore);
  return [useStore(store), store.setState];
}
