import {getDocumentAsync} from 'expo-document-picker';
import {File, Paths} from 'expo-file-system';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {permissions} from 'react-native-webrtc';
import {filePicker} from '../../device/phone/filePicker';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker', () => ({getDocumentAsync: jest.fn()}));
jest.mock('react-native-webrtc', () => ({permissions: {request: jest.fn()}}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

function createCachedFile(name: string) {
  const file = new File(Paths.cache, name);
  file.write('data');
  return file;
}

test('a refused camera permission is reported as denied', async () => {
  permissions.request.mockResolvedValue(false);

  expect(await filePicker.takePhoto()).toEqual({status: 'denied'});
});

test.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'camera_unavailable'}, 'unavailable'],
])('the camera response %j is reported as %s', async (response, status) => {
  permissions.request.mockResolvedValue(true);
  launchCamera.mockResolvedValue(response);

  expect(await filePicker.takePhoto()).toEqual({status});
});

test.each([
  ['heic', 'photo.jpg', 'image/jpeg'],
  ['jpg', 'photo.jpg', 'image/jpeg'],
  ['png', 'photo.png', 'image/png'],
])(
  'a photo reported as image/%s is uploaded as %s',
  async (extension, name, mimeType) => {
    const {uri} = createCachedFile(`rn_image_picker_lib_temp_1.${extension}`);
    launchImageLibrary.mockResolvedValue({
      assets: [{uri, type: `image/${extension}`}],
    });

    const {file} = await filePicker.pickPhoto();

    expect(file).toMatchObject({name, mimeType, sizeBytes: 4});
    expect(await new File(file.uri).text()).toBe('data');
  },
);

test("the picker's second copy of a chosen photo is removed", async () => {
  const {uri} = createCachedFile('rn_image_picker_lib_temp_1.jpg');
  const secondCopy = createCachedFile('rn_image_picker_lib_temp_2.jpg');
  launchImageLibrary.mockResolvedValue({assets: [{uri, type: 'image/jpeg'}]});

  await filePicker.pickPhoto();

  expect(secondCopy.exists).toBe(false);
});

test("a document has its own name on disk, not the picker's", async () => {
  const {uri} = createCachedFile('5f1c.pdf');
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{uri, name: 'Sugar.pdf', mimeType: 'application/pdf'}],
  });

  const {file} = await filePicker.pickDocument();

  expect(new File(file.uri).name).toBe('Sugar.pdf');
});

test('a closed document picker is reported as cancelled', async () => {
  getDocumentAsync.mockResolvedValue({canceled: true, assets: null});

  expect(await filePicker.pickDocument()).toEqual({status: 'cancelled'});
});

test('a document that cannot be read is reported as unavailable', async () => {
  getDocumentAsync.mockRejectedValue(new Error('read failed'));

  expect(await filePicker.pickDocument()).toEqual({status: 'unavailable'});
});
