import {getBooking} from '@kushalam/dev-server/actions/bookings';
import {LAB_JOURNEY} from '@kushalam/domain/bookings/labJourney';
import {jobRoutes} from '@kushalam/domain/contract/jobs';
import {addMinutes, DAY_MINUTES} from '@kushalam/domain/time';
import fc from 'fast-check';
import {expect, test, vi} from 'vitest';
import {setUpServer} from '../support/setUpServer';
import {createScenario, getOutcome} from './scenario';
import {checkInvariants, isFinished} from './simulation/checkInvariants';
import {
  FAMILY_ACTIONS,
  LAB_ACTIONS,
  OPERATIONS_ACTIONS,
  type ActionInput,
} from './simulation/labActions';

const IS_LONG = import.meta.env.MODE === 'simulate';
const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? (IS_LONG ? 70 : 6));
const SEED = Number(process.env.SIMULATION_SEED ?? (IS_LONG ? Date.now() : 1));
const COMMAND_COUNT = 50;

const ORDERS = [
  ['cbc', 'tsh', 'vitamin_d'],
  ['lipid_profile', 'hba1c'],
  ['diabetes_panel'],
];
const ALL_ACTIONS = {...FAMILY_ACTIONS, ...LAB_ACTIONS, ...OPERATIONS_ACTIONS};
/** What an action that the server offered may answer. */
const OFFERED_ACTION_OUTCOMES = ['ok', 'no_other_provider'];

const server = await setUpServer();

function pick<Item>(items: Item[], number: number) {
  return items[number % items.length];
}

function getJob({booking, lab}: ActionInput) {
  return booking.providerId
    ? lab.call(jobRoutes.getJob, {params: {id: booking.id}})
    : undefined;
}

async function listOfferActions({booking, lab}: ActionInput) {
  const {offers} = await lab.call(jobRoutes.getWorklist);
  return offers.some(offer => offer.id === booking.id)
    ? ['accept', 'decline']
    : [];
}

async function takeOfferedAction(input: ActionInput, name?: string | null) {
  if (name && name in ALL_ACTIONS) {
    expect(OFFERED_ACTION_OUTCOMES, name).toContain(
      await getOutcome(ALL_ACTIONS[name](input)),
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
      if (input.booking.nextStep?.owner === 'family') {
        return takeOfferedAction(input, input.booking.actions[0]);
      }
      const job = await getJob(input);
      return takeOfferedAction(
        input,
        job ? job.nextAction : (await listOfferActions(input))[0],
      );
    },
  },
  takeAnyOfferedAction: {
    weight: 6,
    async run(input, choice) {
      const labActions =
        (await getJob(input))?.actions ?? (await listOfferActions(input));
      const names = [...input.booking.actions, ...labActions].filter(
        name => name in ALL_ACTIONS,
      );
      return takeOfferedAction(input, pick(names, choice));
    },
  },
  tryAnyAction: {
    weight: 4,
    async run(input, choice) {
      const before = await getBooking(input.relative, input.booking.id);
      const outcome = await getOutcome(
        pick(Object.values(ALL_ACTIONS), choice)(input),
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
      const actions = [ALL_ACTIONS, FAMILY_ACTIONS, LAB_ACTIONS].map(table =>
        pick(Object.values(table), choice),
      );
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
    run({booking: {startsAt, nextStep, status}}, choice) {
      const offsets = status === 'confirmed' ? [0, 0, -239] : [-240, -239];
      const times = [
        ...offsets.map(minutes => addMinutes(startsAt!, minutes)),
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

test(
  `random actions, gateway outcomes and clock jumps keep every invariant (seed ${SEED})`,
  {timeout: RUN_COUNT * 60_000},
  async () => {
    const seenSteps = new Set<string>();
    let bookingCount = 0;

    async function simulate(commands) {
      vi.restoreAllMocks();
      const scenario = await createScenario(server);
      const labs = [scenario.lab, scenario.otherLab];
      const createdBookings = [];
      let booking;
      for (const {name, choice, variant, person} of commands) {
        // A finished booking gets a few more commands: late money, late reports and withdrawals.
        if (!booking || (isFinished(booking) && choice % 2 === 0)) {
          booking = await scenario.readBooking(
            await scenario.createUnpaid({
              testIds: pick(ORDERS, choice),
              startsAt: undefined,
            }),
          );
          createdBookings.push(booking);
        }
        const relative = pick([scenario.daughter, scenario.father], person);
        const lab =
          labs.find(({userId}) => userId === booking.providerId) ??
          pick(labs, person);
        await COMMANDS[name].run(
          {server, booking, relative, lab, variant},
          choice,
        );
        await server.runDueWork();
        ({booking} = await checkInvariants(
          server,
          scenario,
          createdBookings.at(-1),
        ));
      }

      // With a working gateway and nobody acting, every booking finishes and all money settles.
      vi.restoreAllMocks();
      await server.advanceClock(14 * DAY_MINUTES);
      await server.advanceClock(3 * DAY_MINUTES);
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

    const missedSteps = Object.keys(LAB_JOURNEY.steps).filter(
      step => !seenSteps.has(step),
    );
    if (IS_LONG) {
      console.log(
        `${bookingCount} bookings. Steps never taken: ${missedSteps.join(', ') || 'none'}`,
      );
    }
    expect([...seenSteps]).toEqual(
      expect.arrayContaining([...LAB_JOURNEY.milestones, 'refund_completed']),
    );
  },
);
