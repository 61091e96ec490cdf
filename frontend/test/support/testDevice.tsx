import type {NoticeTarget} from '@kushalam/domain/contract/notices';
import {addMinutes} from '@kushalam/domain/time';
import {randomUUID} from 'node:crypto';
import {TextInput, View} from 'react-native';
import type {Device} from '../../device/Device';
import {createFakeCallClient} from './fakeCallClient';
import {createTestReminders} from './testReminders';

export const START_TIME = '2027-01-08T04:30:00.000Z';

function createMemoryStore() {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
    removeItem: async (key: string) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

function createSignal<Value = void>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => listeners.forEach(listener => listener(value)),
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

function createFileStore() {
  const keys = new Set<string>();
  const listKeys = async (prefix: string) =>
    [...keys].filter(key => !prefix || `${key}/`.startsWith(`${prefix}/`));
  return {
    keys,
    listKeys,
    uploadFile: jest.fn(),
    async downloadFile({key}: {key: string}) {
      keys.add(key);
      return {status: 200, body: '', uri: `file:///${key}`};
    },
    findFile: async (key: string) => (keys.has(key) ? `file:///${key}` : null),
    async removeFiles(prefix: string) {
      (await listKeys(prefix)).forEach(key => keys.delete(key));
    },
  };
}

/** An in-memory phone in India. Rendering the app again with the same device is a restart. */
export function createTestDevice() {
  let now = new Date(START_TIME);
  let isOnline = true;
  const networkSignal = createSignal<boolean>();
  const clockSignal = createSignal();
  const tapSignal = createSignal<NoticeTarget>();
  const callClient = createFakeCallClient();

  const device = {
    secureStore: createMemoryStore(),
    keyValueStore: createMemoryStore(),
    files: createFileStore(),
    network: {isOnline: () => isOnline, subscribe: networkSignal.subscribe},
    clock: {
      now: () => now,
      getTimeZone: () => 'Asia/Kolkata',
      getUtcOffsetMinutes: () => 330,
      subscribe: clockSignal.subscribe,
    },
    filePicker: {
      pickDocument: jest.fn(),
      pickPhoto: jest.fn(),
      takePhoto: jest.fn(),
    },
    sharing: {
      shareFile: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
    },
    launcher: {
      openDialler: jest.fn(async () => true),
      openSmsComposer: jest.fn(async () => true),
      openUrl: jest.fn(async () => true),
      openSettings: jest.fn(async () => true),
    },
    locator: {getCurrentLocation: jest.fn()},
    haptics: {playFeedback: jest.fn()},
    notifications: {subscribeToTaps: tapSignal.subscribe},
    createCallClient: () => callClient,
    reminders: createTestReminders(),
    createUuid: randomUUID,
    getLanguageTags: () => ['en-IN'],
    useFontScale: () => 1,
    PdfView: ({accessibilityLabel}) => <View aria-label={accessibilityLabel} />,
    VideoView: () => <View testID="video" />,
    DateTimePicker: ({onConfirm}) => (
      <TextInput testID="date-time-picker" onChangeText={onConfirm} />
    ),
  } satisfies Device;

  return {
    ...device,
    callClient,
    tapNotification: tapSignal.emit,
    setOnline(value: boolean) {
      isOnline = value;
      networkSignal.emit(value);
    },
    advanceClock(minutes: number) {
      now = addMinutes(now, minutes);
      clockSignal.emit();
    },
  };
}

export type TestDevice = ReturnType<typeof createTestDevice>;
