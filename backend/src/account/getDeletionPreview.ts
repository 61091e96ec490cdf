import {getBookingTitle} from '@kushalam/domain/bookings/describeStep';
import {getJourney} from '@kushalam/domain/bookings/journeys';
import type {
  accountRoutes,
  DeletionPreview,
} from '@kushalam/domain/contract/account';
import {toIndiaDate} from '@kushalam/domain/time';
import {listUnstartedBookings} from '../bookings/checkout/cancelUnstartedBookings';
import {getPurgeTime} from '../people/family/removeMember';
import type {Context} from '../platform/context';
import type {Transaction} from '../platform/database';
import type {RouteRequest} from '../platform/http/endpoint';

interface AccountSummary extends Pick<
  DeletionPreview,
  'relatives' | 'managerNames' | 'unusedCreditCount'
> {
  accessiblePatientIds: string[];
}

function readAccountSummary(
  transaction: Transaction,
  userId: string,
): Promise<AccountSummary> {
  return transaction.queryOne<AccountSummary>(
    `SELECT
       ARRAY(SELECT patient_id FROM patient_access WHERE user_id = $1) AS "accessiblePatientIds",
       ARRAY(SELECT json_build_object('id', id, 'name', name, 'keepsRecords', EXISTS (
               SELECT FROM members other
               WHERE other.patient_id = member.patient_id AND other.owner_id <> $1 AND NOT other.is_severed))
             FROM members member
             WHERE owner_id = $1 AND relation <> 'self' AND NOT is_severed AND has_history(patient_id)
             ORDER BY sequence) AS relatives,
       ARRAY(SELECT users.name FROM patients
             JOIN patient_access access ON access.patient_id = patients.id
             JOIN users ON users.id = access.user_id
             WHERE patients.user_id = $1 AND users.id <> $1 ORDER BY users.name) AS "managerNames",
       (SELECT coalesce(sum(remaining), 0) FROM package_credits
        WHERE user_id = $1 AND expires_on >= $2) AS "unusedCreditCount"`,
    [userId, toIndiaDate(transaction.now)],
  );
}

export async function readDeletionPreview(
  transaction: Transaction,
  userId: string,
): Promise<DeletionPreview> {
  const {now} = transaction;
  const {accessiblePatientIds, ...summary} = await readAccountSummary(
    transaction,
    userId,
  );
  const bookings = await listUnstartedBookings(transaction, userId, now);
  return {
    ...summary,
    deletionDueAt: getPurgeTime(now).toISOString(),
    cancellations: bookings.map(({booking, quote}) => ({
      bookingId: booking.id,
      // A payer without consent does not see what was booked.
      title: accessiblePatientIds.includes(booking.patientId)
        ? getBookingTitle(booking.items)
        : getJourney(booking.type).texts.typeName,
      patientName: booking.patientName,
      paidPaise: quote.paidPaise,
      refundPaise: quote.refundPaise,
    })),
    refundPaise: bookings.reduce((sum, {quote}) => sum + quote.refundPaise, 0),
  };
}

export function getDeletionPreview(
  {database}: Context,
  {user}: RouteRequest<typeof accountRoutes.getDeletionPreview>,
): Promise<DeletionPreview> {
  return database.runTransaction(transaction =>
    readDeletionPreview(transaction, user.id),
  );
}
