import type {Identifier, Organization, Patient} from '@medplum/fhirtypes';
import {
  createMeta,
  createUrn,
  URI_SYSTEM,
  type ExportedLab,
  type ExportedReport,
} from './exportedReport';

function createIdentifier(
  id: string,
  code: string,
  display: string,
): Identifier {
  return {
    type: {
      coding: [
        {
          system: 'http://terminology.hl7.org/CodeSystem/v2-0203',
          code,
          display,
        },
      ],
    },
    system: URI_SYSTEM,
    value: createUrn(id),
  };
}

export function createPatient({
  id,
  name,
  dob,
  gender,
}: ExportedReport['patient']): Patient {
  return {
    resourceType: 'Patient',
    id,
    meta: createMeta('Patient'),
    identifier: [createIdentifier(id, 'MR', 'Medical record number')],
    name: [{text: name}],
    gender: gender ?? 'unknown',
    birthDate: dob,
  };
}

export function createOrganization({
  id,
  name,
  phone,
}: ExportedLab): Organization {
  return {
    resourceType: 'Organization',
    id,
    meta: createMeta('Organization'),
    identifier: [createIdentifier(id, 'PRN', 'Provider number')],
    name,
    telecom: phone ? [{system: 'phone', value: phone, use: 'work'}] : undefined,
  };
}
