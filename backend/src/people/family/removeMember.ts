import {
  hasConsent,
  RETENTION_DAY_COUNT,
  type familyRoutes,
} from '@kushalam/domain/contract/family';
import {addMinutes, DAY_MINUTES} from '@kushalam/domain/time';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';
import {ProblemError} from '../../platform/problemError';
import {readMemberPermissions} from './getMemberPermissions';
import {lockOwnMember} from './memberLink';
import {managerLeftNotice} from './messages';
import {notifyOtherManagers, recordConsentEvent} from './setConsent';

export function getPurgeTime(now: Date): Date {
  return addMinutes(now, RETENTION_DAY_COUNT * DAY_MINUTES);
}

export function removeMember(
  {database}: Context,
  {user, params}: RouteRequest<typeof familyRoutes.removeMember>,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const member = await lockOwnMember(transaction, user.id, params.id);
    const {canRemove} = await readMemberPermissions(
      transaction,
      user.id,
      member.id,
    );
    if (!canRemove) {
      throw new ProblemError(
        member.relation === 'self'
          ? 'member_is_self'
          : 'member_has_live_booking',
      );
    }
    await recordConsentEvent(transaction, member, {
      kind: 'ended',
      actorId: user.id,
    });
    if (hasConsent(member)) {
      await notifyOtherManagers(transaction, member, managerLeftNotice);
    }
    await transaction.query('DELETE FROM members WHERE id = $1', [member.id]);
    await transaction.query(
      'DELETE FROM notices WHERE user_id = $1 AND patient_id = $2',
      [user.id, member.patientId],
    );
    // Always set: two managers who leave concurrently would each see the other's link.
    await transaction.query(
      'UPDATE patients SET orphan_check_at = $2 WHERE id = $1',
      [member.patientId, getPurgeTime(transaction.now)],
    );
  });
}
