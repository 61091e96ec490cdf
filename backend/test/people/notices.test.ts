import {randomUUID} from 'node:crypto';
import {
  createFamily,
  revokeConsent,
  type Family,
} from '@kushalam/dev-server/actions/family';
import {signUp} from '@kushalam/dev-server/actions/people';
import {authRoutes} from '@kushalam/domain/contract/auth';
import {
  noticeRoutes,
  type NoticeTarget,
} from '@kushalam/domain/contract/notices';
import {expect, test, vi} from 'vitest';
import {requirePatientAccess} from '../../src/people/access/requirePatientAccess';
import {notifyFamily} from '../../src/people/notices/sendNotice';
import {
  createMessage,
  toSmsMessage,
  type NoticeTemplate,
} from '../../src/people/notices/templates';
import {setUpServer} from '../support/setUpServer';

const server = await setUpServer();

const visitNotice: NoticeTemplate<'label'> = {
  name: 'visit',
  en: ({label}) => ({title: 'Visit', body: label}),
  hi: ({label}) => ({title: 'विज़िट', body: label}),
  te: ({label}) => ({title: 'సందర్శన', body: label}),
};

async function sendVisitNotice(
  {father}: Family,
  label = 'first',
  target: NoticeTarget = {type: 'family'},
) {
  const patient = await requirePatientAccess(
    server.database,
    father.userId,
    father.memberId,
  );
  const notice = createMessage(visitNotice, {label});
  await server.database.runTransaction(transaction =>
    notifyFamily(transaction, patient.id, {
      notice,
      sms: toSmsMessage(notice),
      target,
    }),
  );
  await server.runDueWork();
}

function listVisitSms(phone: string) {
  return server.smsSender
    .listSms(phone)
    .filter(sms => sms.template === 'visit');
}

test('each recipient gets the SMS in their own language', async () => {
  const family = await createFamily(server);
  await family.father.call(authRoutes.updateCurrentUser, {
    body: {language: 'te'},
  });
  await sendVisitNotice(family);
  expect(listVisitSms(family.father.phone)).toMatchObject([
    {text: 'కుశలం: సందర్శన. first'},
  ]);
  expect(listVisitSms(family.daughter.phone)).toMatchObject([
    {text: 'Kushalam: Visit. first'},
  ]);
});

test('a notice is handed to the Notifier', async () => {
  const family = await createFamily(server);
  await sendVisitNotice(family);
  expect(server.notifier.notifications).toContainEqual(
    expect.objectContaining({userId: family.daughter.userId, title: 'Visit'}),
  );
});

test('a revoked manager no longer sees old notices about the patient', async () => {
  const family = await createFamily(server);
  await sendVisitNotice(family);
  await revokeConsent(family.father, family.fatherMemberId);
  const {items} = await family.daughter.call(noticeRoutes.listNotices);
  expect(items.map(notice => notice.kind)).toEqual([
    'consent_revoked',
    'consent_granted',
  ]);
});

test('a delayed SMS is not sent to a manager who was revoked meanwhile', async () => {
  const family = await createFamily(server);
  const failingSender = vi
    .spyOn(server.smsSender, 'sendSms')
    .mockRejectedValue(new Error('carrier unavailable'));
  await sendVisitNotice(family);
  await revokeConsent(family.father, family.fatherMemberId);
  failingSender.mockRestore();
  await server.advanceClock(1);
  expect(listVisitSms(family.father.phone)).toHaveLength(1);
  expect(listVisitSms(family.daughter.phone)).toHaveLength(0);
});

test('the inbox is paged newest first', async () => {
  const family = await createFamily(server);
  await sendVisitNotice(family, 'first');
  await sendVisitNotice(family, 'second');
  const firstPage = await family.daughter.call(noticeRoutes.listNotices, {
    query: {limit: 1},
  });
  const secondPage = await family.daughter.call(noticeRoutes.listNotices, {
    query: {limit: 1, cursor: firstPage.nextCursor!},
  });
  expect(
    [...firstPage.items, ...secondPage.items].map(notice => notice.body.en),
  ).toEqual(['second', 'first']);
});

test('reading one notice leaves the others unread', async () => {
  const family = await createFamily(server);
  await sendVisitNotice(family);
  const {items} = await family.daughter.call(noticeRoutes.listNotices);
  await family.daughter.call(noticeRoutes.markNoticeRead, {
    params: {id: items[0]!.id},
  });
  expect(await family.daughter.call(noticeRoutes.listNotices)).toMatchObject({
    unreadCount: 1,
  });
});

test("a stranger cannot mark somebody else's notice", async () => {
  const {daughter} = await createFamily(server);
  const {items} = await daughter.call(noticeRoutes.listNotices);
  const stranger = await signUp(server);
  await expect(
    stranger.call(noticeRoutes.markNoticeRead, {params: {id: items[0]!.id}}),
  ).rejects.toMatchObject({status: 404});
});

test("reading a booking's notices leaves those of its chat and of other bookings unread", async () => {
  const family = await createFamily(server);
  await family.daughter.call(noticeRoutes.markAllNoticesRead);
  const booking = {type: 'booking', id: randomUUID()} as const;
  const otherTargets = [
    {type: 'thread', id: booking.id},
    {type: 'booking', id: randomUUID()},
  ] as const;
  for (const target of [booking, booking, ...otherTargets]) {
    await sendVisitNotice(family, 'first', target);
  }

  await family.daughter.call(noticeRoutes.markAllNoticesRead, {
    query: {targetType: booking.type, targetId: booking.id},
  });

  expect(await family.daughter.call(noticeRoutes.listNotices)).toMatchObject({
    unreadCount: 2,
    unreadTargets: expect.arrayContaining([...otherTargets]),
  });
});
