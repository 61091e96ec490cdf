import {expect, test} from 'vitest';
import {convertFahrenheit, listAlarmingReadings} from '../../src/care/vitals';
import {vitalsFormSchema} from '../../src/contract/homeCare';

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
  expect(
    listAlarmingReadings(vitalsFormSchema.parse(input)).map(
      reading => reading.value,
    ),
  ).toEqual(expectedValues);
});
