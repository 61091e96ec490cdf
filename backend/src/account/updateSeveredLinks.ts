import {hasConsent} from '@kushalam/domain/contract/family';
import {lockMember, type MemberLink} from '../people/family/memberLink';
import {managerAddedNotice, managerLeftNotice} from '../people/family/messages';
import {
  notifyOtherManagers,
  notifyOwner,
  recordConsentEvent,
} from '../people/family/setConsent';
import type {Transaction} from '../platform/database';
import {accountClosedNotice, accountKeptNotice} from './messages';

const LINK_NOTICES = {
  ended: {aboutManager: managerLeftNotice, aboutPatient: accountClosedNotice},
  restored: {aboutManager: managerAddedNotice, aboutPatient: accountKeptNotice},
};

async function announceLinkChange(
  transaction: Transaction,
  member: MemberLink,
  event: {kind: keyof typeof LINK_NOTICES; actorId: string},
): Promise<void> {
  await recordConsentEvent(transaction, member, event);
  if (!hasConsent(member)) {
    return;
  }
  const {aboutManager, aboutPatient} = LINK_NOTICES[event.kind];
  if (member.ownerId === event.actorId) {
    await notifyOtherManagers(transaction, member, aboutManager);
  } else {
    await notifyOwner(transaction, member, aboutPatient);
  }
}

/** Severs or restores the links from and to a user, after a change to their `deletion_due_at`. */
export async function updateSeveredLinks(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const links = await transaction.query<{id: string}>(
    `SELECT id FROM members
     WHERE relation <> 'self' AND (owner_id = $1 OR patient_id = (SELECT id FROM patients WHERE user_id = $1))
     ORDER BY id`,
    [userId],
  );
  for (const link of links) {
    const member = await lockMember(transaction, link.id);
    const change = await transaction.queryOptional<{isSevered: boolean}>(
      `UPDATE members SET is_severed = NOT is_severed
       WHERE id = $1 AND is_severed <> EXISTS (
         SELECT FROM users WHERE deletion_due_at IS NOT NULL
           AND users.id IN (owner_id, (SELECT user_id FROM patients WHERE patients.id = patient_id)))
       RETURNING is_severed AS "isSevered"`,
      [member.id],
    );
    if (change) {
      const kind = change.isSevered ? 'ended' : 'restored';
      await announceLinkChange(transaction, member, {kind, actorId: userId});
    }
  }
}
