import {createHash, randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, readdir, rm} from 'node:fs/promises';
import {request} from 'node:http';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {crc32} from 'node:zlib';
import {createFamily} from '@kushalam/dev-server/actions/family';
import {createProvider, signUp} from '@kushalam/dev-server/actions/people';
import {uploadFile} from '@kushalam/dev-server/actions/reports';
import {fileRoutes, MAX_FILE_SIZE_BYTES} from '@kushalam/domain/contract/files';
import {DAY_MINUTES} from '@kushalam/domain/time';
import {expect, onTestFinished, test, vi} from 'vitest';
import {setUpServer} from '../support/setUpServer';
import {
  addDocument,
  createBlankPdf,
  downloadFile,
  getDownloadStatus,
  JPEG_HEADER,
  PNG,
} from './fixtures';

const server = await setUpServer();
const asha = await signUp(server);
const pdf = await createBlankPdf();

function padPdf(sizeBytes: number) {
  return Buffer.concat([pdf], sizeBytes);
}

async function countStoredFiles() {
  const {objects} = await server.context.fileStore.listAll();
  return [...objects].length;
}

test.each([
  ['application/pdf', pdf],
  ['image/png', PNG],
  ['image/jpeg', JPEG_HEADER],
])(
  'a person downloads the bytes of the %s that they uploaded',
  async (mimeType, content) => {
    const file = await uploadFile(asha, content);
    const response = await downloadFile(asha, file.fileUrl);

    expect(file).toMatchObject({mimeType, sizeBytes: content.length});
    expect(response.headers.get('Content-Type')).toBe(mimeType);
    expect(Buffer.from(await response.arrayBuffer())).toEqual(content);
  },
);

test('a person uploads a screenshot whose metadata is longer than its picture', async () => {
  const headerLength = 33;
  const typeAndData = Buffer.from(`tEXtComment\0${'a'.repeat(20_000)}`);
  const chunk = Buffer.concat([Buffer.alloc(4), typeAndData, Buffer.alloc(4)]);
  chunk.writeUInt32BE(typeAndData.length - 4);
  chunk.writeUInt32BE(crc32(typeAndData), chunk.length - 4);
  const screenshot = Buffer.concat([
    PNG.subarray(0, headerLength),
    chunk,
    PNG.subarray(headerLength),
  ]);

  expect(await uploadFile(asha, screenshot)).toMatchObject({
    mimeType: 'image/png',
  });
});

test.each([
  ['scan.pdf', 'scan.png'],
  ['రక్త పరీక్ష.PNG', 'రక్త పరీక్ష.png'],
  ['Report 12.05.2026', 'Report 12.05.2026.png'],
  ['sugar: "fasting"?.png', 'sugar fasting.png'],
  ['.png', 'file.png'],
])('a PNG uploaded as %s is named %s', async (originalName, expectedName) => {
  expect((await uploadFile(asha, PNG, originalName)).name).toBe(expectedName);
});

test.each([
  ['a web page', '<html><body>Session expired</body></html>'],
  [
    'a HEIC photo',
    Buffer.from('000000186674797068656963000000006d69663168656963', 'hex'),
  ],
  ['an empty file', ''],
  ['the first bytes of a PNG', PNG.subarray(0, 10)],
])(
  'a person who uploads %s named report.pdf gets 415, and nothing is stored',
  async (_name, content) => {
    const countBefore = await countStoredFiles();

    await expect(uploadFile(asha, content, 'report.pdf')).rejects.toMatchObject(
      {status: 415, code: 'file_type_unsupported'},
    );
    expect(await countStoredFiles()).toBe(countBefore);
  },
);

test('a person can upload exactly 20 MB', async () => {
  expect((await uploadFile(asha, padPdf(MAX_FILE_SIZE_BYTES))).sizeBytes).toBe(
    MAX_FILE_SIZE_BYTES,
  );
});

test('a person who uploads one byte more gets 413, and nothing is stored', async () => {
  const countBefore = await countStoredFiles();

  await expect(
    uploadFile(asha, padPdf(MAX_FILE_SIZE_BYTES + 1)),
  ).rejects.toMatchObject({status: 413, code: 'file_too_large'});
  expect(await countStoredFiles()).toBe(countBefore);
});

function createForm(...fieldNames: string[]) {
  const body = new FormData();
  fieldNames.forEach(name => body.append(name, new Blob([pdf]), 'report.pdf'));
  return {body};
}

test.each([
  ['JSON', {body: {file: 'report.pdf'}}],
  ['an empty form', createForm()],
  ['another field name', createForm('document')],
  ['two files', createForm('file', 'file')],
  [
    'a form without a boundary',
    {body: 'text', headers: {'Content-Type': 'multipart/form-data'}},
  ],
  [
    'a form that is cut short',
    {
      body: 'text',
      headers: {'Content-Type': 'multipart/form-data; boundary=b'},
    },
  ],
])(
  'a person who sends %s is told that the file did not arrive',
  async (_name, parts) => {
    const response = await asha.send(fileRoutes.uploadFile, parts);

    expect(await response.json()).toMatchObject({
      status: 400,
      code: 'file_missing',
    });
  },
);

test('a visitor without a token can neither upload nor download', async () => {
  const {fileUrl} = await uploadFile(asha, pdf);

  await expect(uploadFile(server.api, pdf)).rejects.toMatchObject({
    status: 401,
  });
  expect(await getDownloadStatus(server.api, fileUrl)).toBe(401);
});

test("a relative cannot download an upload that is in nobody's Records", async () => {
  const {daughter, father} = await createFamily(server);
  const {fileUrl} = await uploadFile(daughter, pdf);

  expect(await getDownloadStatus(father, fileUrl)).toBe(404);
});

test("a record's file is the patient's and their manager's, and nobody else's", async () => {
  const {daughter, father, fatherMemberId} = await createFamily(server);
  const lab = await createProvider(server);
  const {fileUrl} = await addDocument(daughter, fatherMemberId);

  const statuses = await Promise.all(
    [father, daughter, asha, lab].map(person =>
      getDownloadStatus(person, fileUrl),
    ),
  );

  expect(statuses).toEqual([200, 200, 404, 404]);
});

test('an upload that a person never uses is deleted after a day', async () => {
  const unusedFile = await uploadFile(asha, pdf);
  const record = await addDocument(asha, asha.memberId);

  await server.advanceClock(DAY_MINUTES);

  expect(await getDownloadStatus(asha, unusedFile.fileUrl)).toBe(404);
  expect(await server.context.fileStore.exists(unusedFile.id)).toBe(false);
  expect(await getDownloadStatus(asha, record.fileUrl)).toBe(200);
});

test.each([
  ['small', 'put', pdf],
  ['large', 'putStream', padPdf(2_000_000)],
] as const)(
  'a person whose %s upload cannot be stored gets an error and can send it again',
  async (_size, method, content) => {
    vi.spyOn(server.context.fileStore, method).mockRejectedValueOnce(
      new Error('No space left on device'),
    );

    await expect(uploadFile(asha, content)).rejects.toMatchObject({
      status: 500,
    });
    expect(await uploadFile(asha, content)).toMatchObject({
      sizeBytes: content.length,
    });
  },
);

test.each([200_000, 2_000_000])(
  'an upload of %i bytes is stored whole, with its hash',
  async sizeBytes => {
    const content = Buffer.concat([pdf, randomBytes(sizeBytes)], sizeBytes);
    const {id} = await uploadFile(asha, content);

    expect(content.equals(await server.context.fileStore.getBytes(id))).toBe(
      true,
    );
    expect(
      await server.database.queryOne('SELECT sha256 FROM files WHERE id = $1', [
        id,
      ]),
    ).toEqual({sha256: createHash('sha256').update(content).digest('hex')});
  },
);

test('a person whose connection drops during an upload leaves no partial file', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'kushalam-test-'));
  vi.stubEnv('TMPDIR', directory);
  onTestFinished(async () => {
    vi.unstubAllEnvs();
    await rm(directory, {recursive: true});
  });
  const listTemporaryPaths = () =>
    readdir(directory, {recursive: true}).catch(() => null);
  const upload = request(server.url + fileRoutes.uploadFile.path, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${await asha.getToken()}`,
      'Content-Type': 'multipart/form-data; boundary=part',
    },
  });
  const aborted = once(upload, 'error');
  upload.write(
    '--part\r\nContent-Disposition: form-data; name="file"; filename="report.pdf"\r\n\r\n',
  );
  upload.write(pdf);
  // The upload's directory and its partial file.
  await expect.poll(listTemporaryPaths, {timeout: 10_000}).toHaveLength(2);

  upload.destroy();
  await aborted;

  await expect.poll(listTemporaryPaths, {timeout: 10_000}).toEqual([]);
});
