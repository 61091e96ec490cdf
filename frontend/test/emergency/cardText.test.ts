import {i18n} from '../../locales';
import {
  formatCardMessage,
  listCardEntries,
} from '../../utils/emergencyCardText';
import {EMPTY_CARD} from '../support/emergencyCards';
import {START_TIME} from '../support/testDevice';

const t = i18n.getFixedT('en');

function formatMessage(changes) {
  return formatCardMessage(
    t,
    listCardEntries(t, {...EMPTY_CARD, ...changes}, new Date(START_TIME)),
  );
}

test.each([
  ['2026-12-20', 'newborn'],
  ['2026-12-08', '1 month'],
  ['2025-01-09', '23 months'],
  ['2025-01-08', '2 years'],
])('a crew reads the age of a child born on %s as "%s"', (dob, expectedAge) => {
  expect(formatMessage({dob})).toContain(`Patient: Meera, ${expectedAge}\n`);
});

test('a crew can tell unanswered allergies from none known', () => {
  expect(formatMessage({})).toContain('Allergies: Not filled in');
  expect(formatMessage({allergies: ['none_known']})).toContain(
    'Allergies: None known',
  );
});

test('a crew reads the current medicines with their doses', () => {
  const medications = [
    {name: 'Metformin', dose: '500 mg'},
    {name: 'Warfarin', dose: '2 mg'},
  ];
  expect(formatMessage({medications})).toContain(
    'Current medications: Metformin (500 mg), Warfarin (2 mg)',
  );
});

test('a crew can tell medicines that did not load from none', () => {
  expect(formatMessage({medications: undefined})).toContain(
    'Current medications: This did not load',
  );
});
