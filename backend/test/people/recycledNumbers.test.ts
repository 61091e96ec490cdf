import {getBooking} from '@kushalam/dev-server/actions/bookings';
import {
  createConfirmedConsult,
  createDoctor,
} from '@kushalam/dev-server/actions/consults';
import {
  addChild,
  addMemberByCode,
  removeMember,
} from '@kushalam/dev-server/actions/family';
import {
  createPhoneNumber,
  createProvider,
  readSmsCode,
  signIn,
  signUp,
} from '@kushalam/dev-server/actions/people';
import {authRoutes} from '@kushalam/domain/contract/auth';
import {familyRoutes} from '@kushalam/domain/contract/family';
import {DAY_MINUTES} from '@kushalam/domain/time';
import {expect, test} from 'vitest';
import {runOpsCommand} from '../support/runOpsCommand';
import {setUpServer} from '../support/setUpServer';

const server = await setUpServer();
const DOB = '1954-08-15';
const WRONG_DOBS = ['01', '02', '03', '04', '05'].map(day => `1954-08-${day}`);
const EXHAUSTED = {status: 429, code: 'dob_attempts_exhausted'};

/** Returns a function that submits the right code for an account that is 90 days unused. */
async function startDormantSignIn() {
  const {phone} = await signUp(server, {dob: DOB});
  await server.advanceClock(90 * DAY_MINUTES);
  await server.api.call(authRoutes.requestOtp, {body: {phone}});
  const code = readSmsCode(server, phone);
  return (dob?: string) =>
    server.api.call(authRoutes.verifyOtp, {body: {phone, code, dob}});
}

async function createPatientWithoutAccount() {
  const patient = {name: 'Ramarao', dob: DOB, phone: createPhoneNumber()};
  await addMemberByCode(server, await signUp(server), patient);
  return patient;
}

test('a user who returns after 89 days needs only the code', async () => {
  const {phone, userId} = await signUp(server);
  await server.advanceClock(89 * DAY_MINUTES);
  expect((await signIn(server, phone)).user.id).toBe(userId);
});

test('a user who returns after 90 days is asked for their date of birth', async () => {
  const verifyOtp = await startDormantSignIn();
  await expect(verifyOtp()).rejects.toMatchObject({code: 'dob_required'});
});

test.each([
  [89, 'verified'],
  [90, 'pending'],
])('a provider who returns after %i days is %s', async (dayCount, expected) => {
  const {phone} = await createProvider(server);
  await server.advanceClock(dayCount * DAY_MINUTES);
  expect((await signIn(server, phone)).user.verification).toBe(expected);
});

test('a provider whom operations verify after 90 days stays verified at sign-in', async () => {
  const {phone} = await createProvider(server, {verification: 'pending'});
  await server.advanceClock(90 * DAY_MINUTES);
  await runOpsCommand(server, 'provider', 'verify', phone);
  expect((await signIn(server, phone)).user.verification).toBe('verified');
});

test('a provider who returns after 90 days is listed for operations', async () => {
  const {phone} = await createProvider(server);
  await server.advanceClock(90 * DAY_MINUTES);
  expect(await runOpsCommand(server, 'attention')).not.toContain(phone);
  await signIn(server, phone);
  expect(await runOpsCommand(server, 'attention')).toContain(phone);
});

test('a consult with a doctor who returns after 90 days is refunded', async () => {
  const doctor = await createDoctor(server);
  await server.advanceClock(90 * DAY_MINUTES);
  const patient = await signUp(server);
  const {id} = await createConfirmedConsult(patient, doctor, {
    memberId: patient.memberId,
  });
  await signIn(server, doctor.phone);
  await server.runDueWork();
  expect((await getBooking(patient, id)).status).toBe('refunded');
});

test('a returning user who mistypes the date once signs in with the same code', async () => {
  const verifyOtp = await startDormantSignIn();
  await expect(verifyOtp('1954-08-16')).rejects.toMatchObject({
    code: 'dob_wrong',
  });
  expect((await verifyOtp(DOB)).user.dob).toBe(DOB);
});

test("a number's new holder gets five dates at sign-in, even simultaneously", async () => {
  const verifyOtp = await startDormantSignIn();
  const codes = await Promise.all(
    [...WRONG_DOBS, ...WRONG_DOBS].map(dob =>
      verifyOtp(dob).catch(error => error.code),
    ),
  );
  expect(codes.filter(code => code === 'dob_wrong')).toHaveLength(5);
  await expect(verifyOtp(DOB)).rejects.toMatchObject(EXHAUSTED);
});

test("a number's new holder gets five dates through consent codes", async () => {
  const patient = await createPatientWithoutAccount();
  const stranger = await signUp(server);
  for (const dob of WRONG_DOBS) {
    await addMemberByCode(server, stranger, {...patient, dob});
  }
  await expect(
    addMemberByCode(server, stranger, patient),
  ).rejects.toMatchObject(EXHAUSTED);
});

test("a number's new holder gets one date at sign-up", async () => {
  const {phone} = await createPatientWithoutAccount();
  const stranger = await signUp(server, {phone, dob: '1954-08-16'});
  await expect(
    stranger.call(authRoutes.createProfile, {
      body: {name: 'Kiran', dob: DOB, gender: 'male', privacyNoticeVersion: 1},
    }),
  ).rejects.toMatchObject({code: 'profile_exists'});
});

test('an account holder changes their own date of birth five times at most', async () => {
  const holder = await signUp(server);
  const changeDob = (dob: string) =>
    holder.call(familyRoutes.updateMember, {
      params: {id: holder.memberId},
      body: {dob},
    });
  for (const dob of WRONG_DOBS) {
    await changeDob(dob);
  }
  await expect(changeDob(DOB)).rejects.toMatchObject(EXHAUSTED);
});

test('a manager who removes and adds again asks one number 12 times a month at most', async () => {
  const manager = await signUp(server);
  const adult = {dob: DOB, phone: createPhoneNumber()};
  for (let requestCount = 0; requestCount < 12; requestCount++) {
    await removeMember(manager, (await addChild(manager, adult)).id);
    server.clock.advanceMinutes(DAY_MINUTES);
  }
  await expect(addChild(manager, adult)).rejects.toMatchObject({
    code: 'rate_limited',
  });
});
