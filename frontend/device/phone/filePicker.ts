import {getDocumentAsync} from 'expo-document-picker';
import {File, Paths} from 'expo-file-system';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import {permissions} from 'react-native-webrtc';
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

const PICKER_COPY_PREFIX = 'rn_image_picker_lib_temp_';

/** On Android, the image picker leaves a full-size copy of each chosen photo in the cache. */
export function removePickerCopies(): void {
  Paths.cache
    .list()
    .filter(file => file.name.startsWith(PICKER_COPY_PREFIX))
    .forEach(file => file.delete());
}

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
}: ImagePickerResponse): Promise<PickResult> {
  const photo = assets?.[0];
  if (!photo?.uri) {
    return {status: didCancel ? 'cancelled' : 'unavailable'};
  }
  // Android re-encodes HEIF and WebP as JPEG, but reports the original type and extension.
  const result =
    photo.type === 'image/png'
      ? await importFile(photo.uri, 'photo.png', 'image/png')
      : await importFile(photo.uri, 'photo.jpg', 'image/jpeg');
  removePickerCopies();
  return result;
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
  // The image picker never checks the permission: without it, Android fails and iOS shows a black viewfinder.
  const isGranted: unknown = await permissions.request({name: 'camera'});
  if (!isGranted) {
    return {status: 'denied'};
  }
  return importPhoto(
    await launchCamera({...PHOTO_OPTIONS, presentationStyle: 'fullScreen'}),
  );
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
