import {create} from 'zustand';
import {useUser} from '../useSession';

const useNamesByUserId = create<Partial<Record<string, string>>>(() => ({}));

/** The name given for this account's last trip, since one person makes many visits in a row. */
export function useLastVisitorName(): [string, (name: string) => void] {
  const userId = useUser()?.id ?? '';
  const visitorName = useNamesByUserId(names => names[userId] ?? '');
  return [visitorName, name => useNamesByUserId.setState({[userId]: name})];
}
