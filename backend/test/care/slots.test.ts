import {
  cancelBooking,
  payBooking,
  rescheduleBooking,
} from '@kushalam/dev-server/actions/bookings';
import {
  bookConsult,
  createConfirmedConsult,
  createDailySchedule,
  createDoctor,
} from '@kushalam/dev-server/actions/consults';
import {createProvider, signUp} from '@kushalam/dev-server/actions/people';
import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import {jobRoutes} from '@kushalam/domain/contract/jobs';
import {providerRoutes} from '@kushalam/domain/contract/providers';
import {toIndiaDate} from '@kushalam/domain/time';
import {expect, test} from 'vitest';
import {runOpsCommand} from '../support/runOpsCommand';
import {getOutcome, listPastSteps} from '../bookings/scenario';
import {setUpServer} from '../support/setUpServer';
import {createConsultScenario, FEE_PAISE} from './scenario';

const server = await setUpServer();

async function getSlotState({daughter, doctor, getTime}, time = '16:00') {
  const {items} = await daughter.call(providerRoutes.listSlots, {
    query: {providerId: doctor.userId},
  });
  return items.find(slot => slot.start === getTime(0, time))?.state;
}

async function listProviderIds(person, query = {}) {
  const {items} = await person.call(providerRoutes.listProviders, {
    query: {limit: 100, ...query},
  });
  return items.map(provider => provider.userId);
}

async function bookAsStranger({doctor, getTime}, time = '16:00') {
  const stranger = await signUp(server);
  return createConfirmedConsult(stranger, doctor, {
    memberId: stranger.memberId,
    startsAt: getTime(0, time),
  });
}

test('a family filters providers by specialty, type and language', async () => {
  const {daughter, doctor} = await createConsultScenario(server, {
    specialty: 'cardiology',
  });
  const nutritionist = await createDoctor(server, {kind: 'nutritionist'});
  const teluguDoctor = await createDoctor(server, {languages: ['en', 'te']});
  expect(await listProviderIds(daughter, {specialty: 'cardiology'})).toEqual([
    doctor.userId,
  ]);
  expect(await listProviderIds(daughter, {kind: 'nutritionist'})).toEqual([
    nutritionist.userId,
  ]);
  expect(await listProviderIds(daughter, {language: 'te'})).toEqual([
    teluguDoctor.userId,
  ]);
});

test('a family pages through every provider once', async () => {
  const {daughter} = await createConsultScenario(server);
  await createDoctor(server);
  const {items, nextCursor} = await daughter.call(
    providerRoutes.listProviders,
    {query: {limit: 1}},
  );
  expect([
    items[0].userId,
    ...(await listProviderIds(daughter, {cursor: nextCursor})),
  ]).toEqual(await listProviderIds(daughter));
});

test('a family never sees an unverified doctor', async () => {
  const {daughter, doctor, createHeld} = await createConsultScenario(server, {
    verification: 'pending',
  });
  expect(await listProviderIds(daughter)).not.toContain(doctor.userId);
  expect(await getOutcome(createHeld())).toBe('not_found');
});

test('operations list a doctor by setting a fee and specialty', async () => {
  const person = await signUp(server);
  const doctor = await createProvider(server, {kind: 'doctor'});
  expect(await listProviderIds(person)).not.toContain(doctor.userId);
  await runOpsCommand(
    server,
    'provider',
    'set-consult',
    doctor.phone,
    '--fee',
    '₹1,200',
    '--specialty',
    'psychiatry',
  );
  expect(
    await person.call(providerRoutes.getProvider, {
      params: {id: doctor.userId},
    }),
  ).toMatchObject({feePaise: 120000, specialty: 'psychiatry'});
});

test('operations cannot list a nutritionist as a heart specialist', async () => {
  const {phone} = await createDoctor(server, {kind: 'nutritionist'});
  await expect(
    runOpsCommand(
      server,
      'provider',
      'set-consult',
      phone,
      '--fee',
      '300',
      '--specialty',
      'cardiology',
    ),
  ).rejects.toThrow('cannot have the specialty');
});

test('a family that pays by UPI has a confirmed consult and a booked slot', async () => {
  const scenario = await createConsultScenario(server);
  const booking = await scenario.readBooking(await scenario.createConfirmed());
  expect(booking).toMatchObject({
    status: 'confirmed',
    amountPaise: FEE_PAISE,
    providerId: scenario.doctor.userId,
  });
  expect(listPastSteps(booking)).toEqual(['booked', 'paid', 'confirmed']);
  expect(await getSlotState(scenario)).toBe('booked');
});

test('a family holds a slot for 10 minutes', async () => {
  const scenario = await createConsultScenario(server);
  await scenario.createHeld();
  await scenario.advanceTo(0, '10:09');
  expect(await getSlotState(scenario)).toBe('held');
  await scenario.advanceTo(0, '10:10');
  expect(await getSlotState(scenario)).toBe('open');
});

async function createFullHoldScenario() {
  const scenario = await createConsultScenario(server);
  const heldIds: string[] = [];
  for (const time of ['14:00', '14:30', '15:00']) {
    heldIds.push(
      await scenario.createHeld({startsAt: scenario.getTime(0, time)}),
    );
  }
  return {...scenario, heldIds};
}

test('an account that asks five doctors at once holds three slots', async () => {
  const person = await signUp(server);
  const doctors = await Promise.all(
    Array.from({length: 5}, () => createDoctor(server)),
  );
  const outcomes = await Promise.all(
    doctors.map(doctor =>
      getOutcome(bookConsult(person, doctor, {memberId: person.memberId})),
    ),
  );
  expect(outcomes.sort()).toEqual([
    ...Array(3).fill('ok'),
    ...Array(2).fill('too_many_held_slots'),
  ]);
});

test('a family that pays for one of three held slots can hold another', async () => {
  const {daughter, heldIds, createHeld} = await createFullHoldScenario();
  await payBooking(daughter, heldIds[0]);
  expect(await getOutcome(createHeld())).toBe('ok');
});

test('a payment attempt cannot renew an expired hold beyond the limit', async () => {
  const {daughter, heldIds, createHeld, advanceTo, getTime} =
    await createFullHoldScenario();
  await advanceTo(0, '10:10');
  for (const time of ['15:30', '16:00', '16:30']) {
    await createHeld({startsAt: getTime(0, time)});
  }
  expect(await getOutcome(payBooking(daughter, heldIds[0]))).toBe(
    'too_many_held_slots',
  );
});

test('a doctor cannot see an unpaid consult', async () => {
  const {doctor, createHeld} = await createConsultScenario(server);
  const id = await createHeld();
  expect(await getOutcome(doctor.call(jobRoutes.getJob, {params: {id}}))).toBe(
    'not_found',
  );
});

test('of 200 simultaneous attempts on one slot, one books it and the rest are offered the next', async () => {
  const {daughter, father, doctor} = await createConsultScenario(server);
  const {slots} = await daughter.call(providerRoutes.getProvider, {
    params: {id: doctor.userId},
  });
  const attempts = await Promise.allSettled(
    Array.from({length: 200}, (_value, index) => {
      const person = index % 2 ? daughter : father;
      return person.call(bookingRoutes.createBooking, {
        body: {
          type: 'consult',
          memberId: person.memberId,
          slotId: slots[0].id,
          symptoms: 'Cough',
        },
      });
    }),
  );
  const refusals = attempts.filter(attempt => attempt.status === 'rejected');
  expect(
    refusals.map(({reason}) => [reason.code, reason.problem.details.nextSlot]),
  ).toEqual(Array(199).fill(['slot_unavailable', slots[1]]));
});

test('a family cannot book a made-up slot', async () => {
  const {daughter, doctor, getTime} = await createConsultScenario(server);
  for (const slotId of [
    'nonsense',
    `${doctor.userId}_${Date.parse(getTime(0, '23:00'))}_30`,
  ]) {
    const body = {
      type: 'consult',
      memberId: daughter.memberId,
      slotId,
      symptoms: 'Cough',
    } as const;
    expect(
      await getOutcome(daughter.call(bookingRoutes.createBooking, {body})),
    ).toBe('slot_unavailable');
  }
});

test('a payment at minute 12 takes the slot if it is still free', async () => {
  const scenario = await createConsultScenario(server);
  server.gateway.nextOutcome = 'pending';
  const id = await scenario.createConfirmed();
  await scenario.advanceTo(0, '10:11');
  server.gateway.settlePendingCharges('succeed');
  await scenario.advanceTo(0, '10:12');
  expect((await scenario.readBooking(id)).status).toBe('confirmed');
  expect(await getSlotState(scenario)).toBe('booked');
});

test('a payment at minute 12 is refunded in full if somebody else has the slot', async () => {
  const scenario = await createConsultScenario(server);
  server.gateway.nextOutcome = 'pending';
  const id = await scenario.createConfirmed();
  await scenario.advanceTo(0, '10:11');
  await bookAsStranger(scenario);
  server.gateway.settlePendingCharges('succeed');
  await scenario.advanceTo(0, '10:12');
  expect(await scenario.listRefunds(id)).toEqual([FEE_PAISE]);
  expect(await getSlotState(scenario)).toBe('booked');
});

test('a family whose hold was lost is not charged', async () => {
  const scenario = await createConsultScenario(server);
  const id = await scenario.createHeld();
  await scenario.advanceTo(0, '10:11');
  await bookAsStranger(scenario);
  expect(await getOutcome(payBooking(scenario.daughter, id))).toBe(
    'slot_unavailable',
  );
  expect(await scenario.readBooking(id)).toMatchObject({
    payment: null,
    actions: expect.arrayContaining(['reschedule']),
  });
});

test('a family that reschedules swaps slots at the old price', async () => {
  const scenario = await createConsultScenario(server);
  const id = await scenario.createConfirmed();
  await runOpsCommand(
    server,
    'provider',
    'set-consult',
    scenario.doctor.phone,
    '--fee',
    '900',
  );
  const startsAt = scenario.getTime(0, '18:00');
  expect(
    await rescheduleBooking(scenario.daughter, id, {startsAt}),
  ).toMatchObject({status: 'confirmed', startsAt, amountPaise: FEE_PAISE});
  expect([
    await getSlotState(scenario),
    await getSlotState(scenario, '18:00'),
  ]).toEqual(['open', 'booked']);
});

test('a family keeps its slot if the new one was just taken', async () => {
  const scenario = await createConsultScenario(server);
  const id = await scenario.createConfirmed();
  const {startsAt} = await bookAsStranger(scenario, '18:00');
  expect(
    await getOutcome(rescheduleBooking(scenario.daughter, id, {startsAt})),
  ).toBe('slot_unavailable');
  expect(await getSlotState(scenario)).toBe('booked');
});

test('a family cannot reschedule within 4 hours', async () => {
  const scenario = await createConsultScenario(server);
  const id = await scenario.createConfirmed();
  await scenario.advanceTo(0, '12:01');
  expect(await getOutcome(rescheduleBooking(scenario.daughter, id))).toBe(
    'reschedule_too_late',
  );
});

test.each([
  ['10:00', FEE_PAISE],
  ['14:00', FEE_PAISE / 2],
])(
  'a family that cancels a 16:00 consult at %s gets %i paise and frees the slot',
  async (time, expectedPaise) => {
    const scenario = await createConsultScenario(server);
    const id = await scenario.createConfirmed();
    await scenario.advanceTo(0, time);
    await cancelBooking(scenario.daughter, id);
    expect(await scenario.listRefunds(id)).toEqual([expectedPaise]);
    expect(await getSlotState(scenario)).toBe('open');
  },
);

test('a doctor who takes a day off keeps its booked slot and offers no other', async () => {
  const scenario = await createConsultScenario(server);
  const id = await scenario.createConfirmed();
  const start = scenario.getTime(0, '16:00');
  const body = {
    ...createDailySchedule([['08:00', '20:00']]),
    daysOff: [toIndiaDate(start)],
  };
  expect(
    await scenario.doctor.call(providerRoutes.saveSchedule, {body}),
  ).toMatchObject({keptSlots: [{start}]});
  expect((await scenario.readBooking(id)).status).toBe('confirmed');
  expect(await getSlotState(scenario, '17:00')).toBeUndefined();
});

test('a doctor who changes to 15 minutes offers nothing inside a booked half hour', async () => {
  const scenario = await createConsultScenario(server);
  await scenario.createConfirmed();
  await scenario.doctor.call(providerRoutes.saveSchedule, {
    body: createDailySchedule([['08:00', '24:00']], 15),
  });
  expect(
    await Promise.all(
      ['16:15', '16:30', '23:45'].map(time => getSlotState(scenario, time)),
    ),
  ).toEqual(['booked', 'open', 'open']);
});

test('a doctor has slots for 14 days ahead months after saving their hours', async () => {
  const {daughter, doctor, advanceTo, getTime} =
    await createConsultScenario(server);
  await advanceTo(80, '10:00');
  const {slots} = await daughter.call(providerRoutes.getProvider, {
    params: {id: doctor.userId},
  });
  expect([slots[0].start, slots.at(-1)!.start]).toEqual([
    getTime(80, '10:30'),
    getTime(93, '19:30'),
  ]);
});

test.each([
  [
    'hours_overlap',
    [
      ['09:00', '12:00'],
      ['11:00', '13:00'],
    ],
  ],
  ['hours_reversed', [['12:00', '09:00']]],
  ['not_quarter_hour', [['09:10', '12:00']]],
])('a doctor is told of %s', async (code, periods) => {
  const doctor = await createDoctor(server);
  await expect(
    doctor.call(providerRoutes.saveSchedule, {
      body: createDailySchedule(periods),
    }),
  ).rejects.toMatchObject({problem: {errors: Array(7).fill({code})}});
});
