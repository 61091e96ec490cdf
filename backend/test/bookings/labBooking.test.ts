import {
  bookLabTests,
  cancelBooking,
  payBooking,
} from '@kushalam/dev-server/actions/bookings';
import {revokeConsent, saveAddress} from '@kushalam/dev-server/actions/family';
import {createProvider} from '@kushalam/dev-server/actions/people';
import {searchLabTests} from '@kushalam/domain/bookings/labTests';
import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import {labRoutes} from '@kushalam/domain/contract/labs';
import {beforeEach, describe, expect, test} from 'vitest';
import {setUpServer} from '../support/setUpServer';
import {createScenario, getOutcome, type Scenario} from './scenario';

const server = await setUpServer();
let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario(server);
});

function getAvailability(testIds: string, pinCode = scenario.pinCode) {
  return scenario.daughter.call(labRoutes.getLabAvailability, {
    query: {pinCode, testIds},
  });
}

describe('the catalogue', () => {
  test.each([
    ['sugar', 'hba1c'],
    ['Sugar test', 'fasting_glucose'],
    ['शुगर', 'hba1c'],
    ['థైరాయిడ్', 'tsh'],
    ['b-12', 'vitamin_b12'],
    ['cholesterol', 'lipid_profile'],
  ])('a daughter who searches for "%s" finds %s', async (query, expectedId) => {
    const {items} = await scenario.daughter.call(labRoutes.listLabTests);
    const ids = searchLabTests(items, query).map(labTest => labTest.id);
    expect(ids).toContain(expectedId);
    expect(ids).not.toContain('psa');
  });
});

describe('windows', () => {
  test('a fasting test offers only mornings', async () => {
    const {days} = await getAvailability('cbc,fasting_glucose');
    expect(days[0].windows).toEqual([
      {
        startsAt: scenario.getTime(1, '07:00'),
        endsAt: scenario.getTime(1, '09:00'),
      },
      {
        startsAt: scenario.getTime(1, '09:00'),
        endsAt: scenario.getTime(1, '11:00'),
      },
    ]);
  });

  test('a daughter cannot book a fasting test in the afternoon', async () => {
    const request = scenario.createUnpaid({
      startsAt: scenario.getTime(1, '15:00'),
    });
    expect(await getOutcome(request)).toBe('window_unavailable');
  });

  test.each([
    ['05:00', 'ok'],
    ['05:01', 'window_unavailable'],
  ])('booking the 07:00 window at %s gives %s', async (time, expected) => {
    await scenario.advanceTo(1, time);
    expect(await getOutcome(scenario.createUnpaid())).toBe(expected);
  });

  test('an area with only an unverified lab has no windows', async () => {
    await createProvider(server, {
      verification: 'pending',
      pinPrefixes: ['110'],
    });
    expect(await getAvailability('cbc', '110001')).toMatchObject({
      isCovered: false,
      days: [],
    });
  });

  test('a booking at an address that nobody serves stores nothing', async () => {
    const address = await saveAddress(scenario.daughter, {pinCode: '799001'});
    expect(
      await getOutcome(scenario.createUnpaid({addressId: address.id})),
    ).toBe('area_not_covered');
    expect(
      (await scenario.daughter.call(bookingRoutes.listBookings)).items,
    ).toEqual([]);
  });
});

describe('a new booking', () => {
  test('a daughter gets the catalogue price, a reference and one preparation', async () => {
    const id = await scenario.createUnpaid({
      testIds: ['fasting_glucose', 'lipid_profile', 'fasting_glucose'],
      notes: ' Ring  twice ',
    });
    expect(await scenario.readBooking(id)).toMatchObject({
      status: 'created',
      reference: expect.stringMatching(/^[2-9B-Z]{4}-[2-9B-Z]{4}$/),
      title: {en: 'Fasting blood sugar + 1 more'},
      amountPaise: 9900 + 49900,
      window: '07:00-09:00',
      address: `4-12, 3rd Line, Brodipet, Guntur ${scenario.pinCode}`,
      notes: 'Ring twice',
      preparation: [{en: expect.stringContaining('for 10 hours')}],
      actions: ['pay', 'reschedule', 'cancel'],
    });
  });

  test.each([
    [['no_such_test'], 'test_unavailable'],
    [['diabetes_panel', 'hba1c'], 'test_already_included'],
    [['fasting_glucose', 'post_meal_glucose'], 'tests_need_separate_visits'],
    [[], 'invalid_input'],
  ])('the tests %j are refused with %s', async (testIds, expected) => {
    expect(await getOutcome(scenario.createUnpaid({testIds}))).toBe(expected);
  });

  test('a daughter without consent cannot book for her father', async () => {
    await revokeConsent(scenario.father, scenario.fatherMemberId);
    expect(await getOutcome(scenario.createUnpaid())).toBe('consent_required');
  });

  test("a daughter cannot book at somebody else's saved address", async () => {
    const address = await saveAddress(scenario.father, {
      pinCode: scenario.pinCode,
    });
    expect(
      await getOutcome(scenario.createUnpaid({addressId: address.id})),
    ).toBe('not_found');
  });

  test('a later price change leaves the booking as it was', async () => {
    const id = await scenario.createUnpaid({testIds: ['esr']});
    await server.database.query(
      "UPDATE lab_tests SET price_paise = 99900 WHERE id = 'esr'",
    );
    expect((await payBooking(scenario.daughter, id)).amountPaise).toBe(11900);
  });
});

describe('the duplicate warning', () => {
  async function bookAsFather(testIds: string[]) {
    const {father, pinCode} = scenario;
    await saveAddress(father, {pinCode});
    return bookLabTests(father, {
      memberId: father.memberId,
      testIds,
      allowDuplicate: false,
    });
  }

  test('a father is warned of a test inside the panel that his daughter booked', async () => {
    const bookingId = await scenario.createPaid();
    await expect(bookAsFather(['hba1c'])).rejects.toMatchObject({
      code: 'duplicate_test',
      problem: {
        details: {
          duplicates: [
            {
              bookingId,
              bookedByName: 'Asha',
              testNames: [{en: 'Diabetes panel'}],
            },
          ],
        },
      },
    });
  });

  test('an unrelated test gives no warning', async () => {
    await scenario.createPaid();
    expect(await getOutcome(bookAsFather(['tsh']))).toBe('ok');
  });

  test('a cancelled booking gives no warning', async () => {
    await cancelBooking(scenario.daughter, await scenario.createPaid());
    expect(await getOutcome(bookAsFather(['hba1c']))).toBe('ok');
  });

  test('of two simultaneous bookings of a test, one is warned', async () => {
    const outcomes = await Promise.all(
      [1, 2].map(() =>
        getOutcome(scenario.createUnpaid({allowDuplicate: false})),
      ),
    );
    expect(outcomes.sort()).toEqual(['duplicate_test', 'ok']);
  });
});
