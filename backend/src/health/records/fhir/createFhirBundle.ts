import {randomUUID} from 'node:crypto';
import {isOutsideRange} from '@kushalam/domain/results/judge';
import type {
  Bundle,
  Composition,
  DiagnosticReport,
  DocumentReference,
  Observation,
  Organization,
  Patient,
  Reference,
} from '@medplum/fhirtypes';
import {createObservation} from './createObservation';
import {createOrganization, createPatient} from './createParties';
import {
  createMeta,
  createReference,
  createUrn,
  URI_SYSTEM,
  type ExportedReport,
} from './exportedReport';

const SNOMED_SYSTEM = 'http://snomed.info/sct';
const LABORATORY_REPORT = {
  coding: [
    {
      system: SNOMED_SYSTEM,
      code: '4241000179101',
      display: 'Laboratory report',
    },
  ],
};
const DIAGNOSTIC_STUDIES_REPORT = {
  coding: [
    {
      system: SNOMED_SYSTEM,
      code: '721981007',
      display: 'Diagnostic studies report',
    },
  ],
};
const LOINC_LABORATORY_REPORT = {
  system: 'http://loinc.org',
  code: '11502-2',
  display: 'Laboratory report',
};

const DOCUMENT_STATUSES = {
  partial: 'preliminary',
  corrected: 'amended',
  final: 'final',
} as const;

interface Parties {
  subject: Reference<Patient>;
  /** Undefined for a report that the family added. */
  performer: Reference<Organization>[] | undefined;
}

function getStatus({
  reportStatus,
  isCorrected,
}: ExportedReport): keyof typeof DOCUMENT_STATUSES {
  if (reportStatus === 'partial') {
    return 'partial';
  }
  return isCorrected ? 'corrected' : 'final';
}

/** The profile requires a conclusion. This one counts and does not interpret. */
function createConclusion({results, lab}: ExportedReport): string {
  const outsideCount = results.filter(result =>
    isOutsideRange(result.flag),
  ).length;
  const notJudgedCount = results.filter(
    result => result.flag === 'not_judged',
  ).length;
  const counts = `Results: ${results.length}; outside the printed range: ${outsideCount}; not compared: ${notJudgedCount}.`;
  const origin = lab
    ? ''
    : " The patient's family copied the values from the attached report.";
  return `${counts}${origin} See the attached report for any interpretation.`;
}

function createDiagnosticReport(
  report: ExportedReport,
  parties: Parties,
  observations: Observation[],
): DiagnosticReport {
  return {
    resourceType: 'DiagnosticReport',
    id: randomUUID(),
    meta: createMeta('DiagnosticReportLab'),
    identifier: [{system: URI_SYSTEM, value: createUrn(report.id)}],
    status: getStatus(report),
    code: {coding: [LOINC_LABORATORY_REPORT], text: report.title},
    ...parties,
    effectiveDateTime: report.date,
    issued: report.lab ? report.issuedAt : undefined,
    resultsInterpreter: parties.performer ?? [
      {display: 'The laboratory named in the attached report'},
    ],
    result: observations.map(createReference),
    conclusion: createConclusion(report),
  };
}

function createDocumentReference(
  report: ExportedReport,
  {subject}: Parties,
  content: Uint8Array,
): DocumentReference {
  const {id, mimeType, name} = report.file;
  return {
    resourceType: 'DocumentReference',
    id,
    meta: createMeta('DocumentReference'),
    status: 'current',
    docStatus: DOCUMENT_STATUSES[getStatus(report)],
    type: LABORATORY_REPORT,
    subject,
    content: [
      {
        attachment: {
          contentType: mimeType,
          title: name,
          data: Buffer.from(content).toString('base64'),
        },
      },
    ],
  };
}

function createComposition(
  report: ExportedReport,
  {subject, performer}: Parties,
  entries: (DiagnosticReport | DocumentReference)[],
): Composition {
  return {
    resourceType: 'Composition',
    id: report.id,
    meta: createMeta('DiagnosticReportRecord'),
    identifier: {system: URI_SYSTEM, value: createUrn(report.id)},
    status: DOCUMENT_STATUSES[getStatus(report)],
    type: DIAGNOSTIC_STUDIES_REPORT,
    subject,
    date: report.issuedAt,
    author: performer ?? [subject],
    title: report.title,
    section: [
      {
        title: report.title,
        code: LABORATORY_REPORT,
        entry: entries.map(createReference),
      },
    ],
  };
}

/** Builds ABDM's DiagnosticReportRecord document. A report without values is its file alone. */
export function createFhirBundle(
  report: ExportedReport,
  fileContent: Uint8Array,
  now: Date,
): Bundle {
  const patient = createPatient(report.patient);
  const labs = report.lab ? [createOrganization(report.lab)] : [];
  const parties: Parties = {
    subject: createReference(patient),
    performer: report.lab ? labs.map(createReference) : undefined,
  };
  const observations = report.results.map(result =>
    createObservation(result, {...parties, status: 'final'}),
  );
  const sectionEntries = [
    ...(observations.length > 0
      ? [createDiagnosticReport(report, parties, observations)]
      : []),
    createDocumentReference(report, parties, fileContent),
  ];
  const resources = [
    createComposition(report, parties, sectionEntries),
    patient,
    ...labs,
    ...sectionEntries,
    ...observations,
  ];
  const id = randomUUID();
  return {
    resourceType: 'Bundle',
    id,
    meta: {
      ...createMeta('DocumentBundle'),
      versionId: String(report.version),
      lastUpdated: now.toISOString(),
    },
    identifier: {system: URI_SYSTEM, value: createUrn(id)},
    type: 'document',
    timestamp: now.toISOString(),
    entry: resources.map(resource => ({
      fullUrl: createUrn(resource.id),
      resource,
    })),
  };
}
