import {randomUUID} from 'node:crypto';
import type {Language} from '@kushalam/domain/language';
import {DAY_MINUTES} from '@kushalam/domain/time';
import type {Transaction} from '../../platform/database';
import {publishEvent} from '../../platform/live/publishEvent';
import {issueCode, type CodeScope} from '../../platform/oneTimeCodes';
import {createFieldProblem} from '../../platform/problemError';
import {consumeRateLimit} from '../../platform/rateLimit';
import type {Settings} from '../../settings';
import {assertSmsAllowed} from '../notices/assertSmsAllowed';
import {notifyAccount} from '../notices/sendNotice';
import {enqueueSms} from '../notices/sms';
import {createMessage} from '../notices/templates';
import type {MemberLink} from './memberLink';
import {
  consentCodeSms,
  consentRequestNotice,
  consentRequestSms,
} from './messages';

const DAILY_REQUEST_LIMITS = {member: 3, phone: 10, owner: 20};
const MONTHLY_LIMIT_PER_OWNER_AND_PHONE = 12;

export function getConsentCodeSubject(memberId: string): string {
  return `consent:${memberId}`;
}

export function getConsentCodeScope(
  settings: Settings,
  memberId: string,
): CodeScope {
  return {
    subject: getConsentCodeSubject(memberId),
    secret: settings.TOKEN_SECRET,
  };
}

export function assertMemberPhoneAllowed(
  settings: Settings,
  phone: string,
  ownerPhone: string,
): void {
  assertSmsAllowed(settings, phone);
  if (phone === ownerPhone) {
    throw createFieldProblem('phone', 'own_phone');
  }
}

export async function consumeConsentRequestLimits(
  transaction: Transaction,
  member: MemberLink,
): Promise<void> {
  const limits = [
    {key: `consent:owner:${member.ownerId}`, limit: DAILY_REQUEST_LIMITS.owner},
    {key: `consent:member:${member.id}`, limit: DAILY_REQUEST_LIMITS.member},
    {key: `consent:phone:${member.phone}`, limit: DAILY_REQUEST_LIMITS.phone},
  ];
  for (const limit of limits) {
    await consumeRateLimit(transaction, {...limit, windowMinutes: DAY_MINUTES});
  }
  // Each request allows five more attempts at a code, and Remove resets the member's limit.
  await consumeRateLimit(transaction, {
    key: `consent:owner_phone:${member.ownerId}:${member.phone}`,
    limit: MONTHLY_LIMIT_PER_OWNER_AND_PHONE,
    windowMinutes: 30 * DAY_MINUTES,
  });
}

export async function sendConsentRequest(
  transaction: Transaction,
  settings: Settings,
  member: MemberLink,
  phone: string,
): Promise<void> {
  const account = await transaction.queryOptional<{
    id: string;
    language: Language;
    isMember: boolean;
  }>(
    `SELECT users.id, users.language, patients.dob = $2 OR patients.id = $3 AS "isMember"
     FROM users JOIN patients ON patients.user_id = users.id WHERE users.phone = $1`,
    [phone, member.dob, member.patientId],
  );
  // An account holder's code is issued too, so that the response to a guess does not reveal the
  // account. It is hashed with a discarded secret, so nothing matches it.
  const scope = getConsentCodeScope(settings, member.id);
  const code = await issueCode(
    transaction,
    account?.isMember ? {...scope, secret: randomUUID()} : scope,
    DAY_MINUTES,
  );
  const names = {patientName: member.name, managerName: member.ownerName};

  if (account?.isMember) {
    await enqueueSms(transaction, createMessage(consentRequestSms, names), [
      {phone, language: account.language},
    ]);
  } else {
    await enqueueSms(
      transaction,
      createMessage(consentCodeSms, {...names, code}),
      [{phone, language: member.language}],
    );
  }
  if (account) {
    await notifyAccount(transaction, account.id, {
      notice: createMessage(consentRequestNotice, names),
      target: {type: 'consents'},
      mentionedUserId: member.ownerId,
      mentionedPatientId: member.patientId,
    });
    await publishEvent(
      transaction,
      'consent.request',
      {consentId: member.id},
      {userIds: [account.id]},
    );
  }
}
