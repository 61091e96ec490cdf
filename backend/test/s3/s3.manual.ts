import {randomBytes} from 'node:crypto';
import {createCollectedBooking} from '@kushalam/dev-server/actions/bookings';
import {createProvider, signUp} from '@kushalam/dev-server/actions/people';
import {
  getRecord,
  publishReport,
  uploadFile,
} from '@kushalam/dev-server/actions/reports';
import {createApiClient} from '@kushalam/dev-server/apiClient';
import {startCluster} from '@kushalam/dev-server/cluster/startCluster';
import {familyRoutes} from '@kushalam/domain/contract/family';
import {fileRoutes, MAX_FILE_SIZE_BYTES} from '@kushalam/domain/contract/files';
import {DAY_MINUTES} from '@kushalam/domain/time';
import {beforeAll, expect, test} from 'vitest';
import {startSeaweedFs} from './startSeaweedFs';

const PDF = Buffer.from('%PDF-1.7\n');

let seaweedFs;
let cluster;
let asha;

beforeAll(async () => {
  seaweedFs = await startSeaweedFs();
  return seaweedFs.stop;
});

beforeAll(async () => {
  cluster = await startCluster({
    build: 'source',
    processCount: 2,
    environment: seaweedFs.environment,
  });
  asha = await signUp(cluster);
  return cluster.close;
});

test('a 20 MB upload to one server downloads unchanged from another', async () => {
  const pdf = Buffer.concat(
    [PDF, randomBytes(MAX_FILE_SIZE_BYTES)],
    MAX_FILE_SIZE_BYTES,
  );
  const {id} = await uploadFile(asha, pdf, 'రిపోర్ట్.pdf');
  const response = await createApiClient(
    cluster.processes[1].url,
    asha.getToken,
  ).send(fileRoutes.downloadFile, {params: {id}});
  expect(pdf.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
});

test("a lab's report is read from the bucket", async () => {
  const lab = await createProvider(cluster);
  const {id} = await createCollectedBooking(asha, lab, {
    memberId: asha.memberId,
  });
  const {recordId} = await publishReport(lab, id, {
    valuesByLoinc: {'4548-4': '7.4'},
  });
  expect((await getRecord(asha, recordId)).results).toContainEqual(
    expect.objectContaining({value: '7.4'}),
  );
});

test('nobody reads a file from the bucket without credentials', async () => {
  const {S3_ENDPOINT, S3_BUCKET} = seaweedFs.environment;
  const {id} = await uploadFile(asha, PDF);
  expect((await fetch(`${S3_ENDPOINT}/${S3_BUCKET}/${id}`)).status).toBe(403);
});

test('an unused upload leaves the bucket after a day', async () => {
  const {fileStore} = cluster.context;
  const {id} = await uploadFile(asha, PDF);
  expect(await fileStore.exists(id)).toBe(true);
  await cluster.advanceClock(DAY_MINUTES + 1);
  expect(await fileStore.exists(id)).toBe(false);
});

test('while the store is down an upload gets a 503 and other requests are answered', async () => {
  await seaweedFs.stop();
  await expect(uploadFile(asha, PDF)).rejects.toMatchObject({status: 503});
  expect((await asha.send(familyRoutes.listMembers)).status).toBe(200);
});
