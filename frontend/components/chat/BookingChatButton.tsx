import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useThread} from '../../hooks/chat/useThreads';
import IconButton from '../IconButton';

interface BookingChatButtonProps {
  bookingId: string;
  variant?: 'onDark' | 'sage';
  /** The default opens the thread's screen. */
  onPress?: () => void;
}

export default function BookingChatButton({
  bookingId,
  variant = 'onDark',
  onPress,
}: BookingChatButtonProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = useThread(bookingId).data?.unreadCount;
  const title = t('chat.title');
  return (
    <IconButton
      icon="chat"
      variant={variant}
      label={count ? `${title}, ${t('chat.unreadCount', {count})}` : title}
      badgeCount={count}
      onPress={onPress ?? (() => navigation.navigate('Chat', {bookingId}))}
    />
  );
}
