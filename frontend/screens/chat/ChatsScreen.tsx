import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ThreadCard from '../../components/chat/ThreadCard';
import EmptyState from '../../components/EmptyState';
import ListScreen from '../../components/ListScreen';
import {useThreads} from '../../hooks/chat/useThreads';

export default function ChatsScreen(): ReactElement {
  const {t} = useTranslation();
  const threads = useThreads();
  return (
    <ListScreen
      title={t('chat.listTitle')}
      query={threads}
      items={threads.items}
      getKey={thread => thread.id}
      renderItem={thread => <ThreadCard thread={thread} />}
      empty={
        <EmptyState
          picture="chat"
          title={t('chat.emptyTitle')}
          message={t('chat.emptyMessage')}
        />
      }
    />
  );
}
