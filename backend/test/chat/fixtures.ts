import {createConfirmedBooking} from '@kushalam/dev-server/actions/bookings';
import {createRequestSender} from '@kushalam/dev-server/actions/chat';
import {createFamily} from '@kushalam/dev-server/actions/family';
import {createProvider, type Person} from '@kushalam/dev-server/actions/people';
import type {DevServer} from '@kushalam/dev-server/DevServer';
import {chatRoutes} from '@kushalam/domain/contract/chat';
import {connectSocket} from '../support/connectSocket';

/** Asha books lab tests for her father, and a lab accepts. */
export async function createThread(server: DevServer) {
  const family = await createFamily(server);
  const lab = await createProvider(server);
  const {id} = await createConfirmedBooking(family.daughter, lab, {
    memberId: family.fatherMemberId,
  });
  return {...family, lab, threadId: id};
}

export async function connectClient(server: DevServer, person: Person) {
  const connection = await connectSocket(server, person);
  return {...connection, sendRequest: createRequestSender(connection.socket)};
}

export function listMessages(person: Person, id: string, query = {}) {
  return person.call(chatRoutes.listMessages, {params: {id}, query});
}

export async function listTexts(person: Person, id: string, query = {}) {
  const {items} = await listMessages(person, id, query);
  return items.map(message => message.text);
}

export async function countUnread(person: Person) {
  return (await person.call(chatRoutes.countUnreadMessages)).unreadCount;
}

export function markRead(person: Person, id: string, sequence: number) {
  return person.call(chatRoutes.markThreadRead, {
    params: {id},
    body: {sequence},
  });
}
