import {
  createPhoneNumber,
  createProvider,
  signUp,
} from '@kushalam/dev-server/actions/people';
import {uploadFile} from '@kushalam/dev-server/actions/reports';
import {authRoutes} from '@kushalam/domain/contract/auth';
import {familyRoutes} from '@kushalam/domain/contract/family';
import {systemRoutes} from '@kushalam/domain/contract/system';
import {DAY_MINUTES} from '@kushalam/domain/time';
import {expect, test} from 'vitest';
import {setUpServer} from '../support/setUpServer';

const REQUEST_LIMIT = 30;
const OTP_LIMIT = 20;
const PDF = '%PDF-1.7\n';
const environment = {
  REQUEST_LIMIT_PER_MINUTE: String(REQUEST_LIMIT),
  OTP_HOURLY_LIMIT_PER_IP: String(OTP_LIMIT),
  UPLOAD_DAILY_LIMIT: '1',
  DATABASE_POOL_SIZE: '2',
};
const server = await setUpServer({
  environment: {...environment, TRUSTED_PROXY_COUNT: '1'},
});
const serverWithoutProxy = await setUpServer({environment});

/** Sends one request more than the limit and returns the last response. */
async function exceedLimit(sendRequest: (index: number) => Promise<Response>) {
  for (let index = 0; index < REQUEST_LIMIT; index++) {
    await sendRequest(index);
  }
  return sendRequest(REQUEST_LIMIT);
}

function sendForwardedRequest({api}, clientAddress: string) {
  return api.send(systemRoutes.getHealth, {
    headers: {'X-Forwarded-For': clientAddress},
  });
}

test('an account past the request limit is told when to retry', async () => {
  const user = await signUp(server);
  const response = await exceedLimit(() => user.send(familyRoutes.listMembers));
  expect(response.status).toBe(429);
  expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
});

test("one account's requests do not limit another on the same address", async () => {
  const [user, neighbour] = [await signUp(server), await signUp(server)];
  await exceedLimit(() => user.send(familyRoutes.listMembers));
  expect((await neighbour.send(familyRoutes.listMembers)).status).toBe(200);
});

test('the addresses of one IPv6 network share a limit', async () => {
  const response = await exceedLimit(index =>
    sendForwardedRequest(server, `2001:db8::${index + 1}`),
  );
  expect(response.status).toBe(429);
});

test('clients behind a trusted proxy have separate limits', async () => {
  const response = await exceedLimit(index =>
    sendForwardedRequest(server, `192.0.2.${index}`),
  );
  expect(response.status).toBe(200);
});

test('without a trusted proxy X-Forwarded-For is ignored', async () => {
  const response = await exceedLimit(index =>
    sendForwardedRequest(serverWithoutProxy, `192.0.2.${index}`),
  );
  expect(response.status).toBe(429);
});

test('one address cannot request sign-in codes for any number of phones', async () => {
  const statuses: number[] = [];
  for (let index = 0; index <= OTP_LIMIT; index++) {
    const response = await server.api.send(authRoutes.requestOtp, {
      body: {phone: createPhoneNumber()},
      headers: {'X-Forwarded-For': '192.0.2.77'},
    });
    statuses.push(response.status);
  }
  expect(statuses.indexOf(429)).toBe(OTP_LIMIT);
});

test('a family past the upload limit must wait a day', async () => {
  const user = await signUp(server);
  await uploadFile(user, PDF);
  await expect(uploadFile(user, PDF)).rejects.toMatchObject({
    problem: {code: 'rate_limited', retryAfterSeconds: DAY_MINUTES * 60},
  });
  await server.advanceClock(DAY_MINUTES);
  expect(await uploadFile(user, PDF)).toMatchObject({sizeBytes: PDF.length});
});

test('a lab may upload more than a family', async () => {
  const lab = await createProvider(server);
  await uploadFile(lab, PDF);
  expect(await uploadFile(lab, PDF)).toMatchObject({sizeBytes: PDF.length});
});
