import type {Thread} from '@kushalam/domain/contract/chat';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useMarkRead} from '../../hooks/chat/useMarkRead';
import {useMessages} from '../../hooks/chat/useMessages';
import {spacing} from '../../theme';
import Button from '../Button';
import Callout from '../Callout';
import QueryView from '../QueryView';
import ScrollBody from '../ScrollBody';
import Text from '../Text';
import MessageList from './MessageList';

function ThreadMessages({thread}: {thread: Thread}): ReactElement {
  const {t} = useTranslation();
  const {query, loadOlder} = useMessages(thread.id);
  useMarkRead(thread.id, query.data?.items.at(-1)?.sequence);

  const names = thread.participantNames.join(', ');
  const participants = (
    <Callout
      tone="cream"
      icon="lock"
      title={t('chat.participantsTitle')}
      message={
        thread.providerName ? names : t('chat.participantsPending', {names})
      }
    />
  );
  const olderButton = (
    <Button
      variant="secondary"
      label={t('chat.showOlder')}
      onPress={loadOlder}
    />
  );

  return (
    <View style={styles.container}>
      <QueryView query={query}>
        {({items, hasMore}) =>
          items.length > 0 ? (
            <MessageList
              thread={thread}
              messages={items}
              header={
                <View style={styles.header}>
                  {hasMore ? olderButton : participants}
                </View>
              }
            />
          ) : (
            <ScrollBody>
              {participants}
              <Text color="muted" align="center">
                {t('chat.emptyThread')}
              </Text>
            </ScrollBody>
          )
        }
      </QueryView>
    </View>
  );
}

export default memo(ThreadMessages);

const styles = StyleSheet.create({
  container: {flex: 1, overflow: 'hidden'},
  header: {padding: spacing.lg},
});
