import AsyncStorage from '@react-native-async-storage/async-storage';
import {randomUUID} from 'expo-crypto';
import {getLocales} from 'expo-localization';
import {useWindowDimensions} from 'react-native';
import type {Device} from '../Device';
import {clock} from './clock';
import DateTimePicker from './DateTimePicker';
import {filePicker} from './filePicker';
import {fileStore} from './fileStore';
import {haptics} from './haptics';
import {launcher} from './launcher';
import {locator} from './locator';
import {createNetwork} from './network';
import {createNotifications} from './notifications';
import PdfView from './PdfView';
import {secureStore} from './secureStore';
import {sharing} from './sharing';

function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

export function createPhoneDevice(): Device {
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
    createUuid: randomUUID,
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    useFontScale,
    PdfView,
    DateTimePicker,
  };
}
