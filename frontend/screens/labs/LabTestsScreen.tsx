import {searchLabTests} from '@kushalam/domain/bookings/labTests';
import {joinDetails} from '@kushalam/domain/text';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import ErrorMessage from '../../components/ErrorMessage';
import ListScreen from '../../components/ListScreen';
import SearchField from '../../components/SearchField';
import LabTestCard from '../../components/labs/LabTestCard';
import SelectionBar from '../../components/labs/SelectionBar';
import {useVisitDraft} from '../../hooks/bookings/useVisitDraft';
import {useLabTests} from '../../hooks/labs/useLabTests';
import {useTestSelection} from '../../hooks/labs/useTestSelection';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useMemberOrSelected} from '../../hooks/useMembers';
import type {ScreenProps} from '../../navigation/routes';

export default function LabTestsScreen({
  route,
  navigation,
}: ScreenProps<'LabTests'>): ReactElement {
  const {t} = useTranslation();
  const member = useMemberOrSelected(route.params?.memberId);
  const isOffline = useIsOffline();
  const query = useLabTests();
  const catalogue = query.data?.items ?? [];
  const [search, setSearch] = useState('');
  const {selectedTests, toggleTest, getBlockReason} =
    useTestSelection(catalogue);
  // Loads the address that checkout needs to ask for visit times.
  useVisitDraft(route.params ?? {});

  function openCheckout(): void {
    navigation.navigate('LabCheckout', {
      testIds: selectedTests.map(test => test.id),
      memberId: route.params?.memberId,
    });
  }

  return (
    <ListScreen
      title={t('labs.title')}
      subtitle={joinDetails([member?.name, t('labs.subtitle')])}
      query={query}
      items={searchLabTests(catalogue, search)}
      getKey={test => test.id}
      header={
        <SearchField
          label={t('labs.search')}
          value={search}
          onChange={setSearch}
        />
      }
      renderItem={test => (
        <LabTestCard
          test={test}
          isSelected={selectedTests.includes(test)}
          blockReason={getBlockReason(test)}
          onToggle={() => toggleTest(test)}
        />
      )}
      empty={
        <EmptyState
          picture="search"
          title={t('labs.noMatchTitle')}
          message={t('labs.noMatchMessage')}
          actionLabel={t('labs.showAll')}
          onAction={() => setSearch('')}
        />
      }
      footer={
        isOffline ? (
          <ErrorMessage message={t('bookings.checkout.offline')} />
        ) : (
          selectedTests.length > 0 && (
            <SelectionBar
              tests={selectedTests}
              onRemove={toggleTest}
              onContinue={openCheckout}
            />
          )
        )
      }
    />
  );
}
