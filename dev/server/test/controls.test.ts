import {authRoutes} from '@kushalam/domain/contract/auth';
import {afterAll, expect, test} from 'vitest';
import {startTestServer} from '../src/startTestServer';

const server = await startTestServer();
afterAll(server.close);

function postControl(path: string, body: unknown) {
  return fetch(`${server.url}/dev/${path}`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify(body),
  });
}

function createCharge(idempotencyKey: string) {
  return server.gateway.createCharge({
    idempotencyKey,
    amountPaise: 100,
    method: 'upi',
  });
}

test.each(['%2B919848022338', '+919848022338', '9848022338'])(
  'the SMS list is filtered by phone=%s',
  async phone => {
    server.smsSender.clearSms();
    await server.api.call(authRoutes.requestOtp, {body: {phone: '9848022338'}});
    await server.api.call(authRoutes.requestOtp, {body: {phone: '9848022339'}});
    expect(
      await (await fetch(`${server.url}/dev/sms?phone=${phone}`)).json(),
    ).toEqual([
      {to: '+919848022338', text: expect.stringMatching(/^\d{6} is your/)},
    ]);
  },
);

test('a gateway outcome applies to the next charge only', async () => {
  await postControl('gateway', {outcome: 'fail'});
  expect([
    await createCharge('first'),
    await createCharge('second'),
  ]).toMatchObject([{state: 'failed'}, {state: 'success'}]);
});

test('choosing an outcome settles a pending charge', async () => {
  await postControl('gateway', {outcome: 'pending'});
  const {gatewayRef} = await createCharge('third');
  await postControl('gateway', {outcome: 'succeed'});
  expect(await server.gateway.getCharge(gatewayRef)).toMatchObject({
    state: 'success',
  });
});

test('the clock moves forward', async () => {
  expect(
    await (await postControl('clock', {advanceMinutes: 90})).json(),
  ).toEqual({now: '2027-01-11T06:00:00.000Z'});
});

test('the clock does not move backward', async () => {
  expect((await postControl('clock', {advanceMinutes: -1})).status).toBe(400);
});
