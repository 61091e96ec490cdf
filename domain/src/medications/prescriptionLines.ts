import type {
  Medication,
  MedicationFields,
  PrescriptionLine,
} from '../contract/medications';
import type {Frequency, PrescribedMedicine} from '../contract/prescriptions';
import {addDays, fromIndiaTime, toIndiaDate, type PlainDate} from '../time';
import {hasCommonDay, isUnfinished, normalizeName} from './schedule';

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
}

type ListedMedication = MedicationFields &
  Pick<Medication, 'active' | 'recordId'>;

/** The course starts on the first day that still had a dose time when the doctor wrote it. */
function toMedicationFields(
  medicine: PrescribedMedicine,
  issuedAt: string,
): MedicationFields {
  const times = DEFAULT_TIMES[medicine.frequency];
  const issueDate = toIndiaDate(issuedAt);
  const hasDoseLeft = times.some(
    time => fromIndiaTime(issueDate, time) > new Date(issuedAt),
  );
  const startDate = hasDoseLeft ? issueDate : addDays(issueDate, 1);
  return {
    name: `${medicine.genericName} ${medicine.strength}`,
    dose: [medicine.dose, medicine.instructions].filter(Boolean).join(', '),
    times,
    startDate,
    endDate: addDays(startDate, medicine.durationDays - 1),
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
  {recordId, issuedAt, medicines}: Prescription,
  medications: ListedMedication[],
  today: PlainDate,
): PrescriptionLine[] {
  function getStatus(
    medicine: PrescribedMedicine,
    fields: MedicationFields,
  ): PrescriptionLine['status'] {
    if (fields.times.length === 0 || isTaperStep(medicine, medicines)) {
      return 'irregular';
    }
    if (
      medications.some(
        item => item.recordId === recordId && item.name === fields.name,
      )
    ) {
      return 'added';
    }
    if (!isUnfinished({...fields, active: true}, today)) {
      return 'ended';
    }
    const isListed = medications.some(
      item =>
        item.recordId !== recordId &&
        isUnfinished(item, today) &&
        hasCommonDay(item, fields) &&
        (hasGenericName(item.name, medicine.genericName) ||
          normalizeName(item.name) === normalizeName(fields.name)),
    );
    return isListed ? 'listed' : 'new';
  }

  return medicines.map(medicine => {
    const fields = toMedicationFields(medicine, issuedAt);
    return {...fields, status: getStatus(medicine, fields)};
  });
}
