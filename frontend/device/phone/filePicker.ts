import {getDocumentAsync} from 'expo-document-picker';
import {File, Paths} from 'expo-file-system';
import {PermissionsAndroid, Platform} from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import {DOCUMENT_MIME_TYPES, type FilePicker, type PickResult} from '../files';
import {createTemporaryPath} from './temporaryFiles';

const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 3000,
  maxHeight: 3000,
  // Below 1, iOS re-encodes the photo. Otherwise HEIF bytes can arrive named `.jpg`.
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

/** Renames the picker's cached copy, because an upload sends the name on disk. */
async function importFile(
  uri: string,
  name: string,
  mimeType?: string,
): Promise<PickResult> {
  const file = createTemporaryPath('picked', name);
  await new File(uri).move(file);
  return {
    status: 'picked',
    file: {
      uri: file.uri,
      name,
      mimeType: mimeType ?? file.type,
      sizeBytes: file.size,
    },
  };
}

async function importPhoto({
  assets,
  didCancel,
  errorCode,
}: ImagePickerResponse): Promise<PickResult> {
  const photo = assets?.[0];
  if (photo?.uri) {
    // `photo.fileName` keeps the original extension after a conversion to JPEG.
    return importFile(photo.uri, `photo${Paths.extname(photo.uri)}`);
  }
  if (didCancel) {
    return {status: 'cancelled'};
  }
  return {status: errorCode === 'permission' ? 'denied' : 'unavailable'};
}

async function pickDocument(): Promise<PickResult> {
  const {assets} = await getDocumentAsync({
    type: DOCUMENT_MIME_TYPES,
    copyToCacheDirectory: true,
  });
  const document = assets?.[0];
  return document
    ? importFile(document.uri, document.name, document.mimeType)
    : {status: 'cancelled'};
}

async function takePhoto(): Promise<PickResult> {
  // An app that declares CAMERA, as calls require, must hold it to open the system camera.
  if (Platform.OS === 'android') {
    const status = await PermissionsAndroid.request(
      'android.permission.CAMERA',
    );
    if (status !== 'granted') {
      return {status: 'denied'};
    }
  }
  return importPhoto(await launchCamera(PHOTO_OPTIONS));
}

function reportUnavailable(): PickResult {
  return {status: 'unavailable'};
}

export const filePicker: FilePicker = {
  pickDocument: () => pickDocument().catch(reportUnavailable),
  pickPhoto: () =>
    launchImageLibrary(PHOTO_OPTIONS)
      .then(importPhoto)
      .catch(reportUnavailable),
  takePhoto: () => takePhoto().catch(reportUnavailable),
};
