import {labRoutes, type LabTest} from '@kushalam/domain/contract/labs';
import type {UseQueryResult} from '@tanstack/react-query';
import {useApiQuery} from '../useApiQuery';

export function useLabTests(): UseQueryResult<{items: LabTest[]}> {
  return useApiQuery(labRoutes.listLabTests, {});
}
