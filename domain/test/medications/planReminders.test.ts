import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  getReminderTime,
  IOS_REMINDER_LIMIT,
  planReminders,
} from '../../src/medications/planReminders';
import {addDays, fromIndiaTime} from '../../src/time';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
// Clocks change on 14 March in Los Angeles and on 28 March in London.
const TODAY = '2027-03-10';
const DATES = Array.from({length: 150}, (_value, index) =>
  addDays(TODAY, index),
);
const END_MS = fromIndiaTime(addDays(TODAY, DATES.length)).getTime();
const NOON = fromIndiaTime(TODAY, '12:00');
const TIME_ZONES = ['Asia/Kolkata', 'Europe/London', 'America/Los_Angeles'];

function createMedication(fields = {}) {
  return {
    memberId: 'father',
    times: ['08:00'],
    startDate: TODAY,
    endDate: null,
    active: true,
    scheduledAfter: '2027-01-01T00:00:00.000Z',
    doseLogs: [],
    ...fields,
  };
}

function formatLocalTime(instant, timeZone) {
  return new Date(instant).toLocaleTimeString('en-GB', {timeZone}).slice(0, 5);
}

function planOnPhone({medications, now, timeZone}) {
  const wallClock = Date.parse(`${now.toLocaleString('sv', {timeZone})}Z`);
  return planReminders(
    medications,
    now,
    Math.round((wallClock - now) / 60_000),
  );
}

/** The reference: every "member instant" with a dose, found day by day. */
function listExpectedRings({medications, now}) {
  const rings = new Set();
  for (const {memberId, times, startDate, endDate, active} of medications) {
    const dates = DATES.filter(
      date => active && date >= startDate && date <= (endDate ?? date),
    );
    dates
      .flatMap(date => times.map(time => fromIndiaTime(date, time)))
      .filter(instant => instant > now)
      .forEach(instant => rings.add(`${memberId} ${instant.getTime()}`));
  }
  return rings;
}

/** Simulates a phone that is never opened again and repeats daily triggers in India time. */
function listActualRings(plan, now, dates = DATES) {
  return plan.flatMap(({target, trigger}) =>
    (trigger.type === 'date'
      ? [new Date(trigger.at)]
      : dates.map(date => fromIndiaTime(date, target.time))
    )
      .filter(instant => instant > now && instant < END_MS)
      .map(instant => `${target.memberId} ${instant.getTime()}`),
  );
}

const timeArbitrary = fc
  .integer({min: 0, max: 47})
  .map(index => formatLocalTime((index * HOUR_MS) / 2, 'UTC'));

function createScenarios({
  maxStartOffset = 20,
  maxDayCount = 120,
  isOpenEnded = true,
} = {}) {
  const dayCount = fc.integer({min: 1, max: maxDayCount});
  const createCourse = (memberId, minTimeCount) =>
    fc
      .record({
        memberId,
        times: fc.uniqueArray(timeArbitrary, {
          minLength: minTimeCount,
          maxLength: 3,
        }),
        startOffset: fc.integer({min: -2, max: maxStartOffset}),
        dayCount: isOpenEnded ? fc.option(dayCount, {freq: 2}) : dayCount,
        active: fc.constantFrom(true, true, true, minTimeCount === 3),
      })
      .map(({startOffset, dayCount, ...fields}) =>
        createMedication({
          ...fields,
          startDate: addDays(TODAY, startOffset),
          endDate: dayCount && addDays(TODAY, startOffset + dayCount - 1),
        }),
      );
  const members = ['self', 'father', 'mother', 'child'];
  const fourMembersWithThreeMedicinesThreeTimes = fc.tuple(
    ...[...members, ...members, ...members].map(id =>
      createCourse(fc.constant(id), 3),
    ),
  );
  return fc.record({
    medications: fc.oneof(
      fc.array(createCourse(fc.constantFrom(...members), 1), {maxLength: 12}),
      fourMembersWithThreeMedicinesThreeTimes,
    ),
    now: timeArbitrary.map(time => fromIndiaTime(TODAY, time)),
    timeZone: fc.constantFrom(...TIME_ZONES),
  });
}

function checkProperty(options, check) {
  fc.assert(
    fc.property(createScenarios(options), scenario => {
      check(planOnPhone(scenario), scenario);
    }),
    {seed: 8, numRuns: 60},
  );
}

describe('for any family', () => {
  test('the plan fits in the 64 notifications that iOS keeps', () => {
    checkProperty({}, plan => {
      expect(plan.length).toBeLessThanOrEqual(64);
    });
  });

  test('the plan fits in a larger limit', () => {
    checkProperty({}, (_plan, {medications, now}) => {
      const plan = planReminders(medications, now, 330, 400);
      expect(plan.length).toBeLessThanOrEqual(400);
    });
  });

  test('no dose rings twice', () => {
    checkProperty({}, (plan, {now}) => {
      const rings = listActualRings(plan, now);
      expect(new Set(rings).size).toBe(rings.length);
    });
  });

  test('no reminder replaces another by sharing its id', () => {
    checkProperty({}, plan => {
      expect(new Set(plan.map(({id}) => id)).size).toBe(plan.length);
    });
  });

  test('every dose of a running course rings for five months without a launch', () => {
    checkProperty({maxStartOffset: 0}, (plan, scenario) => {
      const rings = new Set(listActualRings(plan, scenario.now));
      expect(
        [...listExpectedRings(scenario)].filter(ring => !rings.has(ring)),
      ).toEqual([]);
    });
  });

  test('doses that fit in 64 ring exactly, and stop at the end date', () => {
    checkProperty(
      {maxStartOffset: 0, maxDayCount: 6, isOpenEnded: false},
      (plan, scenario) => {
        const expected = listExpectedRings(scenario);
        fc.pre(expected.size <= IOS_REMINDER_LIMIT);
        expect(new Set(listActualRings(plan, scenario.now))).toEqual(expected);
      },
    );
  });

  test('a phone opened once a day rings for every dose and for nothing else', () => {
    checkProperty({maxStartOffset: 4, maxDayCount: 8}, (_plan, scenario) => {
      const listUntil = (rings, endMs) =>
        [...rings].filter(ring => ring.split(' ')[1] <= endMs);
      const dayCount = 14;
      const rings = Array.from({length: dayCount}).flatMap((_value, day) => {
        const now = new Date(scenario.now.getTime() + day * DAY_MS);
        const plan = planOnPhone({...scenario, now});
        return listUntil(
          listActualRings(plan, now, DATES.slice(day, day + 2)),
          now.getTime() + DAY_MS,
        );
      });
      expect(rings.sort()).toEqual(
        listUntil(
          listExpectedRings(scenario),
          scenario.now.getTime() + dayCount * DAY_MS,
        ).sort(),
      );
    });
  });

  test.each([
    ['before', 0],
    ['after', 21],
  ])(
    "a daily trigger's local time is the dose's India time, %s the clocks change",
    (_name, dayCount) => {
      checkProperty({maxStartOffset: 0}, (_plan, scenario) => {
        const now = new Date(scenario.now.getTime() + dayCount * DAY_MS);
        const daily = planOnPhone({...scenario, now}).filter(
          ({trigger}) => trigger.type === 'daily',
        );
        expect(daily.map(({trigger}) => trigger.localTime)).toEqual(
          daily.map(({target}) =>
            formatLocalTime(
              fromIndiaTime(DATES[dayCount + 1], target.time),
              scenario.timeZone,
            ),
          ),
        );
      });
    },
  );
});

test.each([
  ['Asia/Kolkata', '08:00', '08:00'],
  ['Europe/London', '02:30', '03:30'],
  ['America/Los_Angeles', '18:30', '19:30'],
])(
  "in %s a father's 08:00 dose rings at %s in winter and %s in summer",
  (timeZone, winter, summer) => {
    const localTimes = [NOON, fromIndiaTime('2027-04-01')].map(
      now =>
        planOnPhone({medications: [createMedication()], now, timeZone})[0]
          .trigger.localTime,
    );

    expect(localTimes).toEqual([winter, summer]);
  },
);

test("a father's two medicines at the same time share one reminder", () => {
  expect(
    planReminders([createMedication(), createMedication()], NOON, 330),
  ).toHaveLength(1);
});

test('with a limit of 400, three doses a day for 90 days stop at the end date without a launch', () => {
  const medications = [
    createMedication({times: ['08:00', '14:00', '20:00'], endDate: DATES[89]}),
    createMedication({memberId: 'mother'}),
  ];

  const plan = planReminders(medications, NOON, 330, 400);

  expect(new Set(listActualRings(plan, NOON))).toEqual(
    listExpectedRings({medications, now: NOON}),
  );
});

test.each([
  ['ends later', {endDate: DATES[120]}, DATES[120]],
  ['has no end', {}, null],
  ['was stopped', {active: false}, DATES[89]],
])(
  'a daily trigger has the last day of its doses when a second course %s',
  (_name, fields, endDate) => {
    const medications = [
      createMedication({endDate: DATES[89]}),
      createMedication(fields),
    ];

    expect(planReminders(medications, NOON, 330)).toMatchObject([
      {trigger: {type: 'daily'}, endDate},
    ]);
  },
);

test('a long course that starts next week is silent until then', () => {
  const medication = createMedication({startDate: DATES[7]});

  expect(planReminders([medication], NOON, 330)[0].trigger).toEqual({
    type: 'date',
    at: fromIndiaTime(DATES[7], '08:00').toISOString(),
  });
});

test('the last dated reminder of a course that goes on asks for a launch', () => {
  const plan = planReminders(
    [createMedication({startDate: DATES[7]})],
    NOON,
    330,
  );

  expect(plan.filter(({needsRenewal}) => needsRenewal)).toEqual([plan[63]]);
});

test('a dose of a short course that was taken early does not ring', () => {
  const scheduledAt = fromIndiaTime(TODAY, '12:30').toISOString();
  const medication = createMedication({
    times: ['12:30'],
    endDate: TODAY,
    doseLogs: [{scheduledAt, state: 'taken', loggedAt: NOON.toISOString()}],
  });

  expect(planReminders([medication], NOON, 330)).toEqual([]);
});

test('a course that ends in the morning has no reminder on its last evening', () => {
  const endDate = addDays(TODAY, 1);
  const medication = createMedication({
    times: ['08:00', '20:00'],
    endDate,
    endTime: '08:00',
  });

  expect(
    planReminders([medication], NOON, 330).map(
      ({trigger}) => new Date(trigger.at),
    ),
  ).toEqual([fromIndiaTime(TODAY, '20:00'), fromIndiaTime(endDate, '08:00')]);
});

test('a phone whose clock is two minutes slow keeps its daily trigger at dose time', () => {
  const medication = createMedication({
    times: ['12:01'],
    scheduledAfter: fromIndiaTime(TODAY, '12:02').toISOString(),
    doseLogs: [
      {
        scheduledAt: fromIndiaTime(TODAY, '12:01').toISOString(),
        loggedAt: null,
      },
    ],
  });

  expect(planReminders([medication], NOON, 330)).toMatchObject([
    {trigger: {type: 'daily'}},
  ]);
});

test('a dose that was moved to a later hour after it passed does not ring again that day', () => {
  const medication = createMedication({
    times: ['13:00'],
    scheduledAfter: fromIndiaTime(TODAY, '13:00').toISOString(),
  });

  expect(planReminders([medication], NOON, 330)[0].trigger.at).toBe(
    fromIndiaTime(DATES[1], '13:00').toISOString(),
  );
});

test('with more than 64 members and times, the 64 soonest doses ring', () => {
  const medications = Array.from({length: 70}, (_value, index) =>
    createMedication({
      memberId: String(index),
      times: [index < 6 ? '11:00' : '13:00'],
    }),
  );

  expect(
    planReminders(medications, NOON, 330).map(({target}) => target.time),
  ).toEqual(Array(64).fill('13:00'));
});

test("a 22:00 reminder tapped after midnight opens the previous evening's dose", () => {
  expect(getReminderTime('22:00', fromIndiaTime(DATES[1], '00:20'))).toEqual(
    fromIndiaTime(TODAY, '22:00'),
  );
});
