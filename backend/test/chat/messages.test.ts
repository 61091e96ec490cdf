import {randomUUID} from 'node:crypto';
import {createPaidBooking} from '@kushalam/dev-server/actions/bookings';
import {sendMessage} from '@kushalam/dev-server/actions/chat';
import type {Person} from '@kushalam/dev-server/actions/people';
import {chatRequests, chatRoutes} from '@kushalam/domain/contract/chat';
import {noticeRoutes} from '@kushalam/domain/contract/notices';
import {expect, test} from 'vitest';
import {setUpServer} from '../support/setUpServer';
import {
  connectClient,
  countUnread,
  createThread,
  listMessages,
  listTexts,
  markRead,
} from './fixtures';

const server = await setUpServer();

async function listChatNotices(person: Person) {
  const {items} = await person.call(noticeRoutes.listNotices);
  return items.filter(notice => notice.kind === 'chat_message');
}

test("a manager's message reaches the patient and the lab live", async () => {
  const {daughter, father, lab, threadId} = await createThread(server);
  const clients = [
    await connectClient(server, father),
    await connectClient(server, lab),
  ];

  const message = await sendMessage(server, daughter, threadId, 'Ring twice');

  for (const client of clients) {
    expect(await client.waitForEvent('message.new')).toEqual({
      threadId,
      sequence: 1,
    });
  }
  expect(message).toMatchObject({
    senderName: daughter.name,
    sentAt: server.clock.now().toISOString(),
  });
  expect((await listMessages(father, threadId)).items).toEqual([message]);
  expect((await listMessages(lab, threadId)).items).toEqual([message]);
});

test('a reader who catches up while three people write gets every message once, in order', async () => {
  const {daughter, father, lab, threadId} = await createThread(server);
  const writing = Promise.all(
    [daughter, father, lab].map(async person => {
      const {sendRequest} = await connectClient(server, person);
      for (let index = 0; index < 20; index += 1) {
        await sendRequest(chatRequests.sendMessage, {
          threadId,
          text: `${index}`,
        });
      }
    }),
  );

  const sequences: number[] = [];
  while (sequences.at(-1) !== 60) {
    const {items} = await listMessages(father, threadId, {
      after: sequences.at(-1) ?? 0,
      limit: 7,
    });
    sequences.push(...items.map(message => message.sequence));
  }

  await writing;
  expect(sequences).toEqual(Array.from({length: 60}, (_, index) => index + 1));
});

test('a reader gets the newest messages first and pages back to older ones', async () => {
  const {daughter, threadId} = await createThread(server);
  for (const text of ['one', 'two', 'three']) {
    await sendMessage(server, daughter, threadId, text);
  }

  expect(await listMessages(daughter, threadId, {limit: 2})).toMatchObject({
    items: [{text: 'two'}, {text: 'three'}],
    hasMore: true,
  });
  expect(await listMessages(daughter, threadId, {before: 2})).toMatchObject({
    items: [{text: 'one'}],
    hasMore: false,
  });
});

test('a sender who repeats a message after a lost acknowledgement stores it once', async () => {
  const {daughter, threadId} = await createThread(server);
  const {sendRequest} = await connectClient(server, daughter);
  const payload = {id: randomUUID(), threadId, text: 'Hello'};

  const first = await sendRequest(chatRequests.sendMessage, payload);

  expect(await sendRequest(chatRequests.sendMessage, payload)).toEqual(first);
  expect(await listTexts(daughter, threadId)).toEqual(['Hello']);
});

test('a sender who reuses an id for other text is refused', async () => {
  const {daughter, threadId} = await createThread(server);
  const {sendRequest} = await connectClient(server, daughter);
  const {id} = await sendMessage(server, daughter, threadId, 'Hello');

  await expect(
    sendRequest(chatRequests.sendMessage, {id, threadId, text: 'Other'}),
  ).rejects.toMatchObject({code: 'idempotency_key_reused'});
});

test("a sender's lines and script are kept, without control characters", async () => {
  const {daughter, threadId} = await createThread(server);

  await sendMessage(
    server,
    daughter,
    threadId,
    " నాన్న\0\r\n\n\n<b>it's</b> ठीक \ud800",
  );

  expect(await listTexts(daughter, threadId)).toEqual([
    "నాన్న\n\n<b>it's</b> ठीक",
  ]);
});

test.each([
  ['an empty message', ' \n ', 'required'],
  ['a message of 2,001 characters', 'అ'.repeat(2001), 'message_too_long'],
])('a sender is told what is wrong with %s', async (_name, text, code) => {
  const {daughter, threadId} = await createThread(server);

  await expect(
    sendMessage(server, daughter, threadId, text),
  ).rejects.toMatchObject({problem: {errors: [{field: 'text', code}]}});
});

test("a sender's 31st message in a minute is refused until the minute ends", async () => {
  const {daughter, threadId} = await createThread(server);
  const {sendRequest} = await connectClient(server, daughter);
  const sendHello = () =>
    sendRequest(chatRequests.sendMessage, {threadId, text: 'Hello'});
  await Promise.all(Array.from({length: 30}, sendHello));

  await expect(sendHello()).rejects.toMatchObject({
    problem: {code: 'rate_limited', retryAfterSeconds: 60},
  });
  await server.advanceClock(1);
  expect(await sendHello()).toMatchObject({sequence: 31});
});

test('a reader has as many unread messages as others wrote after the last one read', async () => {
  const {daughter, lab, threadId} = await createThread(server);
  for (const text of ['one', 'two', 'three']) {
    await sendMessage(server, lab, threadId, text);
  }

  await markRead(daughter, threadId, 1);

  expect(await countUnread(lab)).toBe(0);
  expect(await countUnread(daughter)).toBe(2);
  expect((await daughter.call(chatRoutes.listThreads)).items).toMatchObject([
    {id: threadId, unreadCount: 2, lastMessage: {text: 'three'}},
  ]);
});

test('a reader cannot mark messages as read before they are written', async () => {
  const {daughter, lab, threadId} = await createThread(server);
  await sendMessage(server, lab, threadId, 'one');

  await markRead(daughter, threadId, 99);
  await sendMessage(server, lab, threadId, 'two');

  expect(await countUnread(daughter)).toBe(1);
});

test('a manager pages through threads, the most recently written first', async () => {
  const {daughter, threadId} = await createThread(server);
  const own = await createPaidBooking(daughter, {memberId: daughter.memberId});
  await sendMessage(server, daughter, own.id, 'earlier');
  await server.advanceClock(1);
  await sendMessage(server, daughter, threadId, 'later');

  const first = await daughter.call(chatRoutes.listThreads, {
    query: {limit: 1},
  });
  const second = await daughter.call(chatRoutes.listThreads, {
    query: {limit: 1, cursor: first.nextCursor!},
  });

  expect(first.items).toMatchObject([{id: threadId}]);
  expect(second).toMatchObject({items: [{id: own.id}], nextCursor: null});
});

test('only somebody who leaves messages unread for a minute gets a notice, and only one', async () => {
  const {daughter, father, lab, threadId} = await createThread(server);
  for (const text of ['Your sugar is high', 'Please call']) {
    const {sequence} = await sendMessage(server, lab, threadId, text);
    await markRead(father, threadId, sequence);
    await server.advanceClock(1);
  }

  const notices = await listChatNotices(daughter);
  expect(notices).toMatchObject([{target: {type: 'thread', id: threadId}}]);
  expect(JSON.stringify(notices)).not.toContain('sugar');
  expect(await listChatNotices(father)).toEqual([]);
  expect(await listChatNotices(lab)).toEqual([]);
});

test('a lab that reads a thread clears its notice and is told of the next message', async () => {
  const {daughter, lab, threadId} = await createThread(server);
  await sendMessage(server, daughter, threadId, 'one');
  await server.advanceClock(1);

  await markRead(lab, threadId, 1);
  await sendMessage(server, daughter, threadId, 'two');
  await server.advanceClock(1);

  expect(await listChatNotices(lab)).toMatchObject([
    {readAt: null},
    {readAt: expect.any(String)},
  ]);
});
