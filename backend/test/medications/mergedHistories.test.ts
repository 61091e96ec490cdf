import {
  addMedication,
  advanceClockTo,
  listTodaysDoses,
} from '@kushalam/dev-server/actions/medications';
import {medicationRoutes} from '@kushalam/domain/contract/medications';
import {addDays, toIndiaDate, toIndiaWallClock} from '@kushalam/domain/time';
import {expect, test} from 'vitest';
import {listNotices} from '../bookings/scenario';
import {createSeparateHistories} from '../support/createSeparateHistories';
import {setUpServer} from '../support/setUpServer';

const server = await setUpServer();

/** Joins two histories that each hold one course. */
async function mergeCourses(daughtersFields, fathersFields) {
  const {daughter, father, fatherMemberId, mergeHistories} =
    await createSeparateHistories(server);
  await addMedication(daughter, fatherMemberId, daughtersFields);
  await addMedication(father, father.memberId, fathersFields);
  await mergeHistories();

  async function listNextDay() {
    await advanceClockTo(server, '07:00');
    const doses = await listTodaysDoses(father, father.memberId);
    return doses.map(dose =>
      toIndiaWallClock(dose.scheduledAt).format('HH:mm'),
    );
  }

  return {daughter, listNextDay};
}

function getFutureDate(dayCount: number) {
  return addDays(toIndiaDate(server.clock.now()), dayCount);
}

test('a medicine that both histories list is asked for once', async () => {
  const {listNextDay} = await mergeCourses({name: 'metformin 500mg'}, {});
  expect(await listNextDay()).toEqual(['08:00']);
});

test('a dose time that only one history has is kept', async () => {
  const {listNextDay} = await mergeCourses({times: ['08:00', '20:00']}, {});
  expect(await listNextDay()).toEqual(['08:00', '20:00']);
});

test('the longer of two courses goes on after the shorter ends', async () => {
  const {listNextDay} = await mergeCourses({}, {endDate: getFutureDate(1)});
  expect([await listNextDay(), await listNextDay()]).toEqual([
    ['08:00'],
    ['08:00'],
  ]);
});

test('a running course is not stopped for one that starts later', async () => {
  const {listNextDay} = await mergeCourses({}, {startDate: getFutureDate(2)});
  expect([await listNextDay(), await listNextDay()]).toEqual([
    ['08:00'],
    ['08:00'],
  ]);
});

test('two medicines at one time are both kept', async () => {
  const {listNextDay} = await mergeCourses({name: 'Amlodipine 5 mg'}, {});
  expect(await listNextDay()).toEqual(['08:00', '08:00']);
});

test('neither of two different doses of one medicine is chosen', async () => {
  const {listNextDay} = await mergeCourses({dose: '2 tablets'}, {});
  expect(await listNextDay()).toEqual(['08:00', '08:00']);
});

test.each([
  ['1 Tablet', 0],
  ['2 tablets', 1],
])(
  '%s beside 1 tablet sends the family %i notices',
  async (dose, noticeCount) => {
    const {daughter} = await mergeCourses({dose}, {});
    expect(await listNotices(daughter, 'duplicate_medication')).toHaveLength(
      noticeCount,
    );
  },
);

test('a dose that is due during the merge is asked for once', async () => {
  await advanceClockTo(server, '07:00');
  const {daughter, father, fatherMemberId, mergeHistories} =
    await createSeparateHistories(server);
  await addMedication(daughter, fatherMemberId);
  await addMedication(father, father.memberId, {times: ['08:00', '20:00']});
  await advanceClockTo(server, '08:30');

  await mergeHistories();

  expect(await listTodaysDoses(father, father.memberId)).toHaveLength(2);
});

test('a dose that was taken just before the merge is not asked for again', async () => {
  await advanceClockTo(server, '07:00');
  const {daughter, father, fatherMemberId, mergeHistories} =
    await createSeparateHistories(server);
  await addMedication(daughter, fatherMemberId);
  await addMedication(father, father.memberId);
  await advanceClockTo(server, '08:30');
  const [{medicationId, scheduledAt}] = await listTodaysDoses(
    father,
    father.memberId,
  );
  await father.call(medicationRoutes.logDose, {
    body: {medicationId, scheduledAt, state: 'taken'},
  });

  await mergeHistories();

  expect(await listTodaysDoses(father, father.memberId)).toMatchObject([
    {state: 'taken'},
  ]);
});
