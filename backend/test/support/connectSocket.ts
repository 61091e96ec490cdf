import type {DevServer} from '@kushalam/dev-server/DevServer';
import {io} from 'socket.io-client';
import {onTestFinished, vi} from 'vitest';

/** Opens a socket that records every event, and closes it when the test ends. */
export async function connectSocket(
  server: DevServer,
  person: {getToken(): Promise<string>},
) {
  const socket = io(server.url, {
    transports: ['websocket'],
    auth: {token: await person.getToken()},
    forceNew: true,
  });
  onTestFinished(() => {
    socket.close();
  });
  const events: {name: string; payload: unknown}[] = [];
  socket.onAny((name, payload) => events.push({name, payload}));
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve);
    socket.once('connect_error', reject);
  });

  /** Returns the payload of the first event with this name. */
  async function waitForEvent(name: string) {
    const event = await vi.waitUntil(
      () => events.find(candidate => candidate.name === name),
      {timeout: 10_000},
    );
    return event.payload;
  }

  return {socket, events, waitForEvent};
}
