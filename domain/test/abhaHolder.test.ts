import {expect, test} from 'vitest';
import {matchesAbhaHolder} from '../src/abhaHolder';

const PATIENT = {name: 'Ramarao', dob: '1954-08-15', gender: 'male'} as const;

test.each([
  {name: 'Vemuri Rama Rao'},
  {name: 'రామారావు'},
  {dob: '1954-01-01'},
  {dob: null, gender: null},
])("an ABHA with %o is the patient's", difference => {
  expect(matchesAbhaHolder({...PATIENT, ...difference}, PATIENT)).toBe(true);
});

test.each([
  {name: 'Subbarao'},
  {name: 'Vemuri Subba Rao'},
  {name: 'Lakshmi Ramarao', gender: 'female'},
  {dob: '2010-08-15'},
] as const)("an ABHA with %o is another person's", difference => {
  expect(matchesAbhaHolder({...PATIENT, ...difference}, PATIENT)).toBe(false);
});

test.each([
  ['Suresh Kumar', 'Ramesh Kumar'],
  ['Suresh Vemuri', 'Ramesh Vemuri'],
])('a shared surname does not make %s the patient %s', (name, patientName) => {
  expect(
    matchesAbhaHolder({...PATIENT, name}, {...PATIENT, name: patientName}),
  ).toBe(false);
});
