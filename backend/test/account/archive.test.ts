import {Readable} from 'node:stream';
import {createCollectedBooking} from '@kushalam/dev-server/actions/bookings';
import {
  addChild,
  createFamily,
  revokeConsent,
} from '@kushalam/dev-server/actions/family';
import {createProvider, signUp} from '@kushalam/dev-server/actions/people';
import {
  publishReport,
  withdrawReport,
} from '@kushalam/dev-server/actions/reports';
import {accountRoutes} from '@kushalam/domain/contract/account';
import {expect, test, vi} from 'vitest';
import {addDocument, PNG, POTASSIUM} from '../records/fixtures';
import {setUpServer} from '../support/setUpServer';
import {downloadArchive} from './fixtures';

const server = await setUpServer({environment: {LOG_LEVEL: 'silent'}});

/** Starts the download of an archive whose only file is read from `source`. */
async function startDownload(source: Readable) {
  const holder = await signUp(server);
  await addDocument(holder, holder.memberId);
  vi.spyOn(server.context.fileStore, 'getStream').mockResolvedValueOnce(source);
  return holder.send(accountRoutes.downloadArchive);
}

test("a child's archive holds her file unchanged, under a safe name in her script", async () => {
  const parent = await signUp(server);
  const child = await addChild(parent, {name: 'మీరా'});
  await addDocument(parent, child.id, {
    title: '../టీకా/card',
    date: '2026-12-01',
  });
  const files = [...(await downloadArchive(parent, child.id))].filter(
    ([path]) => !path.endsWith('.json'),
  );
  expect(files).toEqual([
    [expect.stringMatching(/^మీరా \w{8}\/2026-12-01 టీకా card \w{8}\.png$/), PNG],
  ]);
});

test("a revoked daughter's archive has nothing of her father", async () => {
  const {daughter, father, fatherMemberId} = await createFamily(server);
  await addDocument(daughter, fatherMemberId);
  await revokeConsent(father, fatherMemberId);
  expect([...(await downloadArchive(daughter)).keys()].join()).not.toContain(
    'Ramarao',
  );
  await expect(
    daughter.call(accountRoutes.downloadArchive, {
      query: {memberId: fatherMemberId},
    }),
  ).rejects.toMatchObject({code: 'consent_required'});
});

test('a withdrawn report is left out, with its file and values', async () => {
  const lab = await createProvider(server);
  const holder = await signUp(server);
  const {id} = await createCollectedBooking(holder, lab, {
    memberId: holder.memberId,
  });
  const {recordId, fileUrl} = await publishReport(lab, id, {
    valuesByLoinc: {[POTASSIUM]: '6.93'},
  });
  await withdrawReport(lab, id, recordId);
  const archiveText = [...(await downloadArchive(holder))].join();
  expect(archiveText).not.toContain('6.93');
  expect(archiveText).not.toContain(fileUrl.slice(-36, -28));
});

test('a file that cannot be read fails the download', async () => {
  const brokenSource = new Readable({
    read() {
      this.destroy(new Error('EIO'));
    },
  });
  await expect(
    startDownload(brokenSource).then(response => response.arrayBuffer()),
  ).rejects.toThrow();
});

test('an abandoned download closes its file', async () => {
  const endlessSource = new Readable({
    read() {
      setImmediate(() => this.push(Buffer.alloc(65_536)));
    },
  });
  const response = await startDownload(endlessSource);
  await vi.waitUntil(() => endlessSource.readableDidRead, {timeout: 10_000});
  await response.body?.cancel();
  await expect
    .poll(() => endlessSource.destroyed, {timeout: 10_000})
    .toBe(true);
});
