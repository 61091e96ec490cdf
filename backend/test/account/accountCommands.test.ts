import {
  addChild,
  addMemberByCode,
  createFamily,
} from '@kushalam/dev-server/actions/family';
import {
  createPhoneNumber,
  signIn,
  signUp,
  type Person,
} from '@kushalam/dev-server/actions/people';
import {familyRoutes} from '@kushalam/domain/contract/family';
import {expect, test} from 'vitest';
import {runOpsCommand} from '../support/runOpsCommand';
import {setUpServer} from '../support/setUpServer';

const server = await setUpServer();

async function findPatientId(phone: string, name: string) {
  const output = await runOpsCommand(server, 'patient', 'list', phone);
  const patients: {id: string; name: string}[] = JSON.parse(output);
  return patients.find(patient => patient.name === name)!.id;
}

async function getFirstRelative(manager: Person) {
  return (await manager.call(familyRoutes.listMembers)).items[1];
}

test('a moved account opens on its new number, and not on the old one', async () => {
  const {phone, userId} = await signUp(server);
  const newPhone = createPhoneNumber();
  await signIn(server, newPhone);
  await runOpsCommand(server, 'account', 'move', phone, newPhone);
  expect((await signIn(server, newPhone)).user.id).toBe(userId);
  expect((await signIn(server, phone)).user.name).toBeNull();
});

test("the next holder of a father's old number has no say over his consent", async () => {
  const {father} = await createFamily(server);
  await runOpsCommand(
    server,
    'account',
    'move',
    father.phone,
    createPhoneNumber(),
  );
  const nextHolder = await signUp(server, {phone: father.phone});
  expect((await nextHolder.call(familyRoutes.listConsents)).items).toEqual([]);
  expect((await nextHolder.call(familyRoutes.listConsentEvents)).items).toEqual(
    [],
  );
});

test("an account is not moved onto another account's number", async () => {
  const {daughter, father} = await createFamily(server);
  await expect(
    runOpsCommand(server, 'account', 'move', father.phone, daughter.phone),
  ).rejects.toMatchObject({options: {fieldErrors: [{code: 'phone_in_use'}]}});
});

test('a mother without an account keeps her consent on a new number', async () => {
  const daughter = await signUp(server);
  const [phone, newPhone] = [createPhoneNumber(), createPhoneNumber()];
  await addMemberByCode(server, daughter, {
    name: 'Lakshmi',
    dob: '1959-08-03',
    phone,
  });
  const patientId = await findPatientId(phone, 'Lakshmi');
  await runOpsCommand(server, 'patient', 'move', patientId, newPhone);
  expect(await getFirstRelative(daughter)).toMatchObject({
    phone: newPhone,
    consent: 'granted',
  });
});

test('a child whose corrected date of birth makes him an adult becomes pending', async () => {
  const parent = await signUp(server);
  await addChild(parent);
  const patientId = await findPatientId(parent.phone, 'Ishaan');
  await runOpsCommand(
    server,
    'patient',
    'correct-dob',
    patientId,
    '2002-06-01',
  );
  await server.runDueWork();
  expect(await getFirstRelative(parent)).toMatchObject({
    dob: '2002-06-01',
    consent: 'pending',
  });
});

test('a father whose daughter entered a wrong date of birth gets his history', async () => {
  const daughter = await signUp(server);
  const phone = createPhoneNumber();
  await addMemberByCode(server, daughter, {
    name: 'Nanna',
    dob: '1955-01-01',
    phone,
  });
  const father = await signUp(server, {
    name: 'Ramarao',
    dob: '1954-08-15',
    phone,
  });
  const sourceId = await findPatientId(phone, 'Nanna');
  const mergeArguments = [
    'merge',
    sourceId,
    await findPatientId(phone, 'Ramarao'),
  ];
  await expect(
    runOpsCommand(server, 'patient', ...mergeArguments),
  ).rejects.toThrow('date of birth');

  await runOpsCommand(server, 'patient', 'correct-dob', sourceId, father.dob);
  await runOpsCommand(server, 'patient', ...mergeArguments);
  expect((await getFirstRelative(daughter))?.linkedUserId).toBe(father.userId);
});
