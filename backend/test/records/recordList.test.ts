import {createFamily} from '@kushalam/dev-server/actions/family';
import {signUp} from '@kushalam/dev-server/actions/people';
import {publishReport} from '@kushalam/dev-server/actions/reports';
import {recordRoutes} from '@kushalam/domain/contract/records';
import {describe, expect, test} from 'vitest';
import {createCollectedVisit} from '../results/fixtures';
import {connectSocket} from '../support/connectSocket';
import {setUpServer} from '../support/setUpServer';
import {
  addDocument,
  addResults,
  createRow,
  listRecords,
  updateRecord,
} from './fixtures';

const server = await setUpServer();

async function listTitles(person, query = {}) {
  return (await listRecords(person, query)).map(record => record.title);
}

describe('a daughter with records of her own and of her father', async () => {
  const {daughter, father, fatherMemberId} = await createFamily(server);
  await addDocument(daughter, fatherMemberId, {
    title: 'Eye drops',
    type: 'prescription',
    date: '2026-05-01',
  });
  await addDocument(daughter, daughter.memberId, {
    title: 'Dental bill',
    type: 'bill',
    date: '2026-07-01',
  });
  await addDocument(father, father.memberId, {
    title: 'Cataract bill',
    type: 'bill',
    date: '2026-09-01',
  });

  test("sees the whole family's, newest first, under her own member ids", async () => {
    expect(await listRecords(daughter)).toMatchObject([
      {title: 'Cataract bill', memberId: fatherMemberId},
      {title: 'Dental bill', memberId: daughter.memberId},
      {title: 'Eye drops', memberId: fatherMemberId},
    ]);
  });

  test('filters by member', async () => {
    expect(await listTitles(daughter, {memberId: fatherMemberId})).toEqual([
      'Cataract bill',
      'Eye drops',
    ]);
  });

  test('filters by type', async () => {
    expect(await listTitles(daughter, {type: 'bill'})).toEqual([
      'Cataract bill',
      'Dental bill',
    ]);
  });

  test('keeps her own from her father', async () => {
    expect(await listTitles(father)).toEqual(['Cataract bill', 'Eye drops']);
  });

  test('has member ids that are a 404 for a stranger', async () => {
    await expect(
      listRecords(await signUp(server), {memberId: fatherMemberId}),
    ).rejects.toMatchObject({status: 404});
  });
});

test('a person who pins an old record finds it on top until they unpin it', async () => {
  const asha = await signUp(server);
  const {id} = await addDocument(asha, asha.memberId, {
    title: 'Old',
    date: '2019-01-01',
  });
  await addDocument(asha, asha.memberId, {title: 'New'});

  await updateRecord(asha, id, {pinned: true});
  expect(await listTitles(asha)).toEqual(['Old', 'New']);

  await updateRecord(asha, id, {pinned: false});
  expect(await listTitles(asha)).toEqual(['New', 'Old']);
});

test("a father's open app hears when his daughter pins his record", async () => {
  const {daughter, father} = await createFamily(server);
  const {id} = await addDocument(father, father.memberId);
  const {waitForEvent} = await connectSocket(server, father);

  await updateRecord(daughter, id, {pinned: true});

  expect(await waitForEvent('record.changed')).toEqual({recordId: id});
});

test('a person who pages through records of one date sees each once, in order', async () => {
  const {daughter, fatherMemberId} = await createFamily(server);
  for (let index = 0; index < 7; index++) {
    const {id} = await addDocument(
      daughter,
      index % 2 ? fatherMemberId : daughter.memberId,
      {title: `Page ${index}`},
    );
    await updateRecord(daughter, id, {pinned: index < 3});
  }

  const titles = [];
  let cursor;
  do {
    const page = await daughter.call(recordRoutes.listRecords, {
      query: {limit: 2, cursor},
    });
    titles.push(...page.items.map(record => record.title));
    cursor = page.nextCursor;
  } while (cursor);

  expect(titles).toEqual([2, 1, 0, 6, 5, 4, 3].map(index => `Page ${index}`));
});

test('a person who sends a broken cursor gets a field error', async () => {
  await expect(
    listRecords(await signUp(server), {cursor: 'abcd'}),
  ).rejects.toMatchObject({
    problem: {status: 400, errors: [{field: 'cursor'}]},
  });
});

describe('a daughter who searches', async () => {
  const {daughter, fatherMemberId, lab, bookingId} =
    await createCollectedVisit(server);
  await publishReport(lab, bookingId);
  await addResults(daughter, fatherMemberId, '2026-02-01', [
    createRow('Homocysteine', '12', 'µmol/L'),
  ]);
  await addDocument(daughter, fatherMemberId, {
    type: 'lab_report',
    title: 'కంటి స్కాన్',
  });

  test.each([
    ['  DIAB  pan', ['Diabetes panel']],
    ['डायबिटीज़', ['Diabetes panel']],
    ['డయాబెటిస్', ['Diabetes panel']],
    ['sunrise', ['Diabetes panel']],
    ['hba1c', ['Diabetes panel']],
    ['glycated', ['Diabetes panel']],
    ['सोडियम', ['Diabetes panel']],
    ['సోడియం', ['Diabetes panel']],
    ['homocys', ['Old report']],
    ['కంటి', ['కంటి స్కాన్']],
    ['thyroid', []],
    ["d%s' OR 1=1", []],
  ])('for "%s" finds %j', async (search, expectedTitles) => {
    expect(await listTitles(daughter, {search, type: 'lab_report'})).toEqual(
      expectedTitles,
    );
  });
});
