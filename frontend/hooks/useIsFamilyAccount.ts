import {useUser} from './useSession';

/** True for an account holder with a profile whose account is not awaiting deletion. */
export function useIsFamilyAccount(): boolean {
  const user = useUser();
  return user?.role === 'patient' && !!user.name && !user.deletionDueAt;
}
