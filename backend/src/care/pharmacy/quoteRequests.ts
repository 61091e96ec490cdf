import type {
  pharmacyRoutes,
  QuoteRequest,
} from '@kushalam/domain/contract/pharmacy';
import {STORED_FILE_JSON} from '../../health/files/storedFile';
import type {Context} from '../../platform/context';
import type {Queryable} from '../../platform/database';
import type {RouteRequest} from '../../platform/http/endpoint';
import {ProblemError} from '../../platform/problemError';
import {SELECT_QUOTES} from './quotes';

const MAX_REQUEST_COUNT = 100;

// Selects nothing about the patient.
const SELECT_REQUESTS = `
  SELECT bookings.id, lines, address ->> 'locality' AS locality, address ->> 'city' AS city,
    pin_code AS "pinCode", greatest(due_at, ends_at) AS "closesAt", to_json(own_quote) AS "ownQuote",
    (SELECT ${STORED_FILE_JSON} FROM records JOIN files ON files.id = records.file_id
     WHERE records.id = request.shown_record_id) AS "prescriptionFile"
  FROM quote_requests request
  JOIN bookings ON bookings.id = request.booking_id
  JOIN medicine_orders ON medicine_orders.id = request.booking_id
  LEFT JOIN LATERAL (
    ${SELECT_QUOTES} WHERE quotes.booking_id = request.booking_id AND quotes.pharmacy_id = $2
  ) own_quote ON true
  WHERE request.pharmacy_id = $2 AND greatest(due_at, ends_at) > $1
    AND (lines <> '[]' OR request.shown_record_id IS NOT NULL)`;

export async function listQuoteRequests(
  {database, clock}: Context,
  {user}: RouteRequest<typeof pharmacyRoutes.listQuoteRequests>,
): Promise<{items: QuoteRequest[]}> {
  const items = await database.query<QuoteRequest>(
    `${SELECT_REQUESTS}
     ORDER BY own_quote.id IS NOT NULL, bookings.created_at, bookings.id LIMIT ${MAX_REQUEST_COUNT}`,
    [clock.now(), user.id],
  );
  return {items};
}

/** An order that is closed, unknown or outside the pharmacy's area gets the same answer. */
export async function readQuoteRequest(
  database: Queryable,
  {pharmacyId, bookingId}: {pharmacyId: string; bookingId: string},
  now: Date,
): Promise<QuoteRequest> {
  const request = await database.queryOptional<QuoteRequest>(
    `${SELECT_REQUESTS} AND request.booking_id = $3`,
    [now, pharmacyId, bookingId],
  );
  if (!request) {
    throw new ProblemError('order_closed');
  }
  return request;
}
