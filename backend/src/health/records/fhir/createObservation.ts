import {randomUUID} from 'node:crypto';
import {getAnalyte} from '@kushalam/domain/results/analytes';
import type {ResultFlag} from '@kushalam/domain/results/judge';
import {parseValue} from '@kushalam/domain/results/value';
import type {CodeableConcept, Observation, Quantity} from '@medplum/fhirtypes';
import type {StoredResult} from '../../results/storeResults';
import {createMeta} from './exportedReport';

const INTERPRETATION_CODES: Partial<Record<ResultFlag, string>> = {
  high: 'H',
  low: 'L',
  differs: 'A',
  in_range: 'N',
};
const CRITICAL_INTERPRETATION_CODES: Partial<Record<ResultFlag, string>> = {
  high: 'HH',
  low: 'LL',
};

/** The UCUM code is given only when the printed unit equals the analyte's standard unit. */
function createQuantity(
  value: number,
  {unit, factor, analyteCode}: StoredResult,
): Quantity {
  const code = factor === 1 && getAnalyte(analyteCode)?.ucum;
  return {
    value,
    ...(unit && {unit}),
    ...(unit && code && {system: 'http://unitsofmeasure.org', code}),
  };
}

function createValue(
  result: StoredResult,
): Pick<Observation, 'valueQuantity' | 'valueString'> {
  const value = parseValue(result.value);
  if (value.kind !== 'number') {
    return {valueString: `${result.value} ${result.unit}`.trim()};
  }
  return {
    valueQuantity: {
      ...createQuantity(value.number, result),
      comparator: value.comparator ?? undefined,
    },
  };
}

function createReferenceRange(
  result: StoredResult,
): Observation['referenceRange'] {
  const createLimit = (limit: number | null): Quantity | undefined =>
    limit === null ? undefined : createQuantity(limit, result);
  return result.range
    ? [
        {
          low: createLimit(result.rangeLow),
          high: createLimit(result.rangeHigh),
          text: result.range,
        },
      ]
    : undefined;
}

function createInterpretation({
  flag,
  isCritical,
}: StoredResult): CodeableConcept[] | undefined {
  const code = isCritical
    ? (CRITICAL_INTERPRETATION_CODES[flag] ?? 'AA')
    : INTERPRETATION_CODES[flag];
  const system =
    'http://terminology.hl7.org/CodeSystem/v3-ObservationInterpretation';
  return code ? [{coding: [{system, code}]}] : undefined;
}

export function createObservation(
  result: StoredResult,
  reportFields: Pick<Observation, 'status' | 'subject' | 'performer'>,
): Observation {
  const analyte = getAnalyte(result.analyteCode);
  return {
    resourceType: 'Observation',
    id: randomUUID(),
    meta: createMeta('Observation'),
    ...reportFields,
    category: [
      {
        coding: [
          {
            system:
              'http://terminology.hl7.org/CodeSystem/observation-category',
            code: 'laboratory',
          },
        ],
      },
    ],
    code: {
      coding: analyte && [
        {
          system: 'http://loinc.org',
          code: analyte.code,
          display: analyte.name.en,
        },
      ],
      text: result.test,
    },
    effectiveDateTime: result.collectedOn,
    ...createValue(result),
    interpretation: createInterpretation(result),
    referenceRange: createReferenceRange(result),
  };
}
