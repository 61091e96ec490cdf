import type {MedicationInput} from '@kushalam/domain/contract/medications';
import {MISSED_AFTER_MINUTES} from '@kushalam/domain/medications/doses';
import {listOccurrences} from '@kushalam/domain/medications/schedule';
import {
  addDays,
  addMinutes,
  fromIndiaTime,
  toIndiaDate,
} from '@kushalam/domain/time';
import {addMedication} from '../actions/medications';
import type {Person} from '../actions/people';
import type {DevServer} from '../DevServer';
import type {Demo} from './seedPeople';

const HISTORY_DAY_COUNT = 31;

interface Course extends Omit<MedicationInput, 'startDate'> {
  memberId: string;
  loggedBy: Person;
}

/** The history is one INSERT, because a request per dose would slow down every reset. */
async function seedCourse(
  {database}: DevServer,
  {daughter, now}: Demo,
  {memberId, loggedBy, ...fields}: Course,
): Promise<void> {
  const startDate = addDays(toIndiaDate(now), -HISTORY_DAY_COUNT);
  const medication = await addMedication(daughter, memberId, {
    ...fields,
    startDate,
  });
  const scheduledAfter = fromIndiaTime(startDate).toISOString();
  const historyEnd = addMinutes(now, -MISSED_AFTER_MINUTES);
  const doseTimes = listOccurrences(
    {...medication, scheduledAfter},
    {after: scheduledAfter, until: historyEnd},
  ).map(time => new Date(time));
  await database.query(
    `WITH medication AS (
       UPDATE medications SET scheduled_after = $3, missed_check_at = $3 WHERE id = $1 RETURNING *
     )
     INSERT INTO dose_logs (medication_id, scheduled_at, name, dose, state, logged_at, logged_by)
     SELECT id, scheduled_at, name, dose, state,
            CASE WHEN state <> 'missed' THEN scheduled_at + (ordinal * 7 % 25) * interval '1 minute' END,
            CASE WHEN state <> 'missed' THEN $4::uuid END
     FROM medication, unnest($2::timestamptz[]) WITH ORDINALITY AS history (scheduled_at, ordinal),
     LATERAL (SELECT CASE WHEN (ordinal + length(name)) % 19 = 0 THEN 'missed'
                          WHEN ordinal = 47 THEN 'skipped' ELSE 'taken' END AS state) outcome`,
    [medication.id, doseTimes, historyEnd, loggedBy.userId],
  );
}

/** Gives the parents their daily medicines with a month of logs, and the child a finished course. */
export async function seedMedications(
  server: DevServer,
  demo: Demo,
): Promise<void> {
  const father = {memberId: demo.fatherMemberId, loggedBy: demo.father};
  const mother = {memberId: demo.motherMemberId, loggedBy: demo.daughter};
  const courses: Course[] = [
    {
      ...father,
      name: 'Metformin 500 mg',
      dose: '1 tablet after food',
      times: ['08:00', '13:30', '20:30'],
    },
    {...father, name: 'Telmisartan 40 mg', dose: '1 tablet', times: ['08:00']},
    {...father, name: 'Atorvastatin 10 mg', dose: '1 tablet', times: ['22:00']},
    {
      ...mother,
      name: 'Thyroxine 50 mcg',
      dose: '1 tablet before breakfast',
      times: ['06:30'],
    },
    {
      ...mother,
      name: 'Budesonide inhaler',
      dose: '2 puffs',
      times: ['09:00', '21:00'],
    },
    {
      memberId: demo.daughter.memberId,
      loggedBy: demo.daughter,
      name: 'Vitamin D3 1000 IU',
      dose: '1 capsule',
      times: ['21:30'],
    },
    {
      memberId: demo.childMemberId,
      loggedBy: demo.daughter,
      name: 'Cetirizine syrup',
      dose: '5 ml',
      times: ['20:00'],
      endDate: addDays(toIndiaDate(demo.now), -25),
    },
  ];
  for (const course of courses) {
    await seedCourse(server, demo, course);
  }
}
