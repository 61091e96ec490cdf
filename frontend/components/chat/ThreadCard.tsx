import type {ThreadSummary} from '@kushalam/domain/contract/chat';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useThreadHeader} from '../../hooks/chat/useThreadHeader';
import {useFormat} from '../../hooks/useFormat';
import {useUser} from '../../hooks/useSession';
import {spacing} from '../../theme';
import Avatar from '../Avatar';
import Badge from '../Badge';
import Card from '../Card';
import Decoration from '../Decoration';
import Row from '../Row';
import Text from '../Text';

export default function ThreadCard({
  thread,
}: {
  thread: ThreadSummary;
}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const {title = '', subtitle} = useThreadHeader(thread) ?? {};
  const {bookingId, lastMessage, unreadCount: count} = thread;
  const isOwn = lastMessage.senderId === useUser()?.id;
  const senderName = isOwn
    ? t('chat.you')
    : (lastMessage.senderName ?? t('chat.deletedAccount'));

  return (
    <Card
      tone={count > 0 ? 'cream' : 'white'}
      onPress={() => navigation.navigate('Chat', {bookingId})}>
      <Row align="flex-start">
        <Decoration>
          <Avatar name={title} />
        </Decoration>
        <View style={styles.text}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="small" color="forest">
            {subtitle}
          </Text>
          <Text variant="small" numberOfLines={2}>
            {senderName !== title && `${senderName}: `}
            {lastMessage.text ?? lastMessage.attachment?.name}
          </Text>
          <Row wrap gap={spacing.xs} justify="space-between">
            <Text variant="small" color="muted">
              {format.dateTime(lastMessage.sentAt)}
            </Text>
            {count > 0 && (
              <Badge tone="ink" label={t('chat.unreadCount', {count})} />
            )}
          </Row>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1, gap: 2},
});
