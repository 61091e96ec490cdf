import {expect, test} from 'vitest';
import {mergeCardEdits} from '../../src/emergency/mergeCardEdits';

const base = {
  address: 'Brodipet',
  landmark: '',
  bloodGroup: null,
  conditions: ['asthma'],
  otherConditions: '',
  allergies: [],
  otherAllergies: '',
  contacts: [],
  hospitalName: '',
  hospitalPhone: '',
  livesElsewhere: false,
  version: 1,
};

test('two managers who edit different fields both keep their edits', () => {
  const merged = mergeCardEdits(
    base,
    {...base, conditions: []},
    {...base, landmark: 'Water tank', version: 2},
  );

  expect(merged).toEqual({
    ...base,
    conditions: [],
    landmark: 'Water tank',
    version: 2,
  });
});

test('two managers who each add an allergy keep both', () => {
  const merged = mergeCardEdits(
    base,
    {...base, allergies: ['sulfa'], otherAllergies: 'Latex'},
    {...base, allergies: ['penicillin'], otherAllergies: 'Iodine', version: 2},
  );

  expect(merged).toMatchObject({
    allergies: ['penicillin', 'sulfa'],
    otherAllergies: 'Iodine, Latex',
  });
});
