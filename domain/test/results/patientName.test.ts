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
  ['K. Ramarao', 'కొండా రామారావు'],
  ['K. Lakshmi', 'K.లక్ష్మి'],
  ['Mrs. Asha Sharma', 'आशा शर्मा'],
  ['Ramesh Kumar', 'रमेश कुमार'],
])('a report for %s fits %s', (printedName, name) => {
  expect(matchPatientName(printedName, {name, gender: null})).toBe('match');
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
  ['Usha Sharma', 'आशा शर्मा'],
  ['Ramesh', 'K.లక్ష్మి'],
])('a report for %s does not fit %s', (printedName, name) => {
  expect(matchPatientName(printedName, {name, gender: null})).toBe('mismatch');
});

test.each([
  ['Mr. S. Sharma', 'Sunita Sharma', 'female', 'mismatch'],
  ['Mrs. Ramesh Kumar', 'Ramesh Kumar', 'male', 'mismatch'],
  ['Mrs. Sunita W/O Mr. Ramesh', 'Sunita', 'female', 'match'],
  ['MS Rao', 'MS Rao', 'male', 'match'],
])(
  'by its title, a report for %s against %s (%s) is a %s',
  (printedName, name, gender, expected) => {
    expect(matchPatientName(printedName, {name, gender})).toBe(expected);
  },
);

test.each(['Mr.', null])(
  'a report for %s has no name to check',
  printedName => {
    expect(
      matchPatientName(printedName, {name: 'Ramarao', gender: 'male'}),
    ).toBe('unknown');
  },
);
