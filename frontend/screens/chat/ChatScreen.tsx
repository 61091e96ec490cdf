import type {Thread} from '@kushalam/domain/contract/chat';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import OpenBookingButton from '../../components/chat/OpenBookingButton';
import ThreadView from '../../components/chat/ThreadView';
import DiscardGuard from '../../components/DiscardGuard';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {useMessageDraft} from '../../hooks/chat/useMessageDraft';
import {useMessages} from '../../hooks/chat/useMessages';
import {useThreadHeader} from '../../hooks/chat/useThreadHeader';
import {useThread} from '../../hooks/chat/useThreads';
import type {ScreenProps} from '../../navigation/routes';

function Conversation({thread}: {thread: Thread}): ReactElement {
  const draft = useMessageDraft(thread.id);
  return (
    <>
      <ThreadView thread={thread} draft={draft} />
      <DiscardGuard when={draft.hasContent} />
    </>
  );
}

export default function ChatScreen({route}: ScreenProps<'Chat'>): ReactElement {
  const {t} = useTranslation();
  const threadQuery = useThread(route.params.bookingId);
  const header = useThreadHeader(threadQuery.data);
  // Loads the messages in the same round trip as the thread.
  useMessages(route.params.bookingId);

  return (
    <Screen
      title={t('chat.title')}
      {...header}
      actions={
        threadQuery.data && <OpenBookingButton thread={threadQuery.data} />
      }
      query={threadQuery}
      isScrollable={false}>
      <QueryView query={threadQuery}>
        {thread => <Conversation key={thread.id} thread={thread} />}
      </QueryView>
    </Screen>
  );
}
