import {chatRoutes} from '@kushalam/domain/contract/chat';
import {noticeRoutes} from '@kushalam/domain/contract/notices';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {useApiMutation} from '../useApiMutation';
import {useIsOffline} from '../useIsOffline';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Marks a thread as read up to `sequence`, but only while the user can see it. */
export function useMarkRead(threadId: string, sequence?: number): void {
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  const {mutate: markRead} = useApiMutation(chatRoutes.markThreadRead, {
    invalidates: [
      chatRoutes.listThreads,
      chatRoutes.getThread,
      chatRoutes.countUnreadMessages,
      noticeRoutes.listNotices,
    ],
  });
  const canMarkRead = isFocused && !isInBackground && !isOffline;

  useEffect(() => {
    if (sequence && canMarkRead) {
      markRead({params: {id: threadId}, body: {sequence}});
    }
  }, [threadId, sequence, canMarkRead, markRead]);
}
