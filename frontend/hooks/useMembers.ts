import {
  familyRoutes,
  hasConsent,
  type Member,
} from '@kushalam/domain/contract/family';
import type {UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useStore} from 'zustand';
import {useApiQuery} from './useApiQuery';
import {useIsFamilyAccount} from './useIsFamilyAccount';
import {useServices} from './useServices';

// Many components read the list, and `member.changed` keeps it current.
const MEMBERS_STALE_TIME_MS = 30_000;

export function useMembers(): UseQueryResult<{items: Member[]}> {
  return useApiQuery(
    familyRoutes.listMembers,
    {},
    {
      events: ['member.changed'],
      enabled: useIsFamilyAccount(),
      staleTime: MEMBERS_STALE_TIME_MS,
    },
  );
}

export function useMember(
  memberId: string | null | undefined,
): Member | undefined {
  return useMembers().data?.items.find(member => member.id === memberId);
}

export function useConsentedMembers(): Member[] {
  const {data} = useMembers();
  return useMemo(() => data?.items.filter(hasConsent) ?? [], [data]);
}

/** Returns the member chosen on Home, or the account holder. */
export function useSelectedMember(): Member | undefined {
  const members = useConsentedMembers();
  const selectedMemberId = useStore(
    useServices().sessionStore,
    state => state.selectedMemberId,
  );
  return members.find(member => member.id === selectedMemberId) ?? members[0];
}

/** Returns the member that a screen was opened for, or else the one chosen on Home. */
export function useMemberOrSelected(memberId?: string): Member | undefined {
  const selectedMember = useSelectedMember();
  return useMember(memberId) ?? selectedMember;
}

export function useSelectMember(): (memberId: string) => void {
  return useStore(useServices().sessionStore, state => state.selectMember);
}
