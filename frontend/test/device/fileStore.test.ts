import {Directory, File, Paths} from 'expo-file-system';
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
jest.useFakeTimers();

/** A response body whose chunks arrive when the test sends them. */
function createBody() {
  let controller;
  const body = new ReadableStream({
    start: streamController => void (controller = streamController),
  });
  return {
    body,
    controller,
    sendText: text => controller.enqueue(new TextEncoder().encode(text)),
  };
}

function listPartialFiles() {
  return new Directory(Paths.cache, 'downloading')
    .list()
    .flatMap(directory => directory.list());
}

function downloadFile(key: string, response = {}) {
  const {body, controller, sendText} = createBody();
  sendText('%P');
  sendText('DF');
  controller.close();
  jest.mocked(fetch).mockResolvedValue({
    status: 200,
    body,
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
  const {body, controller, sendText} = createBody();
  const download = downloadFile('father/report/file', {body});
  sendText('%P');
  await jest.advanceTimersByTimeAsync(1);

  controller.error(new Error('connection lost'));

  await expect(download).rejects.toThrow('connection lost');
  expect(await fileStore.listKeys('')).toEqual([]);
  expect(listPartialFiles()).toEqual([]);
});

test("an archive's first chunk is on disk before its last arrives", async () => {
  const {body, controller, sendText} = createBody();
  const download = downloadFile('temporary/export', {body});

  sendText('PK');
  await jest.advanceTimersByTimeAsync(1);

  expect(listPartialFiles().map(file => file.size)).toEqual([2]);
  controller.close();
  await download;
});

test('an archive that arrives over ten minutes is stored', async () => {
  const {body, controller, sendText} = createBody();
  const download = downloadFile('temporary/export', {body});

  for (let index = 0; index < 20; index++) {
    await jest.advanceTimersByTimeAsync(30_000);
    sendText('x');
  }
  controller.close();

  expect(new File((await download).uri).size).toBe(20);
});

test('a download fails after a minute without data', async () => {
  const {body} = createBody();
  const onError = jest.fn();
  downloadFile('father/report/file', {body}).catch(onError);

  await jest.advanceTimersByTimeAsync(60_001);

  expect(onError).toHaveBeenCalledTimes(1);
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
