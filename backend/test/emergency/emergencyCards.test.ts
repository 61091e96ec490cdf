import {emergencyRoutes} from '@kushalam/domain/contract/emergency';
import {familyRoutes} from '@kushalam/domain/contract/family';
import {expect, test} from 'vitest';
import {
  editEmergencyCard,
  getEmergencyCard,
} from '@kushalam/dev-server/actions/emergency';
import {
  addConsentedMember,
  createFamily,
  revokeConsent,
} from '@kushalam/dev-server/actions/family';
import {createProvider, signUp} from '@kushalam/dev-server/actions/people';
import {connectSocket} from '../support/connectSocket';
import {createSeparateHistories} from '../support/createSeparateHistories';
import {setUpServer} from '../support/setUpServer';

const server = await setUpServer();
const {listEmergencyCards, saveEmergencyCard} = emergencyRoutes;

async function listCardNames(manager) {
  const {items} = await manager.call(listEmergencyCards);
  return items.map(card => card.name);
}

test('a daughter has a card for herself and her father before filling in either', async () => {
  const {daughter, father} = await createFamily(server);

  expect((await daughter.call(listEmergencyCards)).items).toMatchObject([
    {name: 'Asha', relation: 'self', version: 0},
    {name: 'Ramarao', phone: father.phone, allergies: [], version: 0},
  ]);
});

test('a son sees the card that his sister filled in for their father', async () => {
  const {daughter, father, fatherMemberId} = await createFamily(server);
  const son = await signUp(server, {name: 'Ravi'});
  const sonsLinkId = await addConsentedMember(son, father);

  await editEmergencyCard(daughter, fatherMemberId, {
    bloodGroup: 'B-',
    allergies: ['penicillin'],
  });

  expect(await getEmergencyCard(son, sonsLinkId)).toMatchObject({
    bloodGroup: 'B-',
    allergies: ['penicillin'],
  });
});

test('a father lives elsewhere only for the child who said so', async () => {
  const {daughter, father, fatherMemberId} = await createFamily(server);
  const son = await signUp(server, {name: 'Ravi'});
  const sonsLinkId = await addConsentedMember(son, father);

  await editEmergencyCard(daughter, fatherMemberId, {livesElsewhere: true});
  const sonsCard = await editEmergencyCard(son, sonsLinkId, {
    landmark: 'Water tank',
  });

  expect(sonsCard.livesElsewhere).toBe(false);
  expect(
    (await getEmergencyCard(daughter, fatherMemberId)).livesElsewhere,
  ).toBe(true);
});

test("a daughter's phone is told when her father edits his card", async () => {
  const {daughter, father} = await createFamily(server);
  const {waitForEvent} = await connectSocket(server, daughter);

  await editEmergencyCard(father, father.memberId, {conditions: ['asthma']});

  expect(await waitForEvent('member.changed')).toEqual({});
});

test('a manager has no card for a member whose consent is pending', async () => {
  const daughter = await signUp(server);
  const {name, dob, phone} = await signUp(server, {name: 'Ramarao'});
  await daughter.call(familyRoutes.addMember, {
    body: {name, dob, phone, relation: 'father'},
  });

  expect(await listCardNames(daughter)).toEqual(['Asha']);
});

test('a revoked manager no longer gets the card', async () => {
  const {daughter, father, fatherMemberId} = await createFamily(server);
  await editEmergencyCard(daughter, fatherMemberId, {bloodGroup: 'B+'});

  await revokeConsent(father, fatherMemberId);

  expect(await listCardNames(daughter)).toEqual(['Asha']);
});

test('a revoked manager cannot edit the card', async () => {
  const {daughter, father, fatherMemberId} = await createFamily(server);
  const body = await getEmergencyCard(daughter, fatherMemberId);
  await revokeConsent(father, fatherMemberId);

  await expect(
    daughter.call(saveEmergencyCard, {params: {id: fatherMemberId}, body}),
  ).rejects.toMatchObject({code: 'consent_required'});
});

test("a stranger cannot edit another family's card", async () => {
  const {daughter, fatherMemberId} = await createFamily(server);
  const body = await getEmergencyCard(daughter, fatherMemberId);
  const stranger = await signUp(server);

  await expect(
    stranger.call(saveEmergencyCard, {params: {id: fatherMemberId}, body}),
  ).rejects.toMatchObject({status: 404});
});

test('a lab cannot list cards', async () => {
  const lab = await createProvider(server);

  await expect(lab.call(listEmergencyCards)).rejects.toMatchObject({
    status: 403,
  });
});

test('a daughter editing an old copy cannot erase the allergy that her father added', async () => {
  const {daughter, father, fatherMemberId} = await createFamily(server);
  const body = await getEmergencyCard(daughter, fatherMemberId);
  await editEmergencyCard(father, father.memberId, {allergies: ['sulfa']});

  await expect(
    daughter.call(saveEmergencyCard, {params: {id: fatherMemberId}, body}),
  ).rejects.toMatchObject({code: 'emergency_card_changed'});
  expect((await getEmergencyCard(daughter, fatherMemberId)).allergies).toEqual([
    'sulfa',
  ]);
});

test('a daughter who retries a save after a lost reply gets no conflict', async () => {
  const daughter = await signUp(server);
  const request = {
    params: {id: daughter.memberId},
    body: await getEmergencyCard(daughter, daughter.memberId),
    headers: {'Idempotency-Key': crypto.randomUUID()},
  };
  await daughter.call(saveEmergencyCard, request);

  expect(await daughter.call(saveEmergencyCard, request)).toMatchObject({
    version: 1,
  });
});

test('a father whose two histories are joined keeps the allergies of both cards', async () => {
  const {daughter, father, fatherMemberId, mergeHistories} =
    await createSeparateHistories(server);
  await editEmergencyCard(daughter, fatherMemberId, {
    allergies: ['penicillin'],
    otherAllergies: 'Latex',
    bloodGroup: 'B+',
    address: 'Old house',
  });
  await editEmergencyCard(father, father.memberId, {
    allergies: ['none_known'],
    address: 'New house',
  });

  await mergeHistories();

  expect(await getEmergencyCard(father, father.memberId)).toMatchObject({
    allergies: ['penicillin'],
    otherAllergies: 'Latex',
    bloodGroup: 'B+',
    address: 'New house',
  });
});

test.each([
  [{allergies: ['none_known']}, ['none_known']],
  [{bloodGroup: 'B+'}, ['none_known']],
  [{otherAllergies: 'Latex'}, []],
])(
  'a card with no known allergies, joined to one with %j, lists %j',
  async (changes, expected) => {
    const {daughter, father, fatherMemberId, mergeHistories} =
      await createSeparateHistories(server);
    await editEmergencyCard(daughter, fatherMemberId, changes);
    await editEmergencyCard(father, father.memberId, {
      allergies: ['none_known'],
    });

    await mergeHistories();

    const {allergies} = await getEmergencyCard(father, father.memberId);
    expect(allergies).toEqual(expected);
  },
);

test.each([
  ['0863-222 0000', '+918632220000'],
  ['(040) 2360 0000', '+914023600000'],
  ['९८४८० २२३३८', '+919848022338'],
  ['1800 425 0000', '18004250000'],
  ['1066', '1066'],
])(
  'a hospital number typed as %s is saved as %s',
  async (hospitalPhone, expectedPhone) => {
    const daughter = await signUp(server);

    const card = await editEmergencyCard(daughter, daughter.memberId, {
      hospitalName: 'City Hospital',
      hospitalPhone,
    });

    expect(card.hospitalPhone).toBe(expectedPhone);
  },
);

test.each([
  [
    'a landline without its area code',
    {hospitalName: 'City Hospital', hospitalPhone: '23600000'},
    {field: 'hospitalPhone', code: 'invalid_dialable_number'},
  ],
  [
    'a hospital without a number',
    {hospitalName: 'City Hospital'},
    {field: 'hospitalPhone', code: 'required'},
  ],
  [
    'a contact without a number',
    {contacts: [{name: 'Subbarao', phone: ''}]},
    {field: 'contacts.0.phone', code: 'required'},
  ],
  [
    'an allergy beside "none known"',
    {allergies: ['none_known', 'sulfa']},
    {field: 'otherAllergies', code: 'contradictory_allergies'},
  ],
])(
  'a daughter who enters %s is told at the field',
  async (_description, changes, expectedError) => {
    const daughter = await signUp(server);

    await expect(
      editEmergencyCard(daughter, daughter.memberId, changes),
    ).rejects.toMatchObject({problem: {errors: [expectedError]}});
  },
);
