import {addChild} from '@kushalam/dev-server/actions/family';
import {signUp, type Person} from '@kushalam/dev-server/actions/people';
import {familyRoutes, MAX_MEMBER_COUNT} from '@kushalam/domain/contract/family';
import {noticeRoutes} from '@kushalam/domain/contract/notices';
import {fromIndiaTime} from '@kushalam/domain/time';
import {expect, onTestFinished, test, vi} from 'vitest';
import {setUpServer} from '../support/setUpServer';

const server = await setUpServer();

async function getChildConsent(parent: Person, date: string, time: string) {
  server.clock.setTime(fromIndiaTime(date, time));
  await server.runDueWork();
  return (await parent.call(familyRoutes.listMembers)).items[1]?.consent;
}

test('a child needs no consent', async () => {
  expect(await addChild(await signUp(server))).toMatchObject({
    consent: 'not_required',
  });
});

test('a future date of birth is refused at the field', async () => {
  await expect(
    addChild(await signUp(server), {dob: '2099-01-01'}),
  ).rejects.toMatchObject({
    problem: {errors: [{field: 'dob', code: 'future_date'}]},
  });
});

test("the holder's own number is refused at the field", async () => {
  const parent = await signUp(server);
  await expect(addChild(parent, {phone: parent.phone})).rejects.toMatchObject({
    problem: {errors: [{field: 'phone', code: 'own_phone'}]},
  });
});

test('the same person is not added twice', async () => {
  const parent = await signUp(server);
  await addChild(parent);
  await expect(addChild(parent, {name: ' ishaan '})).rejects.toMatchObject({
    code: 'member_exists',
  });
});

test('simultaneous additions stop at the family limit', async () => {
  const parent = await signUp(server);
  await Promise.allSettled(
    Array.from({length: 25}, (_, index) =>
      addChild(parent, {name: `Child ${index}`}),
    ),
  );
  expect((await parent.call(familyRoutes.listMembers)).items).toHaveLength(
    MAX_MEMBER_COUNT,
  );
});

test('a parent is told 30 days before the 18th birthday', async () => {
  const parent = await signUp(server);
  await addChild(parent, {dob: '2010-05-31'});
  await getChildConsent(parent, '2028-05-01', '00:00');
  expect((await parent.call(noticeRoutes.listNotices)).items[0]?.title.en).toBe(
    'Ishaan turns 18 on 31 May 2028',
  );
});

test.each([
  ['UTC', '2012', '2030'],
  ['America/Los_Angeles', '2016', '2034'],
  ['Pacific/Auckland', '2020', '2038'],
])(
  'on a server in %s, a child born on 29 February %s becomes pending at midnight IST on 1 March',
  async (timeZone, birthYear, adultYear) => {
    vi.stubEnv('TZ', timeZone);
    onTestFinished(() => void vi.unstubAllEnvs());
    const parent = await signUp(server);
    await addChild(parent, {dob: `${birthYear}-02-29`});
    expect([
      await getChildConsent(parent, `${adultYear}-02-28`, '23:59'),
      await getChildConsent(parent, `${adultYear}-03-01`, '00:00'),
    ]).toEqual(['not_required', 'pending']);
  },
);
