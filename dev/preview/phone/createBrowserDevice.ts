import type {Device} from '@kushalam/frontend/device/Device';
import {launchOptions} from '../shared/launchOptions';
import {createNotifications} from '../shared/notificationTaps';
import {createPhoneStorage} from '../shared/phoneStorage';
import {createPhoneSettings} from '../shared/settings';
import {createClock} from './clock';
import {createFilePicker} from './filePicker';
import {createFileStore} from './fileStore';
import {createLauncher} from './launcher';
import {locator} from './locator';
import {createNetwork} from './network';
import {sharing} from './sharing';
import DateTimePicker from './views/DateTimePicker';
import PdfView from './views/PdfView';

export function createBrowserDevice(phoneId: string): Device {
  const storage = createPhoneStorage(phoneId);
  const settings = createPhoneSettings(phoneId);
  return {
    secureStore: storage.secureStore,
    keyValueStore: storage.keyValueStore,
    network: createNetwork(settings),
    clock: createClock(settings),
    filePicker: createFilePicker(storage.downloads),
    files: createFileStore(storage.appFiles),
    sharing,
    launcher: createLauncher(settings),
    locator,
    haptics: {playFeedback: () => undefined},
    notifications: createNotifications(phoneId),
    createUuid: () => crypto.randomUUID(),
    getLanguageTags: () => navigator.languages,
    useFontScale: () => launchOptions.fontScale,
    PdfView,
    DateTimePicker,
  };
}
