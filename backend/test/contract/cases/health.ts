import {getEmergencyCard} from '@kushalam/dev-server/actions/emergency';
import {
  addMedication,
  listTodaysDoses,
} from '@kushalam/dev-server/actions/medications';
import {criticalResultRoutes} from '@kushalam/domain/contract/criticalResults';
import {emergencyRoutes} from '@kushalam/domain/contract/emergency';
import {fileRoutes, getFileId} from '@kushalam/domain/contract/files';
import {medicationRoutes} from '@kushalam/domain/contract/medications';
import {recordRoutes} from '@kushalam/domain/contract/records';
import {reportRoutes} from '@kushalam/domain/contract/reports';
import {resultRoutes} from '@kushalam/domain/contract/results';
import {
  addressFather,
  addressTarget,
  defineCase,
  PRIVATE_TEXT,
  queryFather,
  uploadPhoto,
  type Fixture,
} from '../fixture';
import {collectLabSample} from './bookings';

const POTASSIUM_CODE = '2823-3';
const CRITICAL_ROW = {
  test: 'Potassium',
  value: '6.9',
  unit: 'mmol/L',
  range: '3.5 - 5.1',
};
const TEXT_ROW = {test: 'Impression', value: PRIVATE_TEXT, unit: '', range: ''};
const RECORD_FIELDS = {title: PRIVATE_TEXT, date: '2026-12-01'};
const MEDICATION = {
  name: PRIVATE_TEXT,
  dose: '1 tablet',
  times: ['10:30'],
  startDate: '2027-01-01',
  endDate: '2027-03-01',
};

export async function addPrescriptionPhoto({daughter, memberId}: Fixture) {
  const fileUrl = await uploadPhoto(daughter);
  return daughter.call(recordRoutes.createRecord, {
    body: {...RECORD_FIELDS, type: 'prescription', memberId, fileUrl},
  });
}

export async function publishCriticalReport(fixture: Fixture) {
  const {lab} = fixture.providers;
  const {id: bookingId} = await collectLabSample(fixture);
  const fileUrl = await uploadPhoto(lab);
  const {recordId} = await lab.call(reportRoutes.publishReport, {
    params: {id: bookingId},
    body: {fileUrl, rows: [{...CRITICAL_ROW, isCritical: true}, TEXT_ROW]},
  });
  return {id: recordId, bookingId, fileUrl};
}

async function raiseCriticalResult(fixture: Fixture) {
  const {id} = await collectLabSample(fixture);
  return fixture.providers.lab.call(criticalResultRoutes.markCriticalResult, {
    params: {id},
    body: CRITICAL_ROW,
  });
}

let medicationCount = 0;

export function addFathersMedication({daughter, memberId}: Fixture) {
  medicationCount += 1;
  return addMedication(daughter, memberId, {
    ...MEDICATION,
    name: `${PRIVATE_TEXT} ${medicationCount}`,
  });
}

function addressFile(
  createOwner: (fixture: Fixture) => Promise<{fileUrl: string | null}>,
) {
  return addressTarget(async fixture => ({
    id: getFileId((await createOwner(fixture)).fileUrl!),
  }));
}

export const HEALTH_CASES = [
  defineCase(fileRoutes.uploadFile, () => {
    const body = new FormData();
    body.set('file', new Blob(['%PDF-1.7\n']), `${PRIVATE_TEXT}.pdf`);
    return {body};
  }),
  defineCase(fileRoutes.downloadFile, addressFile(addPrescriptionPhoto), {
    variant: "of the family's record",
  }),
  defineCase(fileRoutes.downloadFile, addressFile(publishCriticalReport), {
    variant: "of a lab's report",
  }),
  defineCase(
    fileRoutes.downloadFile,
    async ({father}) => ({
      actor: father,
      params: {id: getFileId(await uploadPhoto(father))},
    }),
    {variant: 'of an unused upload'},
  ),

  defineCase(recordRoutes.listRecords, queryFather({search: PRIVATE_TEXT})),
  defineCase(recordRoutes.listVisibleRecords, async fixture => ({
    body: {recordIds: [(await addPrescriptionPhoto(fixture)).id]},
  })),
  defineCase(recordRoutes.getNewestReport, addressFather()),
  defineCase(recordRoutes.getRecordDraft, async ({daughter, memberId}) => ({
    params: {id: memberId},
    query: {fileUrl: await uploadPhoto(daughter)},
  })),
  defineCase(recordRoutes.createRecord, async ({daughter, memberId}) => ({
    body: {
      ...RECORD_FIELDS,
      type: 'lab_report',
      rows: [CRITICAL_ROW],
      memberId,
      fileUrl: await uploadPhoto(daughter),
    },
  })),
  defineCase(recordRoutes.getRecord, addressTarget(publishCriticalReport)),
  defineCase(
    recordRoutes.updateRecord,
    addressTarget(addPrescriptionPhoto, RECORD_FIELDS),
  ),
  defineCase(
    recordRoutes.updateRecord,
    addressTarget(addPrescriptionPhoto, {pinned: true}),
    {variant: 'to pin'},
  ),
  defineCase(recordRoutes.deleteRecord, addressTarget(addPrescriptionPhoto)),
  defineCase(
    recordRoutes.downloadFhirBundle,
    addressTarget(publishCriticalReport),
  ),

  defineCase(resultRoutes.listLatestResults, queryFather()),
  defineCase(resultRoutes.getTrend, ({memberId}) => ({
    params: {analyteCode: POTASSIUM_CODE},
    query: {memberId},
  })),
  defineCase(resultRoutes.downloadResultSummary, async fixture => {
    await publishCriticalReport(fixture);
    return queryFather()(fixture);
  }),

  defineCase(reportRoutes.getReportDraft, async fixture => ({
    params: {id: (await collectLabSample(fixture)).id},
    query: {fileUrl: await uploadPhoto(fixture.providers.lab)},
  })),
  defineCase(reportRoutes.publishReport, async fixture => ({
    params: {id: (await collectLabSample(fixture)).id},
    body: {
      fileUrl: await uploadPhoto(fixture.providers.lab),
      rows: [CRITICAL_ROW],
      pendingTestIds: ['diabetes_panel'],
    },
  })),
  defineCase(reportRoutes.correctReport, async fixture => ({
    params: {id: (await publishCriticalReport(fixture)).bookingId},
    body: {
      baseVersion: 1,
      reason: PRIVATE_TEXT,
      rows: [{...CRITICAL_ROW, value: '4.2'}],
    },
  })),
  defineCase(reportRoutes.withdrawReport, async fixture => {
    const {id, bookingId} = await publishCriticalReport(fixture);
    return {
      params: {id: bookingId},
      body: {recordId: id, reason: PRIVATE_TEXT},
    };
  }),

  defineCase(
    criticalResultRoutes.getCriticalResult,
    addressTarget(raiseCriticalResult),
  ),
  defineCase(
    criticalResultRoutes.acknowledgeCriticalResult,
    addressTarget(raiseCriticalResult),
  ),
  defineCase(
    criticalResultRoutes.markCriticalResult,
    addressTarget(collectLabSample, CRITICAL_ROW),
  ),
  defineCase(criticalResultRoutes.listLabCriticalResults, async fixture => ({
    query: {bookingId: (await raiseCriticalResult(fixture)).bookingId},
  })),
  defineCase(
    criticalResultRoutes.recordCriticalCall,
    addressTarget(raiseCriticalResult, {
      callerName: 'Suresh',
      calleeName: 'Asha',
      outcome: 'reached',
    }),
  ),
  defineCase(
    criticalResultRoutes.withdrawCriticalResult,
    addressTarget(raiseCriticalResult, {reason: PRIVATE_TEXT}),
  ),

  defineCase(medicationRoutes.listMedications, queryFather()),
  defineCase(medicationRoutes.addMedication, ({memberId}) => ({
    body: {...MEDICATION, memberId},
  })),
  defineCase(
    medicationRoutes.updateMedication,
    addressTarget(addFathersMedication, {...MEDICATION, name: 'Metformin'}),
  ),
  defineCase(medicationRoutes.listDoses, queryFather({date: '2027-01-11'})),
  defineCase(medicationRoutes.logDose, async fixture => {
    const {id: medicationId} = await addFathersMedication(fixture);
    const doses = await listTodaysDoses(fixture.daughter, fixture.memberId);
    const {scheduledAt} = doses.find(
      dose => dose.medicationId === medicationId,
    )!;
    const loggedAt = fixture.server.clock.now().toISOString();
    return {body: {medicationId, scheduledAt, loggedAt, state: 'taken'}};
  }),
  defineCase(medicationRoutes.getAdherence, addressFather()),

  defineCase(
    emergencyRoutes.saveEmergencyCard,
    async ({daughter, memberId}) => {
      const card = emergencyRoutes.saveEmergencyCard.body.parse(
        await getEmergencyCard(daughter, memberId),
      );
      const contacts = [{name: 'Venkat', phone: daughter.phone}];
      return {
        params: {id: memberId},
        body: {...card, contacts, otherConditions: PRIVATE_TEXT},
      };
    },
  ),
];
