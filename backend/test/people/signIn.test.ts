import {
  createPhoneNumber,
  readSmsCode,
  signIn,
} from '@kushalam/dev-server/actions/people';
import {authRoutes} from '@kushalam/domain/contract/auth';
import {expect, test, vi} from 'vitest';
import {setUpServer} from '../support/setUpServer';

const server = await setUpServer();

function requestOtp(phone: string, language = 'en') {
  return server.api.send(authRoutes.requestOtp, {body: {phone, language}});
}

function verifyOtp(phone: string, code: string) {
  return server.api.send(authRoutes.verifyOtp, {body: {phone, code}});
}

async function requestCode(phone = createPhoneNumber()) {
  await requestOtp(phone);
  const code = readSmsCode(server, phone);
  return {phone, code, wrongCode: code === '000000' ? '000001' : '000000'};
}

async function submitCodes(phone: string, code: string, count: number) {
  const statuses = [];
  for (let index = 0; index < count; index++) {
    statuses.push((await verifyOtp(phone, code)).status);
  }
  return statuses;
}

test('a new number signs in to an account without a profile', async () => {
  const {user} = await signIn(server, createPhoneNumber(), 'hi');
  expect(user).toMatchObject({name: null, role: 'patient', language: 'hi'});
});

test.each([
  '+91 98480 22338',
  '098480-22338',
  '९८४८०२२३३८',
  '౯౮౪౮౦ ౨౨౩౩౮',
  ' 919848022338 ',
  '\u202A+91 98480 22338\u202C',
])('a number typed as %s reaches the same phone', async input => {
  server.clock.advanceMinutes(15);
  expect(await (await requestOtp(input)).json()).toMatchObject({
    phone: '+919848022338',
  });
});

test.each(['98480', '1234567890', 'call me', ''])(
  'the number "%s" is refused at the field',
  async input => {
    expect(await (await requestOtp(input)).json()).toMatchObject({
      status: 400,
      errors: [{field: 'phone'}],
    });
  },
);

test('a number in an allowed foreign country gets a code', async () => {
  expect((await requestOtp('+44 7400 123456')).status).toBe(200);
});

test('a number in any other country is refused with the reason', async () => {
  expect(await (await requestOtp('+33 6 12 34 56 78')).json()).toMatchObject({
    errors: [{code: 'phone_country_not_allowed'}],
  });
});

test('the SMS is in the chosen language', async () => {
  const phone = createPhoneNumber();
  await requestOtp(phone, 'te');
  expect(server.smsSender.listSms(phone)).toMatchObject([
    {template: 'sign_in_code', text: expect.stringContaining('కుశలం')},
  ]);
});

test('a code works once', async () => {
  const {phone, code} = await requestCode();
  expect(await submitCodes(phone, code, 2)).toEqual([200, 401]);
});

test('a code expires after five minutes', async () => {
  const {phone, code} = await requestCode();
  server.clock.advanceMinutes(5);
  expect(await (await verifyOtp(phone, code)).json()).toMatchObject({
    status: 401,
    code: 'otp_expired',
  });
});

test('a code is stored only as a hash', async () => {
  const {phone} = await requestCode();
  const row = await server.database.queryOne(
    'SELECT code_hash FROM one_time_codes WHERE subject = $1',
    [`sign_in:${phone}`],
  );
  expect(row).toEqual({code_hash: expect.stringMatching(/^[0-9a-f]{64}$/)});
});

test('five wrong codes answer 401 and the sixth 429', async () => {
  const {phone, wrongCode} = await requestCode();
  expect(await submitCodes(phone, wrongCode, 6)).toEqual([
    401, 401, 401, 401, 401, 429,
  ]);
});

test('during the cooldown the right code gets Retry-After', async () => {
  const {phone, code, wrongCode} = await requestCode();
  await submitCodes(phone, wrongCode, 5);
  expect((await verifyOtp(phone, code)).headers.get('Retry-After')).toBe('900');
});

test('simultaneous wrong codes get five tries in total', async () => {
  const {phone, wrongCode} = await requestCode();
  const responses = await Promise.all(
    Array.from({length: 12}, () => verifyOtp(phone, wrongCode)),
  );
  expect(responses.filter(response => response.status === 401)).toHaveLength(5);
});

test('a new code does not reset the failure count', async () => {
  const first = await requestCode();
  await submitCodes(first.phone, first.wrongCode, 4);
  const {phone, wrongCode} = await requestCode(first.phone);
  expect(await submitCodes(phone, wrongCode, 2)).toEqual([401, 429]);
});

test('a user signs in after the cooldown', async () => {
  const {phone, wrongCode} = await requestCode();
  await submitCodes(phone, wrongCode, 5);
  server.clock.advanceMinutes(15);
  expect((await signIn(server, phone)).user.phone).toBe(phone);
});

test('a number gets at most five codes in 15 minutes', async () => {
  const phone = createPhoneNumber();
  await Promise.all(Array.from({length: 7}, () => requestOtp(phone)));
  expect(server.smsSender.listSms(phone)).toHaveLength(5);
});

test('a user is told when the SMS cannot be sent', async () => {
  vi.spyOn(server.smsSender, 'sendSms').mockRejectedValueOnce(
    new Error('carrier unavailable'),
  );
  vi.spyOn(server.context.logger, 'error').mockReturnValueOnce();
  expect(await (await requestOtp(createPhoneNumber())).json()).toMatchObject({
    code: 'sms_unavailable',
  });
});
