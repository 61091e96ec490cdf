import type {Page} from '@kushalam/domain/contract/page';
import {
  recordRoutes,
  type HealthRecord,
  type RecordType,
} from '@kushalam/domain/contract/records';
import {splitWords} from '@kushalam/domain/results/analytes';
import {useApiPages, type PagesResult} from '../useApiPages';
import {useIsOffline} from '../useIsOffline';

export interface RecordFilter {
  memberId?: string;
  type?: RecordType;
  search?: string;
}

function matchesFilter(
  record: HealthRecord,
  {memberId, type, search = ''}: RecordFilter,
): boolean {
  const text = [
    record.title,
    record.providerName,
    ...Object.values(record.localizedTitle ?? {}),
  ]
    .join(' ')
    .toLowerCase();
  return (
    (!memberId || record.memberId === memberId) &&
    (!type || record.type === type) &&
    splitWords(search).every(word => text.includes(word))
  );
}

/** Lists records. Offline, the filter is applied to the family's cached list. */
export function useRecords(
  filter: RecordFilter,
): PagesResult<Page<HealthRecord>> {
  const isOffline = useIsOffline();
  const hasFilter = Object.values(filter).some(Boolean);
  const all = useApiPages(
    recordRoutes.listRecords,
    {query: {}},
    {events: ['record.changed', 'member.changed']},
  );
  const filtered = useApiPages(
    recordRoutes.listRecords,
    {query: filter},
    {
      events: ['record.changed', 'member.changed'],
      enabled: hasFilter,
      persist: !filter.search,
    },
  );
  if (isOffline && all.dataUpdatedAt > filtered.dataUpdatedAt) {
    // The filtered list's older copy may reach further back than the family's loaded pages.
    const olderRecords = all.hasNextPage
      ? filtered.items.filter(
          ({id}) => !all.items.some(record => record.id === id),
        )
      : [];
    return {
      ...all,
      items: [
        ...all.items.filter(record => matchesFilter(record, filter)),
        ...olderRecords,
      ],
    };
  }
  return hasFilter ? filtered : all;
}
