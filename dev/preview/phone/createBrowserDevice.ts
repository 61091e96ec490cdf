import type {Device} from '@kushalam/frontend/device/Device';
import {createCallClient} from '@kushalam/frontend/device/webrtc/createCallClient';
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
import {createReminders} from './reminders';
import {sharing} from './sharing';
import DateTimePicker from './views/DateTimePicker';
import PdfView from './views/PdfView';
import VideoView from './views/VideoView';
import {createWebRtc} from './webRtc';

export function createBrowserDevice(phoneId: string): Device {
  const storage = createPhoneStorage(phoneId);
  const settings = createPhoneSettings(phoneId);
  const clock = createClock(settings);
  return {
    secureStore: storage.secureStore,
    keyValueStore: storage.keyValueStore,
    network: createNetwork(settings),
    clock,
    filePicker: createFilePicker(storage.downloads),
    files: createFileStore(storage.appFiles),
    sharing,
    launcher: createLauncher(settings),
    locator,
    haptics: {playFeedback: () => undefined},
    notifications: createNotifications(phoneId),
    reminders: createReminders(phoneId, clock),
    createCallClient: options =>
      createCallClient(createWebRtc(settings), options),
    createUuid: () => crypto.randomUUID(),
    getLanguageTags: () => navigator.languages,
    useFontScale: () => launchOptions.fontScale,
    PdfView,
    VideoView,
    DateTimePicker,
  };
}
