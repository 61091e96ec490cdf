import {addressRoutes, type Address} from '@kushalam/domain/contract/addresses';
import type {Member} from '@kushalam/domain/contract/family';
import type {UseQueryResult} from '@tanstack/react-query';
import {useState} from 'react';
import {useApiQuery} from '../useApiQuery';
import {useConsentedMembers, useSelectedMember} from '../useMembers';
import {useBookings} from './useBookings';

export interface VisitDraft {
  member: Member | undefined;
  selectMember: (memberId: string) => void;
  addresses: UseQueryResult<{items: Address[]}>;
  /** Undefined while a new address is being entered. */
  address: Address | undefined;
  /** Null starts a new address. */
  selectAddress: (addressId: string | null) => void;
}

/**
 * The patient and address of a visit. They default to Home's member and to the
 * address last used for that patient, or else the newest one.
 */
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
  const usedAddressIds = [...useBookings({memberId}).items]
    .sort((first, second) => second.createdAt.localeCompare(first.createdAt))
    .map(booking => booking.addressId);
  const [preferredAddress] = [addressId, ...usedAddressIds].flatMap(id =>
    savedAddresses.filter(address => address.id === id),
  );

  return {
    member: members.find(member => member.id === memberId),
    selectMember,
    addresses,
    address:
      addressId === null ? undefined : (preferredAddress ?? savedAddresses[0]),
    selectAddress,
  };
}
