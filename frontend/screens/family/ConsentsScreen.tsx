import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import ConsentCard from '../../components/family/ConsentCard';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {useConsents} from '../../hooks/useConsents';

export default function ConsentsScreen(): ReactElement {
  const {t} = useTranslation();
  const consents = useConsents();
  return (
    <Screen title={t('family.consents.title')} query={consents}>
      <QueryView query={consents}>
        {({items}) =>
          items.length === 0 ? (
            <EmptyState
              picture="shield"
              title={t('family.consents.emptyTitle')}
              message={t('family.consents.emptyMessage')}
            />
          ) : (
            items.map(consent => (
              <ConsentCard key={consent.id} consent={consent} />
            ))
          )
        }
      </QueryView>
    </Screen>
  );
}
