import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useUnreadMessageCount} from '../../hooks/chat/useThreads';
import IconButton from '../IconButton';

export default function ChatButton({
  variant = 'onDark',
}: {
  variant?: 'plain' | 'onDark';
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadMessageCount();
  const title = t('chat.listTitle');
  return (
    <IconButton
      icon="chat"
      variant={variant}
      label={count ? `${title}, ${t('chat.unreadCount', {count})}` : title}
      badgeCount={count}
      onPress={() => navigation.navigate('Chats')}
    />
  );
}
