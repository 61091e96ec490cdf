import {addressRoutes, type Address} from '@kushalam/domain/contract/addresses';
import type {Member} from '@kushalam/domain/contract/family';
import type {UseQueryResult} from '@tanstack/react-query';
import {useState} from 'react';
import {useApiQuery} from '../useApiQuery';
import {useConsentedMembers, useSelectedMember} from '../useMembers';

export interface VisitDraft {
  member: Member | undefined;
  selectMember: (memberId: string) => void;
  addresses: UseQueryResult<{items: Address[]}>;
  /** Undefined while a new address is being entered. */
  address: Address | undefined;
  /** Null starts a new address. */
  selectAddress: (addressId: string | null) => void;
}

/** The patient and address of a visit. They default to Home's member and the newest address. */
export function useVisitDraft(initial: {
  memberId?: string;
  addressId?: string;
}): VisitDraft {
  const members = useConsentedMembers();
  const homeMember = useSelectedMember();
  const [memberId, selectMember] = useState(initial.memberId ?? homeMember?.id);
  const [addressId, selectAddress] = useState<string | null | undefined>(
    initial.addressId,
  );
  const addresses = useApiQuery(addressRoutes.listAddresses, {});
  const savedAddresses = addresses.data?.items ?? [];

  return {
    member: members.find(member => member.id === memberId),
    selectMember,
    addresses,
    address:
      addressId === null
        ? undefined
        : (savedAddresses.find(({id}) => id === addressId) ??
          savedAddresses[0]),
    selectAddress,
  };
}
