import {getBookingTitle} from '@kushalam/domain/bookings/describeStep';
import type {JourneyItem} from '@kushalam/domain/bookings/journeyState';
import type {Offer} from '@kushalam/domain/contract/jobs';
import type {Context} from '../../platform/context';

const MAX_OFFER_COUNT = 100;

type OfferRow = Omit<Offer, 'title' | 'itemNames'> & {items: JourneyItem[]};

/** Selects nothing about the patient: before accepting, a provider sees the work and the locality. */
export async function listOffers(
  {database, clock}: Context,
  providerId: string,
): Promise<Offer[]> {
  // ':' follows '9', so the range holds the PIN codes that start with the prefix.
  const rows = await database.query<OfferRow>(
    `SELECT id, type, items, is_fasting AS "isFasting", amount_paise AS "amountPaise",
            address ->> 'locality' AS locality, address ->> 'city' AS city,
            address ->> 'pinCode' AS "pinCode",
            starts_at AS "startsAt", ends_at AS "endsAt", due_at AS "acceptBy"
     FROM bookings
     WHERE due_at > $2 AND id IN (
       SELECT visits.id
       FROM providers
       JOIN provider_service_areas area ON area.provider_id = providers.user_id
       JOIN visits ON visits.is_offered AND visits.provider_kind = providers.kind
         AND visits.pin_code >= area.pin_prefix AND visits.pin_code < area.pin_prefix || ':'
       WHERE providers.user_id = $1
         AND $1 <> ALL (visits.declined_provider_ids || visits.replaced_provider_ids)
     )
     ORDER BY starts_at, created_at LIMIT ${MAX_OFFER_COUNT}`,
    [providerId, clock.now()],
  );
  return rows.map(({items, ...offer}) => ({
    ...offer,
    title: getBookingTitle(items),
    itemNames: items.map(item => item.name),
  }));
}
