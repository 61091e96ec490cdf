import type {NoticeTarget} from '@kushalam/domain/contract/notices';
import type {ComponentType} from 'react';
import type {CallClient, CallOptions, VideoViewProps} from './calls';
import type {FilePicker, FileStore, Sharing} from './files';
import type {Reminders} from './reminders';
import type {DateTimePickerProps, PdfViewProps} from './views';

export type Unsubscribe = () => void;

/** Encrypted storage for tokens. A key holds only letters, digits, `.`, `-` and `_`. */
export interface SecureStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** Unencrypted storage. Android cannot read back a value larger than about 2 MB. */
export interface KeyValueStore extends SecureStore {
  getAllKeys: () => Promise<readonly string[]>;
}

export interface Network {
  isOnline: () => boolean;
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface Clock {
  now: () => Date;
  /** Returns the IANA name, such as `Asia/Kolkata`, or `UTC` if the system reports none. */
  getTimeZone: () => string;
  /** Returns minutes east of UTC: 330 in India. */
  getUtcOffsetMinutes: () => number;
  /** Calls `listener` when the time or the time zone may have jumped. It does not tick. */
  subscribe: (listener: () => void) => Unsubscribe;
}

/** Each function resolves with whether the other app opened, and never rejects. */
export interface Launcher {
  /** Puts `phoneNumber` in the dialler. The user places the call. */
  openDialler: (phoneNumber: string) => Promise<boolean>;
  openSmsComposer: (phoneNumber: string, text: string) => Promise<boolean>;
  openUrl: (url: string) => Promise<boolean>;
  /** Opens this app's page in the system settings, where a refused permission is granted. */
  openSettings: () => Promise<boolean>;
}

export type LocationResult =
  | {
      status: 'found';
      latitude: number;
      longitude: number;
      accuracyMeters: number | null;
    }
  | {status: 'denied' | 'unavailable'};

export interface Locator {
  /** Asks for permission if necessary. Never rejects. */
  getCurrentLocation: () => Promise<LocationResult>;
}

export type HapticFeedback = 'selection' | 'success' | 'warning' | 'error';

export interface Haptics {
  playFeedback: (feedback: HapticFeedback) => void;
}

export interface Notifications {
  /** Calls `listener` for each tap on a system notification, including one that launched the app. */
  subscribeToTaps: (listener: (target: NoticeTarget) => void) => Unsubscribe;
}

/** Everything that the app needs from the platform. The entry point passes it to `App`. */
export interface Device {
  secureStore: SecureStore;
  keyValueStore: KeyValueStore;
  network: Network;
  clock: Clock;
  filePicker: FilePicker;
  files: FileStore;
  sharing: Sharing;
  launcher: Launcher;
  locator: Locator;
  haptics: Haptics;
  notifications: Notifications;
  reminders: Reminders;
  createCallClient: (options: CallOptions) => CallClient;
  createUuid: () => string;
  /** Returns the system's preferred languages, most preferred first, such as `['te-IN', 'en-IN']`. */
  getLanguageTags: () => readonly string[];
  /** A hook that returns the system's text size as a factor: 2 at 200%. */
  useFontScale: () => number;
  PdfView: ComponentType<PdfViewProps>;
  VideoView: ComponentType<VideoViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
