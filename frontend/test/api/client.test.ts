import {authRoutes} from '@kushalam/domain/contract/auth';
import {familyRoutes} from '@kushalam/domain/contract/family';
import {createServices} from '../../api/services';
import {saveLanguage} from '../../locales';
import {createToken} from '../support/people';
import {
  API_URL,
  createProblem,
  failConnection,
  HttpResponse,
} from '../support/testApi';
import {START_TIME} from '../support/testDevice';
import {createTestPhone} from '../support/testPhone';

const {listMembers} = familyRoutes;
const {refreshSession} = authRoutes;
const NEW_TOKENS = {
  token: createToken('2101-01-01T00:00:00Z'),
  refreshToken: 'refresh-2',
};

async function startClient() {
  const phone = await createTestPhone();
  phone.api.handleRoute(refreshSession, () => NEW_TOKENS);
  return {...phone, ...(await createServices(phone.device, API_URL))};
}

async function startClientWithRefusedToken() {
  const context = await startClient();
  context.api.handleRoute(listMembers, ({headers}) =>
    headers.Authorization === `Bearer ${NEW_TOKENS.token}`
      ? {items: []}
      : createProblem('unauthenticated'),
  );
  return context;
}

test("a Telugu reader's requests ask for Telugu", async () => {
  const {api, client, device} = await startClient();
  await saveLanguage(device, 'te');
  await client.request(listMembers, {});
  expect(api.listRequests(listMembers)[0].headers['Accept-Language']).toBe(
    'te',
  );
});

test('a phone in airplane mode fails at once and sends nothing', async () => {
  const {api, client, device} = await startClient();
  device.setOnline(false);
  await expect(client.request(listMembers, {})).rejects.toMatchObject({
    code: 'offline',
  });
  expect(api.listRequests(listMembers)).toHaveLength(0);
});

test('requests that meet an expired token together share one refresh', async () => {
  const {api, client} = await startClientWithRefusedToken();
  const responses = await Promise.all(
    [1, 2, 3].map(() => client.request(listMembers, {})),
  );
  expect(responses).toEqual(Array(3).fill({items: []}));
  expect(api.listRequests(refreshSession)).toHaveLength(1);
});

test('a rotated refresh token survives a restart', async () => {
  const {client, device} = await startClient();
  await client.refreshTokens();
  const {sessionStore} = await createServices(device, API_URL);
  expect(sessionStore.getState().session).toMatchObject(NEW_TOKENS);
});

test.each([
  ['loses its connection', failConnection],
  ['meets a server error', () => createProblem('internal_error')],
  ["meets a captive portal's 401", () => new HttpResponse(401, '<html>')],
])('a user stays signed in when the refresh %s', async (_case, handler) => {
  const {api, client, sessionStore} = await startClientWithRefusedToken();
  api.handleRoute(refreshSession, handler);
  await expect(client.request(listMembers, {})).rejects.toThrow();
  expect(sessionStore.getState().session?.refreshToken).toBe('refresh-1');
});

test('a user is signed out when the server refuses the refresh token', async () => {
  const {api, client, device, sessionStore} =
    await startClientWithRefusedToken();
  api.handleRoute(refreshSession, () => createProblem('unauthenticated'));
  await expect(client.request(listMembers, {})).rejects.toThrow();
  expect(sessionStore.getState().session).toBeNull();
  expect(device.secureStore.values.size).toBe(0);
});

test('a user who signs out during a refresh stays signed out', async () => {
  const {api, client, device, sessionStore} = await startClient();
  api.handleRoute(refreshSession, async () => {
    await sessionStore.getState().endSession();
    return NEW_TOKENS;
  });
  await client.refreshTokens();
  expect(device.secureStore.values.size).toBe(0);
});

test('an upload with an expiring token is sent once, with a new token', async () => {
  const {client, sessionStore} = await startClient();
  await sessionStore.getState().updateSession({token: createToken(START_TIME)});
  const upload = jest.fn(async () => ({status: 201}));
  await client.transfer('/files', upload);
  expect(upload.mock.calls).toMatchObject([
    [
      {
        url: `${API_URL}/files`,
        headers: {Authorization: `Bearer ${NEW_TOKENS.token}`},
      },
    ],
  ]);
});

test('a keychain that outlives an uninstall does not sign in the new installation', async () => {
  const {device} = await createTestPhone();
  device.keyValueStore.values.clear();
  const {sessionStore} = await createServices(device, API_URL);
  expect(sessionStore.getState().session).toBeNull();
  expect(device.secureStore.values.size).toBe(0);
});
