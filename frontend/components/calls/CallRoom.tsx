import type {Thread} from '@kushalam/domain/contract/chat';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCall} from '../../hooks/calls/useCall';
import type {MessageDraft} from '../../hooks/chat/useMessageDraft';
import {useThreadHeader} from '../../hooks/chat/useThreadHeader';
import {useLanguage} from '../../hooks/useLanguage';
import {colors} from '../../theme';
import {getErrorMessage, hasErrorCode} from '../../utils/apiError';
import Button from '../Button';
import Callout from '../Callout';
import ThreadView from '../chat/ThreadView';
import DiscardGuard from '../DiscardGuard';
import LoadingState from '../LoadingState';
import ScrollBody from '../ScrollBody';
import CallControls from './CallControls';
import CallNotice from './CallNotice';
import CallStage from './CallStage';
import CaptureHelp from './CaptureHelp';
import ChatDrawer from './ChatDrawer';
import LeaveCallGuard from './LeaveCallGuard';

interface CallRoomProps {
  thread: Thread;
  draft: MessageDraft;
  onRejoin: () => void;
}

export default function CallRoom({
  thread,
  draft,
  onRejoin,
}: CallRoomProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const call = useCall(thread.bookingId);
  const awaitedName = useThreadHeader(thread)?.title ?? '';
  const [isChatOpen, setIsChatOpen] = useState(false);
  const {phase, error} = call.state;
  const draftGuard = <DiscardGuard when={draft.hasContent} />;

  if (phase === 'joining') {
    return (
      <>
        <LoadingState />
        {draftGuard}
      </>
    );
  }
  if (phase === 'capture_failed') {
    return (
      <>
        <CaptureHelp call={call} onOpenChat={() => setIsChatOpen(true)} />
        {draftGuard}
      </>
    );
  }
  if (phase === 'ended') {
    return (
      <>
        <View style={styles.endNotice}>
          <ScrollBody>
            <Callout
              icon="call-end"
              title={t('calls.notInCall')}
              message={getErrorMessage(error, language)}
            />
            {!hasErrorCode(error, 'call_ended') && (
              <Button
                icon="videocam"
                label={t('calls.rejoin')}
                onPress={onRejoin}
              />
            )}
            <Button
              variant="secondary"
              label={t('calls.backToBooking')}
              onPress={navigation.goBack}
            />
          </ScrollBody>
        </View>
        <ThreadView thread={thread} draft={draft} />
        {draftGuard}
      </>
    );
  }
  return (
    <View style={styles.room}>
      {!isChatOpen && <CallNotice call={call} />}
      <CallStage
        state={call.state}
        awaitedName={awaitedName}
        isCompact={isChatOpen}
      />
      {isChatOpen ? (
        <ChatDrawer
          thread={thread}
          draft={draft}
          onClose={() => setIsChatOpen(false)}
        />
      ) : (
        <CallControls
          bookingId={thread.bookingId}
          call={call}
          onOpenChat={() => setIsChatOpen(true)}
          onEnd={navigation.goBack}
        />
      )}
      <LeaveCallGuard hasDraft={draft.hasContent} />
    </View>
  );
}

const styles = StyleSheet.create({
  endNotice: {flexShrink: 1},
  room: {flex: 1, backgroundColor: colors.ink},
});
