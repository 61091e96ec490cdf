import {
  acceptOffer,
  cancelBooking,
  collectSample,
  receiveSample,
  rescheduleBooking,
  startTrip,
} from '@kushalam/dev-server/actions/bookings';
import {saveAddress} from '@kushalam/dev-server/actions/family';
import {createProvider} from '@kushalam/dev-server/actions/people';
import {jobRoutes} from '@kushalam/domain/contract/jobs';
import {beforeEach, describe, expect, test} from 'vitest';
import {setUpServer} from '../support/setUpServer';
import {
  createScenario,
  getOutcome,
  listNotices,
  listPastSteps,
  type Scenario,
} from './scenario';

const server = await setUpServer();
let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario(server);
});

function getWorklist(lab = scenario.lab, search = '') {
  return lab.call(jobRoutes.getWorklist, {query: {search}});
}

describe('offers', () => {
  test('a lab sees the work and the locality, and nothing of the person', async () => {
    const id = await scenario.createPaid({notes: 'He is hard of hearing'});
    const worklist = await getWorklist();
    expect(worklist.offers).toMatchObject([
      {
        id,
        title: {en: 'Diabetes panel'},
        locality: 'Brodipet',
        acceptBy: scenario.getTime(1, '06:00'),
      },
    ]);
    expect(
      JSON.stringify([worklist, await listNotices(scenario.lab)]),
    ).not.toMatch(/Ramarao|Asha|3rd Line|hearing|\+91/);
    expect(
      await getOutcome(scenario.lab.call(jobRoutes.getJob, {params: {id}})),
    ).toBe('not_found');
  });

  test('a lab with two matching prefixes is offered the job once', async () => {
    const lab = await createProvider(server, {pinPrefixes: ['60', '6000']});
    await saveAddress(scenario.daughter, {pinCode: '600099'});
    const id = await scenario.createPaid();
    expect((await getWorklist(lab)).offers).toMatchObject([{id}]);
  });

  test('a lab in another area neither sees nor takes the job', async () => {
    const lab = await createProvider(server, {pinPrefixes: ['523']});
    const id = await scenario.createPaid();
    expect((await getWorklist(lab)).offers).toEqual([]);
    expect(await getOutcome(acceptOffer(lab, id))).toBe('not_found');
  });

  test('a pharmacy cannot take a lab job', async () => {
    const pharmacy = await createProvider(server, {kind: 'pharmacy'});
    expect(
      await getOutcome(acceptOffer(pharmacy, await scenario.createPaid())),
    ).toBe('not_found');
  });

  test('an unpaid booking is not offered', async () => {
    const id = await scenario.createUnpaid();
    expect((await getWorklist()).offers).toEqual([]);
    expect(await getOutcome(acceptOffer(scenario.lab, id))).toBe('not_found');
  });

  test('of two labs that accept at once, one gets the job', async () => {
    const id = await scenario.createPaid();
    const labs = [scenario.lab, scenario.otherLab];
    const outcomes = await Promise.all(
      labs.map(lab => getOutcome(acceptOffer(lab, id))),
    );
    expect(outcomes.toSorted()).toEqual(['offer_closed', 'ok']);
    expect((await scenario.readBooking(id)).providerId).toBe(
      labs[outcomes.indexOf('ok')].userId,
    );
  });

  test('a declined offer stays with the other labs', async () => {
    const id = await scenario.createPaid();
    await scenario.lab.call(jobRoutes.declineOffer, {params: {id}});
    expect((await getWorklist()).offers).toEqual([]);
    expect((await getWorklist(scenario.otherLab)).offers).toMatchObject([{id}]);
  });

  test('a lab with a stale screen does not accept a window that it never saw', async () => {
    const id = await scenario.createPaid();
    const [{startsAt}] = (await getWorklist()).offers;
    await rescheduleBooking(scenario.daughter, id);
    expect(
      await getOutcome(
        scenario.lab.call(jobRoutes.acceptOffer, {
          params: {id},
          body: {startsAt},
        }),
      ),
    ).toBe('offer_changed');
  });

  test('a lab cannot accept after the deadline, even before the sweep', async () => {
    const id = await scenario.createPaid();
    server.clock.setTime(new Date(scenario.getTime(1, '06:00')));
    expect(await getOutcome(acceptOffer(scenario.lab, id))).toBe(
      'offer_closed',
    );
  });
});

describe('a job', () => {
  test('the lab that accepts sees the patient, the address and a number to call', async () => {
    const job = await acceptOffer(
      scenario.lab,
      await scenario.createPaid({notes: 'Ring twice'}),
    );
    expect(job).toMatchObject({
      patientName: 'Ramarao',
      patientAge: 72,
      patientPhone: scenario.father.phone,
      callbackPhone: scenario.daughter.phone,
      address: expect.stringContaining('3rd Line'),
      notes: 'Ring twice',
      nextAction: 'start_trip',
    });
    expect(listPastSteps(job)).toEqual(['confirmed']);
  });

  test.each([
    {
      what: 'out of order',
      expected: 'step_not_allowed',
      send: (id: string) => receiveSample(scenario.lab, id),
    },
    {
      what: 'sent twice',
      expected: 'step_already_taken',
      send: (id: string) => startTrip(scenario.lab, id),
    },
    {
      what: 'by another lab',
      expected: 'not_found',
      send: (id: string) => collectSample(scenario.otherLab, id),
    },
    {
      what: 'by the family',
      expected: 'forbidden',
      send: (id: string) => collectSample(scenario.daughter, id),
    },
  ])('a step $what changes nothing', async ({send, expected}) => {
    const id = await scenario.createConfirmed();
    await startTrip(scenario.lab, id);
    const before = await scenario.readBooking(id);
    expect(await getOutcome(send(id))).toBe(expected);
    expect(await scenario.readBooking(id)).toEqual(before);
  });

  test('a collector must confirm the identity check', async () => {
    const input = {
      params: {id: await scenario.createConfirmed()},
      body: {sampleNumber: 'A1', identityChecked: false},
    };
    await expect(
      scenario.lab.call(jobRoutes.collectSample, input),
    ).rejects.toMatchObject({
      problem: {
        errors: [{field: 'identityChecked', code: 'identity_not_checked'}],
      },
    });
  });

  test('two samples collected at once cannot share a number', async () => {
    const ids = [
      await scenario.createConfirmed(),
      await scenario.createConfirmed({memberId: scenario.daughter.memberId}),
    ];
    const outcomes = await Promise.all(
      ids.map(id => getOutcome(collectSample(scenario.lab, id, 'A1'))),
    );
    expect(outcomes.sort()).toEqual(['ok', 'sample_number_in_use']);
  });
});

describe('the worklist', () => {
  test("a lab sees today's visits by window, and later ones apart", async () => {
    const createVisit = (day: number, time: string) =>
      scenario.createConfirmed({
        testIds: ['cbc'],
        startsAt: scenario.getTime(day, time),
      });
    const evening = await createVisit(0, '17:00');
    const tomorrow = await createVisit(1, '07:00');
    const noon = await createVisit(0, '13:00');
    expect(await getWorklist()).toMatchObject({
      visitsToday: [{id: noon}, {id: evening}],
      later: [{id: tomorrow}],
    });
  });

  test('a lab sees overdue reports first', async () => {
    const slowTest = await scenario.createConfirmed({testIds: ['vitamin_d']});
    const quickTest = await scenario.createCollected({testIds: ['cbc']});
    await collectSample(scenario.lab, slowTest);
    await receiveSample(scenario.lab, quickTest);
    await scenario.advanceTo(1, '16:00');
    expect((await getWorklist()).reportsDue).toMatchObject([
      {
        id: quickTest,
        nextStep: {isOverdue: true},
        nextAction: 'publish_report',
      },
      {
        id: slowTest,
        nextStep: {isOverdue: false},
        nextAction: 'receive_sample',
      },
    ]);
  });

  test.each(['rama', 'gn 1001', 'GN1001', '१००१'])(
    'a lab finds a job by "%s"',
    async search => {
      await scenario.createConfirmed({memberId: scenario.daughter.memberId});
      const id = await scenario.createCollected();
      expect(await getWorklist(scenario.lab, search)).toMatchObject({
        reportsDue: [{id}],
        visitsToday: [],
      });
    },
  );

  test('a lab finds a finished job, and another lab does not', async () => {
    const id = await scenario.createCollected();
    await cancelBooking(scenario.daughter, id);
    expect((await getWorklist(scenario.lab, 'rama')).finished).toMatchObject([
      {id},
    ]);
    expect((await getWorklist(scenario.otherLab, 'GN-1001')).finished).toEqual(
      [],
    );
  });

  test.each(['%', '_', '\\'])(
    'a search for "%s" is not a pattern',
    async search => {
      await scenario.createCollected();
      expect((await getWorklist(scenario.lab, search)).reportsDue).toEqual([]);
    },
  );
});
