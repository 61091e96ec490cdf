import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import CallRoom from '../../components/calls/CallRoom';
import OpenBookingButton from '../../components/chat/OpenBookingButton';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {useThreadHeader} from '../../hooks/chat/useThreadHeader';
import {useThread} from '../../hooks/chat/useThreads';
import type {ScreenProps} from '../../navigation/routes';

export default function CallRoomScreen({
  route,
}: ScreenProps<'CallRoom'>): ReactElement {
  const {t} = useTranslation();
  const threadQuery = useThread(route.params.bookingId);
  const header = useThreadHeader(threadQuery.data);
  const [joinCount, setJoinCount] = useState(1);

  return (
    <Screen
      title={t('calls.title')}
      {...header}
      actions={
        threadQuery.data && <OpenBookingButton thread={threadQuery.data} />
      }
      isScrollable={false}>
      <QueryView query={threadQuery}>
        {thread => (
          <CallRoom
            key={`${thread.id}/${joinCount}`}
            thread={thread}
            onRejoin={() => setJoinCount(joinCount + 1)}
          />
        )}
      </QueryView>
    </Screen>
  );
}
