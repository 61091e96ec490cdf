import {searchLabTests} from '@kushalam/domain/bookings/labTests';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ErrorMessage from '../../components/ErrorMessage';
import ListScreen from '../../components/ListScreen';
import Row from '../../components/Row';
import SearchField from '../../components/SearchField';
import SectionTitle from '../../components/SectionTitle';
import Text from '../../components/Text';
import {sumPrices} from '../../components/bookings/PriceList';
import LabTestCard from '../../components/labs/LabTestCard';
import {useLabTests} from '../../hooks/labs/useLabTests';
import {useTestSelection} from '../../hooks/labs/useTestSelection';
import {useFormat} from '../../hooks/useFormat';
import {useIsOffline} from '../../hooks/useIsOffline';
import type {ScreenProps} from '../../navigation/routes';

export default function LabTestsScreen({
  route,
  navigation,
}: ScreenProps<'LabTests'>): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const isOffline = useIsOffline();
  const query = useLabTests();
  const catalogue = query.data?.items ?? [];
  const [search, setSearch] = useState('');
  const {selectedTests, toggleTest, getBlockReason} =
    useTestSelection(catalogue);
  const matches = searchLabTests(catalogue, search);

  function renderFooter(): ReactNode {
    if (isOffline) {
      return <ErrorMessage message={t('bookings.checkout.offline')} />;
    }
    return (
      selectedTests.length > 0 && (
        <Row>
          <View style={styles.total}>
            <Text variant="heading">
              {format.money(sumPrices(selectedTests))}
            </Text>
            <Text variant="small" color="muted">
              {t('labs.selected', {count: selectedTests.length})}
            </Text>
          </View>
          <Button
            label={t('common.continue')}
            style={styles.continue}
            onPress={() =>
              navigation.navigate('LabCheckout', {
                testIds: selectedTests.map(test => test.id),
                memberId: route.params?.memberId,
              })
            }
          />
        </Row>
      )
    );
  }

  return (
    <ListScreen
      title={t('labs.title')}
      subtitle={t('labs.subtitle')}
      query={query}
      items={matches}
      getKey={test => test.id}
      header={
        <SearchField
          label={t('labs.search')}
          value={search}
          onChange={setSearch}
        />
      }
      renderItem={(test, index) => (
        <>
          {test.kind !== matches[index - 1]?.kind && (
            <SectionTitle title={t(`labs.kinds.${test.kind}`)} />
          )}
          <LabTestCard
            test={test}
            isSelected={selectedTests.includes(test)}
            blockReason={getBlockReason(test)}
            onToggle={() => toggleTest(test)}
          />
        </>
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
      footer={renderFooter()}
    />
  );
}

const styles = StyleSheet.create({
  total: {flex: 1},
  continue: {minWidth: '45%'},
});
