import {
  Chat,
  defaultTheme,
  type MessageType,
  type Theme,
} from '@flyerhq/react-native-chat-ui';
import type {ChatMessage, Thread} from '@kushalam/domain/contract/chat';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useOpenAttachment} from '../../hooks/chat/useOpenAttachment';
import {useFormat} from '../../hooks/useFormat';
import {useUser} from '../../hooks/useSession';
import {colors, textVariants} from '../../theme';
import {getFontFamily, type FontFamily} from '../../theme/fonts';
import MessageBubble from './MessageBubble';

function createTheme(fontFamily: FontFamily): Theme {
  return {
    ...defaultTheme,
    colors: {
      ...defaultTheme.colors,
      background: colors.white,
      primary: colors.sage,
      secondary: colors.mist,
    },
    fonts: {
      ...defaultTheme.fonts,
      dateDividerTextStyle: {
        fontFamily,
        fontSize: textVariants.small.fontSize,
        color: colors.muted,
      },
    },
  };
}

function toListMessage(message: ChatMessage): MessageType.Custom {
  return {
    type: 'custom',
    id: message.id,
    author: {id: message.senderId ?? message.id},
    createdAt: Date.parse(message.sentAt),
    metadata: message,
  };
}

function fromListMessage({metadata}: MessageType.Any): ChatMessage {
  return metadata as ChatMessage;
}

interface MessageListProps {
  thread: Thread;
  messages: ChatMessage[];
  /** Shown above the oldest message. */
  header: ReactElement;
}

export default function MessageList({
  thread,
  messages,
  header,
}: MessageListProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const userId = useUser()?.id ?? '';
  const openAttachment = useOpenAttachment(thread.memberId);
  const fontFamily = getFontFamily(t('chat.title'), true);
  const theme = useMemo(() => createTheme(fontFamily), [fontFamily]);

  function openMessage(listMessage: MessageType.Any): void {
    const {attachment, attachmentUrl} = fromListMessage(listMessage);
    if (attachment && attachmentUrl) {
      openAttachment({...attachment, fileUrl: attachmentUrl});
    }
  }

  return (
    <Chat
      theme={theme}
      user={{id: userId}}
      messages={messages.map(toListMessage).reverse()}
      renderCustomMessage={listMessage => (
        <MessageBubble
          message={fromListMessage(listMessage)}
          isOwn={listMessage.author.id === userId}
          onOpenAttachment={() => openMessage(listMessage)}
        />
      )}
      // A phone's screen reader treats a whole bubble as one control.
      onMessagePress={openMessage}
      customDateHeaderText={time => format.dateTime(new Date(time))}
      flatListProps={{
        ListFooterComponent: header,
        keyboardShouldPersistTaps: 'handled',
      }}
      // The composer is outside, so that typing does not draw the list again.
      customBottomComponent={() => null}
      onSendPress={() => undefined}
    />
  );
}
