import {noticeRoutes} from '@kushalam/domain/contract/notices';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import ErrorText from '../../components/ErrorText';
import IconButton from '../../components/IconButton';
import ListScreen from '../../components/ListScreen';
import NoticeCard from '../../components/notices/NoticeCard';
import {useApiMutation} from '../../hooks/useApiMutation';
import {
  useNotices,
  useOpenNotice,
  useUnreadNoticeCount,
} from '../../hooks/useNotices';

export default function NoticesScreen(): ReactElement {
  const {t} = useTranslation();
  const notices = useNotices();
  const count = useUnreadNoticeCount();
  const openNotice = useOpenNotice();
  const markAllRead = useApiMutation(noticeRoutes.markAllNoticesRead, {
    invalidates: [noticeRoutes.listNotices],
  });

  return (
    <ListScreen
      title={t('notices.title')}
      subtitle={count > 0 ? t('notices.unreadCount', {count}) : undefined}
      actions={
        count > 0 && (
          <IconButton
            icon="done-all"
            variant="onDark"
            label={t('notices.markAllRead')}
            disabled={markAllRead.isPending}
            onPress={() => markAllRead.mutate({query: {}})}
          />
        )
      }
      query={notices}
      items={notices.items}
      getKey={notice => notice.id}
      renderItem={notice => (
        <NoticeCard notice={notice} onPress={() => openNotice(notice)} />
      )}
      header={markAllRead.error && <ErrorText error={markAllRead.error} />}
      empty={
        <EmptyState
          picture="notices"
          title={t('notices.emptyTitle')}
          message={t('notices.emptyMessage')}
        />
      }
    />
  );
}
