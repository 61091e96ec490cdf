import {createPaidBooking} from '@kushalam/dev-server/actions/bookings';
import {
  addChild,
  addMemberByCode,
  createFamily,
  removeMember,
} from '@kushalam/dev-server/actions/family';
import {
  createPhoneNumber,
  createProvider,
  signUp,
  type Person,
} from '@kushalam/dev-server/actions/people';
import {familyRoutes} from '@kushalam/domain/contract/family';
import {DAY_MINUTES} from '@kushalam/domain/time';
import {expect, test} from 'vitest';
import {addDocument, listRecords} from '../records/fixtures';
import {setUpServer} from '../support/setUpServer';
import {findTraces} from './fixtures';

const server = await setUpServer();

async function isPurgeAnnounced(manager: Person, id: string) {
  const permissions = await manager.call(familyRoutes.getMemberPermissions, {
    params: {id},
  });
  return permissions.removalPurgesHistory;
}

test('a removed father who has an account keeps what his daughter added', async () => {
  const {daughter, father, fatherMemberId} = await createFamily(server);
  await addDocument(daughter, fatherMemberId);
  expect(await isPurgeAnnounced(daughter, fatherMemberId)).toBe(false);
  await removeMember(daughter, fatherMemberId);
  await server.advanceClock(30 * DAY_MINUTES);
  expect(await listRecords(father)).toHaveLength(1);
});

test('a removed child with no other link is purged on day 30', async () => {
  const parent = await signUp(server);
  const child = await addChild(parent, {name: 'Tejaswini'});
  await addDocument(parent, child.id);
  expect(await isPurgeAnnounced(parent, child.id)).toBe(true);
  await removeMember(parent, child.id);
  await server.advanceClock(29 * DAY_MINUTES);
  expect(await findTraces(server, [child.name])).toEqual(['patients']);
  await server.advanceClock(DAY_MINUTES);
  expect(await findTraces(server, [child.name])).toEqual([]);
});

test('a removed mother whose son takes over within 30 days keeps her history', async () => {
  const mother = {
    name: 'Lakshmi',
    dob: '1959-08-03',
    phone: createPhoneNumber(),
  };
  const [daughter, son] = [await signUp(server), await signUp(server)];
  const memberId = await addMemberByCode(server, daughter, mother);
  await addDocument(daughter, memberId);
  await removeMember(daughter, memberId);
  await addMemberByCode(server, son, mother);
  await server.advanceClock(30 * DAY_MINUTES);
  expect(await listRecords(son)).toHaveLength(1);
});

test('a daughter cannot remove her father while her booking for him is live', async () => {
  await createProvider(server);
  const {daughter, fatherMemberId} = await createFamily(server);
  await createPaidBooking(daughter, {memberId: fatherMemberId});
  await expect(removeMember(daughter, fatherMemberId)).rejects.toMatchObject({
    code: 'member_has_live_booking',
  });
});

test('an account holder cannot remove herself', async () => {
  const holder = await signUp(server);
  await expect(removeMember(holder, holder.memberId)).rejects.toMatchObject({
    code: 'member_is_self',
  });
});
