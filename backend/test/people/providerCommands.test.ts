import {
  createPhoneNumber,
  createProvider,
  signIn,
  signUp,
} from '@kushalam/dev-server/actions/people';
import {noticeRoutes} from '@kushalam/domain/contract/notices';
import {expect, test} from 'vitest';
import {runOpsCommand} from '../support/runOpsCommand';
import {runOps} from '../support/runOps';
import {setUpServer} from '../support/setUpServer';

const server = await setUpServer();

function runProviderCommand(...args: string[]) {
  return runOps(['provider', ...args], {
    DATABASE_URL: server.context.settings.DATABASE_URL,
  });
}

function listAddLabArguments(phone: string) {
  return [
    'add',
    `--phone=${phone}`,
    '--name=Delta Labs',
    '--kind=lab',
    '--city=Tenali',
  ];
}

function addLab(phone: string) {
  return runOpsCommand(server, 'provider', ...listAddLabArguments(phone));
}

test('help needs no database', async () => {
  expect(await runOps(['--help'])).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('provider'),
  });
});

test('a command without DATABASE_URL names the setting', async () => {
  expect(await runOps(['provider', 'list'])).toMatchObject({
    exitCode: 1,
    stderr: 'Invalid settings. DATABASE_URL: is required\n',
  });
});

test('an added provider signs in as pending', async () => {
  const phone = createPhoneNumber();
  await addLab(phone);
  expect((await signIn(server, phone)).user).toMatchObject({
    name: 'Delta Labs',
    role: 'lab',
    verification: 'pending',
  });
});

test('verifying a lab that serves no PIN code names the missing command', async () => {
  const phone = createPhoneNumber();
  await addLab(phone);
  expect(await runOpsCommand(server, 'provider', 'verify', phone)).toMatch(
    /Still to run:\s+provider set-pin-codes \S+ <pinCodes...>$/,
  );
});

test("a family's number cannot become a provider", async () => {
  const {phone} = await signUp(server);
  expect(await runProviderCommand(...listAddLabArguments(phone))).toMatchObject(
    {
      exitCode: 1,
      stderr: 'phone: This number already has an account.\n',
    },
  );
});

test('a verified provider gains access', async () => {
  const lab = await createProvider(server, {verification: 'pending'});
  await runOpsCommand(server, 'provider', 'verify', lab.phone);
  expect((await lab.send(noticeRoutes.listNotices)).status).toBe(200);
});

test('a rejected provider loses access with an unexpired token', async () => {
  const lab = await createProvider(server);
  await lab.getToken();
  await runOpsCommand(server, 'provider', 'reject', lab.phone);
  await expect(lab.call(noticeRoutes.listNotices)).rejects.toMatchObject({
    code: 'provider_not_verified',
  });
});

test('PIN codes and prefixes replace the earlier ones', async () => {
  const lab = await createProvider(server);
  await runOpsCommand(
    server,
    'provider',
    'set-pin-codes',
    lab.phone,
    '522002,',
    '560*',
  );
  expect(await runOpsCommand(server, 'provider', 'list')).toContain(
    '"522002 560*"',
  );
});

test('a PIN code with a missing digit is refused by name', async () => {
  const lab = await createProvider(server);
  expect(
    await runProviderCommand('set-pin-codes', lab.phone, '52200'),
  ).toMatchObject({exitCode: 1, stderr: expect.stringContaining('"52200"')});
});
