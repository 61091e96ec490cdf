import type {Dose, DoseLogInput, Medication} from '../contract/medications';
import {createUnloggedDose} from './doses';

export interface PersonLog extends DoseLogInput {
  loggedAt: string;
  loggedByName: string | null;
}

/**
 * Returns `dose` after a person's log or undo, or the same object if that changes nothing.
 * A log replaces `missed` however late it arrives. Of two people who disagree, the one who
 * acted later wins; if they agree, the stored log stays.
 */
export function applyDoseLog(
  dose: Dose,
  {logId, state, loggedAt, loggedByName}: PersonLog,
): Dose {
  const isOutdated =
    dose.loggedAt !== null && Date.parse(dose.loggedAt) > Date.parse(loggedAt);
  const personState = dose.state === 'missed' ? null : dose.state;
  const isUndoOfOtherLog =
    state === null && logId !== undefined && logId !== dose.id;
  if (isOutdated || isUndoOfOtherLog || personState === state) {
    return dose;
  }
  return state
    ? {...dose, id: logId ?? null, state, loggedAt, loggedByName}
    : {...dose, state, loggedAt: null, loggedByName: null};
}

/** Returns `medication` with `dose` as its log for that time, if the dose is one of its own. */
export function replaceDoseLog(medication: Medication, dose: Dose): Medication {
  const otherLogs = medication.doseLogs.filter(
    ({scheduledAt}) => scheduledAt !== dose.scheduledAt,
  );
  return medication.id === dose.medicationId
    ? {...medication, doseLogs: [...otherLogs, dose]}
    : medication;
}

/** Returns `medication` as the server will have it once `logs` arrive. */
export function applyUnsentLogs(
  medication: Medication,
  logs: PersonLog[],
): Medication {
  return logs
    .filter(({medicationId}) => medicationId === medication.id)
    .reduce((current, log) => {
      const dose =
        current.doseLogs.find(
          ({scheduledAt}) => scheduledAt === log.scheduledAt,
        ) ?? createUnloggedDose(current, Date.parse(log.scheduledAt));
      return replaceDoseLog(current, applyDoseLog(dose, log));
    }, medication);
}
