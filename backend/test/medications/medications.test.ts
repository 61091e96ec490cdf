import {revokeConsent} from '@kushalam/dev-server/actions/family';
import {
  addMedication,
  advanceClockTo,
} from '@kushalam/dev-server/actions/medications';
import {signUp} from '@kushalam/dev-server/actions/people';
import {medicationRoutes} from '@kushalam/domain/contract/medications';
import {countDoses} from '@kushalam/domain/medications/adherence';
import {addDays, DAY_MINUTES} from '@kushalam/domain/time';
import {expect, test} from 'vitest';
import {setUpServer} from '../support/setUpServer';
import {createCourse, createFieldError} from './support';

const server = await setUpServer();
const {listMedications} = medicationRoutes;

test('a father sees the medication that his daughter added for him', async () => {
  const {father} = await createCourse(server);

  expect((await father.call(listMedications)).items).toMatchObject([
    {
      memberId: father.memberId,
      name: 'Metformin 500 mg',
      times: ['08:00'],
      endDate: null,
      active: true,
    },
  ]);
});

test('times typed out of order, unpadded or in Telugu digits are stored as sorted HH:mm', async () => {
  const asha = await signUp(server);

  const {times} = await addMedication(asha, asha.memberId, {
    times: ['౨౦:౩౦', ' 8:00'],
  });

  expect(times).toEqual(['08:00', '20:30']);
});

test.each([
  [
    {startDate: '2027-02-02', endDate: '2027-02-01'},
    'endDate',
    'course_ends_before_start',
  ],
  [{times: ['08:00', '8:00']}, 'times', 'repeated_dose_time'],
  [{times: ['24:00']}, 'times.0', 'invalid_dose_time'],
  [{times: []}, 'times', 'dose_time_required'],
  [{name: 'metformin 500mg'}, 'name', 'duplicate_medication'],
])('%j is refused at the field %s', async (fields, field, code) => {
  const {father} = await createCourse(server);

  await expect(
    addMedication(father, father.memberId, fields),
  ).rejects.toMatchObject(createFieldError(field, code));
});

test('an edit that puts the end before the stored start is refused', async () => {
  const {editMedication, today} = await createCourse(server);

  await expect(
    editMedication({endDate: addDays(today, -1)}),
  ).rejects.toMatchObject(
    createFieldError('endDate', 'course_ends_before_start'),
  );
});

test('a 41st current medicine is refused', async () => {
  const asha = await signUp(server);
  for (let index = 0; index < 40; index++) {
    await addMedication(asha, asha.memberId, {name: `Medicine ${index}`});
  }

  await expect(addMedication(asha, asha.memberId)).rejects.toMatchObject({
    code: 'too_many_medications',
  });
});

test('a course that began last year has no missed doses from before it was added', async () => {
  const {getAdherence} = await createCourse(server, {startDate: '2026-01-01'});

  await advanceClockTo(server, '10:00');

  expect(countDoses((await getAdherence()).days).totalCount).toBe(1);
});

test('a three-day course has three doses and then ends', async () => {
  const {editMedication, getAdherence, today} = await createCourse(server);
  await editMedication({endDate: addDays(today, 2)});

  await server.advanceClock(10 * DAY_MINUTES);

  expect(countDoses((await getAdherence()).days).totalCount).toBe(3);
});

test('a new dose applies to the evening and leaves the morning as it was', async () => {
  const {editMedication, listDoses} = await createCourse(server, {
    times: ['08:00', '20:00'],
  });
  await advanceClockTo(server, '08:30');

  await editMedication({dose: '2 tablets'});

  expect(await listDoses()).toMatchObject([
    {dose: '1 tablet'},
    {dose: '2 tablets'},
  ]);
});

test('moving a taken dose to a later hour does not ask for it twice that day', async () => {
  const {editMedication, logDose, listDoses, toTimestamp} = await createCourse(
    server,
    {
      times: ['08:00', '20:00'],
    },
  );
  await advanceClockTo(server, '08:30');
  await logDose('taken');

  await editMedication({times: ['09:00', '21:00']});

  expect(await listDoses()).toMatchObject([
    {scheduledAt: toTimestamp('08:00'), state: 'taken'},
    {scheduledAt: toTimestamp('21:00'), state: null},
  ]);
});

test("moving a taken dose on a course's first day does not ask for it twice", async () => {
  const {editMedication, logDose, listDoses} = await createCourse(server, {
    times: ['06:00', '08:00'],
  });
  await advanceClockTo(server, '08:30');
  await logDose('taken');

  await editMedication({times: ['06:00', '09:00']});

  expect(await listDoses()).toMatchObject([{state: 'taken'}]);
});

test("skipping tonight's dose in advance does not drop a moved afternoon dose", async () => {
  const {editMedication, logDose, listDoses, toTimestamp} = await createCourse(
    server,
    {
      times: ['08:00', '14:00', '20:00'],
    },
  );
  await logDose('skipped', {scheduledAt: toTimestamp('20:00')});

  await editMedication({times: ['08:00', '15:00', '20:00']});

  expect(await listDoses()).toHaveLength(3);
});

test('stopping a medicine withdraws the dose that is due', async () => {
  const {editMedication, listDoses} = await createCourse(server);
  await advanceClockTo(server, '08:30');

  await editMedication({active: false});

  expect(await listDoses()).toEqual([]);
});

test('the days on which a medicine was stopped do not count as missed after resuming', async () => {
  const {editMedication, logDose, getAdherence} = await createCourse(server);
  await logDose('taken');
  await editMedication({active: false});
  await server.advanceClock(5 * DAY_MINUTES);

  await editMedication({active: true});
  await advanceClockTo(server, '10:00');

  expect(countDoses((await getAdherence()).days)).toEqual({
    takenCount: 1,
    totalCount: 2,
  });
});

test("a revoked manager's list no longer has her father's medication", async () => {
  const {daughter, father, fatherMemberId} = await createCourse(server);

  await revokeConsent(father, fatherMemberId);

  expect((await daughter.call(listMedications)).items).toEqual([]);
});

test('a revoked manager can neither read nor change doses', async () => {
  const course = await createCourse(server);
  await revokeConsent(course.father, course.fatherMemberId);

  const results = await Promise.allSettled([
    course.listDoses(),
    course.getAdherence(),
    course.editMedication({active: false}),
    course.logDose('taken', {person: course.daughter}),
  ]);

  expect(results.map(result => result.reason?.status)).toEqual([
    403, 403, 404, 404,
  ]);
});
