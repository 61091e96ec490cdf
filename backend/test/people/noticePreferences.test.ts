import {
  cancelBooking,
  createCollectedBooking,
  createPaidBooking,
} from '@kushalam/dev-server/actions/bookings';
import {createFamily, revokeConsent} from '@kushalam/dev-server/actions/family';
import {createProvider, type Person} from '@kushalam/dev-server/actions/people';
import {
  correctReport,
  publishReport,
  withdrawReport,
} from '@kushalam/dev-server/actions/reports';
import {
  accountRoutes,
  NOTICE_CATEGORIES,
} from '@kushalam/domain/contract/account';
import {noticeRoutes} from '@kushalam/domain/contract/notices';
import {expect, test} from 'vitest';
import {setUpServer} from '../support/setUpServer';

const server = await setUpServer();
const lab = await createProvider(server);

/** The daughter mutes every category, and then her father's report is published. */
async function publishToMutedFamily(valuesByLoinc = {}) {
  const family = await createFamily(server);
  const {daughter, fatherMemberId: memberId} = family;
  await daughter.call(accountRoutes.saveNoticePreferences, {
    body: {mutedCategories: [...NOTICE_CATEGORIES]},
  });
  const {id: bookingId} = await createCollectedBooking(daughter, lab, {
    memberId,
  });
  const {recordId} = await publishReport(lab, bookingId, {valuesByLoinc});
  await server.runDueWork();
  return {...family, bookingId, recordId};
}

function listSmsTemplates({phone}: Person) {
  return server.smsSender.listSms(phone).map(sms => sms.template);
}

test('a daughter who muted everything gets no SMS or push about a report or a refund', async () => {
  const {daughter} = await publishToMutedFamily();
  const booking = await createPaidBooking(daughter, {
    memberId: daughter.memberId,
  });
  await cancelBooking(daughter, booking.id);
  await server.runDueWork();
  const pushes = server.notifier.notifications.filter(
    push => push.userId === daughter.userId,
  );
  expect(pushes.map(push => push.title)).toEqual(['Ramarao has agreed']);
  expect(listSmsTemplates(daughter)).toEqual([
    'sign_in_code',
    'consent_granted',
  ]);
});

test('a muted notice is still in the inbox', async () => {
  const {daughter} = await publishToMutedFamily();
  const {items} = await daughter.call(noticeRoutes.listNotices);
  expect(items.map(notice => notice.kind)).toContain('report_ready');
});

test("a daughter's preferences do not mute her father", async () => {
  const {father} = await publishToMutedFamily();
  expect(listSmsTemplates(father)).toContain('report_ready');
});

test('critical results, corrections, withdrawals and consent cannot be muted', async () => {
  const {daughter, father, fatherMemberId, bookingId, recordId} =
    await publishToMutedFamily({'2823-3': '6.9'});
  await correctReport(lab, bookingId, {'4548-4': '9.9'});
  await withdrawReport(lab, bookingId, recordId);
  await server.runDueWork();
  await revokeConsent(father, fatherMemberId);
  await server.runDueWork();
  expect(listSmsTemplates(daughter)).toEqual(
    expect.arrayContaining([
      'critical_result',
      'report_corrected',
      'report_withdrawn',
      'consent_revoked',
    ]),
  );
});
