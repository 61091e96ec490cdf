import type {
  ConsentEvent,
  ConsentMethod,
  ConsentState,
} from '@kushalam/domain/contract/family';
import type {Transaction} from '../../platform/database';
import {publishEvent} from '../../platform/live/publishEvent';
import {notifyAccount, notifyFamily} from '../notices/sendNotice';
import {
  createMessage,
  toSmsMessage,
  type NoticeTemplate,
} from '../notices/templates';
import {getPatientName} from './getPatientName';
import type {MemberLink} from './memberLink';

interface ConsentAction {
  method?: ConsentMethod;
  /** Null when a deadline caused the change. */
  actorId: string | null;
}

/** Records the proof of a change to a link, and tells the open apps on both sides. */
export async function recordConsentEvent(
  transaction: Transaction,
  member: MemberLink,
  {kind, method, actorId}: ConsentAction & Pick<ConsentEvent, 'kind'>,
): Promise<void> {
  // A minor's number has not been asked anything.
  const isMinor =
    kind === 'not_required' ||
    (member.consent === 'not_required' && kind !== 'pending');
  await transaction.query(
    `INSERT INTO consent_events (patient_id, manager_id, phone, kind, method, actor_id, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [
      member.patientId,
      member.ownerId,
      isMinor ? null : member.phone,
      kind,
      method,
      actorId,
      transaction.now,
    ],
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

/** The only writer of `members.consent` after insertion. */
export async function setConsent(
  transaction: Transaction,
  member: MemberLink,
  {consent, method, actorId}: ConsentAction & {consent: ConsentState},
): Promise<void> {
  await transaction.query(
    `UPDATE members SET consent = $2, updated_at = $4,
       consent_method = CASE WHEN $2 = 'revoked' THEN consent_method ELSE $3 END
     WHERE id = $1`,
    [member.id, consent, method, transaction.now],
  );
  const isDeclined = consent === 'revoked' && member.consent === 'pending';
  await recordConsentEvent(transaction, member, {
    kind: isDeclined ? 'declined' : consent,
    method,
    actorId,
  });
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
    mentionedPatientId: member.patientId,
  });
}

/** Tells the patient and their other managers about the link's owner. */
export async function notifyOtherManagers(
  transaction: Transaction,
  member: MemberLink,
  template: NoticeTemplate<'patientName' | 'managerName'>,
  actorId = member.ownerId,
): Promise<void> {
  const patientName = await getPatientName(transaction, member.patientId);
  const notice = createMessage(template, {
    patientName,
    managerName: member.ownerName,
  });
  await notifyFamily(transaction, member.patientId, {
    notice,
    sms: toSmsMessage(notice),
    target: {type: 'family'},
    excludedUserIds: [member.ownerId, actorId],
    mentionedUserId: member.ownerId,
  });
}
