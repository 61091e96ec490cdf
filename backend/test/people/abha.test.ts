import {linkAbha, readAbhaOtp} from '@kushalam/dev-server/actions/abha';
import {createFamily, revokeConsent} from '@kushalam/dev-server/actions/family';
import {
  signUp,
  type AccountHolder,
  type Person,
} from '@kushalam/dev-server/actions/people';
import {abhaRoutes, type AbhaIdentifier} from '@kushalam/domain/contract/abha';
import {familyRoutes} from '@kushalam/domain/contract/family';
import {expect, test, vi} from 'vitest';
import {setUpServer} from '../support/setUpServer';

const server = await setUpServer();
const WRONG_OTP = '000000';

function requestOtp(
  holder: AccountHolder,
  body: AbhaIdentifier = {type: 'address', value: 'asha@abdm'},
) {
  return holder.call(abhaRoutes.requestAbhaOtp, {
    params: {id: holder.memberId},
    body,
  });
}

function submitOtp(holder: AccountHolder, code = readAbhaOtp(server)) {
  return holder.call(abhaRoutes.linkAbha, {
    params: {id: holder.memberId},
    body: {code},
  });
}

async function listAddresses(person: Person) {
  const {items} = await person.call(abhaRoutes.listAbhaCards);
  return items.map(card => card.abhaAddress);
}

test.each([
  {type: 'address', value: ' Asha@ABDM '},
  {type: 'number', value: '91-0000-1111-2224'},
  {type: 'number', value: '९१ ०००० ११११ २२२४'},
] as const)('a user links by typing $value', async identifier => {
  const holder = await signUp(server);
  await requestOtp(holder, identifier);
  await submitOtp(holder);
  expect((await holder.call(familyRoutes.listMembers)).items[0]).toMatchObject({
    abhaNumber: '91000011112224',
    abhaAddress: 'asha@abdm',
  });
});

test.each([
  ['number', '91-0000-1111', 'invalid_abha_number'],
  ['address', 'asha@gmail.com', 'invalid_abha_address'],
  ['address', 'ash@abdm', 'invalid_abha_address'],
] as const)(
  'a user is told that the %s %s is malformed',
  async (type, value, code) => {
    await expect(
      requestOtp(await signUp(server), {type, value}),
    ).rejects.toMatchObject({
      problem: {errors: [{field: 'value', code}]},
    });
  },
);

test.each([
  ['number', '91000011112225', 'abha_unknown'],
  ['address', 'outage@abdm', 'abha_unavailable'],
] as const)('a user who gives the %s %s gets %s', async (type, value, code) => {
  await expect(
    requestOtp(await signUp(server), {type, value}),
  ).rejects.toMatchObject({code});
});

test('a user is told when the gateway cannot be reached', async () => {
  vi.spyOn(server.context.abhaGateway, 'requestOtp').mockRejectedValueOnce(
    new Error('ECONNRESET'),
  );
  await expect(requestOtp(await signUp(server))).rejects.toMatchObject({
    code: 'abha_unavailable',
  });
});

test('an address without a number can be linked', async () => {
  const holder = await signUp(server);
  const card = await linkAbha(server, holder, holder.memberId, 'lakshmi@abdm');
  expect(card.abhaNumber).toBeNull();
});

test('an OTP expires after 10 minutes', async () => {
  const holder = await signUp(server);
  await requestOtp(holder);
  await server.advanceClock(10);
  await expect(submitOtp(holder)).rejects.toMatchObject({
    code: 'abha_otp_expired',
  });
});

test('five wrong OTPs lock the ABHA for 30 minutes', async () => {
  const holder = await signUp(server);
  await requestOtp(holder);
  for (let attempt = 0; attempt < 5; attempt++) {
    await expect(submitOtp(holder, WRONG_OTP)).rejects.toMatchObject({
      code: 'abha_otp_wrong',
    });
  }
  await expect(submitOtp(holder)).rejects.toMatchObject({code: 'abha_locked'});
  await server.advanceClock(30);
  await expect(requestOtp(holder)).resolves.toEqual({mobileEnding: '0001'});
});

test('a user waits 60 seconds for a resend', async () => {
  const holder = await signUp(server);
  await requestOtp(holder);
  await expect(requestOtp(holder)).rejects.toMatchObject({
    problem: {retryAfterSeconds: 60},
  });
});

test('an OTP is resent twice at most', async () => {
  const holder = await signUp(server);
  for (let sendCount = 0; sendCount < 3; sendCount++) {
    await requestOtp(holder);
    await server.advanceClock(1);
  }
  await expect(requestOtp(holder)).rejects.toMatchObject({
    code: 'rate_limited',
  });
});

test('linking an ABHA again moves it from its first patient', async () => {
  const [first, second] = [await signUp(server), await signUp(server)];
  await linkAbha(server, first, first.memberId);
  await linkAbha(server, second, second.memberId);
  expect([await listAddresses(first), await listAddresses(second)]).toEqual([
    [],
    ['asha@abdm'],
  ]);
});

test('a father unlinks the ABHA that his daughter linked', async () => {
  const {daughter, father, fatherMemberId} = await createFamily(server);
  await linkAbha(server, daughter, fatherMemberId, 'ramarao@abdm');
  await father.call(abhaRoutes.unlinkAbha, {params: {id: father.memberId}});
  expect(await listAddresses(daughter)).toEqual([]);
});

test("a revoked manager no longer sees her father's ABHA", async () => {
  const {daughter, father, fatherMemberId} = await createFamily(server);
  await linkAbha(server, daughter, fatherMemberId, 'ramarao@abdm');
  await revokeConsent(father, fatherMemberId);
  const responses = [
    await daughter.call(abhaRoutes.listAbhaCards),
    await daughter.call(familyRoutes.listMembers),
  ];
  expect(JSON.stringify(responses)).not.toContain('@abdm');
});
