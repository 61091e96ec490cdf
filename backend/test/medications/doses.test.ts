import {advanceClockTo} from '@kushalam/dev-server/actions/medications';
import {addDays, DAY_MINUTES, fromIndiaTime} from '@kushalam/domain/time';
import {expect, test} from 'vitest';
import {connectSocket} from '../support/connectSocket';
import {setUpServer} from '../support/setUpServer';
import {createCourse, createFieldError} from './support';

const server = await setUpServer();

test('adherence has no percentage before the first dose', async () => {
  const {getAdherence} = await createCourse(server);

  expect((await getAdherence()).percent).toBeNull();
});

test.each([
  ['09:59', null],
  ['10:00', 'missed'],
])(
  'at %s an 08:00 dose without a log has the state %s',
  async (time, state) => {
    const {listDoses} = await createCourse(server);

    await advanceClockTo(server, time);

    expect(await listDoses()).toMatchObject([{state}]);
  },
);

test('one taken, one skipped, one missed and one dose still due is 33%', async () => {
  const {logDose, getAdherence, toTimestamp, today} = await createCourse(
    server,
    {
      times: ['08:00', '09:00', '10:00', '11:00'],
    },
  );
  await logDose('taken');
  await logDose('skipped', {scheduledAt: toTimestamp('09:00')});

  await advanceClockTo(server, '12:00');

  const {percent, days} = await getAdherence();
  expect(percent).toBe(33);
  expect(days.at(-1)).toEqual({date: today, taken: 1, skipped: 1, missed: 1});
});

test.each([
  [29, 3],
  [30, 0],
])(
  '%i days after the only taken dose, adherence is %i',
  async (dayCount, percent) => {
    const {logDose, getAdherence} = await createCourse(server);
    await logDose('taken');

    await server.advanceClock(dayCount * DAY_MINUTES);

    expect((await getAdherence()).percent).toBe(percent);
  },
);

test("a father's log from 08:05 that arrives at 11:00 replaces missed and keeps who and when", async () => {
  const {logDose, listDoses, toTimestamp} = await createCourse(server);
  await advanceClockTo(server, '11:00');

  await logDose('taken', {loggedAt: toTimestamp('08:05')});

  expect(await listDoses()).toMatchObject([
    {state: 'taken', loggedAt: toTimestamp('08:05'), loggedByName: 'Ramarao'},
  ]);
});

test('two carers who log the same dose at once leave one log', async () => {
  const {logDose, getAdherence, daughter} = await createCourse(server);

  await Promise.all([logDose('taken'), logDose('taken', {person: daughter})]);

  expect((await getAdherence()).days.at(-1).taken).toBe(1);
});

test("an old offline log does not replace a carer's later decision", async () => {
  const {logDose, daughter, toTimestamp} = await createCourse(server);
  await advanceClockTo(server, '09:00');
  await logDose('taken', {person: daughter});

  const dose = await logDose('skipped', {loggedAt: toTimestamp('08:05')});

  expect(dose).toMatchObject({state: 'taken', loggedByName: 'Asha'});
});

test('a log that is sent again after a lost reply does not reverse an undo', async () => {
  const {logDose, daughter} = await createCourse(server);
  const headers = {'Idempotency-Key': crypto.randomUUID()};
  await logDose('taken', {headers});
  await logDose(null, {person: daughter});

  expect(await logDose('taken', {headers})).toMatchObject({state: null});
});

test.each([
  ['07:30', null],
  ['09:00', null],
  ['11:00', 'missed'],
])('a log undone at %s leaves the state %s', async (time, state) => {
  const {logDose} = await createCourse(server);
  await logDose('taken');
  await advanceClockTo(server, time);

  expect(await logDose(null)).toMatchObject({state, loggedByName: null});
});

test('an undo that names a log removes it', async () => {
  const {logDose} = await createCourse(server);
  const logId = crypto.randomUUID();
  await advanceClockTo(server, '11:00');
  await logDose('taken', {logId});

  expect(await logDose(null, {logId})).toMatchObject({state: 'missed'});
});

test("a daughter's late log and its undo leave her father's log", async () => {
  const {logDose, daughter} = await createCourse(server);
  const daughtersLog = {person: daughter, logId: crypto.randomUUID()};
  await logDose('taken');
  await logDose('taken', daughtersLog);

  const dose = await logDose(null, daughtersLog);

  expect(dose).toMatchObject({state: 'taken', loggedByName: 'Ramarao'});
});

test("a daughter's late undo leaves a log that her father has since confirmed", async () => {
  const {logDose, daughter} = await createCourse(server);
  const daughtersLog = {person: daughter, logId: crypto.randomUUID()};
  await logDose('taken', daughtersLog);
  await logDose('taken');

  expect(await logDose(null, daughtersLog)).toMatchObject({state: 'taken'});
});

test('a dose whose log was undone is still missed at its deadline', async () => {
  const {logDose, listDoses} = await createCourse(server);
  await advanceClockTo(server, '08:05');
  await logDose('taken');
  await logDose(null);

  await advanceClockTo(server, '10:00');

  expect(await listDoses()).toMatchObject([{state: 'missed'}]);
});

test("a daughter is told at once of her father's log", async () => {
  const {logDose, daughter} = await createCourse(server);
  const {waitForEvent} = await connectSocket(server, daughter);

  await logDose('taken');

  expect(await waitForEvent('medication.changed')).toEqual({});
});

test.each(['07:30', '08:30'])(
  'a dose taken offline counts although the medicine was stopped at %s',
  async time => {
    const {logDose, editMedication, listDoses} = await createCourse(server);
    await advanceClockTo(server, time);
    await editMedication({dose: '2 tablets'});
    await editMedication({active: false});
    await advanceClockTo(server, '11:00');

    await logDose('taken');

    expect(await listDoses()).toMatchObject([{state: 'taken'}]);
  },
);

test.each(['scheduledAt', 'loggedAt'])(
  'a log whose %s is next week is refused',
  async field => {
    const {logDose, today} = await createCourse(server);
    const nextWeek = fromIndiaTime(addDays(today, 7), '08:00').toISOString();

    await expect(logDose('taken', {[field]: nextWeek})).rejects.toMatchObject(
      createFieldError(field, 'future_dose_log'),
    );
  },
);

test('a log for a time that has no dose is refused', async () => {
  const {logDose, toTimestamp} = await createCourse(server);

  await expect(
    logDose('taken', {scheduledAt: toTimestamp('08:01')}),
  ).rejects.toMatchObject(createFieldError('scheduledAt', 'unscheduled_dose'));
});
