import type {ChatMessage} from '@kushalam/domain/contract/chat';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {spacing} from '../../theme';
import Text from '../Text';
import AttachmentLink from './AttachmentLink';

interface MessageBubbleProps {
  message: ChatMessage;
  isOwn: boolean;
  onOpenAttachment: () => void;
}

export default function MessageBubble({
  message,
  isOwn,
  onOpenAttachment,
}: MessageBubbleProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <View testID="message" style={styles.bubble}>
      {!isOwn && (
        <Text variant="smallStrong" color="forest">
          {message.senderName ?? t('chat.deletedAccount')}
        </Text>
      )}
      {message.attachment && (
        <AttachmentLink file={message.attachment} onPress={onOpenAttachment} />
      )}
      {message.text ? <Text selectable>{message.text}</Text> : null}
      <Text variant="small" color={isOwn ? 'inkRaised' : 'muted'} align="right">
        {format.time(message.sentAt)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    gap: 2,
    paddingHorizontal: 14,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
