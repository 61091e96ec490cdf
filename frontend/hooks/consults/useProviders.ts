import type {Page} from '@kushalam/domain/contract/page';
import {
  providerRoutes,
  type ConsultantKind,
  type Provider,
  type Specialty,
} from '@kushalam/domain/contract/providers';
import type {Language} from '@kushalam/domain/language';
import {MINUTE_MS} from '@kushalam/domain/time';
import type {UseQueryResult} from '@tanstack/react-query';
import {useApiPages, type PagesResult} from '../useApiPages';
import {useApiQuery} from '../useApiQuery';

// Slots pass and are taken without a live event.
const QUERY_OPTIONS = {persist: false, refetchInterval: MINUTE_MS};

export interface ProviderFilter {
  kind?: ConsultantKind;
  specialty?: Specialty;
  language?: Language;
}

export function useProviders(
  query: ProviderFilter,
): PagesResult<Page<Provider>> {
  return useApiPages(providerRoutes.listProviders, {query}, QUERY_OPTIONS);
}

export function useProvider(id: string): UseQueryResult<Provider> {
  return useApiQuery(providerRoutes.getProvider, {params: {id}}, QUERY_OPTIONS);
}
