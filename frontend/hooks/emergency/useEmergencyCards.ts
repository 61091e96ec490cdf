import {
  emergencyRoutes,
  type EmergencyCard,
} from '@kushalam/domain/contract/emergency';
import type {UseQueryResult} from '@tanstack/react-query';
import {useApiQuery} from '../useApiQuery';
import {useUser} from '../useSession';

/** Returns every consented member's card. While it is mounted, the phone's offline copy stays current. */
export function useEmergencyCards(): UseQueryResult<{items: EmergencyCard[]}> {
  const user = useUser();
  return useApiQuery(
    emergencyRoutes.listEmergencyCards,
    {},
    {
      events: ['member.changed'],
      enabled: user?.role === 'patient' && !!user.name,
    },
  );
}
