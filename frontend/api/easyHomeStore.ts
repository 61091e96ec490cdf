import {createStore, type StoreApi} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import type {KeyValueStore} from '../device/Device';

/** Whether each account that has chosen uses the easy Home on this phone, by user id. */
export type EasyHomeChoices = Record<string, boolean>;
export type EasyHomeStore = StoreApi<EasyHomeChoices>;

export async function createEasyHomeStore(
  keyValueStore: KeyValueStore,
): Promise<EasyHomeStore> {
  const store = createStore(
    persist<EasyHomeChoices>(() => ({}), {
      name: 'home.easy',
      storage: createJSONStorage(() => keyValueStore),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
