import type {
  Course,
  Medication,
  PrescriptionLine,
} from '../contract/medications';
import type {Frequency, PrescribedMedicine} from '../contract/prescriptions';
import {addDays, fromIndiaTime, toIndiaDate, type PlainDate} from '../time';
import {hasCommonDay, hasRemainingDoses, normalizeName} from './schedule';

const DEFAULT_TIMES: Record<Frequency, string[]> = {
  morning: ['08:00'],
  night: ['22:00'],
  twice_daily: ['08:00', '20:00'],
  three_times_daily: ['08:00', '14:00', '20:00'],
  four_times_daily: ['08:00', '12:00', '16:00', '20:00'],
  weekly: [],
  as_needed: [],
};

export interface Prescription {
  recordId: string;
  issuedAt: string;
  medicines: PrescribedMedicine[];
  /** The names under which its medicines were added, before any edit. */
  addedNames: string[];
}

type ListedMedication = Course & Pick<Medication, 'active' | 'recordId'>;

/** The course starts with the first dose after `issuedAt`. The doses that its first day lacks are added at its end. */
function toCourse(medicine: PrescribedMedicine, issuedAt: string): Course {
  const times = DEFAULT_TIMES[medicine.frequency];
  const issueDate = toIndiaDate(issuedAt);
  const isPassed = (date: PlainDate, time: string): boolean =>
    fromIndiaTime(date, time) <= new Date(issuedAt);
  const startDate = times.every(time => isPassed(issueDate, time))
    ? addDays(issueDate, 1)
    : issueDate;
  const lastPassedTime = times.filter(time => isPassed(startDate, time)).at(-1);
  return {
    name: `${medicine.genericName} ${medicine.strength}`,
    dose: [medicine.dose, medicine.instructions].filter(Boolean).join(', '),
    times,
    startDate,
    endDate: addDays(
      startDate,
      medicine.durationDays - (lastPassedTime ? 0 : 1),
    ),
    endTime: lastPassedTime ?? times.at(-1) ?? null,
  };
}

function splitWordsAndNumbers(name: string): string[] {
  return name.toLowerCase().match(/[\p{L}\p{M}]+|\d+/gu) ?? [];
}

/** True for the medicine in any strength, because a new strength usually replaces the old one. */
function hasGenericName(name: string, genericName: string): boolean {
  const nameParts = splitWordsAndNumbers(name);
  return splitWordsAndNumbers(genericName).every(
    (part, index) => part === nameParts[index],
  );
}

function isMorningAndNight(frequencies: Frequency[]): boolean {
  return frequencies.includes('morning') && frequencies.includes('night');
}

/** Two daily lines of one medicine are the steps of a taper, unless one is for the morning and one for the night. */
function isTaperStep(
  medicine: PrescribedMedicine,
  medicines: PrescribedMedicine[],
): boolean {
  return medicines.some(
    other =>
      other !== medicine &&
      normalizeName(other.genericName) ===
        normalizeName(medicine.genericName) &&
      DEFAULT_TIMES[other.frequency].length > 0 &&
      !isMorningAndNight([other.frequency, medicine.frequency]),
  );
}

export function listPrescriptionLines(
  {recordId, issuedAt, medicines, addedNames}: Prescription,
  medications: ListedMedication[],
  now: Date,
): PrescriptionLine[] {
  function getStatus(
    medicine: PrescribedMedicine,
    course: Course,
  ): PrescriptionLine['status'] {
    if (course.times.length === 0 || isTaperStep(medicine, medicines)) {
      return 'irregular';
    }
    if (addedNames.includes(course.name)) {
      return 'added';
    }
    if (!hasRemainingDoses({...course, active: true}, now)) {
      return 'ended';
    }
    const isListed = medications.some(
      item =>
        item.recordId !== recordId &&
        hasRemainingDoses(item, now) &&
        hasCommonDay(item, course) &&
        (hasGenericName(item.name, medicine.genericName) ||
          normalizeName(item.name) === normalizeName(course.name)),
    );
    return isListed ? 'listed' : 'new';
  }

  return medicines.map(medicine => {
    const course = toCourse(medicine, issuedAt);
    return {...course, status: getStatus(medicine, course)};
  });
}
