import {accountRoutes, type Operator} from '@kushalam/domain/contract/account';
import type {UseQueryResult} from '@tanstack/react-query';
import {useApiQuery} from '../useApiQuery';

export function useOperator(): UseQueryResult<Operator> {
  return useApiQuery(accountRoutes.getOperator, {});
}
