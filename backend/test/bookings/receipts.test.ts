import {payBooking} from '@kushalam/dev-server/actions/bookings';
import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import {recordRoutes} from '@kushalam/domain/contract/records';
import {extractText} from 'unpdf';
import {beforeEach, expect, test} from 'vitest';
import {setUpServer} from '../support/setUpServer';
import {createScenario, type Scenario} from './scenario';

const server = await setUpServer();
let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario(server);
});

async function createReceipt() {
  const {receipt} = await scenario.readBooking(await scenario.createPaid());
  return receipt!;
}

test("a payment files one bill in the patient's Records", async () => {
  const {recordId} = await createReceipt();
  const {items} = await scenario.father.call(recordRoutes.listRecords);
  expect(items).toMatchObject([{id: recordId, type: 'bill'}]);
});

test('the receipt shows its number, the patient, the tests and the total', async () => {
  const id = await scenario.createPaid({testIds: ['cbc', 'tsh']});
  const {receipt, reference, payment} = await scenario.readBooking(id);
  const response = await scenario.daughter.send(
    bookingRoutes.getBookingReceipt,
    {params: {id}},
  );
  const {text} = await extractText(await response.arrayBuffer(), {
    mergePages: true,
  });
  for (const expected of [
    receipt?.number,
    reference,
    payment?.gatewayRef,
    'Ramarao',
    'TSH',
    '₹548',
  ]) {
    expect(text).toContain(expected);
  }
});

test('a refused payment takes no receipt number', async () => {
  const first = await createReceipt();
  server.gateway.nextOutcome = 'fail';
  await payBooking(scenario.daughter, await scenario.createUnpaid());
  const second = await createReceipt();
  expect(Number(second.number.slice(-7))).toBe(
    Number(first.number.slice(-7)) + 1,
  );
});

test('receipt numbers restart at midnight in India on 1 April', async () => {
  server.clock.setTime(new Date('2027-03-30T10:00:00+05:30'));
  scenario = await createScenario(server);
  await scenario.advanceTo(0, '23:59');
  expect((await createReceipt()).number).toMatch(/^KU\/26-27\//);
  await scenario.advanceTo(1, '00:00');
  expect((await createReceipt()).number).toBe('KU/27-28/0000001');
});

test('receipt numbers go on after 9,999,999 within 16 characters', async () => {
  // A financial year of its own, so that no other test sees this counter.
  server.clock.setTime(new Date('2028-06-05T10:00:00+05:30'));
  scenario = await createScenario(server);
  await createReceipt();
  await server.database.query(
    'UPDATE receipt_counters SET last_number = 9999998',
  );
  expect((await createReceipt()).number).toMatch(/^KU\/\d\d-\d\d\/9999999$/);
  expect((await createReceipt()).number).toMatch(/^K\d{4}\/0010000000$/);
});
