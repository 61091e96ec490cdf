import {createFamily} from '@kushalam/dev-server/actions/family';
import {
  addMedication,
  advanceClockTo,
  listTodaysDoses,
} from '@kushalam/dev-server/actions/medications';
import {medicationRoutes} from '@kushalam/domain/contract/medications';
import {fromIndiaTime, toIndiaDate} from '@kushalam/domain/time';

/** At 07:00 on a new day, Asha adds her father's Metformin for 08:00. */
export async function createCourse(server, fields = {}) {
  await advanceClockTo(server, '07:00');
  const family = await createFamily(server);
  const {daughter, father, fatherMemberId} = family;
  const today = toIndiaDate(server.clock.now());
  const {id: medicationId} = await addMedication(daughter, fatherMemberId, {
    startDate: today,
    ...fields,
  });
  const toTimestamp = time => fromIndiaTime(today, time).toISOString();
  return {
    ...family,
    today,
    medicationId,
    toTimestamp,
    listDoses: () => listTodaysDoses(daughter, fatherMemberId),
    getAdherence: () =>
      daughter.call(medicationRoutes.getAdherence, {
        params: {id: fatherMemberId},
      }),
    editMedication: body =>
      daughter.call(medicationRoutes.updateMedication, {
        params: {id: medicationId},
        body,
      }),
    logDose: (state, {person = father, headers, ...body} = {}) =>
      person.call(medicationRoutes.logDose, {
        headers,
        body: {medicationId, scheduledAt: toTimestamp('08:00'), state, ...body},
      }),
  };
}

export function createFieldError(field, code) {
  return {code: 'invalid_input', problem: {errors: [{field, code}]}};
}
