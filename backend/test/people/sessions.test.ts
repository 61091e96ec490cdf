import {createPhoneNumber, signIn} from '@kushalam/dev-server/actions/people';
import {createApiClient} from '@kushalam/dev-server/apiClient';
import {authRoutes} from '@kushalam/domain/contract/auth';
import {familyRoutes} from '@kushalam/domain/contract/family';
import {expect, test} from 'vitest';
import {setUpServer} from '../support/setUpServer';

const server = await setUpServer();
const UNAUTHENTICATED = {status: 401, code: 'unauthenticated'};
const PROFILE = {
  name: 'Asha',
  dob: '1986-04-12',
  gender: 'female',
  privacyNoticeVersion: 1,
} as const;

function createClient(token: string) {
  return createApiClient(server.url, async () => token);
}

function getCurrentUser(token: string) {
  return createClient(token).call(authRoutes.getCurrentUser);
}

function refreshSession({refreshToken}: {refreshToken: string}) {
  return server.api.call(authRoutes.refreshSession, {body: {refreshToken}});
}

function openSession() {
  return signIn(server, createPhoneNumber());
}

test('an access token expires after 15 minutes', async () => {
  const {token} = await openSession();
  server.clock.advanceMinutes(15);
  await expect(getCurrentUser(token)).rejects.toMatchObject(UNAUTHENTICATED);
});

test('a refresh gives a working access token', async () => {
  const session = await openSession();
  server.clock.advanceMinutes(60);
  const {token} = await refreshSession(session);
  expect(await getCurrentUser(token)).toEqual(session.user);
});

test('a retry after a lost response gets the same rotated token', async () => {
  const session = await openSession();
  const first = await refreshSession(session);
  server.clock.advanceMinutes(600);
  expect((await refreshSession(session)).refreshToken).toBe(first.refreshToken);
});

test('reusing a token whose successor was used ends the session', async () => {
  const session = await openSession();
  const newest = await refreshSession(await refreshSession(session));
  await expect(refreshSession(session)).rejects.toMatchObject(UNAUTHENTICATED);
  await expect(refreshSession(newest)).rejects.toMatchObject(UNAUTHENTICATED);
});

test('a session ends after 90 unused days', async () => {
  const session = await openSession();
  server.clock.advanceMinutes(90 * 24 * 60);
  await expect(refreshSession(session)).rejects.toMatchObject(UNAUTHENTICATED);
});

test('a refresh token is not an access token', async () => {
  const {refreshToken} = await openSession();
  await expect(getCurrentUser(refreshToken)).rejects.toMatchObject(
    UNAUTHENTICATED,
  );
});

test('signing out invalidates an unexpired access token', async () => {
  const {token, refreshToken} = await openSession();
  await server.api.call(authRoutes.signOut, {body: {refreshToken}});
  await expect(getCurrentUser(token)).rejects.toMatchObject(UNAUTHENTICATED);
});

test('a new user must create a profile before anything else', async () => {
  const client = createClient((await openSession()).token);
  await expect(client.call(familyRoutes.listMembers)).rejects.toMatchObject({
    code: 'profile_required',
  });
});

test('a new account has a member for itself', async () => {
  const client = createClient((await openSession()).token);
  await client.call(authRoutes.createProfile, {
    body: {...PROFILE, name: '  Asha   Rao '},
  });
  expect((await client.call(familyRoutes.listMembers)).items).toMatchObject([
    {
      name: 'Asha Rao',
      dob: '1986-04-12',
      relation: 'self',
      consent: 'not_required',
    },
  ]);
});

test('a user cannot choose a role at sign-up', async () => {
  const client = createClient((await openSession()).token);
  const response = await client.send(authRoutes.createProfile, {
    body: {...PROFILE, role: 'doctor'},
  });
  expect(await response.json()).toMatchObject({role: 'patient'});
});

test.each([
  ['2015-01-01', 'under_age'],
  ['2099-01-01', 'future_date'],
  ['1986-02-30', 'invalid_date'],
])('the date of birth %s is refused as %s', async (dob, code) => {
  const client = createClient((await openSession()).token);
  await expect(
    client.call(authRoutes.createProfile, {body: {...PROFILE, dob}}),
  ).rejects.toMatchObject({
    problem: {errors: [{field: 'dob', code}]},
  });
});

test('signing out everywhere ends the session on a lost phone', async () => {
  const phone = createPhoneNumber();
  const lostSession = await signIn(server, phone);
  const {token} = await signIn(server, phone);
  await createClient(token).call(authRoutes.signOutEverywhere);
  await expect(refreshSession(lostSession)).rejects.toMatchObject(
    UNAUTHENTICATED,
  );
});

test("a new user's agreement to the privacy notice is recorded", async () => {
  const {token, user} = await openSession();
  await createClient(token).call(authRoutes.createProfile, {body: PROFILE});
  expect(
    await server.database.queryOne(
      'SELECT privacy_notice_version, privacy_agreed_at FROM users WHERE id = $1',
      [user.id],
    ),
  ).toEqual({
    privacy_notice_version: 1,
    privacy_agreed_at: server.clock.now().toISOString(),
  });
});
