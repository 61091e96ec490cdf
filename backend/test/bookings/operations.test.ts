import {
  acceptOffer,
  cancelBooking,
} from '@kushalam/dev-server/actions/bookings';
import {createQueuedConsult} from '@kushalam/dev-server/actions/consults';
import {createProvider} from '@kushalam/dev-server/actions/people';
import {publishReport} from '@kushalam/dev-server/actions/reports';
import {beforeEach, describe, expect, test, vi} from 'vitest';
import {setUpServer} from '../support/setUpServer';
import {runOpsCommand} from '../support/runOpsCommand';
import {
  createScenario,
  findEntry,
  getOutcome,
  listPastSteps,
  PANEL_PAISE,
  type Scenario,
} from './scenario';

const server = await setUpServer();
let scenario: Scenario;

beforeEach(async () => {
  vi.restoreAllMocks();
  scenario = await createScenario(server);
});

async function runBookingCommand(
  command: string,
  id: string,
  ...options: string[]
) {
  const {reference} = await scenario.readBooking(id);
  return runOpsCommand(
    server,
    'booking',
    command,
    reference,
    '--reason',
    'Agreed by phone',
    ...options,
  );
}

describe('attention', () => {
  async function isListed(id: string) {
    const {reference} = await scenario.readBooking(id);
    return (await runOpsCommand(server, 'attention')).includes(reference);
  }

  test('a report is listed while it is overdue', async () => {
    const id = await scenario.createCollected();
    expect(await isListed(id)).toBe(false);
    await scenario.advanceTo(1, '19:15');
    expect(await isListed(id)).toBe(true);
    await publishReport(scenario.lab, id);
    expect(await isListed(id)).toBe(false);
  });

  test('a refund is listed after its third failure', async () => {
    const id = await scenario.createPaid();
    vi.spyOn(server.gateway, 'refundCharge').mockRejectedValue(
      new Error('unavailable'),
    );
    await cancelBooking(scenario.daughter, id);
    expect(await isListed(id)).toBe(false);
    await server.advanceClock(1);
    await server.advanceClock(1);
    expect(await isListed(id)).toBe(true);
  });

  test('a critical result is listed after 30 minutes without an answer', async () => {
    const id = await scenario.createCollected();
    await publishReport(scenario.lab, id, {valuesByLoinc: {'2823-3': '6.9'}});
    await server.advanceClock(29);
    expect(await isListed(id)).toBe(false);
    await server.advanceClock(1);
    expect(await isListed(id)).toBe(true);
  });
});

describe('history', () => {
  test('operations find a booking by its reference as read over the phone', async () => {
    const {reference} = await scenario.readBooking(
      await scenario.createCollected(),
    );
    const output = await runOpsCommand(
      server,
      'booking',
      'history',
      reference.toLowerCase().replace('-', ' '),
    );
    expect(output).toContain(
      '07:15  Sample collected [Sunrise Diagnostics] Sample GN-1001',
    );
  });

  test('an unknown reference is named', async () => {
    await expect(
      runOpsCommand(server, 'booking', 'history', 'AAAA'),
    ).rejects.toThrow('No booking has the reference "AAAA"');
  });
});

describe('reassign', () => {
  test('the job is offered to the other labs, and the family sees who did it', async () => {
    const id = await scenario.createConfirmed();
    await runBookingCommand('reassign', id);
    expect(
      findEntry(await scenario.readBooking(id), 'reassigned'),
    ).toMatchObject({
      actorName: {en: 'Kushalam support'},
      detail: {en: 'Agreed by phone'},
    });
    expect(await getOutcome(acceptOffer(scenario.lab, id))).toBe('not_found');
    expect(await getOutcome(acceptOffer(scenario.otherLab, id))).toBe('ok');
  });

  test('operations give a job to a named lab', async () => {
    const id = await scenario.createConfirmed();
    await runBookingCommand('reassign', id, '--to', scenario.otherLab.phone);
    expect(await scenario.readBooking(id)).toMatchObject({
      status: 'confirmed',
      providerId: scenario.otherLab.userId,
    });
  });

  test('naming a lab that does not serve the address changes nothing', async () => {
    const id = await scenario.createConfirmed();
    const distantLab = await createProvider(server, {pinPrefixes: ['110']});
    expect(
      await getOutcome(
        runBookingCommand('reassign', id, '--to', distantLab.phone),
      ),
    ).toBe('provider_not_eligible');
    expect((await scenario.readBooking(id)).providerId).toBe(
      scenario.lab.userId,
    );
  });

  test('a collected sample stays with its lab', async () => {
    expect(
      await getOutcome(
        runBookingCommand('reassign', await scenario.createCollected()),
      ),
    ).toBe('visit_not_reassignable');
  });

  test('operations are told that a consult cannot be reassigned', async () => {
    const {id} = await createQueuedConsult(scenario.daughter, {
      memberId: scenario.fatherMemberId,
    });
    expect(await getOutcome(runBookingCommand('reassign', id))).toBe(
      'type_not_reassignable',
    );
  });
});

describe('refund', () => {
  test('operations close a started booking with a full refund', async () => {
    const id = await scenario.createCollected();
    await runBookingCommand('refund', id);
    expect(await scenario.listRefunds(id)).toEqual([PANEL_PAISE]);
    expect(listPastSteps(await scenario.readBooking(id))).toContain(
      'cancelled_by_operations',
    );
  });

  test('operations return the rest of a late cancellation, once', async () => {
    const id = await scenario.createConfirmed();
    await scenario.advanceTo(1, '05:00');
    await cancelBooking(scenario.daughter, id);
    await runBookingCommand('refund', id);
    expect(await getOutcome(runBookingCommand('refund', id))).toBe(
      'refund_exceeds_payment',
    );
    expect(await scenario.listRefunds(id)).toEqual([
      PANEL_PAISE / 2,
      PANEL_PAISE / 2,
    ]);
  });

  test('a partial refund reduces what a later cancellation returns', async () => {
    const id = await scenario.createConfirmed();
    await runBookingCommand('refund', id, '--amount', '₹100.50');
    expect((await scenario.readBooking(id)).status).toBe('confirmed');
    await cancelBooking(scenario.daughter, id);
    expect(await scenario.listRefunds(id)).toEqual([
      10050,
      PANEL_PAISE - 10050,
    ]);
  });

  test.each(['0', '-5', '1e3', '1,0,50', '1.005'])(
    'the amount "%s" is refused',
    async amount => {
      const id = await scenario.createPaid();
      await expect(
        runBookingCommand('refund', id, '--amount', amount),
      ).rejects.toThrow('Expected rupees above zero');
    },
  );
});

describe('a lab that loses its verification', () => {
  test('its unstarted jobs are offered to others and the rest are refunded', async () => {
    const unstarted = await scenario.createConfirmed({
      startsAt: scenario.getTime(2, '07:00'),
    });
    const collected = await scenario.createCollected();
    await runOpsCommand(server, 'provider', 'reject', scenario.lab.phone);
    expect(await getOutcome(acceptOffer(scenario.otherLab, unstarted))).toBe(
      'ok',
    );
    expect(await scenario.listRefunds(collected)).toEqual([PANEL_PAISE]);
  });

  test('it keeps no job that it was accepting at that moment', async () => {
    const id = await scenario.createPaid();
    await Promise.all([
      getOutcome(acceptOffer(scenario.lab, id)),
      runOpsCommand(server, 'provider', 'reject', scenario.lab.phone),
    ]);
    expect(await scenario.readBooking(id)).toMatchObject({
      status: 'paid',
      providerId: null,
    });
  });
});

describe('withdraw-report', () => {
  test("a verified lab's booking reopens", async () => {
    const id = await scenario.createCollected();
    await publishReport(scenario.lab, id);
    await runBookingCommand('withdraw-report', id);
    expect(await scenario.readBooking(id)).toMatchObject({
      status: 'sample_collected',
      recordId: null,
    });
  });

  test('the family is refunded if the lab is no longer verified', async () => {
    const id = await scenario.createCollected();
    await publishReport(scenario.lab, id);
    await runOpsCommand(server, 'provider', 'reject', scenario.lab.phone);
    await runBookingCommand('withdraw-report', id);
    await server.runDueWork();
    expect(await scenario.readBooking(id)).toMatchObject({
      status: 'refunded',
      recordId: null,
    });
  });
});
