import {generateSlots, listOpenSlots} from '@kushalam/domain/care/slots';
import type {Page} from '@kushalam/domain/contract/page';
import type {
  Provider,
  providerRoutes,
  Slot,
} from '@kushalam/domain/contract/providers';
import {z} from 'zod';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';
import {createPage, decodeCursor} from '../../platform/pagination';
import {requireFound} from '../../platform/problemError';
import {
  findListedProvider,
  SELECT_LISTED_PROVIDERS,
  type ListedProvider,
} from './calendar';

const CARD_SLOT_COUNT = 3;
const sortKeySchema = z.tuple([z.int32(), z.uuid()]);
const FIRST_SORT_KEY = [51, '00000000-0000-0000-0000-000000000000'];

function toProviderView(
  {schedule, reservations, ...provider}: ListedProvider,
  now: Date,
  maxSlotCount?: number,
): Provider {
  const calendar = {userId: provider.userId, schedule, reservations};
  return {...provider, slots: listOpenSlots(calendar, now, maxSlotCount)};
}

/** The highest rating comes first. */
export async function listProviders(
  {database, clock}: Context,
  {query}: RouteRequest<typeof providerRoutes.listProviders>,
): Promise<Page<Provider>> {
  const now = clock.now();
  const sortKey = decodeCursor(query.cursor, sortKeySchema) ?? FIRST_SORT_KEY;
  const specialty =
    query.specialty ?? (query.kind === 'nutritionist' ? 'nutrition' : null);
  // Separate statements, because a specialty has its own index.
  const specialtyCondition = specialty ? 'specialty = $4' : '$4::text IS NULL';
  const providers = await database.query<ListedProvider>(
    `${SELECT_LISTED_PROVIDERS}
       AND ($3::text IS NULL OR kind = $3) AND ${specialtyCondition}
       AND ($5::text IS NULL OR $5 = ANY (languages))
       AND (rating_tenths, consultants.provider_id) < ($7, $8)
     ORDER BY rating_tenths DESC, consultants.provider_id DESC LIMIT $6`,
    [
      now,
      null,
      query.kind,
      specialty,
      query.language,
      query.limit + 1,
      ...sortKey,
    ],
  );
  return createPage(
    providers.map(provider => toProviderView(provider, now, CARD_SLOT_COUNT)),
    query.limit,
    ({rating, userId}) => [Math.round((rating ?? 0) * 10), userId],
  );
}

export async function getProvider(
  {database, clock}: Context,
  {params}: RouteRequest<typeof providerRoutes.getProvider>,
): Promise<Provider> {
  const now = clock.now();
  const provider = await findListedProvider(
    database,
    {providerId: params.id},
    now,
  );
  return toProviderView(requireFound(provider), now);
}

export async function listSlots(
  {database, clock}: Context,
  {query}: RouteRequest<typeof providerRoutes.listSlots>,
): Promise<{items: Slot[]}> {
  const now = clock.now();
  const provider = await findListedProvider(database, query, now);
  return {items: [...generateSlots(requireFound(provider), now)]};
}
