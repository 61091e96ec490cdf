import type {Gender} from '@kushalam/domain/contract/fields';
import type {StoredFile} from '@kushalam/domain/contract/files';
import type {HealthRecord} from '@kushalam/domain/contract/records';
import type {PlainDate} from '@kushalam/domain/time';
import type {Meta, Reference, Resource} from '@medplum/fhirtypes';
import type {StoredResult} from '../../results/storeResults';

export interface ExportedLab {
  id: string;
  name: string;
  /** Null once the lab's account is deleted. */
  phone: string | null;
}

export interface ExportedReport extends Pick<
  HealthRecord,
  'id' | 'title' | 'date' | 'reportStatus' | 'isCorrected'
> {
  version: number;
  issuedAt: string;
  file: StoredFile;
  patient: {id: string; name: string; dob: PlainDate; gender: Gender | null};
  /** Null for a report that the family added. */
  lab: ExportedLab | null;
  results: StoredResult[];
}

export const URI_SYSTEM = 'urn:ietf:rfc:3986';

export function createUrn(id: string | undefined): string {
  return `urn:uuid:${id}`;
}

export function createReference<Target extends Resource>(
  target: Target,
): Reference<Target> {
  return {reference: createUrn(target.id), type: target.resourceType};
}

export function createMeta(profileName: string): Meta {
  return {
    profile: [
      `https://nrces.in/ndhm/fhir/r4/StructureDefinition/${profileName}`,
    ],
  };
}
