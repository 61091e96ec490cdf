import {
  familyRoutes,
  type MemberPermissions,
} from '@kushalam/domain/contract/family';
import type {UseQueryResult} from '@tanstack/react-query';
import {useApiQuery} from '../useApiQuery';

export function useMemberPermissions(
  memberId: string,
): UseQueryResult<MemberPermissions> {
  return useApiQuery(
    familyRoutes.getMemberPermissions,
    {params: {id: memberId}},
    {
      events: ['member.changed', 'booking.status'],
      persist: false,
      staleTime: 0,
    },
  );
}
