import {createProvider, signUp} from '@kushalam/dev-server/actions/people';
import {authRoutes} from '@kushalam/domain/contract/auth';
import {familyRoutes} from '@kushalam/domain/contract/family';
import {noticeRoutes} from '@kushalam/domain/contract/notices';
import {systemRoutes} from '@kushalam/domain/contract/system';
import {expect, test, vi} from 'vitest';
import {setUpServer} from '../support/setUpServer';

const server = await setUpServer();
const CHILD = {name: 'Ishaan', dob: '2020-06-01', relation: 'son'} as const;
const headers = {'Idempotency-Key': 'submission-1'};

async function postRawJson(body: string) {
  const response = await fetch(`${server.url}/auth/otp/request`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body,
  });
  return response.json();
}

test('the health check answers', async () => {
  expect(await server.api.call(systemRoutes.getHealth)).toEqual({status: 'ok'});
});

test('the OpenAPI document describes a route from its contract', async () => {
  const document = await (
    await server.api.send(systemRoutes.getOpenApiDocument)
  ).json();
  expect(
    document.paths['/members'].post.requestBody.content['application/json']
      .schema.required,
  ).toEqual(['name', 'dob', 'relation']);
});

test('a request without a token gets a problem document', async () => {
  const response = await server.api.send(familyRoutes.listMembers);
  expect(response.status).toBe(401);
  expect(response.headers.get('Content-Type')).toContain(
    'application/problem+json',
  );
});

test('a provider cannot call a family route', async () => {
  const lab = await createProvider(server);
  await expect(lab.call(familyRoutes.listMembers)).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test("a field error is in the user's language", async () => {
  const response = await server.api.send(authRoutes.requestOtp, {
    body: {},
    headers: {'Accept-Language': 'te-IN'},
  });
  expect((await response.json()).errors).toEqual([
    {field: 'phone', code: 'required', message: 'ఇది తప్పనిసరి.'},
  ]);
});

test('malformed JSON gets a 400', async () => {
  expect(await postRawJson('{"phone":')).toMatchObject({
    status: 400,
    code: 'invalid_input',
  });
});

test('an oversized body gets a 413', async () => {
  expect(
    await postRawJson(JSON.stringify({phone: '9'.repeat(2_000_000)})),
  ).toMatchObject({status: 413});
});

test('a malformed id gets a 404', async () => {
  const user = await signUp(server);
  expect(
    (await user.send(noticeRoutes.markNoticeRead, {params: {id: 'abc'}}))
      .status,
  ).toBe(404);
});

test('a malformed cursor gets a 400', async () => {
  const user = await signUp(server);
  expect(
    (await user.send(noticeRoutes.listNotices, {query: {cursor: 'abcd'}}))
      .status,
  ).toBe(400);
});

test('the request log holds the route pattern and no query string', async () => {
  const logSpy = vi.spyOn(server.context.logger, 'info');
  await server.api.send(systemRoutes.getHealth, {query: {name: 'Ramarao'}});
  await vi.waitFor(
    () =>
      expect(logSpy).toHaveBeenLastCalledWith({
        method: 'GET',
        route: '/health',
        status: 200,
        durationMs: expect.any(Number),
      }),
    {timeout: 10_000},
  );
});

test('simultaneous requests with one idempotency key get one member', async () => {
  const user = await signUp(server);
  const members = await Promise.all(
    Array.from({length: 8}, () =>
      user.call(familyRoutes.addMember, {body: CHILD, headers}),
    ),
  );
  expect(new Set(members.map(member => member.id)).size).toBe(1);
});

test('an idempotency key with other input is refused', async () => {
  const user = await signUp(server);
  await user.call(familyRoutes.addMember, {body: CHILD, headers});
  await expect(
    user.call(familyRoutes.addMember, {
      body: {...CHILD, name: 'Meera'},
      headers,
    }),
  ).rejects.toMatchObject({code: 'idempotency_key_reused'});
});

test('a refused request does not consume its idempotency key', async () => {
  const user = await signUp(server);
  await user.send(familyRoutes.addMember, {
    body: {...CHILD, dob: '2099-01-01'},
    headers,
  });
  expect(
    (await user.send(familyRoutes.addMember, {body: CHILD, headers})).status,
  ).toBe(201);
});
