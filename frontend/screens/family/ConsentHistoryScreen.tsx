import {
  familyRoutes,
  type ConsentEvent,
} from '@kushalam/domain/contract/family';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import ListScreen from '../../components/ListScreen';
import {useApiPages} from '../../hooks/useApiPages';
import {useFormat} from '../../hooks/useFormat';
import type {IconName} from '../../theme';

const EVENT_ICONS: Record<ConsentEvent['kind'], IconName> = {
  not_required: 'escalator-warning',
  pending: 'mail-outline',
  granted: 'check-circle-outline',
  declined: 'block',
  revoked: 'undo',
  ended: 'link-off',
  restored: 'link',
};

export default function ConsentHistoryScreen(): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const history = useApiPages(
    familyRoutes.listConsentEvents,
    {query: {}},
    {events: ['member.changed']},
  );

  function renderEvent(event: ConsentEvent): ReactElement {
    const time = format.dateTime(event.createdAt);
    return (
      <ListGroup>
        <ListRow
          icon={EVENT_ICONS[event.kind]}
          title={t(`family.history.kinds.${event.kind}`, {
            manager: event.managerName ?? t('family.history.deletedManager'),
            patient: event.patientName,
          })}
          subtitle={
            event.method
              ? `${time} · ${t(`family.history.methods.${event.method}`)}`
              : time
          }
        />
      </ListGroup>
    );
  }

  return (
    <ListScreen
      title={t('family.history.title')}
      query={history}
      items={history.items}
      getKey={event => String(event.id)}
      renderItem={renderEvent}
      empty={
        <EmptyState
          picture="shield"
          title={t('family.history.emptyTitle')}
          message={t('family.history.emptyMessage')}
        />
      }
    />
  );
}
