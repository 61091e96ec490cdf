import {createPerson, signUp} from '@kushalam/dev-server/actions/people';
import {authRoutes} from '@kushalam/domain/contract/auth';
import {expect, test} from 'vitest';
import {connectSocket} from '../support/connectSocket';
import {setUpServer} from '../support/setUpServer';

const server = await setUpServer();

test('a user whose app sends an unknown request is answered, and stays connected', async () => {
  const {socket} = await connectSocket(server, await signUp(server));

  socket.emit('message.send');
  const acknowledgement = await socket.emitWithAck('message.recall', {});

  expect(acknowledgement).toMatchObject({problem: {code: 'not_found'}});
});

test("a user's requests beyond the socket's queue are refused, and the others answered", async () => {
  const {socket} = await connectSocket(server, await signUp(server));

  const acknowledgements = await Promise.all(
    Array.from({length: 600}, () => socket.emitWithAck('message.send', {})),
  );

  const codes = acknowledgements.map(({problem}) => problem.code);
  expect(new Set(codes)).toEqual(new Set(['invalid_input', 'rate_limited']));
});

async function createPersonAtSocketLimit() {
  const person = await signUp(server);
  for (let index = 0; index < 20; index += 1) {
    await connectSocket(server, person);
  }
  return person;
}

test("an account's 21st socket is refused", async () => {
  const person = await createPersonAtSocketLimit();

  await expect(connectSocket(server, person)).rejects.toThrow('rate_limited');
});

test('the sockets of ended sessions do not count against the limit', async () => {
  const person = await createPersonAtSocketLimit();
  await person.call(authRoutes.signOutEverywhere);

  const {socket} = await connectSocket(server, createPerson(server, person));

  expect(socket.connected).toBe(true);
});
