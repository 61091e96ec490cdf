import {
  RECORD_TYPES,
  type HealthRecord,
  type RecordType,
} from '@kushalam/domain/contract/records';
import {fromIndiaTime, toIndiaDate} from '@kushalam/domain/time';
import {choosePdf, createTap, tapButton} from '../interactions';
import {NETWORK_FAULTS} from '../networkFaults';
import type {Scene} from '../Scene';
import type {SceneData} from '../seedSceneData';

const HBA1C = '4548-4';

const getFatherParams = ({demo}: SceneData) => ({
  memberId: demo.fatherMemberId,
});
const getEmptyParams = ({people}: SceneData) => ({
  memberId: people.emptyAccount.memberId,
});

function findRecord(
  {fatherRecords}: SceneData,
  type: RecordType,
): HealthRecord {
  const record = fatherRecords.find(candidate => candidate.type === type);
  if (!record) {
    throw new Error(`The demo father has no record of type ${type}`);
  }
  return record;
}

export const HEALTH_SCENES: Scene[] = [
  {route: 'Records', viewer: 'daughter'},
  {route: 'Records', variant: 'empty', viewer: 'emptyAccount'},
  ...RECORD_TYPES.map((type): Scene => ({
    route: 'RecordDetail',
    variant: type.replace('_', '-'),
    viewer: 'daughter',
    getParams: data => ({recordId: findRecord(data, type).id}),
  })),
  {
    route: 'RecordDetail',
    variant: 'corrected',
    viewer: 'carer',
    getParams: ({bookings}) => ({recordId: bookings.labs.report.recordId}),
  },
  {
    route: 'RecordDetail',
    variant: 'share',
    viewer: 'daughter',
    getParams: data => ({recordId: findRecord(data, 'lab_report').id}),
    interact: createTap(labels => labels.common.share),
  },
  {
    route: 'FileViewer',
    viewer: 'daughter',
    getParams: data => {
      const {id, memberId, fileUrl, title} = findRecord(data, 'lab_report');
      return {recordId: id, memberId, fileUrl, title};
    },
    interact: ({page}) =>
      page.locator('canvas[data-rendered=true]').first().waitFor(),
  },
  {
    route: 'UploadRecord',
    variant: 'empty',
    viewer: 'daughter',
    getParams: getFatherParams,
  },
  {
    route: 'UploadRecord',
    viewer: 'carer',
    getParams: data => ({memberId: data.patientMemberId}),
    interact: context =>
      choosePdf(context, context.data.bookings.labs.unpublishedPdf),
  },
  {
    route: 'EditRecord',
    viewer: 'daughter',
    getParams: data => ({recordId: findRecord(data, 'document').id}),
  },
  {
    route: 'EditRecord',
    variant: 'type-change',
    viewer: 'carer',
    getParams: data => ({recordId: data.uploadedReportId}),
    async interact({page, labels}) {
      await page
        .getByRole('radio', {name: labels.records.types.document})
        .click();
      await tapButton(page, labels.records.form.save);
    },
  },
  {
    route: 'RecordDetail',
    variant: 'uploaded-report',
    viewer: 'carer',
    getParams: data => ({recordId: data.uploadedReportId}),
  },
  {
    route: 'LatestResults',
    viewer: 'daughter',
    getParams: ({demo}) => ({memberId: demo.motherMemberId}),
  },
  {
    route: 'LatestResults',
    variant: 'empty',
    viewer: 'emptyAccount',
    getParams: getEmptyParams,
  },
  {
    route: 'Trend',
    viewer: 'daughter',
    getParams: data => ({...getFatherParams(data), analyteCode: HBA1C}),
  },
  {
    route: 'Trend',
    variant: 'empty',
    viewer: 'emptyAccount',
    getParams: data => ({...getEmptyParams(data), analyteCode: HBA1C}),
  },
  // No other scene caches this trend on the father's phone.
  ...NETWORK_FAULTS.map((networkFault): Scene => ({
    route: 'Trend',
    viewer: 'father',
    getParams: ({people}) => ({
      memberId: people.father.memberId,
      analyteCode: HBA1C,
    }),
    networkFault,
  })),
  {
    route: 'CriticalResult',
    viewer: 'carer',
    getParams: ({bookings}) => ({
      criticalResultId: bookings.labs.criticalResultId,
    }),
  },

  {route: 'Medications', viewer: 'daughter'},
  {route: 'Medications', variant: 'empty', viewer: 'emptyAccount'},
  {
    route: 'MedicationForm',
    viewer: 'carer',
    getParams: ({patientMemberId, medicationId}) => ({
      memberId: patientMemberId,
      medicationId,
    }),
  },
  {
    route: 'MedicationForm',
    variant: 'empty',
    viewer: 'emptyAccount',
    getParams: getEmptyParams,
  },
  {
    route: 'Dose',
    viewer: 'daughter',
    getParams: ({demo}) => ({
      memberId: demo.motherMemberId,
      scheduledAt: fromIndiaTime(toIndiaDate(demo.now), '09:00').toISOString(),
    }),
  },
  {
    route: 'Dose',
    variant: 'empty',
    viewer: 'emptyAccount',
    getParams: data => ({
      ...getEmptyParams(data),
      scheduledAt: data.demo.now.toISOString(),
    }),
  },
];
