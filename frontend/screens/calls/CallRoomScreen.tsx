import type {Thread} from '@kushalam/domain/contract/chat';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import CallRoom from '../../components/calls/CallRoom';
import OpenBookingButton from '../../components/chat/OpenBookingButton';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {useMessageDraft} from '../../hooks/chat/useMessageDraft';
import {useThreadHeader} from '../../hooks/chat/useThreadHeader';
import {useThread} from '../../hooks/chat/useThreads';
import type {ScreenProps} from '../../navigation/routes';

/** Joining again starts a new call and keeps the unsent message. */
function RejoinableCall({thread}: {thread: Thread}): ReactElement {
  const draft = useMessageDraft(thread.id);
  const [joinCount, setJoinCount] = useState(1);
  return (
    <CallRoom
      key={joinCount}
      thread={thread}
      draft={draft}
      onRejoin={() => setJoinCount(joinCount + 1)}
    />
  );
}

export default function CallRoomScreen({
  route,
}: ScreenProps<'CallRoom'>): ReactElement {
  const {t} = useTranslation();
  const threadQuery = useThread(route.params.bookingId);
  const header = useThreadHeader(threadQuery.data);

  return (
    <Screen
      title={t('calls.title')}
      {...header}
      actions={
        threadQuery.data && <OpenBookingButton thread={threadQuery.data} />
      }
      isScrollable={false}>
      <QueryView query={threadQuery}>
        {thread => <RejoinableCall key={thread.id} thread={thread} />}
      </QueryView>
    </Screen>
  );
}
