import AsyncStorage from '@react-native-async-storage/async-storage';
import {randomUUID} from 'expo-crypto';
import {getLocales} from 'expo-localization';
import {useWindowDimensions} from 'react-native';
import type {Device} from '../Device';
import {createCallClient} from '../webrtc/createCallClient';
import {clock} from './clock';
import DateTimePicker from './DateTimePicker';
import {filePicker, removePickerCopies} from './filePicker';
import {fileStore} from './fileStore';
import {haptics} from './haptics';
import {launcher} from './launcher';
import {locator} from './locator';
import {createNetwork} from './network';
import {createNotifications} from './notifications';
import PdfView from './PdfView';
import {createReminders} from './reminders';
import {secureStore} from './secureStore';
import {sharing} from './sharing';
import {removeTemporaryFiles} from './temporaryFiles';
import VideoView from './VideoView';
import {webRtc} from './webRtc';

function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

export function createPhoneDevice(): Device {
  // Reports that an earlier run picked or partly downloaded must not outlast their records.
  removeTemporaryFiles('picked');
  removeTemporaryFiles('downloading');
  removePickerCopies();
  return {
    secureStore,
    keyValueStore: AsyncStorage,
    network: createNetwork(),
    clock,
    filePicker,
    files: fileStore,
    sharing,
    launcher,
    locator,
    haptics,
    notifications: createNotifications(),
    reminders: createReminders(),
    createCallClient: options => createCallClient(webRtc, options),
    createUuid: randomUUID,
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    useFontScale,
    PdfView,
    VideoView,
    DateTimePicker,
  };
}
