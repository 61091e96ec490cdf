import {familyRoutes, type Consent} from '@kushalam/domain/contract/family';
import type {UseQueryResult} from '@tanstack/react-query';
import {useApiQuery} from './useApiQuery';

export function useConsents(): UseQueryResult<{items: Consent[]}> {
  return useApiQuery(
    familyRoutes.listConsents,
    {},
    {events: ['consent.request', 'member.changed']},
  );
}

export function usePendingConsents(): Consent[] {
  const {data} = useConsents();
  return data?.items.filter(consent => consent.state === 'pending') ?? [];
}
