import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../EmptyState';

export default function NoResults({onAdd}: {onAdd: () => void}): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      picture="records"
      title={t('results.latest.emptyTitle')}
      message={t('results.latest.emptyMessage')}
      actionLabel={t('records.list.add')}
      onAction={onAdd}
    />
  );
}
