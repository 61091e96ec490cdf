import type {LocalizedText} from '../language';
import {ADULT_AGE} from '../time';

export const VITAL_FIELDS = [
  'bpSys',
  'bpDia',
  'pulse',
  'spo2',
  'tempC',
  'sugarMgdl',
] as const;
export type VitalField = (typeof VITAL_FIELDS)[number];

/** A field is null if it was not measured. */
export type VitalValues = Record<VitalField, number | null>;

/** `patientAge` is in whole years at the time of measurement. */
export type PatientVitals = VitalValues & {patientAge: number};

interface VitalLimits {
  /** Values outside `min` and `max` are refused. */
  min: number;
  max: number;
  /** Values at or beyond these are alarming. */
  alarmLow: number;
  alarmHigh?: number;
}

/** The alarm limits are for adults. */
export const VITAL_LIMITS: Record<VitalField, VitalLimits> = {
  bpSys: {min: 40, max: 300, alarmLow: 90, alarmHigh: 180},
  bpDia: {min: 20, max: 200, alarmLow: 40, alarmHigh: 120},
  pulse: {min: 20, max: 300, alarmLow: 40, alarmHigh: 131},
  spo2: {min: 40, max: 100, alarmLow: 91},
  tempC: {min: 25, max: 45, alarmLow: 35, alarmHigh: 39.5},
  sugarMgdl: {min: 10, max: 1000, alarmLow: 54, alarmHigh: 400},
};

/** A healthy child has a faster pulse and a lower pressure. The first row that fits overrides `VITAL_LIMITS`. */
const CHILD_LIMITS: {
  maxAge: number;
  limits: Partial<Record<VitalField, Partial<VitalLimits>>>;
}[] = [
  {
    maxAge: 0,
    limits: {
      bpSys: {alarmLow: 59},
      bpDia: {alarmLow: 25},
      pulse: {alarmLow: 70, alarmHigh: 206},
    },
  },
  {
    maxAge: 5,
    limits: {
      bpSys: {alarmLow: 70},
      bpDia: {alarmLow: 30},
      pulse: {alarmLow: 55, alarmHigh: 180},
    },
  },
  {
    maxAge: 11,
    limits: {
      bpSys: {alarmLow: 80},
      bpDia: {alarmLow: 35},
      pulse: {alarmHigh: 150},
    },
  },
  {maxAge: ADULT_AGE - 1, limits: {bpSys: {alarmLow: 85}}},
];

/** Returns the Celsius value of a temperature that is possible only in Fahrenheit, or else null. */
export function convertFahrenheit(temperature: number): number | null {
  const tempC = Math.round(((temperature - 32) * 50) / 9) / 10;
  const {min, max} = VITAL_LIMITS.tempC;
  return tempC >= min && tempC <= max ? tempC : null;
}

export interface VitalReading {
  name: LocalizedText;
  /** "120/80" or "37.2". */
  value: string;
  unit: string;
  alarm: 'low' | 'high' | null;
}

export const VITAL_SIGNS: {
  fields: VitalField[];
  name: LocalizedText;
  unit: string;
}[] = [
  {
    fields: ['bpSys', 'bpDia'],
    name: {en: 'Blood pressure', hi: 'बीपी', te: 'బీపీ'},
    unit: 'mmHg',
  },
  {fields: ['pulse'], name: {en: 'Pulse', hi: 'नब्ज़', te: 'నాడి'}, unit: '/min'},
  {
    fields: ['spo2'],
    name: {en: 'Oxygen', hi: 'ऑक्सीजन', te: 'ఆక్సిజన్'},
    unit: '%',
  },
  {
    fields: ['tempC'],
    name: {en: 'Temperature', hi: 'तापमान', te: 'ఉష్ణోగ్రత'},
    unit: '°C',
  },
  {
    fields: ['sugarMgdl'],
    name: {en: 'Blood sugar', hi: 'शुगर', te: 'షుగర్'},
    unit: 'mg/dL',
  },
];

function getAlarm(
  field: VitalField,
  values: PatientVitals,
): VitalReading['alarm'] {
  const value = values[field];
  const child = CHILD_LIMITS.find(({maxAge}) => values.patientAge <= maxAge);
  const {alarmLow, alarmHigh = Infinity} = {
    ...VITAL_LIMITS[field],
    ...child?.limits[field],
  };
  if (value === null || (value > alarmLow && value < alarmHigh)) {
    return null;
  }
  return value <= alarmLow ? 'low' : 'high';
}

/** Returns the signs that were measured, with both blood pressure figures as one. */
export function listVitalReadings(values: PatientVitals): VitalReading[] {
  return VITAL_SIGNS.filter(({fields}) =>
    fields.every(field => values[field] !== null),
  ).map(({fields, name, unit}) => ({
    name,
    unit,
    value: fields.map(field => values[field]).join('/'),
    alarm: fields.map(field => getAlarm(field, values)).find(Boolean) ?? null,
  }));
}

export function listAlarmingReadings(values: PatientVitals): VitalReading[] {
  return listVitalReadings(values).filter(reading => reading.alarm);
}
