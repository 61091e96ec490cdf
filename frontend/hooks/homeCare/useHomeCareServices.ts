import {
  homeCareRoutes,
  type HomeCareService,
} from '@kushalam/domain/contract/homeCare';
import type {UseQueryResult} from '@tanstack/react-query';
import {useApiQuery} from '../useApiQuery';

export function useHomeCareServices(): UseQueryResult<{
  items: HomeCareService[];
}> {
  return useApiQuery(homeCareRoutes.listHomeCareServices, {});
}
