import {abhaRoutes, type AbhaCard} from '@kushalam/domain/contract/abha';
import type {UseQueryResult} from '@tanstack/react-query';
import {useApiQuery} from '../useApiQuery';

export function useAbhaCards(): UseQueryResult<{items: AbhaCard[]}> {
  return useApiQuery(
    abhaRoutes.listAbhaCards,
    {},
    {events: ['member.changed']},
  );
}
