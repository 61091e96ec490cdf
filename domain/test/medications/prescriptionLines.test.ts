import {expect, test} from 'vitest';
import {listPrescriptionLines} from '../../src/medications/prescriptionLines';
import {listOccurrences} from '../../src/medications/schedule';
import {fromIndiaTime} from '../../src/time';

const TODAY = '2027-01-11';
const AMOXICILLIN = {
  genericName: 'Amoxicillin',
  strength: '500 mg',
  dose: '1 capsule',
  frequency: 'twice_daily',
  durationDays: 5,
  instructions: 'After food',
};

function listLines(medicines, medications = [], today = TODAY) {
  const issuedAt = `${TODAY}T10:00:00+05:30`;
  return listPrescriptionLines(
    {recordId: 'record', issuedAt, medicines, addedNames: []},
    medications,
    fromIndiaTime(today, '10:00'),
  );
}

test('twice a day for five days, prescribed at 10:00, ends on the sixth morning', () => {
  expect(listLines([AMOXICILLIN])).toEqual([
    {
      name: 'Amoxicillin 500 mg',
      dose: '1 capsule, After food',
      times: ['08:00', '20:00'],
      startDate: TODAY,
      endDate: '2027-01-16',
      endTime: '08:00',
      status: 'new',
    },
  ]);
});

test.each(['07:00', '08:00', '13:00', '19:59', '20:00'])(
  'three times a day for five days, prescribed at %s, is 15 doses',
  time => {
    const now = fromIndiaTime(TODAY, time);
    const issuedAt = now.toISOString();
    const medicines = [{...AMOXICILLIN, frequency: 'three_times_daily'}];

    const [line] = listPrescriptionLines(
      {issuedAt, medicines, addedNames: []},
      [],
      now,
    );

    const schedule = {...line, active: true, scheduledAfter: issuedAt};
    expect(listOccurrences(schedule, {after: now, dayCount: 30})).toHaveLength(
      15,
    );
  },
);

test.each([
  ['08:00', 'new'],
  ['14:00', 'listed'],
])(
  'a medicine prescribed again at 10:00, whose last course ends at %s that day, is %s',
  (endTime, status) => {
    const lastCourse = {
      name: 'Amoxicillin 500 mg',
      startDate: '2027-01-06',
      endDate: TODAY,
      endTime,
      active: true,
    };

    expect(listLines([AMOXICILLIN], [lastCourse])).toMatchObject([{status}]);
  },
);

test('a morning medicine prescribed at 10:00 starts the next day and keeps all its days', () => {
  expect(listLines([{...AMOXICILLIN, frequency: 'morning'}])).toMatchObject([
    {startDate: '2027-01-12', endDate: '2027-01-16'},
  ]);
});

test.each(['weekly', 'as_needed'])(
  'a %s medicine is never given daily doses',
  frequency => {
    expect(listLines([{...AMOXICILLIN, frequency}])).toMatchObject([
      {status: 'irregular'},
    ]);
  },
);

test('the steps of a taper are not scheduled on top of each other', () => {
  const lines = listLines([AMOXICILLIN, {...AMOXICILLIN, strength: '250 mg'}]);

  expect(lines.map(({status}) => status)).toEqual(['irregular', 'irregular']);
});

test.each([
  ['twice_daily', 'irregular'],
  ['morning', 'new'],
  ['as_needed', 'new'],
])(
  'beside a %s line of one medicine, its night line is %s',
  (frequency, status) => {
    const [nightLine] = listLines([
      {...AMOXICILLIN, frequency: 'night'},
      {...AMOXICILLIN, frequency},
    ]);

    expect(nightLine.status).toBe(status);
  },
);

test.each(['amoxicillin 500mg', 'Amoxicillin 250 mg'])(
  'a medicine already listed as %s is not added again',
  name => {
    const typed = {
      name,
      startDate: TODAY,
      endDate: null,
      active: true,
    };

    expect(listLines([AMOXICILLIN], [typed])).toMatchObject([
      {status: 'listed'},
    ]);
  },
);

test("last month's five-day course is not started again", () => {
  expect(listLines([AMOXICILLIN], [], '2027-02-11')).toMatchObject([
    {status: 'ended'},
  ]);
});

test('vitamin B1 is not taken for a listed vitamin B12', () => {
  const listed = {
    name: 'Vitamin B12 1500 mcg',
    startDate: TODAY,
    endDate: null,
    active: true,
  };

  expect(
    listLines([{...AMOXICILLIN, genericName: 'Vitamin B1'}], [listed]),
  ).toMatchObject([{status: 'new'}]);
});
