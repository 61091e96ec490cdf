import {
  createCollectedBooking,
  createConfirmedBooking,
  getBooking,
} from '@kushalam/dev-server/actions/bookings';
import {
  addMemberByCode,
  createFamily,
  revokeConsent,
} from '@kushalam/dev-server/actions/family';
import {
  createPhoneNumber,
  createProvider,
  signIn,
  signUp,
  type Person,
} from '@kushalam/dev-server/actions/people';
import {createApiClient, type ApiClient} from '@kushalam/dev-server/apiClient';
import {accountRoutes} from '@kushalam/domain/contract/account';
import {authRoutes} from '@kushalam/domain/contract/auth';
import {familyRoutes} from '@kushalam/domain/contract/family';
import {addMinutes, DAY_MINUTES} from '@kushalam/domain/time';
import {expect, test, vi} from 'vitest';
import {purgeAccount} from '../../src/account/purgeAccount';
import {consentRevokedNotice} from '../../src/people/family/messages';
import {enqueueSms} from '../../src/people/notices/sms';
import {createMessage, toSmsMessage} from '../../src/people/notices/templates';
import {addDocument, listRecords} from '../records/fixtures';
import {setUpServer} from '../support/setUpServer';
import {deleteAccount, findTraces} from './fixtures';

const server = await setUpServer();
const lab = await createProvider(server);

async function signInAgain({phone}: Person) {
  const {token} = await signIn(server, phone);
  return createApiClient(server.url, async () => token);
}

async function keepAccount(person: Person) {
  const client = await signInAgain(person);
  await client.call(accountRoutes.cancelDeletion);
  return client;
}

async function listMemberNames(client: ApiClient) {
  const {items} = await client.call(familyRoutes.listMembers);
  return items.map(member => member.name);
}

async function createFamilyWithBooking(createBooking = createConfirmedBooking) {
  const family = await createFamily(server);
  const booking = await createBooking(family.daughter, lab, {
    memberId: family.fatherMemberId,
  });
  return {...family, booking};
}

test('deletion refunds the unstarted booking that a daughter paid for', async () => {
  const {daughter, father, booking} = await createFamilyWithBooking();
  await deleteAccount(daughter);
  await server.runDueWork();
  expect((await getBooking(father, booking.id)).status).toBe('refunded');
});

test("a father's collected sample goes on after his daughter's deletion", async () => {
  const {daughter, father, booking} = await createFamilyWithBooking(
    createCollectedBooking,
  );
  await deleteAccount(daughter);
  expect((await getBooking(father, booking.id)).status).toBe(
    'sample_collected',
  );
});

test('a user is asked again if the refund has fallen since the preview', async () => {
  const {daughter, booking} = await createFamilyWithBooking();
  const {refundPaise} = await daughter.call(accountRoutes.getDeletionPreview);
  server.clock.setTime(addMinutes(booking.startsAt!, -120));
  await expect(
    daughter.call(accountRoutes.requestDeletion, {
      body: {expectedRefundPaise: refundPaise},
    }),
  ).rejects.toMatchObject({code: 'refund_changed'});
});

test("a revoked payer's preview does not name the test", async () => {
  const {daughter, father, fatherMemberId} = await createFamilyWithBooking();
  await revokeConsent(father, fatherMemberId);
  const {cancellations} = await daughter.call(accountRoutes.getDeletionPreview);
  expect(cancellations.map(booking => booking.title.en)).toEqual(['Lab test']);
});

test('deletion signs the user out everywhere', async () => {
  const holder = await signUp(server);
  const otherPhone = await signInAgain(holder);
  await deleteAccount(holder);
  await expect(
    otherPhone.call(authRoutes.getCurrentUser),
  ).rejects.toMatchObject({status: 401});
});

test('a closed account cannot be used until it is kept', async () => {
  const holder = await signUp(server);
  await deleteAccount(holder);
  await expect(
    listMemberNames(await signInAgain(holder)),
  ).rejects.toMatchObject({status: 403});
});

test("a father's deletion hides his records from his daughter at once", async () => {
  const {daughter, father} = await createFamily(server);
  await addDocument(father, father.memberId);
  await deleteAccount(father);
  expect(await listRecords(daughter)).toEqual([]);
});

test('a daughter who returns on day 29 keeps her account and her link', async () => {
  const {daughter} = await createFamily(server);
  await deleteAccount(daughter);
  await server.advanceClock(29 * DAY_MINUTES);
  await keepAccount(daughter);
  await server.advanceClock(2 * DAY_MINUTES);
  expect(await listMemberNames(daughter)).toEqual(['Asha', 'Ramarao']);
});

test('a link stays severed while the other account is still closed', async () => {
  const {daughter, father} = await createFamily(server);
  await deleteAccount(daughter);
  await deleteAccount(father);
  expect(await listMemberNames(await keepAccount(daughter))).toEqual(['Asha']);
});

test('a refund that the gateway refuses for 30 days is paid before the purge', async () => {
  const holder = await signUp(server, {name: 'Padmavathi'});
  await createConfirmedBooking(holder, lab, {memberId: holder.memberId});
  const refundCharge = vi
    .spyOn(server.gateway, 'refundCharge')
    .mockRejectedValue(new Error('unavailable'));
  await deleteAccount(holder);
  await server.advanceClock(30 * DAY_MINUTES);
  refundCharge.mockRestore();
  await server.advanceClock(DAY_MINUTES);
  await server.advanceClock(DAY_MINUTES);

  expect(
    await server.database.query(
      'SELECT state FROM payments WHERE payer_id = $1',
      [holder.userId],
    ),
  ).toEqual([{state: 'refunded'}]);
  expect(await findTraces(server, [holder.name])).toEqual([]);
});

test('a visitor who never finishes signing up is forgotten after 90 days', async () => {
  const phone = createPhoneNumber();
  await signIn(server, phone);
  await server.advanceClock(90 * DAY_MINUTES);
  expect(await findTraces(server, [phone])).toEqual([]);
});

test("a husband's purge keeps an unsent SMS for his wife, who shares his number", async () => {
  const {daughter, father} = await createFamily(server);
  const {phone} = father;
  await addMemberByCode(server, daughter, {
    name: 'Sarala',
    dob: '1958-03-02',
    phone,
  });
  const sms = toSmsMessage(
    createMessage(consentRevokedNotice, {patientName: 'Sarala'}),
  );

  const unsentRows = await server.database.runTransaction(async transaction => {
    await enqueueSms(transaction, sms, [{phone, language: 'en'}]);
    await purgeAccount(transaction, father.userId);
    return transaction.query(
      "SELECT FROM outbox WHERE payload -> 'content' ->> 'to' = $1",
      [phone],
    );
  });

  expect(unsentRows).not.toHaveLength(0);
});
