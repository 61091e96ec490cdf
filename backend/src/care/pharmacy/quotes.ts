import type {Quote} from '@kushalam/domain/contract/pharmacy';
import type {Queryable} from '../../platform/database';

/** $1 is the time now. A quote that can no longer be paid for is `expired`, whatever the cause. */
export const SELECT_QUOTES = `
  SELECT quotes.id, quotes.booking_id AS "bookingId", quotes.pharmacy_id AS "pharmacyId",
    users.name AS "pharmacyName", quotes.items, delivery_fee_paise AS "deliveryFeePaise",
    total_paise AS "totalPaise", quotes.expires_at AS "expiresAt",
    CASE WHEN is_accepted AND (quoted.is_paid OR quoted.stage = 'payment_pending') THEN 'accepted'
         WHEN quoted.status <> 'created' OR quotes.expires_at <= $1 OR verification <> 'verified' THEN 'expired'
         WHEN is_accepted THEN 'accepted'
         ELSE 'sent' END AS state
  FROM quotes
  JOIN bookings quoted ON quoted.id = quotes.booking_id
  JOIN providers ON providers.user_id = quotes.pharmacy_id
  JOIN users ON users.id = quotes.pharmacy_id`;

export function listQuotes(
  database: Queryable,
  bookingId: string,
  now: Date,
): Promise<Quote[]> {
  return database.query(
    `${SELECT_QUOTES} WHERE quotes.booking_id = $2
     ORDER BY jsonb_array_length(jsonb_path_query_array(quotes.items, '$[*] ? (@.pricePaise != null)')) DESC,
              total_paise, quotes.id`,
    [now, bookingId],
  );
}
