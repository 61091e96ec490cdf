import type {
  familyRoutes,
  MemberPermissions,
} from '@kushalam/domain/contract/family';
import type {Context} from '../../platform/context';
import type {Queryable} from '../../platform/database';
import type {RouteRequest} from '../../platform/http/endpoint';
import {requireFound} from '../../platform/problemError';

interface LinkFacts {
  isSelf: boolean;
  hasPhone: boolean;
  hasAccess: boolean;
  hasAccount: boolean;
  isConfirmed: boolean;
  hasHistory: boolean;
  hasOtherLink: boolean;
  hasLiveBooking: boolean;
}

export async function readMemberPermissions(
  database: Queryable,
  ownerId: string,
  memberId: string,
): Promise<MemberPermissions> {
  const link = requireFound(
    await database.queryOptional<LinkFacts>(
      `SELECT member.relation = 'self' AS "isSelf", member.phone IS NOT NULL AS "hasPhone",
              EXISTS (SELECT FROM patient_access WHERE member_id = member.id) AS "hasAccess",
              patient.user_id IS NOT NULL AS "hasAccount", patient.phone IS NOT NULL AS "isConfirmed",
              has_history(patient.id) AS "hasHistory",
              EXISTS (SELECT FROM members other
                      WHERE other.patient_id = patient.id AND other.id <> member.id
                        AND NOT other.is_severed) AS "hasOtherLink",
              EXISTS (SELECT FROM bookings
                      WHERE patient_id = patient.id AND member.owner_id IN (booked_by, payer_id)
                        AND (finished_at IS NULL OR refund_due_at IS NOT NULL)) AS "hasLiveBooking"
       FROM members member JOIN patients patient ON patient.id = member.patient_id
       WHERE member.owner_id = $1 AND member.id = $2 AND NOT member.is_severed`,
      [ownerId, memberId],
    ),
  );
  const isUnused = !link.isConfirmed && !link.hasHistory;
  return {
    canEditDetails:
      link.isSelf || isUnused || (link.hasAccess && !link.hasAccount),
    canEditDob: link.isSelf || isUnused,
    canEditPhone: isUnused || !link.hasPhone,
    canRemove: !link.isSelf && !link.hasLiveBooking,
    removalPurgesHistory: link.hasHistory && !link.hasOtherLink,
  };
}

export function getMemberPermissions(
  {database}: Context,
  {user, params}: RouteRequest<typeof familyRoutes.getMemberPermissions>,
): Promise<MemberPermissions> {
  return readMemberPermissions(database, user.id, params.id);
}
