import type {Transaction} from '../../platform/database';
import {publishEvent} from '../../platform/live/publishEvent';

/** Tells the open apps of the pharmacies that serve the order's PIN code, and returns their ids. */
export async function announceOrder(
  transaction: Transaction,
  bookingId: string,
): Promise<string[]> {
  const {userIds} = await transaction.queryOne<{userIds: string[]}>(
    `SELECT ARRAY(SELECT provider_id FROM list_serving_providers('pharmacy', pin_code)) AS "userIds"
     FROM medicine_orders WHERE id = $1`,
    [bookingId],
  );
  await publishEvent(transaction, 'offer.changed', {bookingId}, {userIds});
  return userIds;
}
