import type {Dose, Medication} from '../contract/medications';
import {
  addMinutes,
  DAY_MINUTES,
  fromIndiaTime,
  HOUR_MINUTES,
  toIndiaDate,
  type PlainDate,
} from '../time';
import {listOccurrences} from './schedule';

/** A dose without a log is missed this long after its time. */
export const MISSED_AFTER_MINUTES = 2 * HOUR_MINUTES;
/** A dose counts as due from this long before its time. */
const DUE_BEFORE_MINUTES = HOUR_MINUTES;
/** The server refuses a log for a dose that is further ahead. */
export const MAX_EARLY_LOG_MINUTES = DAY_MINUTES;

/** `unlogged` is past the deadline but not known to be missed: another phone may have logged it. */
export type DoseStatus =
  NonNullable<Dose['state']> | 'upcoming' | 'due' | 'unlogged';

export function getDoseKey(
  dose: Pick<Dose, 'medicationId' | 'scheduledAt'>,
): string {
  return `${dose.medicationId}/${dose.scheduledAt}`;
}

export function getDoseStatus(
  {state, scheduledAt}: Pick<Dose, 'state' | 'scheduledAt'>,
  now: Date,
): DoseStatus {
  if (state) {
    return state;
  }
  if (now >= addMinutes(scheduledAt, MISSED_AFTER_MINUTES)) {
    return 'unlogged';
  }
  return now >= addMinutes(scheduledAt, -DUE_BEFORE_MINUTES)
    ? 'due'
    : 'upcoming';
}

/** True while a dose has no log and its deadline has not passed. */
export function isOpenDose(dose: Dose, now: Date): boolean {
  return ['due', 'upcoming'].includes(getDoseStatus(dose, now));
}

export function createUnloggedDose(
  {id, name, dose}: Pick<Medication, 'id' | 'name' | 'dose'>,
  scheduledAtMs: number,
): Dose {
  return {
    id: null,
    medicationId: id,
    scheduledAt: new Date(scheduledAtMs).toISOString(),
    name,
    dose,
    state: null,
    loggedAt: null,
    loggedByName: null,
  };
}

function listMedicationDoses(medication: Medication, date: PlainDate): Dose[] {
  const logs = medication.doseLogs.filter(
    log => toIndiaDate(log.scheduledAt) === date,
  );
  const loggedTimes = logs.map(log => Date.parse(log.scheduledAt));
  const unloggedTimes = listOccurrences(medication, {
    after: addMinutes(fromIndiaTime(date), -1),
    until: fromIndiaTime(date, '23:59'),
  }).filter(time => !loggedTimes.includes(time));
  return [
    ...logs,
    ...unloggedTimes.map(time => createUnloggedDose(medication, time)),
  ];
}

/** Returns a day's stored logs and its other scheduled doses, in order of time. */
export function listDayDoses(
  medications: Medication[],
  date: PlainDate,
): Dose[] {
  return medications
    .flatMap(medication => listMedicationDoses(medication, date))
    .sort(
      (first, second) =>
        Date.parse(first.scheduledAt) - Date.parse(second.scheduledAt),
    );
}

/** Returns the doses that share the earliest time still open. A missed dose is never offered again. */
export function selectNextDoses(doses: Dose[], now: Date): Dose[] {
  const openDoses = doses.filter(dose => isOpenDose(dose, now));
  return openDoses.filter(
    dose => dose.scheduledAt === openDoses[0]?.scheduledAt,
  );
}
