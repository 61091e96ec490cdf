import {getBooking} from '@kushalam/dev-server/actions/bookings';
import {buyPackage} from '@kushalam/dev-server/actions/packages';
import {getJourney} from '@kushalam/domain/bookings/journeys';
import {BOOKING_TYPES} from '@kushalam/domain/contract/bookings';
import {jobRoutes} from '@kushalam/domain/contract/jobs';
import {addMinutes, DAY_MINUTES} from '@kushalam/domain/time';
import fc from 'fast-check';
import {expect, test, vi} from 'vitest';
import {setUpServer} from '../support/setUpServer';
import {createScenario, getOutcome} from './scenario';
import {
  checkCredits,
  checkInvariants,
  isFinished,
} from './simulation/checkInvariants';
import {
  FAMILY_ACTIONS,
  OPERATIONS_ACTIONS,
  type ActionInput,
  type Actions,
} from './simulation/actions';
import {SIMULATED_TYPES} from './simulation/bookingTypes';

const IS_LONG = import.meta.env.MODE === 'simulate';
const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? (IS_LONG ? 25 : 2));
const SEED = Number(process.env.SIMULATION_SEED ?? (IS_LONG ? Date.now() : 1));
const COMMAND_COUNT = 50;

/** What an action that the server offered may answer. */
const OFFERED_ACTION_OUTCOMES = ['ok', 'no_other_provider', 'quote_expired'];

const server = await setUpServer();

function pick<Item>(items: Item[], number: number) {
  return items[number % items.length];
}

function getProviderActions({booking}: ActionInput) {
  return SIMULATED_TYPES[booking.type].providerActions;
}

function listAllActions(input: ActionInput) {
  return [
    FAMILY_ACTIONS,
    getProviderActions(input),
    OPERATIONS_ACTIONS,
  ].flatMap(actions => Object.values(actions));
}

/** Lists what the provider's app offers, the main action first. */
async function listProviderOffers(input: ActionInput) {
  const {booking, provider} = input;
  if (!booking.providerId) {
    return SIMULATED_TYPES[booking.type].listOfferActions(input);
  }
  const job = await provider.call(jobRoutes.getJob, {params: {id: booking.id}});
  return [
    ...job.actions.filter(action => action === job.nextAction),
    ...job.actions,
  ];
}

async function takeOfferedAction(
  input: ActionInput,
  actions: Actions,
  name?: string,
) {
  if (name && name in actions) {
    expect(OFFERED_ACTION_OUTCOMES, name).toContain(
      await getOutcome(actions[name](input)),
    );
  }
}

/** A real gateway expires a charge long before the server stops asking about it, a day after its timeout. */
async function expireOldCharges() {
  const payments = await server.database.query(
    'SELECT id FROM payments WHERE settled_at IS NULL AND expires_at <= $1',
    [addMinutes(server.clock.now(), -DAY_MINUTES)],
  );
  for (const {id} of payments) {
    const charge = server.gateway.charges.get(id);
    if (charge?.state === 'pending') {
      charge.state = 'failed';
    }
  }
}

function setClockForward(time: Date) {
  if (time > server.clock.now()) {
    server.clock.setTime(time);
  }
}

const COMMANDS: Record<
  string,
  {weight: number; run(input: ActionInput, choice: number): unknown}
> = {
  takeNextStep: {
    weight: 10,
    async run(input) {
      const {nextStep, actions, consult} = input.booking;
      if (nextStep?.owner === 'family') {
        return takeOfferedAction(input, FAMILY_ACTIONS, actions[0]);
      }
      if (consult?.callOpensAt && !actions.includes('join_call')) {
        return setClockForward(new Date(consult.callOpensAt));
      }
      if (nextStep?.owner === 'provider') {
        const [name] = await listProviderOffers(input);
        return takeOfferedAction(input, getProviderActions(input), name);
      }
    },
  },
  takeAnyOfferedAction: {
    weight: 6,
    async run(input, choice) {
      const offers = [
        ...input.booking.actions.map(name => ({name, actions: FAMILY_ACTIONS})),
        ...(await listProviderOffers(input)).map(name => ({
          name,
          actions: getProviderActions(input),
        })),
      ].filter(({name, actions}) => name in actions);
      const offer = pick(offers, choice);
      return offer && takeOfferedAction(input, offer.actions, offer.name);
    },
  },
  tryAnyAction: {
    weight: 4,
    async run(input, choice) {
      const before = await getBooking(input.relative, input.booking.id);
      const outcome = await getOutcome(
        pick(listAllActions(input), choice)(input),
      );
      expect(outcome).not.toBe('internal_error');
      if (outcome !== 'ok') {
        expect(await getBooking(input.relative, input.booking.id)).toEqual(
          before,
        );
      }
    },
  },
  raceThreeActions: {
    weight: 2,
    async run(input, choice) {
      const actions = [
        listAllActions(input),
        Object.values(FAMILY_ACTIONS),
        Object.values(getProviderActions(input)),
      ].map(candidates => pick(candidates, choice));
      expect(
        await Promise.all(actions.map(action => getOutcome(action(input)))),
      ).not.toContain('internal_error');
    },
  },
  advanceClock: {
    weight: 2,
    run: (_input, choice) =>
      server.clock.advanceMinutes(
        pick([1, 12, 16, 90, 600, 2 * DAY_MINUTES], choice),
      ),
  },
  advanceToBoundary: {
    weight: 4,
    run({booking: {startsAt, createdAt, nextStep, status}}, choice) {
      const offsets = status === 'confirmed' ? [0, 0, -239] : [-240, -239];
      const times = [
        ...offsets.map(minutes => addMinutes(startsAt ?? createdAt, minutes)),
        new Date(nextStep?.firstDueAt ?? 0),
      ];
      setClockForward(pick(times, choice));
    },
  },
  settleCharges: {
    weight: 2,
    async run(_input, choice) {
      await expireOldCharges();
      server.gateway.settlePendingCharges(
        pick(['succeed', 'succeed', 'fail'], choice),
      );
    },
  },
  changeGatewayHealth: {
    weight: 1,
    run({variant}, choice) {
      vi.restoreAllMocks();
      const method = pick(
        [null, null, 'createCharge', 'getCharge', 'refundCharge'] as const,
        choice,
      );
      if (!method) {
        return;
      }
      const callGateway = server.gateway[method];
      const losesOnlyTheAnswer = variant % 2 === 0;
      vi.spyOn(server.gateway, method).mockImplementation(async request => {
        if (losesOnlyTheAnswer) {
          await callGateway(request);
        }
        throw new Error('gateway unavailable');
      });
    },
  },
};

const commandArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(COMMANDS).map(([name, {weight}]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  choice: fc.nat(9999),
  variant: fc.nat(9999),
  person: fc.nat(1),
});

test.each(BOOKING_TYPES)(
  `random actions, gateway outcomes and clock jumps keep every invariant of a %s booking (seed ${SEED})`,
  {timeout: RUN_COUNT * 60_000},
  async type => {
    const {createProviders, createBooking, packageId} = SIMULATED_TYPES[type];
    const journey = getJourney(type);
    const seenSteps = new Set<string>();
    let bookingCount = 0;

    async function simulate(commands) {
      vi.restoreAllMocks();
      const scenario = await createScenario(server);
      const providers = await createProviders(server, scenario);
      if (packageId) {
        server.gateway.nextOutcome = 'succeed';
        await buyPackage(scenario.daughter, packageId);
      }
      const createdBookings = [];
      let booking;
      for (const {name, choice, variant, person} of commands) {
        // A finished booking gets a few more commands: late money, late reports and withdrawals.
        if (!booking || (isFinished(booking) && choice % 2 === 0)) {
          booking = await createBooking(scenario, providers, choice);
          createdBookings.push(booking);
        }
        const relative = pick([scenario.daughter, scenario.father], person);
        const provider =
          providers.find(({userId}) => userId === booking.providerId) ??
          pick(providers, person);
        await COMMANDS[name].run(
          {server, booking, relative, provider, variant},
          choice,
        );
        await server.runDueWork();
        await checkCredits(server, scenario);
        ({booking} = await checkInvariants(
          server,
          scenario,
          createdBookings.at(-1),
        ));
      }

      // With a working gateway and nobody acting, every booking finishes and all money settles.
      vi.restoreAllMocks();
      for (const dayCount of [1, 14, 3]) {
        await server.advanceClock(dayCount * DAY_MINUTES);
      }
      for (const createdBooking of createdBookings) {
        const result = await checkInvariants(server, scenario, createdBooking);
        expect(result).toMatchObject({
          booking: {nextStep: null},
          unheardPaise: 0,
        });
        result.steps.forEach(step => seenSteps.add(step));
      }
      bookingCount += createdBookings.length;
    }

    await fc.assert(
      fc.asyncProperty(
        fc.array(commandArbitrary, {maxLength: 2 * COMMAND_COUNT, size: 'max'}),
        simulate,
      ),
      {seed: SEED, numRuns: RUN_COUNT, unbiased: true, endOnFailure: true},
    );

    const missedSteps = Object.keys(journey.steps).filter(
      step => !seenSteps.has(step),
    );
    if (IS_LONG) {
      console.log(
        `${bookingCount} bookings. Steps never taken: ${missedSteps.join(', ') || 'none'}`,
      );
    }
    expect([...seenSteps]).toEqual(
      expect.arrayContaining([...journey.milestones, 'refund_completed']),
    );
  },
);
