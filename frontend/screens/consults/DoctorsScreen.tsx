import {getRecordTitle} from '@kushalam/domain/contract/records';
import {joinDetails} from '@kushalam/domain/text';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Callout from '../../components/Callout';
import ProviderCard from '../../components/consults/ProviderCard';
import ProviderFilters from '../../components/consults/ProviderFilters';
import EmptyState from '../../components/EmptyState';
import ErrorMessage from '../../components/ErrorMessage';
import ListScreen from '../../components/ListScreen';
import {
  useProviders,
  type ProviderFilter,
} from '../../hooks/consults/useProviders';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useLanguage} from '../../hooks/useLanguage';
import {useMemberOrSelected} from '../../hooks/useMembers';
import type {ScreenProps} from '../../navigation/routes';

export default function DoctorsScreen({
  route,
  navigation,
}: ScreenProps<'Doctors'>): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const {specialty, kind, ...defaults} = route.params ?? {};
  const [filter, setFilter] = useState<ProviderFilter>({specialty, kind});
  const query = useProviders(filter);
  const member = useMemberOrSelected(defaults.memberId);
  const {record} = defaults;

  return (
    <ListScreen
      title={t('consults.list.title')}
      subtitle={joinDetails([member?.name, t('consults.list.subtitle')])}
      query={query}
      items={query.items}
      getKey={provider => provider.userId}
      header={
        <>
          {record && (
            <Callout
              tone="mint"
              icon="attach-file"
              message={t('consults.list.withRecord', {
                title: getRecordTitle(record, language),
              })}
            />
          )}
          <ProviderFilters filter={filter} onChange={setFilter} />
        </>
      }
      renderItem={provider => (
        <ProviderCard provider={provider} defaults={defaults} />
      )}
      empty={
        Object.values(filter).some(Boolean) ? (
          <EmptyState
            picture="search"
            title={t('consults.list.noMatch')}
            actionLabel={t('consults.filters.clear')}
            onAction={() => setFilter({})}
          />
        ) : (
          <EmptyState
            picture="search"
            title={t('consults.list.emptyTitle')}
            message={t('consults.list.emptyMessage')}
          />
        )
      }
      footer={
        isOffline ? (
          <ErrorMessage message={t('bookings.checkout.offline')} />
        ) : (
          <Button
            variant="secondary"
            icon="bolt"
            label={t('consults.list.consultNow')}
            onPress={() =>
              navigation.navigate('ConsultNow', {
                ...defaults,
                kind:
                  filter.specialty === 'nutrition'
                    ? 'nutritionist'
                    : filter.kind,
              })
            }
          />
        )
      }
    />
  );
}
