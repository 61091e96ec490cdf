import {
  addChild,
  addMemberByCode,
  createFamily,
} from '@kushalam/dev-server/actions/family';
import {addMedication} from '@kushalam/dev-server/actions/medications';
import {
  createPhoneNumber,
  readSmsCode,
  signUp,
  type Person,
} from '@kushalam/dev-server/actions/people';
import {authRoutes} from '@kushalam/domain/contract/auth';
import {familyRoutes} from '@kushalam/domain/contract/family';
import {expect, test} from 'vitest';
import {setUpServer} from '../support/setUpServer';

const server = await setUpServer();

function updateMember(manager: Person, id: string, body: object) {
  return manager.call(familyRoutes.updateMember, {params: {id}, body});
}

function createFieldError(field: string, code: string) {
  return {problem: {errors: [{field, code}]}};
}

test("a parent corrects a new child's name and date of birth", async () => {
  const parent = await signUp(server);
  const {id} = await addChild(parent);
  const changes = {name: 'Ishan', dob: '2020-01-06'};
  expect(await updateMember(parent, id, changes)).toMatchObject({
    ...changes,
    consent: 'not_required',
  });
});

test('a father entered as a child by mistake needs consent once corrected', async () => {
  const daughter = await signUp(server);
  const {id} = await addChild(daughter);
  expect(await updateMember(daughter, id, {dob: '1954-08-15'})).toMatchObject({
    consent: 'pending',
  });
});

test('a parent cannot change the date of birth of a child with a history', async () => {
  const parent = await signUp(server);
  const {id} = await addChild(parent, {dob: '2009-06-01'});
  await addMedication(parent, id);
  await expect(
    updateMember(parent, id, {dob: '2015-06-01'}),
  ).rejects.toMatchObject(createFieldError('dob', 'detail_locked'));
});

test('a manager cannot redirect the first number of a member with a history', async () => {
  const daughter = await signUp(server);
  const {id} = await addChild(daughter, {dob: '1954-08-15'});
  const params = {id};
  await daughter.call(familyRoutes.recordInPersonConsent, {
    params,
    body: {agreed: true},
  });
  await addMedication(daughter, id);
  const askNewNumber = () =>
    daughter.call(familyRoutes.requestConsent, {
      params,
      body: {phone: createPhoneNumber()},
    });
  await askNewNumber();
  await expect(askNewNumber()).rejects.toMatchObject(
    createFieldError('phone', 'phone_locked'),
  );
});

test('a corrected name reaches the other manager', async () => {
  const mother = {name: 'Laxmi', dob: '1959-08-03', phone: createPhoneNumber()};
  const [daughter, son] = [await signUp(server), await signUp(server)];
  const memberId = await addMemberByCode(server, daughter, mother);
  await addMemberByCode(server, son, mother);
  await updateMember(daughter, memberId, {name: 'Lakshmi'});
  expect((await son.call(familyRoutes.listMembers)).items[1]?.name).toBe(
    'Lakshmi',
  );
});

test('a daughter cannot rename a father who has his own account', async () => {
  const {daughter, fatherMemberId} = await createFamily(server);
  await expect(
    updateMember(daughter, fatherMemberId, {name: 'Nanna'}),
  ).rejects.toMatchObject(createFieldError('name', 'detail_locked'));
});

test('a member cannot be edited into a duplicate of another', async () => {
  const parent = await signUp(server);
  await addChild(parent);
  const twin = await addChild(parent, {name: 'Meera'});
  await expect(
    updateMember(parent, twin.id, {name: 'Ishaan'}),
  ).rejects.toMatchObject({
    code: 'member_exists',
  });
});

test("a code sent for another date of birth does not open an account holder's records", async () => {
  const daughter = await signUp(server);
  const father = await signUp(server, {name: 'Ramarao', dob: '1954-08-15'});
  const {id} = await addChild(daughter, {
    dob: '1959-08-03',
    phone: father.phone,
  });
  await server.runDueWork();
  const code = readSmsCode(server, father.phone);
  await updateMember(daughter, id, {dob: father.dob});
  await expect(
    daughter.call(familyRoutes.submitConsentCode, {params: {id}, body: {code}}),
  ).rejects.toMatchObject({code: 'consent_code_wrong'});
});

test('an account holder with a history changes her own details', async () => {
  const holder = await signUp(server);
  await addMedication(holder, holder.memberId);
  const changes = {name: 'Asha Kolli', dob: '1986-12-04'};
  await updateMember(holder, holder.memberId, changes);
  expect(await holder.call(authRoutes.getCurrentUser)).toMatchObject(changes);
});

test('an account holder cannot become a minor', async () => {
  const holder = await signUp(server);
  await expect(
    updateMember(holder, holder.memberId, {dob: '2015-01-01'}),
  ).rejects.toMatchObject(createFieldError('dob', 'under_age'));
});

test("a stranger cannot edit somebody else's member", async () => {
  const {id} = await addChild(await signUp(server));
  await expect(
    updateMember(await signUp(server), id, {name: 'Kiran'}),
  ).rejects.toMatchObject({
    status: 404,
  });
});

test("an account holder's user names her own member", async () => {
  const holder = await signUp(server);

  const user = await holder.call(authRoutes.getCurrentUser);

  expect(user.memberId).toBe(holder.memberId);
});
