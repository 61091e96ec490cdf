import {chatRoutes, type MessagePage} from '@kushalam/domain/contract/chat';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useRef} from 'react';
import {buildQueryKey, buildSharedOptions} from '../../api/queries';
import {useServices} from '../useServices';
import {CHAT_QUERY_OPTIONS} from './useThreads';

interface Messages {
  /** An unbroken run of messages that ends with the newest. `hasMore` means that older ones exist. */
  query: UseQueryResult<MessagePage>;
  loadOlder: () => void;
}

/** Every refetch, after an event or a reconnect, asks only for what follows the last known message. */
export function useMessages(threadId: string): Messages {
  const {client, queryClient} = useServices();
  const needsOlder = useRef(false);
  const params = {id: threadId};
  const queryKey = buildQueryKey(chatRoutes.listMessages, {params, query: {}});

  async function fetchMessages(signal: AbortSignal): Promise<MessagePage> {
    const fetchPage = (query: {
      after?: number;
      before?: number;
    }): Promise<MessagePage> =>
      client.request(chatRoutes.listMessages, {params, query}, {signal});

    const cached = queryClient.getQueryData<MessagePage>(queryKey);
    if (!cached) {
      return fetchPage({});
    }
    const items = [...cached.items];
    let newer: MessagePage;
    do {
      newer = await fetchPage({after: items.at(-1)?.sequence ?? 0});
      items.push(...newer.items);
    } while (newer.hasMore);

    if (!needsOlder.current) {
      return {items, hasMore: cached.hasMore};
    }
    const older = await fetchPage({before: items[0]?.sequence});
    needsOlder.current = false;
    return {items: [...older.items, ...items], hasMore: older.hasMore};
  }

  const query = useQuery({
    ...buildSharedOptions(CHAT_QUERY_OPTIONS),
    queryKey,
    queryFn: ({signal}) => fetchMessages(signal),
  });

  function loadOlder(): void {
    if (query.data?.hasMore) {
      needsOlder.current = true;
      void query.refetch();
    }
  }

  return {query, loadOlder};
}
