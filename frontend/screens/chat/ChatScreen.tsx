import type {Thread} from '@kushalam/domain/contract/chat';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ThreadView from '../../components/chat/ThreadView';
import DiscardGuard from '../../components/DiscardGuard';
import IconButton from '../../components/IconButton';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {useMessageDraft} from '../../hooks/chat/useMessageDraft';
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

export default function ChatScreen({
  route,
  navigation,
}: ScreenProps<'Chat'>): ReactElement {
  const {t} = useTranslation();
  const {bookingId} = route.params;
  const threadQuery = useThread(bookingId);
  const header = useThreadHeader(threadQuery.data);
  const detailRoute = threadQuery.data?.memberId
    ? 'BookingDetail'
    : 'JobDetail';

  return (
    <Screen
      title={t('chat.title')}
      {...header}
      actions={
        header && (
          <IconButton
            icon="event-note"
            variant="onDark"
            label={t('chat.openBooking')}
            onPress={() => navigation.navigate(detailRoute, {bookingId})}
          />
        )
      }
      query={threadQuery}
      isScrollable={false}>
      <QueryView query={threadQuery}>
        {thread => <Conversation key={thread.id} thread={thread} />}
      </QueryView>
    </Screen>
  );
}
