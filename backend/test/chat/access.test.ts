import {
  acceptOffer,
  createPaidBooking,
} from '@kushalam/dev-server/actions/bookings';
import {sendMessage} from '@kushalam/dev-server/actions/chat';
import {revokeConsent} from '@kushalam/dev-server/actions/family';
import {
  createProvider,
  createTokens,
  signUp,
  type Person,
} from '@kushalam/dev-server/actions/people';
import {uploadFile} from '@kushalam/dev-server/actions/reports';
import {authRoutes} from '@kushalam/domain/contract/auth';
import {chatRequests, chatRoutes} from '@kushalam/domain/contract/chat';
import {fileRoutes} from '@kushalam/domain/contract/files';
import {jobRoutes} from '@kushalam/domain/contract/jobs';
import {DAY_MINUTES} from '@kushalam/domain/time';
import {expect, test} from 'vitest';
import {setUpServer} from '../support/setUpServer';
import {
  connectClient,
  countUnread,
  createThread,
  listTexts,
  markRead,
} from './fixtures';

const server = await setUpServer();
const PDF = Buffer.from('%PDF-1.4\nAn old prescription\n%%EOF');
const NOT_FOUND = {code: 'not_found'};

async function sendAttachment(person: Person, threadId: string) {
  const file = await uploadFile(person, PDF, 'पर्चा.pdf');
  return {
    file,
    message: await sendMessage(server, person, threadId, '', file.fileUrl),
  };
}

function downloadAttachment(person: Person, id: string) {
  return person.send(chatRoutes.downloadAttachment, {params: {id}});
}

async function expectNoAccess(
  person: Person,
  threadId: string,
  messageId: string,
) {
  await expect(
    person.call(chatRoutes.getThread, {params: {id: threadId}}),
  ).rejects.toMatchObject(NOT_FOUND);
  await expect(listTexts(person, threadId)).rejects.toMatchObject(NOT_FOUND);
  await expect(markRead(person, threadId, 1)).rejects.toMatchObject(NOT_FOUND);
  await expect(
    sendMessage(server, person, threadId, 'Hello'),
  ).rejects.toMatchObject(NOT_FOUND);
  expect((await downloadAttachment(person, messageId)).status).toBe(404);
  expect((await person.call(chatRoutes.listThreads)).items).toEqual([]);
  expect(await countUnread(person)).toBe(0);
}

test('a stranger and an unassigned lab have no access to a thread', async () => {
  const {daughter, threadId} = await createThread(server);
  const {message} = await sendAttachment(daughter, threadId);

  await expectNoAccess(await signUp(server), threadId, message.id);
  await expectNoAccess(await createProvider(server), threadId, message.id);
});

test('a revoked manager loses the thread, with the file that she sent herself', async () => {
  const {daughter, father, fatherMemberId, lab, threadId} =
    await createThread(server);
  const {file, message} = await sendAttachment(daughter, threadId);
  await sendMessage(server, lab, threadId, 'Received');

  await revokeConsent(father, fatherMemberId);

  await expectNoAccess(daughter, threadId, message.id);
  expect(
    (await daughter.send(fileRoutes.downloadFile, {params: {id: file.id}}))
      .status,
  ).toBe(404);
});

test("a revoked manager's open socket hears of no new message", async () => {
  const {daughter, father, fatherMemberId, lab, threadId} =
    await createThread(server);
  const own = await createPaidBooking(daughter, {memberId: daughter.memberId});
  const client = await connectClient(server, daughter);
  await revokeConsent(father, fatherMemberId);

  await sendMessage(server, lab, threadId, 'For Ramarao');
  await sendMessage(server, daughter, own.id, 'For Asha');

  expect(await client.waitForEvent('message.new')).toMatchObject({
    threadId: own.id,
  });
});

test('a user who has signed out cannot send on a socket that is still open', async () => {
  const {daughter, threadId} = await createThread(server);
  const {token, refreshToken} = await createTokens(server, daughter.userId);
  const {sendRequest} = await connectClient(server, {
    ...daughter,
    getToken: async () => token,
  });

  await daughter.call(authRoutes.signOut, {body: {refreshToken}});

  await expect(
    sendRequest(chatRequests.sendMessage, {threadId, text: 'Hello'}),
  ).rejects.toMatchObject({code: 'unauthenticated'});
});

test('a lab that drops a job loses its thread', async () => {
  const {daughter, lab, threadId} = await createThread(server);
  const {message} = await sendAttachment(daughter, threadId);

  await lab.call(jobRoutes.dropJob, {
    params: {id: threadId},
    body: {reason: 'No staff'},
  });

  await expectNoAccess(lab, threadId, message.id);
});

test("a lab that takes over finds what the family wrote meanwhile, and nothing of the first lab's chat", async () => {
  const {daughter, lab, threadId} = await createThread(server);
  const nextLab = await createProvider(server);
  const {message} = await sendAttachment(daughter, threadId);
  await lab.call(jobRoutes.dropJob, {
    params: {id: threadId},
    body: {reason: 'No staff'},
  });
  await sendMessage(server, daughter, threadId, 'Ring twice');

  await acceptOffer(nextLab, threadId);

  expect(await listTexts(nextLab, threadId)).toEqual(['Ring twice']);
  expect(await countUnread(nextLab)).toBe(1);
  expect((await downloadAttachment(nextLab, message.id)).status).toBe(404);
});

test("a sender cannot attach somebody else's upload", async () => {
  const {daughter, lab, threadId} = await createThread(server);
  const {fileUrl} = await uploadFile(lab, PDF);

  await expect(
    sendMessage(server, daughter, threadId, '', fileUrl),
  ).rejects.toMatchObject({code: 'file_unavailable'});
});

test('a participant downloads an attachment after unused uploads have been cleaned away', async () => {
  const {daughter, father, threadId} = await createThread(server);
  const {message} = await sendAttachment(daughter, threadId);

  await server.advanceClock(2 * DAY_MINUTES);

  const response = await downloadAttachment(father, message.id);
  expect(message.attachment).toEqual({
    name: 'पर्चा.pdf',
    mimeType: 'application/pdf',
  });
  expect(Buffer.from(await response.arrayBuffer())).toEqual(PDF);
});
