import type {Calendar} from '@kushalam/domain/care/slots';
import type {Provider} from '@kushalam/domain/contract/providers';
import type {Queryable, Transaction} from '../../platform/database';

export type ListedProvider = Omit<Provider, 'slots'> & Calendar;

export const CONSULTANT_TABLES = `
  consultants
  JOIN providers ON providers.user_id = consultants.provider_id
  JOIN users ON users.id = consultants.provider_id`;

export const CONSULTANT_COLUMNS = `
  users.id AS "userId", users.name, kind, specialty, qualifications, registration_no AS "registrationNo"`;

/** $1 is the time now. The reservation of booking $2, if any, is left out. */
function createReservationsColumn(timeCondition: string): string {
  return `
    to_json(ARRAY(
      SELECT json_build_object('startsAt', starts_at, 'endsAt', ends_at,
                               'state', CASE WHEN held_until IS NULL THEN 'booked' ELSE 'held' END)
      FROM slot_reservations reservation
      WHERE reservation.provider_id = consultants.provider_id AND ${timeCondition}
        AND (held_until IS NULL OR held_until > $1) AND booking_id IS DISTINCT FROM $2
      ORDER BY ends_at)) AS reservations`;
}

/** Selects `ListedProvider`s with the reservations that meet `timeCondition`. */
export function createProviderQuery(timeCondition: string): string {
  return `
    SELECT ${CONSULTANT_COLUMNS}, city, languages, verification, fee_paise AS "feePaise",
           on_demand AS "onDemand", nullif(rating_tenths, 0)::float / 10 AS rating,
           rating_count AS "ratingCount", schedule, ${createReservationsColumn(timeCondition)}
    FROM ${CONSULTANT_TABLES}
    WHERE verification = 'verified' AND fee_paise IS NOT NULL`;
}

const HAS_NOT_ENDED = 'ends_at > $1';
export const RESERVATIONS_COLUMN = createReservationsColumn(HAS_NOT_ENDED);
export const SELECT_LISTED_PROVIDERS = createProviderQuery(HAS_NOT_ENDED);

export interface CalendarKey {
  providerId: string;
  /** This booking's own slot counts as open. */
  bookingId?: string;
}

export function findListedProvider(
  database: Queryable,
  {providerId, bookingId}: CalendarKey,
  now: Date,
): Promise<ListedProvider | undefined> {
  return database.queryOptional(
    `${SELECT_LISTED_PROVIDERS} AND users.id = $3`,
    [now, bookingId, providerId],
  );
}

/** Serializes the changes to one provider's slots, schedule and Consult Now. */
export async function lockConsultant(
  transaction: Transaction,
  providerId: string,
): Promise<void> {
  await transaction.deferStatement(
    'SELECT FROM consultants WHERE provider_id = $1 FOR NO KEY UPDATE',
    [providerId],
  );
}
