import type {Thread} from '@kushalam/domain/contract/chat';
import {findDangerSigns} from '@kushalam/domain/emergency/findDangerSigns';
import {useDeferredValue, useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {MessageDraft} from '../../hooks/chat/useMessageDraft';
import DangerCard from '../emergency/DangerCard';
import ScrollBody from '../ScrollBody';
import Composer from './Composer';
import ThreadMessages from './ThreadMessages';

interface ThreadViewProps {
  thread: Thread;
  draft: MessageDraft;
}

/** A thread's messages and composer, for the chat screen and the call room's drawer. */
export default function ThreadView({
  thread,
  draft,
}: ThreadViewProps): ReactElement {
  // The warning outlasts the send. A provider's advice names danger signs without reporting one.
  const familyText = useDeferredValue(
    thread.memberId ? `${draft.lastSentText}.\n${draft.text}` : '',
  );
  const dangerSigns = useMemo(() => findDangerSigns(familyText), [familyText]);

  return (
    <>
      <ThreadMessages thread={thread} />
      {dangerSigns.length > 0 && (
        <View style={styles.danger}>
          <ScrollBody>
            <DangerCard signs={dangerSigns} />
          </ScrollBody>
        </View>
      )}
      <Composer draft={draft} />
    </>
  );
}

const styles = StyleSheet.create({
  danger: {flexShrink: 1, maxHeight: '55%'},
});
