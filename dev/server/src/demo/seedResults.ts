import {createPdf} from '@kushalam/backend/platform/pdf/createPdf';
import {noticeRoutes} from '@kushalam/domain/contract/notices';
import {recordRoutes} from '@kushalam/domain/contract/records';
import {formatDate} from '@kushalam/domain/dateFormat';
import {
  addDays,
  fromIndiaTime,
  getAge,
  toIndiaDate,
  type PlainDate,
} from '@kushalam/domain/time';
import {
  acceptOffer,
  collectSample,
  createPaidBooking,
  receiveSample,
  startTrip,
} from '../actions/bookings';
import {addRecord, getRecord, publishReport} from '../actions/reports';
import type {DevServer} from '../DevServer';
import {createLabReportPdf} from '../reports/createLabReportPdf';
import type {Demo} from './seedPeople';

const HBA1C = '4548-4';
const GLUCOSE = '1558-6';
const CREATININE = '2160-0';
const TSH = '3016-3';
const VITAMIN_D = '62292-8';
const HAEMOGLOBIN = '718-7';

interface PastVisit {
  daysAgo: number;
  member: 'fatherMemberId' | 'motherMemberId';
  lab: 'lab' | 'secondLab';
  testIds: string[];
  values: Record<string, string>;
}

const FATHER_VISIT = {
  member: 'fatherMemberId',
  lab: 'lab',
  testIds: ['diabetes_panel'],
} satisfies Partial<PastVisit>;
const MOTHER_VISIT = {
  member: 'motherMemberId',
  lab: 'lab',
  testIds: ['thyroid_profile', 'vitamin_d'],
} satisfies Partial<PastVisit>;

/** Oldest first, because the clock only moves forward. */
const PAST_VISITS: PastVisit[] = [
  {
    ...FATHER_VISIT,
    daysAgo: 280,
    values: {[HBA1C]: '8.4', [GLUCOSE]: '162', [CREATININE]: '1.1'},
  },
  {...MOTHER_VISIT, daysAgo: 215, values: {[TSH]: '7.80', [VITAMIN_D]: '14.2'}},
  {
    ...FATHER_VISIT,
    daysAgo: 188,
    lab: 'secondLab',
    testIds: ['full_body_panel'],
    values: {
      [HBA1C]: '8.6',
      [GLUCOSE]: '170',
      [CREATININE]: '1.1',
      [HAEMOGLOBIN]: '13.4',
    },
  },
  {
    ...FATHER_VISIT,
    daysAgo: 96,
    values: {[HBA1C]: '7.9', [GLUCOSE]: '141', [CREATININE]: '1.0'},
  },
  {...MOTHER_VISIT, daysAgo: 41, values: {[TSH]: '3.90', [VITAMIN_D]: '27.6'}},
  {
    ...FATHER_VISIT,
    daysAgo: 5,
    values: {[HBA1C]: '7.2', [GLUCOSE]: '128', [CREATININE]: '1.0'},
  },
];

function getPastDate(demo: Demo, daysAgo: number): PlainDate {
  return addDays(toIndiaDate(demo.now), -daysAgo);
}

/** Takes a booking from payment to its report, and returns the record's id. */
async function seedVisit(
  server: DevServer,
  demo: Demo,
  visit: PastVisit,
): Promise<string> {
  const lab = demo[visit.lab];
  const date = getPastDate(demo, visit.daysAgo);

  async function advanceTo(time: string, dayOffset = 0): Promise<void> {
    await server.runDueWork();
    server.clock.setTime(fromIndiaTime(addDays(date, dayOffset), time));
  }

  await advanceTo('19:12', -1);
  const {id} = await createPaidBooking(demo.daughter, {
    memberId: demo[visit.member],
    addressId: demo.parentsAddressId,
    testIds: visit.testIds,
  });
  await advanceTo('19:20', -1);
  await acceptOffer(lab, id);
  await advanceTo('06:48');
  await startTrip(lab, id);
  await advanceTo('07:15');
  await collectSample(lab, id);
  await advanceTo('09:05');
  await receiveSample(lab, id);
  await advanceTo('16:40');
  const {recordId} = await publishReport(lab, id, {
    valuesByLoinc: visit.values,
  });
  return recordId;
}

/** A report from before the family joined. Its glucose is in another unit than the later ones. */
async function seedUploadedReport(demo: Demo): Promise<void> {
  const date = getPastDate(demo, 366);
  const collectedAt = fromIndiaTime(date, '08:10');
  const pdf = await createLabReportPdf({
    labName: 'Amaravati Clinical Laboratory',
    patientName: `Mr. K. ${demo.father.name}`,
    age: getAge(demo.father.dob, collectedAt),
    gender: 'male',
    sampleNumber: 'AC-77301',
    collectedAt,
    rows: [
      {test: 'HbA1c', value: '8.9', unit: '%', range: '4.0 - 5.6'},
      {
        test: 'Fasting Blood Sugar',
        value: '9.8',
        unit: 'mmol/L',
        range: '3.9 - 5.6',
      },
      {
        test: 'Serum Creatinine',
        value: '1.1',
        unit: 'mg/dL',
        range: '0.7 - 1.3',
      },
    ],
  });
  await addRecord(demo.daughter, pdf, {
    memberId: demo.fatherMemberId,
    type: 'lab_report',
    title: 'Sugar tests',
    date,
  });
}

async function seedPinnedNote(demo: Demo): Promise<void> {
  const date = getPastDate(demo, 364);
  const pdf = await createPdf({
    issuer: 'Brodipet Diabetes Clinic',
    title: 'Visit note',
    subtitle: `${demo.father.name} · ${formatDate(date, 'en')}`,
    blocks: [
      {
        type: 'paragraph',
        text: 'Repeat the diabetes panel every three months, and bring the reports to each visit.',
      },
    ],
    footer: 'Generated sample: it is not advice for any person.',
    createdAt: fromIndiaTime(date, '11:00'),
  });
  const {id} = await addRecord(demo.daughter, pdf, {
    memberId: demo.fatherMemberId,
    type: 'document',
    title: 'Diabetes clinic note',
    date,
  });
  await demo.daughter.call(recordRoutes.updateRecord, {
    params: {id},
    body: {pinned: true},
  });
}

/** Gives the parents a year of results. Only the newest report is left unread. */
export async function seedResults(
  server: DevServer,
  demo: Demo,
): Promise<void> {
  server.clock.setTime(fromIndiaTime(getPastDate(demo, 360), '20:30'));
  await seedUploadedReport(demo);
  await seedPinnedNote(demo);

  for (const visit of PAST_VISITS) {
    const recordId = await seedVisit(server, demo, visit);
    const readers =
      visit.member === 'fatherMemberId'
        ? [demo.father, demo.daughter]
        : [demo.daughter];
    for (const reader of readers) {
      await reader.call(noticeRoutes.markAllNoticesRead);
      if (visit !== PAST_VISITS.at(-1)) {
        await getRecord(reader, recordId);
      }
    }
  }
}
