import {create} from 'zustand';
import {useUser} from '../useSession';

const useNamesByUserId = create<Partial<Record<string, string>>>(() => ({}));

/** The name given for this account's last trip, since one person makes many visits in a row. */
export function useLastVisitorName(): [string, (name: string) => void] {
  const user = useUser();
  const userId = user?.id ?? '';
  // A lab's account has the lab's name, and a care assistant's has the visitor's.
  const defaultName = user?.role === 'care_assistant' ? user.name : null;
  const visitorName = useNamesByUserId(
    names => names[userId] ?? defaultName ?? '',
  );
  return [visitorName, name => useNamesByUserId.setState({[userId]: name})];
}
