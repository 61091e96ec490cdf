import {expect, test} from 'vitest';
import {convertFahrenheit, listAlarmingReadings} from '../../src/care/vitals';
import {vitalsFormSchema} from '../../src/contract/homeCare';

function listAlarmingValues(input: object, patientAge: number) {
  return listAlarmingReadings({
    ...vitalsFormSchema.parse(input),
    patientAge,
  }).map(reading => reading.value);
}

test('an assistant may type readings in any script and leave others blank', () => {
  expect(
    vitalsFormSchema.parse({
      bpSys: ' १२० ',
      bpDia: '౮౦',
      tempC: '36,8',
      pulse: '',
    }),
  ).toMatchObject({
    bpSys: 120,
    bpDia: 80,
    tempC: 36.8,
    pulse: null,
    spo2: null,
  });
});

test.each([
  [{}, 'bpSys', 'no_vitals'],
  [{spo2: '101'}, 'spo2', 'impossible_vital'],
  [{pulse: '0'}, 'pulse', 'impossible_vital'],
  [{pulse: '72.5'}, 'pulse', 'not_a_whole_number'],
  [{pulse: 'normal'}, 'pulse', 'not_a_number'],
  [{tempC: '98.6'}, 'tempC', 'temperature_in_fahrenheit'],
  [{tempC: '986'}, 'tempC', 'impossible_vital'],
  [{bpSys: '120'}, 'bpDia', 'blood_pressure_incomplete'],
  [{bpSys: '80', bpDia: '120'}, 'bpDia', 'blood_pressure_reversed'],
])('an assistant who enters %o is told at %s: %s', (input, field, message) => {
  expect(vitalsFormSchema.safeParse(input).error?.issues).toMatchObject([
    {path: [field], message},
  ]);
});

test('an assistant is offered 37 °C for 98.6', () => {
  expect([98.6, 37].map(convertFahrenheit)).toEqual([37, null]);
});

test.each([
  [
    {bpSys: 179, bpDia: 119, pulse: 130, spo2: 92, tempC: 39.4, sugarMgdl: 55},
    [],
  ],
  [{bpSys: 170, bpDia: 120, spo2: 100}, ['170/120']],
  [
    {bpSys: 90, bpDia: 60, pulse: 131, spo2: 91, tempC: 35, sugarMgdl: 400},
    ['90/60', '131', '91', '35', '400'],
  ],
])('a family is alerted of %o for %o', (input, expectedValues) => {
  expect(listAlarmingValues(input, 18)).toEqual(expectedValues);
});

test.each([
  [0, {bpSys: 68, bpDia: 36, pulse: 160}],
  [2, {bpSys: 86, bpDia: 40, pulse: 140}],
  [6, {bpSys: 90, bpDia: 55, pulse: 118}],
  [13, {bpSys: 90, bpDia: 60, pulse: 100}],
])('a healthy child aged %i raises no alarm with %o', (age, input) => {
  expect(listAlarmingValues(input, age)).toEqual([]);
});

test("a child's extreme pulse or pressure is alarming", () => {
  expect(listAlarmingValues({bpSys: 65, bpDia: 40, pulse: 190}, 2)).toEqual([
    '65/40',
    '190',
  ]);
});

test("a child's oxygen, temperature and sugar have the adult limits", () => {
  expect(listAlarmingValues({spo2: 91, tempC: 39.5, sugarMgdl: 54}, 2)).toEqual(
    ['91', '39.5', '54'],
  );
});
