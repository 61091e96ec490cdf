import {
  addConsentedMember,
  createFamily,
  removeMember,
  revokeConsent,
} from '@kushalam/dev-server/actions/family';
import {
  createPhoneNumber,
  readSmsCode,
  signIn,
  signUp,
  type Person,
} from '@kushalam/dev-server/actions/people';
import {createApiClient} from '@kushalam/dev-server/apiClient';
import {authRoutes} from '@kushalam/domain/contract/auth';
import {familyRoutes} from '@kushalam/domain/contract/family';
import {noticeRoutes} from '@kushalam/domain/contract/notices';
import {describe, expect, test} from 'vitest';
import {requirePatientAccess} from '../../src/people/access/requirePatientAccess';
import {connectSocket} from '../support/connectSocket';
import {setUpServer} from '../support/setUpServer';

const server = await setUpServer();
const FATHER = {
  name: 'Ramarao',
  dob: '1954-08-15',
  gender: 'male',
  relation: 'father',
} as const;

async function addFather(
  manager: Person,
  phone: string | null = createPhoneNumber(),
  overrides = {},
) {
  const member = await manager.call(familyRoutes.addMember, {
    body: {...FATHER, phone, ...overrides},
  });
  await server.runDueWork();
  return {...member, phone: member.phone ?? ''};
}

function submitCode(manager: Person, id: string, code: string) {
  return manager.call(familyRoutes.submitConsentCode, {
    params: {id},
    body: {code},
  });
}

async function addFatherByCode(manager: Person, phone?: string) {
  const member = await addFather(manager, phone);
  await submitCode(manager, member.id, readSmsCode(server, member.phone));
  return member;
}

function requestConsent(manager: Person, id: string, phone?: string) {
  return manager.call(familyRoutes.requestConsent, {
    params: {id},
    body: {phone},
  });
}

function approveConsent(person: Person, id: string, asSelf = true) {
  return person.call(familyRoutes.approveConsent, {
    params: {id},
    body: {asSelf},
  });
}

function recordInPersonConsent(manager: Person, id: string, agreed: boolean) {
  return manager.call(familyRoutes.recordInPersonConsent, {
    params: {id},
    body: {agreed},
  });
}

async function getPatientId(person: Person, memberId: string) {
  return (await requirePatientAccess(server.database, person.userId, memberId))
    .id;
}

async function getNewestNoticeKind(person: Person) {
  return (await person.call(noticeRoutes.listNotices)).items[0]?.kind;
}

describe('asking', () => {
  test('a manager has no access to a pending adult', async () => {
    const daughter = await signUp(server);
    const member = await addFather(daughter);
    await expect(getPatientId(daughter, member.id)).rejects.toMatchObject({
      code: 'consent_required',
    });
  });

  test('the SMS names the patient in their language', async () => {
    const member = await addFather(await signUp(server), undefined, {
      language: 'te',
    });
    expect(server.smsSender.listSms(member.phone)[0]?.text).toContain(
      'Ramarao గారూ',
    );
  });

  test('an account holder gets an SMS without a code', async () => {
    const father = await signUp(server, FATHER);
    await addFather(await signUp(server), father.phone);
    expect(server.smsSender.listSms(father.phone).at(-1)?.variables).toEqual({
      patientName: 'Ramarao',
      managerName: 'Asha',
    });
  });

  test('an open app receives the request live', async () => {
    const father = await signUp(server, FATHER);
    const {waitForEvent} = await connectSocket(server, father);
    const member = await addFather(await signUp(server), father.phone);
    expect(await waitForEvent('consent.request')).toEqual({
      consentId: member.id,
    });
  });

  test('the requester sees nothing of an existing account', async () => {
    const father = await signUp(server, {
      ...FATHER,
      name: 'K. Rama Rao',
      language: 'te',
    });
    const member = await addFather(await signUp(server), father.phone);
    expect(member).toMatchObject({
      name: 'Ramarao',
      language: 'en',
      linkedUserId: null,
      consent: 'pending',
    });
  });

  test('a manager can ask three times a day', async () => {
    const daughter = await signUp(server);
    const {id} = await addFather(daughter);
    await requestConsent(daughter, id);
    await requestConsent(daughter, id);
    await expect(requestConsent(daughter, id)).rejects.toMatchObject({
      code: 'rate_limited',
    });
  });

  test('correcting a mistyped number withdraws the request from it', async () => {
    const daughter = await signUp(server);
    const stranger = await signUp(server);
    const {id} = await addFather(daughter, stranger.phone);
    await requestConsent(daughter, id, createPhoneNumber());
    await expect(approveConsent(stranger, id)).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe('approving in the app', () => {
  test('father and daughter see one patient', async () => {
    const {daughter, father, fatherMemberId} = await createFamily(server);
    expect(await getPatientId(daughter, fatherMemberId)).toBe(
      await getPatientId(father, father.memberId),
    );
  });

  test('a father who signs up later finds the request', async () => {
    const member = await addFather(await signUp(server));
    const father = await signUp(server, {...FATHER, phone: member.phone});
    expect((await father.call(familyRoutes.listConsents)).items).toMatchObject([
      {id: member.id, state: 'pending', managerName: 'Asha', isOwn: true},
    ]);
  });

  test('a requester cannot approve their own request', async () => {
    const daughter = await signUp(server);
    await expect(
      approveConsent(daughter, (await addFather(daughter)).id),
    ).rejects.toMatchObject({status: 404});
  });

  test('a mother who approves for her husband on a shared number keeps her history apart', async () => {
    const daughter = await signUp(server);
    const mother = await signUp(server, {name: 'Lakshmi', dob: FATHER.dob});
    const member = await addFather(daughter, mother.phone);
    await approveConsent(mother, member.id, false);
    expect(await getPatientId(daughter, member.id)).not.toBe(
      await getPatientId(mother, mother.memberId),
    );
  });

  test('the first manager is told of a second', async () => {
    const {daughter, father} = await createFamily(server);
    await addConsentedMember(await signUp(server, {name: 'Kiran'}), father);
    expect(await getNewestNoticeKind(daughter)).toBe('manager_added');
  });
});

describe('reading out the code', () => {
  test('two children of a father with a basic phone see one patient', async () => {
    const [daughter, son] = [
      await signUp(server),
      await signUp(server, {name: 'Kiran'}),
    ];
    const first = await addFatherByCode(daughter);
    const second = await addFatherByCode(son, first.phone);
    expect(await getPatientId(son, second.id)).toBe(
      await getPatientId(daughter, first.id),
    );
  });

  test('the code does not sign anybody in', async () => {
    const {phone} = await addFather(await signUp(server));
    const response = await server.api.send(authRoutes.verifyOtp, {
      body: {phone, code: readSmsCode(server, phone)},
    });
    expect(response.status).toBe(401);
  });

  test('the code expires after a day', async () => {
    const daughter = await signUp(server);
    const {id, phone} = await addFather(daughter);
    server.clock.advanceMinutes(24 * 60);
    await expect(
      submitCode(daughter, id, readSmsCode(server, phone)),
    ).rejects.toMatchObject({code: 'consent_code_expired'});
  });

  test('five wrong codes invalidate the right one', async () => {
    const daughter = await signUp(server);
    const {id, phone} = await addFather(daughter);
    const code = readSmsCode(server, phone);
    await Promise.allSettled(
      Array.from({length: 5}, () =>
        submitCode(daughter, id, code === '000000' ? '000001' : '000000'),
      ),
    );
    server.clock.advanceMinutes(15);
    await expect(submitCode(daughter, id, code)).rejects.toMatchObject({
      code: 'consent_code_expired',
    });
  });

  test('a father who later signs up and answers "Is this you?" gets his history', async () => {
    const daughter = await signUp(server);
    const member = await addFatherByCode(daughter);
    const {token, user} = await signIn(server, member.phone);
    const client = createApiClient(server.url, async () => token);
    const profile = {...FATHER, privacyNoticeVersion: 1};
    const {details} = await (
      await client.send(authRoutes.createProfile, {body: profile})
    ).json();
    await client.call(authRoutes.createProfile, {
      body: {...profile, patientId: details.candidates[0].patientId},
    });
    expect(
      (await daughter.call(familyRoutes.listMembers)).items[1]?.linkedUserId,
    ).toBe(user.id);
  });

  test('whoever signs in with the number can revoke it', async () => {
    const daughter = await signUp(server);
    const member = await addFatherByCode(daughter);
    await revokeConsent(
      await signUp(server, {phone: member.phone, dob: '1959-01-01'}),
      member.id,
    );
    await expect(getPatientId(daughter, member.id)).rejects.toMatchObject({
      code: 'consent_required',
    });
  });
});

describe('agreeing in person', () => {
  test('an adult without a phone agrees, and that is labelled', async () => {
    const daughter = await signUp(server);
    const {id} = await addFather(daughter, null);
    expect(await recordInPersonConsent(daughter, id, true)).toMatchObject({
      consent: 'granted',
      consentMethod: 'in_person',
    });
  });

  test('an adult without a phone withdraws', async () => {
    const daughter = await signUp(server);
    const {id} = await addFather(daughter, null);
    await recordInPersonConsent(daughter, id, true);
    expect(await recordInPersonConsent(daughter, id, false)).toMatchObject({
      consent: 'revoked',
    });
  });

  test('a stranger at a mistyped first number cannot take the history as their own', async () => {
    const [daughter, stranger] = [await signUp(server), await signUp(server)];
    const {id} = await addFather(daughter, null);
    await recordInPersonConsent(daughter, id, true);
    await requestConsent(daughter, id, stranger.phone);
    await expect(approveConsent(stranger, id)).rejects.toMatchObject({
      code: 'consent_dob_mismatch',
    });
  });
});

describe('declining and revoking', () => {
  test('a declined request cannot be granted with its code', async () => {
    const daughter = await signUp(server);
    const {id, phone} = await addFather(daughter);
    const code = readSmsCode(server, phone);
    await revokeConsent(await signUp(server, {...FATHER, phone}), id);
    await expect(submitCode(daughter, id, code)).rejects.toMatchObject({
      code: 'consent_state_changed',
    });
  });

  test('a revoked manager is told', async () => {
    const {daughter, father, fatherMemberId} = await createFamily(server);
    await revokeConsent(father, fatherMemberId);
    expect(await getNewestNoticeKind(daughter)).toBe('consent_revoked');
  });

  test('a revoked manager cannot record consent in person', async () => {
    const {daughter, father, fatherMemberId} = await createFamily(server);
    await revokeConsent(father, fatherMemberId);
    await expect(
      recordInPersonConsent(daughter, fatherMemberId, true),
    ).rejects.toMatchObject({code: 'consent_needs_phone'});
  });

  test('a revoked manager cannot redirect the request to another number', async () => {
    const {daughter, father, fatherMemberId} = await createFamily(server);
    await revokeConsent(father, fatherMemberId);
    await expect(
      requestConsent(daughter, fatherMemberId, createPhoneNumber()),
    ).rejects.toMatchObject({
      problem: {errors: [{code: 'phone_locked'}]},
    });
  });

  test('a father can consent again after revoking', async () => {
    const {daughter, father, fatherMemberId} = await createFamily(server);
    await revokeConsent(father, fatherMemberId);
    await requestConsent(daughter, fatherMemberId);
    await approveConsent(father, fatherMemberId);
    expect(await getPatientId(daughter, fatherMemberId)).toBe(
      await getPatientId(father, father.memberId),
    );
  });
});

describe('the history', () => {
  async function listEventKinds(person: Person) {
    const {items} = await person.call(familyRoutes.listConsentEvents);
    return items.map(event => event.kind);
  }

  test('a father undoes a revocation, and sees every step', async () => {
    const {father, fatherMemberId} = await createFamily(server);
    await revokeConsent(father, fatherMemberId);
    await approveConsent(father, fatherMemberId);
    expect(await listEventKinds(father)).toEqual([
      'granted',
      'revoked',
      'granted',
      'pending',
    ]);
  });

  test('the proof of consent outlives the link', async () => {
    const {daughter, father, fatherMemberId} = await createFamily(server);
    await removeMember(daughter, fatherMemberId);
    expect(await listEventKinds(father)).toEqual([
      'ended',
      'granted',
      'pending',
    ]);
  });

  test('a stranger at a mistyped number sees only the request that reached them', async () => {
    const daughter = await signUp(server);
    const stranger = await signUp(server);
    const {id} = await addFather(daughter, null);
    await recordInPersonConsent(daughter, id, true);
    await requestConsent(daughter, id, stranger.phone);
    expect(await listEventKinds(stranger)).toEqual(['pending']);
  });
});
