import {File} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {fetch} from 'expo/fetch';
import {fileStore} from '../../device/phone/fileStore';
import {sharing} from '../../device/phone/sharing';

// expo-file-system runs on the in-memory native module that it ships for jest-expo.
jest.mock('expo/fetch', () => ({fetch: jest.fn()}));
jest.mock('expo-sharing', () => ({shareAsync: jest.fn()}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('react-native-blob-util', () => ({
  fs: {dirs: {}},
  ios: {excludeFromBackupKey: jest.fn()},
}));

function downloadFile(key: string, response = {}) {
  jest.mocked(fetch).mockResolvedValue({
    status: 200,
    bytes: async () => new TextEncoder().encode('%PDF'),
    ...response,
  });
  return fileStore.downloadFile({
    url: 'http://127.0.0.1/files/1',
    headers: {},
    key,
  });
}

async function shareReport(key: string, name: string) {
  const {uri} = await downloadFile(key);
  await sharing.shareFile({uri, name, mimeType: 'application/pdf'});
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

beforeEach(() => fileStore.removeFiles(''));

test('a downloaded report is found again under its key', async () => {
  await downloadFile('father/report/file');

  const uri = await fileStore.findFile('father/report/file');

  expect(await new File(uri).text()).toBe('%PDF');
});

test('a refused download returns the problem and stores nothing', async () => {
  const response = await downloadFile('father/report/file', {
    status: 404,
    text: async () => 'problem',
  });

  expect(response).toEqual({status: 404, body: 'problem', uri: null});
  expect(await fileStore.listKeys('')).toEqual([]);
});

test('an interrupted download stores nothing', async () => {
  const bytes = () => Promise.reject(new Error('connection lost'));

  await expect(downloadFile('father/report/file', {bytes})).rejects.toThrow(
    'connection lost',
  );
  expect(await fileStore.listKeys('')).toEqual([]);
});

test("removing one member's files keeps those of a member with a longer key", async () => {
  await downloadFile('father/report/file');
  await downloadFile('father-in-law/report/file');

  await fileStore.removeFiles('father');

  expect(await fileStore.listKeys('')).toEqual(['father-in-law/report/file']);
});

test('a title with a slash is shared as one file name', async () => {
  const sharedFile = await shareReport(
    'father/report/file',
    'Sugar 8/1/2027.pdf',
  );

  expect(sharedFile.name).toBe('Sugar-8-1-2027.pdf');
});

test('removing a report also removes its shared copy', async () => {
  const sharedFile = await shareReport('father/report/file', 'Sugar.pdf');
  expect(sharedFile.exists).toBe(true);

  await fileStore.removeFiles('father');

  expect(sharedFile.exists).toBe(false);
});

test("an export's shared copy is still readable after the share sheet closes", async () => {
  const sharedFile = await shareReport('temporary/export', 'Results.pdf');

  await fileStore.removeFiles('temporary/export');

  expect(sharedFile.exists).toBe(true);
});

test.each([
  ['at the next launch', 'temporary'],
  ['when a member without stored files revokes consent', 'father'],
])("an export's shared copy is removed %s", async (_name, prefix) => {
  const sharedFile = await shareReport('temporary/export', 'Results.pdf');
  await fileStore.removeFiles('temporary/export');

  await fileStore.removeFiles(prefix);

  expect(sharedFile.exists).toBe(false);
});
