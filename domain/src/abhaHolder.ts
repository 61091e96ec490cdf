import type {AbhaProfile} from './contract/abha';
import {matchPatientName, type NamedPatient} from './results/patientName';
import type {PlainDate} from './time';

/** A family often enters a shorter name than ABDM holds, so any run of adjacent words may match. */
function containsPatientName(fullName: string, patient: NamedPatient): boolean {
  const words = fullName.trim().split(/\s+/);
  const wordRuns = words.flatMap((_, start) =>
    words
      .slice(start)
      .map((_word, offset) => words.slice(start, start + offset + 1)),
  );
  return wordRuns.some(
    run => matchPatientName(run.join(' '), patient) === 'match',
  );
}

/** False if the ABHA's name, sex or year of birth is not the patient's. A missing value is no evidence. */
export function matchesAbhaHolder(
  {name, dob, gender}: Pick<AbhaProfile, 'name' | 'dob' | 'gender'>,
  patient: NamedPatient & {dob: PlainDate},
): boolean {
  const matchesGender = !gender || !patient.gender || gender === patient.gender;
  const matchesBirthYear = !dob || dob.slice(0, 4) === patient.dob.slice(0, 4);
  return (
    matchesGender && matchesBirthYear && containsPatientName(name, patient)
  );
}
