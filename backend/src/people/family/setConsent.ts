import type {
  ConsentMethod,
  ConsentState,
} from '@kushalam/domain/contract/family';
import type {Transaction} from '../../platform/database';
import {publishEvent} from '../../platform/live/publishEvent';
import {notifyAccount} from '../notices/sendNotice';
import {
  createMessage,
  toSmsMessage,
  type NoticeTemplate,
} from '../notices/templates';
import type {MemberLink} from './memberLink';

export interface ConsentChange {
  consent: ConsentState;
  method?: ConsentMethod;
  /** Null when a deadline caused the change. */
  actorId: string | null;
}

/** The only writer of `members.consent` after insertion: updates it, records the proof and tells open apps. */
export async function setConsent(
  transaction: Transaction,
  member: MemberLink,
  {consent, method, actorId}: ConsentChange,
): Promise<void> {
  await transaction.query(
    `UPDATE members SET consent = $2, updated_at = $4,
       consent_method = CASE WHEN $2 = 'revoked' THEN consent_method ELSE $3 END
     WHERE id = $1`,
    [member.id, consent, method, transaction.now],
  );
  await transaction.query(
    `INSERT INTO consent_events (member_id, consent, method, actor_id, created_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [member.id, consent, method, actorId, transaction.now],
  );
  const affectedUsers = await transaction.query<{id: string}>(
    'SELECT id FROM users WHERE id = $1 OR phone = $2',
    [member.ownerId, member.phone],
  );
  await publishEvent(
    transaction,
    'member.changed',
    {},
    {userIds: affectedUsers.map(user => user.id)},
  );
}

export function notifyOwner(
  transaction: Transaction,
  member: MemberLink,
  template: NoticeTemplate<'patientName'>,
): Promise<void> {
  const notice = createMessage(template, {patientName: member.name});
  return notifyAccount(transaction, member.ownerId, {
    notice,
    sms: toSmsMessage(notice),
    target: {type: 'family'},
  });
}
