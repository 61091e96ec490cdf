import {createFamily, revokeConsent} from '@kushalam/dev-server/actions/family';
import {createTokens, signUp} from '@kushalam/dev-server/actions/people';
import {startDevServer} from '@kushalam/dev-server/startDevServer';
import {authRoutes} from '@kushalam/domain/contract/auth';
import {expect, onTestFinished, test, vi} from 'vitest';
import {requirePatientAccess} from '../../src/people/access/requirePatientAccess';
import {
  publishEvent,
  type Audience,
} from '../../src/platform/live/publishEvent';
import {connectSocket} from '../support/connectSocket';
import {setUpServer} from '../support/setUpServer';

const server = await setUpServer();

function publishRecordChange(audience: Audience) {
  return server.database.runTransaction(transaction =>
    publishEvent(
      transaction,
      'record.changed',
      {recordId: 'record-1'},
      audience,
    ),
  );
}

test('a socket with an invalid token is refused', async () => {
  await expect(
    connectSocket(server, {getToken: async () => 'invalid'}),
  ).rejects.toThrow('unauthenticated');
});

test("a revoked manager's open socket gets no event about the patient", async () => {
  const {daughter, father, fatherMemberId} = await createFamily(server);
  const patient = await requirePatientAccess(
    server.database,
    father.userId,
    father.memberId,
  );
  const {events, waitForEvent} = await connectSocket(server, daughter);
  await revokeConsent(father, fatherMemberId);
  await publishRecordChange({patientId: patient.id});
  // Events arrive in order, so this one follows any leaked event.
  await daughter.call(authRoutes.updateCurrentUser, {body: {language: 'hi'}});
  await waitForEvent('account.changed');
  expect(events.map(event => event.name)).not.toContain('record.changed');
});

test('a signed-out phone gets no events while the other phone does', async () => {
  const user = await signUp(server);
  const {token, refreshToken} = await createTokens(server, user.userId);
  const signedOutPhone = await connectSocket(server, {
    getToken: async () => token,
  });
  const otherPhone = await connectSocket(server, user);
  await server.api.call(authRoutes.signOut, {body: {refreshToken}});
  await publishRecordChange({userIds: [user.userId]});
  await otherPhone.waitForEvent('record.changed');
  expect(signedOutPhone.events.map(event => event.name)).not.toContain(
    'record.changed',
  );
});

test('an event reaches a socket on another server', async () => {
  const {DATABASE_URL, FILES_DIRECTORY} = server.context.settings;
  const secondServer = await startDevServer({
    environment: {
      DATABASE_URL,
      FILES_DIRECTORY,
      PORT: '0',
      DATABASE_POOL_SIZE: '2',
    },
    startTime: server.clock.now(),
  });
  onTestFinished(secondServer.close);
  const user = await signUp(server);
  const {waitForEvent} = await connectSocket(secondServer, user);
  await publishRecordChange({userIds: [user.userId]});
  expect(await waitForEvent('record.changed')).toEqual({recordId: 'record-1'});
});

test('after the LISTEN connection drops, a client reconnects and events resume', async () => {
  const user = await signUp(server);
  const {socket, waitForEvent} = await connectSocket(server, user);
  const onReconnect = vi.fn();
  socket.on('connect', onReconnect);
  await server.database.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'`,
  );
  await vi.waitFor(() => expect(onReconnect).toHaveBeenCalled(), {
    timeout: 20_000,
  });
  await publishRecordChange({userIds: [user.userId]});
  expect(await waitForEvent('record.changed')).toEqual({recordId: 'record-1'});
});
