import {expect, test} from 'vitest';
import {matchPatientName} from '../../src/results/patientName';

test.each([
  ['Mr. RAMARAO KONDA', 'Konda Ramarao'],
  ['K. Ramarao', 'Konda Rama Rao'],
  ['Sri K.Rama Rao garu', 'Ramarao Konda'],
  ['KV Ramarao', 'Konda Venkata Ramarao'],
  ['K. Ramarao', 'Ramarao'],
  ['Sharma, Asha (Mrs)', 'Asha Sharma'],
  ['A. Sharma', 'Asha Sharma'],
  ['Ramesh Kumar Sharma', 'Ramesh Sharma'],
  ['Smt. Sri Devi', 'Sridevi'],
  ['Baby Anika Rao', 'Anika Rao'],
  ['Lakshmi W/O Ramarao', 'Lakshmi'],
  ["Maria D'Souza", 'María DSouza'],
  ['श्रीमती आशा शर्मा', 'आशा शर्मा'],
  ['కొండా రామారావు గారు', 'రామారావు కొండా'],
])('a report for %s fits %s', (printedName, patientName) => {
  expect(matchPatientName(printedName, patientName)).toBe('match');
});

test.each([
  ['Lakshmi Konda', 'Ramarao Konda'],
  ['K. Lakshmi', 'K. Ramarao'],
  ['P. Ramarao', 'Konda Ramarao'],
  ['Mr. Sharma', 'Ramesh Sharma'],
  ['Mr. Konda', 'Ramarao Konda'],
  ['Rajesh Sharma', 'Ramesh Sharma'],
  ['Amit Ramesh Patel', 'Ramesh Patel'],
  ['Lakshmi Ramarao', 'Ramarao'],
  ['Rama Devi', 'Rama Rao'],
  ['Lakshmi W/O Ramarao', 'Ramarao'],
  ['Baby of Asha Sharma', 'Asha Sharma'],
  ['B/O Asha', 'Asha'],
  ['K. R.', 'Konda Ramarao'],
  ['उषा शर्मा', 'आशा शर्मा'],
])('a report for %s does not fit %s', (printedName, patientName) => {
  expect(matchPatientName(printedName, patientName)).toBe('mismatch');
});

test.each([
  ['K. Ramarao', 'కొండా రామారావు'],
  ['K. Lakshmi', 'K.లక్ష్మి'],
  ['आशा', 'ఆశ'],
  ['Mr.', 'Ramarao'],
  [null, 'Ramarao'],
])('a report for %s cannot be compared with %s', (printedName, patientName) => {
  expect(matchPatientName(printedName, patientName)).toBe('unknown');
});
