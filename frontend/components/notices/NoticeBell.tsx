import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useUnreadNoticeCount} from '../../hooks/useNotices';
import IconButton from '../IconButton';

export default function NoticeBell({
  variant,
}: {
  variant: 'plain' | 'onDark';
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadNoticeCount();
  const title = t('notices.title');
  return (
    <IconButton
      icon="notifications"
      variant={variant}
      label={count ? `${title}, ${t('notices.unreadCount', {count})}` : title}
      badgeCount={count}
      onPress={() => navigation.navigate('Notices')}
    />
  );
}
