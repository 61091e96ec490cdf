import {
  acceptOffer,
  cancelBooking,
  collectSample,
  getBooking,
  rejectSample,
  rescheduleBooking,
} from '@kushalam/dev-server/actions/bookings';
import {
  publishReport,
  withdrawReport,
} from '@kushalam/dev-server/actions/reports';
import {jobRoutes} from '@kushalam/domain/contract/jobs';
import {beforeEach, describe, expect, test} from 'vitest';
import {setUpServer} from '../support/setUpServer';
import {runOpsCommand} from '../support/runOpsCommand';
import {
  CBC_PAISE,
  createScenario,
  findEntry,
  getOutcome,
  listNotices,
  PANEL_PAISE,
  TSH_PAISE,
  type Scenario,
} from './scenario';

const server = await setUpServer();
let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario(server);
});

function dropJob(id: string) {
  return scenario.lab.call(jobRoutes.dropJob, {
    params: {id},
    body: {reason: 'Collector is ill'},
  });
}

function delayJob(id: string, dueAt: string) {
  return scenario.lab.call(jobRoutes.delayJob, {
    params: {id},
    body: {dueAt, reason: 'Analyser is down'},
  });
}

function reportNobodyHome(id: string) {
  return scenario.lab.call(jobRoutes.reportNobodyHome, {params: {id}});
}

describe('no lab takes the job', () => {
  test('a family gets everything back an hour before the window', async () => {
    const id = await scenario.createPaid();
    await scenario.advanceTo(1, '05:59');
    expect(await scenario.listRefunds(id)).toEqual([]);
    await scenario.advanceTo(1, '06:00');
    expect(await scenario.listRefunds(id)).toEqual([PANEL_PAISE]);
  });

  test('a family that every lab declined can offer them a new window', async () => {
    const id = await scenario.createPaid();
    await scenario.lab.call(jobRoutes.declineOffer, {params: {id}});
    await scenario.otherLab.call(jobRoutes.declineOffer, {params: {id}});
    expect(await scenario.readBooking(id)).toMatchObject({
      group: 'needs_you',
      actions: ['new_window', 'refund'],
    });
    await rescheduleBooking(scenario.daughter, id, {
      startsAt: scenario.getTime(2, '07:00'),
    });
    expect(await getOutcome(acceptOffer(scenario.lab, id))).toBe('ok');
  });
});

describe('the lab drops the job', () => {
  test('it is offered to the other labs, and the family sees why', async () => {
    const id = await scenario.createConfirmed();
    await dropJob(id);
    const booking = await scenario.readBooking(id);
    expect(booking).toMatchObject({status: 'paid', provider: null});
    expect(findEntry(booking, 'dropped')?.detail?.en).toBe('Collector is ill');
    expect(await getOutcome(acceptOffer(scenario.lab, id))).toBe(
      'offer_closed',
    );
    expect(await getOutcome(acceptOffer(scenario.otherLab, id))).toBe('ok');
  });

  test('inside the window, the others get 30 minutes before the refund', async () => {
    const id = await scenario.createConfirmed();
    await scenario.advanceTo(1, '07:10');
    await dropJob(id);
    expect((await scenario.readBooking(id)).nextStep).toMatchObject({
      owner: 'provider',
      dueAt: scenario.getTime(1, '07:40'),
    });
    await scenario.advanceTo(1, '07:40');
    expect(await scenario.listRefunds(id)).toEqual([PANEL_PAISE]);
  });

  test('a family that then cancels late gets everything back', async () => {
    const id = await scenario.createConfirmed();
    await scenario.advanceTo(1, '05:00');
    await dropJob(id);
    await cancelBooking(scenario.daughter, id);
    expect(await scenario.listRefunds(id)).toEqual([PANEL_PAISE]);
  });

  test('after the collection, the family is refunded', async () => {
    const id = await scenario.createCollected();
    await dropJob(id);
    expect(await scenario.listRefunds(id)).toEqual([PANEL_PAISE]);
  });
});

describe('nobody came', () => {
  async function createOverdueVisit() {
    const id = await scenario.createConfirmed();
    await scenario.advanceTo(1, '09:00');
    return id;
  }

  test('both sides are told, and the family gets three remedies', async () => {
    const id = await createOverdueVisit();
    expect(
      await listNotices(scenario.daughter, 'booking_visit_overdue'),
    ).toHaveLength(1);
    expect(
      await listNotices(scenario.lab, 'booking_visit_overdue'),
    ).toHaveLength(1);
    expect(await scenario.readBooking(id)).toMatchObject({
      group: 'needs_you',
      headline: {en: 'The collector is late'},
      actions: ['new_window', 'change_provider', 'refund'],
      refundQuote: {refundPaise: PANEL_PAISE},
    });
  });

  test('a request sees the deadline before any sweep has run', async () => {
    const id = await scenario.createConfirmed();
    server.clock.setTime(new Date(scenario.getTime(1, '09:00')));
    expect((await getBooking(scenario.daughter, id)).nextStep?.isOverdue).toBe(
      true,
    );
  });

  test('a family that chooses another lab does not get the same one', async () => {
    const id = await createOverdueVisit();
    await rescheduleBooking(scenario.daughter, id, {changeProvider: true});
    expect(await getOutcome(acceptOffer(scenario.lab, id))).toBe('not_found');
    expect(await getOutcome(acceptOffer(scenario.otherLab, id))).toBe('ok');
  });

  test('a family is told when there is no other lab', async () => {
    const id = await createOverdueVisit();
    await runOpsCommand(server, 'provider', 'reject', scenario.otherLab.phone);
    expect(
      await getOutcome(
        rescheduleBooking(scenario.daughter, id, {changeProvider: true}),
      ),
    ).toBe('no_other_provider');
  });

  test('a late collection ends the remedies', async () => {
    const id = await createOverdueVisit();
    await collectSample(scenario.lab, id);
    expect(await scenario.readBooking(id)).toMatchObject({
      group: 'upcoming',
      refundQuote: null,
    });
  });

  test('a family that does nothing is refunded after three days', async () => {
    const id = await createOverdueVisit();
    await scenario.advanceTo(4, '09:00');
    expect(await scenario.listRefunds(id)).toEqual([PANEL_PAISE]);
  });
});

describe('a missed visit', () => {
  async function createMissedVisit() {
    const id = await scenario.createConfirmed();
    await scenario.advanceTo(1, '07:30');
    await reportNobodyHome(id);
    return id;
  }

  test.each([
    ['06:59', 'outside_window'],
    ['07:00', 'ok'],
    ['09:00', 'outside_window'],
  ])('"nobody home" at %s gives %s', async (time, expected) => {
    const id = await scenario.createConfirmed();
    await scenario.advanceTo(1, time);
    expect(await getOutcome(reportNobodyHome(id))).toBe(expected);
  });

  test('a lab cannot record "not fasting" for a test that needs no fast', async () => {
    const id = await scenario.createConfirmed({testIds: ['cbc']});
    await scenario.advanceTo(1, '07:30');
    expect(
      await getOutcome(
        scenario.lab.call(jobRoutes.reportNotFasting, {params: {id}}),
      ),
    ).toBe('step_not_allowed');
  });

  test('the family gets a free new window', async () => {
    const id = await createMissedVisit();
    expect(await scenario.readBooking(id)).toMatchObject({
      group: 'needs_you',
      actions: ['new_window', 'cancel'],
    });
    expect((await rescheduleBooking(scenario.daughter, id)).status).toBe(
      'paid',
    );
  });

  test('a second one cancels the booking without a refund', async () => {
    const id = await createMissedVisit();
    await rescheduleBooking(scenario.daughter, id, {
      startsAt: scenario.getTime(2, '07:00'),
    });
    await acceptOffer(scenario.lab, id);
    await scenario.advanceTo(2, '07:30');
    const job = await scenario.lab.call(jobRoutes.reportNotFasting, {
      params: {id},
    });
    expect(job.status).toBe('cancelled');
    expect(await scenario.listRefunds(id)).toEqual([]);
  });

  test("the lab's failure on the new visit is still a full refund", async () => {
    const id = await createMissedVisit();
    await rescheduleBooking(scenario.daughter, id, {
      startsAt: scenario.getTime(2, '07:00'),
    });
    await acceptOffer(scenario.lab, id);
    await scenario.advanceTo(2, '09:00');
    await cancelBooking(scenario.daughter, id);
    expect(await scenario.listRefunds(id)).toEqual([PANEL_PAISE]);
  });

  test('without a new window the booking closes after three days', async () => {
    const id = await createMissedVisit();
    await scenario.advanceTo(4, '07:30');
    expect((await scenario.readBooking(id)).status).toBe('cancelled');
  });
});

describe('a late report', () => {
  test('a new time keeps the first promise, and the remedy runs from that', async () => {
    const id = await scenario.createCollected();
    const dueAt = scenario.getTime(2, '12:00');
    await delayJob(id, dueAt);
    expect((await scenario.readBooking(id)).actions).not.toContain('refund');
    await scenario.advanceTo(1, '19:15');
    const booking = await scenario.readBooking(id);
    expect(booking).toMatchObject({
      nextStep: {
        dueAt,
        firstDueAt: scenario.getTime(1, '19:15'),
        isOverdue: true,
      },
      actions: ['refund'],
    });
    expect(findEntry(booking, 'delayed')?.detail?.en).toMatch(
      /^Now by .*, 12:00 pm · Analyser is down$/,
    );
  });

  test.each([
    [1, '18:00'],
    [4, '19:16'],
  ])('a lab cannot promise day %i at %s', async (day, time) => {
    const id = await scenario.createCollected();
    expect(await getOutcome(delayJob(id, scenario.getTime(day, time)))).toBe(
      'invalid_new_time',
    );
  });

  test('a report after the refund reaches the family and moves no money', async () => {
    const id = await scenario.createCollected();
    await scenario.advanceTo(1, '20:00');
    await cancelBooking(scenario.daughter, id);
    const {recordId} = await publishReport(scenario.lab, id);
    expect(await scenario.readBooking(id)).toMatchObject({
      status: 'refunded',
      recordId,
    });
    expect(await scenario.listRefunds(id)).toEqual([PANEL_PAISE]);
  });
});

describe('a rejected sample', () => {
  async function refundAfterPartialReport() {
    const id = await scenario.createCollected({testIds: ['cbc', 'tsh']});
    const {recordId} = await publishReport(scenario.lab, id, {
      pendingTestIds: ['tsh'],
    });
    await rejectSample(scenario.lab, id);
    await cancelBooking(scenario.daughter, id);
    return {id, recordId};
  }

  test('the family sees the reason and chooses a recollection or a refund', async () => {
    const id = await scenario.createCollected();
    await rejectSample(scenario.lab, id);
    const booking = await scenario.readBooking(id);
    expect(booking.actions).toEqual(['recollect', 'refund']);
    expect(findEntry(booking, 'sample_rejected')?.detail?.en).toBe(
      'The blood cells broke down in the tube',
    );
  });

  test('a recollection stays with the lab and ends in the report', async () => {
    const id = await scenario.createCollected();
    await rejectSample(scenario.lab, id);
    expect(await rescheduleBooking(scenario.daughter, id)).toMatchObject({
      status: 'confirmed',
      providerId: scenario.lab.userId,
    });
    await scenario.advanceTo(2, '08:00');
    expect((await collectSample(scenario.lab, id)).nextStep?.dueAt).toBe(
      scenario.getTime(2, '20:00'),
    );
    await publishReport(scenario.lab, id);
    expect((await scenario.readBooking(id)).status).toBe('report_ready');
  });

  test('a recollection needs a new sample number', async () => {
    const id = await scenario.createCollected();
    const {sampleNumber} = await rejectSample(scenario.lab, id);
    await rescheduleBooking(scenario.daughter, id);
    expect(
      await getOutcome(collectSample(scenario.lab, id, sampleNumber!)),
    ).toBe('sample_number_in_use');
  });

  test('a refund covers only the unreported tests, and the booking ends with its report', async () => {
    const {id, recordId} = await refundAfterPartialReport();
    expect(await scenario.listRefunds(id)).toEqual([TSH_PAISE]);
    expect(await scenario.readBooking(id)).toMatchObject({
      status: 'report_ready',
      recordId,
      items: [{state: 'delivered'}, {state: 'refunded'}],
    });
  });

  test('a later withdrawal does not refund the same test twice', async () => {
    const {id, recordId} = await refundAfterPartialReport();
    await scenario.advanceTo(2, '10:00');
    await withdrawReport(scenario.lab, id, recordId);
    await cancelBooking(scenario.daughter, id);
    expect(await scenario.listRefunds(id)).toEqual([TSH_PAISE, CBC_PAISE]);
  });

  test('a lab that publishes a withdrawn report again does not owe the refunded test', async () => {
    const {id, recordId} = await refundAfterPartialReport();
    await withdrawReport(scenario.lab, id, recordId);
    await publishReport(scenario.lab, id, {pendingTestIds: ['tsh']});
    expect(await scenario.readBooking(id)).toMatchObject({
      status: 'report_ready',
      nextStep: null,
    });
  });

  /** Reports one of a fasting and a non-fasting test, and books the other's recollection for day 2. */
  async function bookRecollection(pendingTestId: string) {
    const id = await scenario.createCollected({
      testIds: ['lipid_profile', 'tsh'],
    });
    await publishReport(scenario.lab, id, {pendingTestIds: [pendingTestId]});
    await rejectSample(scenario.lab, id);
    return rescheduleBooking(scenario.daughter, id, {
      startsAt: scenario.getTime(2, '07:00'),
    });
  }

  test.each([
    ['lipid_profile', true],
    ['tsh', false],
  ])(
    'a recollection of %s alone asks for a fast: %s',
    async (testId, expected) => {
      const {preparation} = await bookRecollection(testId);
      expect(preparation.some(({en}) => en.startsWith('No food'))).toBe(
        expected,
      );
    },
  );

  test('a recollection asks for a fast again once the fasting report is withdrawn', async () => {
    const {id, recordId} = await bookRecollection('tsh');
    await withdrawReport(scenario.lab, id, recordId);
    const {preparation} = await scenario.readBooking(id);
    expect(preparation[0].en).toMatch(/^No food/);
  });

  test('a collector cannot refuse a recollection that needs no fast', async () => {
    const {id} = await bookRecollection('tsh');
    await scenario.advanceTo(2, '07:30');
    expect(
      await getOutcome(
        scenario.lab.call(jobRoutes.reportNotFasting, {params: {id}}),
      ),
    ).toBe('step_not_allowed');
  });

  async function missRecollection() {
    const {id, recordId} = await bookRecollection('tsh');
    await scenario.advanceTo(2, '07:30');
    await scenario.lab.call(jobRoutes.reportNobodyHome, {params: {id}});
    await scenario.advanceTo(5, '07:30');
    return {id, recordId};
  }

  test('a missed recollection ends the booking with the report that it has', async () => {
    const {id} = await missRecollection();
    expect((await scenario.readBooking(id)).status).toBe('report_ready');
  });

  test("a missed recollection's test is shown as forfeited", async () => {
    const {id} = await missRecollection();
    expect((await scenario.readBooking(id)).items).toMatchObject([
      {id: 'lipid_profile', state: 'delivered'},
      {id: 'tsh', state: 'forfeited'},
    ]);
  });

  test('a lab that publishes a withdrawn report again does not owe a missed recollection', async () => {
    const {id, recordId} = await missRecollection();
    await withdrawReport(scenario.lab, id, recordId);
    await publishReport(scenario.lab, id, {pendingTestIds: ['tsh']});
    expect((await scenario.readBooking(id)).nextStep).toBeNull();
  });

  test('a family that does not choose is refunded after three days', async () => {
    const id = await scenario.createCollected();
    await rejectSample(scenario.lab, id);
    await scenario.advanceTo(4, '07:15');
    expect(await scenario.listRefunds(id)).toEqual([PANEL_PAISE]);
  });
});
