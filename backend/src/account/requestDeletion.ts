import type {accountRoutes} from '@kushalam/domain/contract/account';
import {formatDate} from '@kushalam/domain/dateFormat';
import {toIndiaDate} from '@kushalam/domain/time';
import {cancelUnstartedBookings} from '../bookings/checkout/cancelUnstartedBookings';
import {
  runBookingTransaction,
  type BookingContext,
} from '../bookings/journey/hooks';
import {deleteUserSessions} from '../people/auth/sessions';
import {enqueueSms, type SmsRecipient} from '../people/notices/sms';
import {createMessage} from '../people/notices/templates';
import type {RouteRequest} from '../platform/http/endpoint';
import {ProblemError} from '../platform/problemError';
import {readDeletionPreview} from './getDeletionPreview';
import {deletionRequestedSms} from './messages';
import {updateSeveredLinks} from './updateSeveredLinks';

export function requestDeletion(
  context: BookingContext,
  {user, body}: RouteRequest<typeof accountRoutes.requestDeletion>,
): Promise<void> {
  return runBookingTransaction(context, async transaction => {
    const {refundPaise, deletionDueAt} = await readDeletionPreview(
      transaction,
      user.id,
    );
    if (refundPaise !== body.expectedRefundPaise) {
      throw new ProblemError('refund_changed');
    }
    await cancelUnstartedBookings(transaction, user.id);
    const {name, ...recipient} = await transaction.queryOne<
      SmsRecipient & {name: string}
    >(
      'UPDATE users SET deletion_due_at = $2 WHERE id = $1 RETURNING name, phone, language',
      [user.id, deletionDueAt],
    );
    await updateSeveredLinks(transaction, user.id);
    await deleteUserSessions(transaction, user.id);
    const date = formatDate(toIndiaDate(deletionDueAt), recipient.language);
    await enqueueSms(
      transaction,
      createMessage(deletionRequestedSms, {name, date}),
      [recipient],
    );
  });
}
