import {createPdf} from '@kushalam/backend/platform/pdf/createPdf';
import type {Gender} from '@kushalam/domain/contract/fields';
import type {ReadingRow} from '@kushalam/domain/results/reading';
import {toIndiaWallClock} from '@kushalam/domain/time';

export interface LabReportContent {
  labName: string;
  patientName: string;
  age: number;
  gender: Gender;
  sampleNumber: string;
  collectedAt: Date;
  rows: ReadingRow[];
}

const GENDER_LABELS: Record<Gender, string> = {
  female: 'Female',
  male: 'Male',
  other: 'Other',
};

/** Renders a report as a lab's information system prints it. */
export function createLabReportPdf(report: LabReportContent): Promise<Buffer> {
  const collectionTime = toIndiaWallClock(report.collectedAt)
    .locale('en')
    .format('DD-MMM-YYYY hh:mm A');
  return createPdf({
    issuer: report.labName,
    title: 'Laboratory Test Report',
    subtitle: 'Department of Laboratory Medicine',
    createdAt: report.collectedAt,
    blocks: [
      {
        type: 'fields',
        fields: [
          {label: 'Patient Name', value: report.patientName},
          {
            label: 'Age / Gender',
            value: `${report.age} Years / ${GENDER_LABELS[report.gender]}`,
          },
          {label: 'Referred By', value: 'Self'},
          {label: 'Sample No.', value: report.sampleNumber},
          {label: 'Collected On', value: collectionTime},
        ],
      },
      {
        type: 'table',
        columns: [
          {title: 'Test Name', widthRatio: 4},
          {title: 'Result', widthRatio: 1.8},
          {title: 'Unit', widthRatio: 2},
          {title: 'Bio. Ref. Interval', widthRatio: 2.6},
        ],
        rows: report.rows.map(({test, value, unit, range}) => ({
          cells: [test, value, unit, range],
        })),
      },
      {type: 'heading', text: 'Notes'},
      {
        type: 'paragraph',
        text: '1. Results relate only to the sample as received.\n2. Please read them together with your doctor.',
      },
    ],
    footer:
      'End of report. Generated sample: the values are not measurements of any person.',
  });
}
