import {
  packageRoutes,
  type PackageList,
} from '@kushalam/domain/contract/packages';
import type {UseQueryResult} from '@tanstack/react-query';
import {useApiQuery} from '../useApiQuery';

export function usePackages(): UseQueryResult<PackageList> {
  return useApiQuery(
    packageRoutes.listPackages,
    {},
    // A receipt is filed after its credits are granted.
    {events: ['credits.changed', 'record.changed']},
  );
}
