import {
  RECORD_TYPES,
  type HealthRecord,
  type RecordType,
} from '@kushalam/domain/contract/records';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ChoiceGroup from '../../components/ChoiceGroup';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import ListScreen from '../../components/ListScreen';
import MemberFilter from '../../components/MemberFilter';
import BillRow from '../../components/records/BillRow';
import PinButton from '../../components/records/PinButton';
import RecordCard from '../../components/records/RecordCard';
import SearchField from '../../components/SearchField';
import SectionTitle from '../../components/SectionTitle';
import {useRecords} from '../../hooks/records/useRecords';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useConsentedMembers, useSelectedMember} from '../../hooks/useMembers';
import type {TabProps} from '../../navigation/routes';
import {spacing} from '../../theme';

export default function RecordsScreen({
  route,
  navigation,
}: TabProps<'Records'>): ReactElement {
  const {t} = useTranslation();
  const members = useConsentedMembers();
  const selectedMember = useSelectedMember();
  const memberId = route.params?.memberId;
  const [type, setType] = useState<RecordType>();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const query = useRecords({memberId, type, search});
  const records = query.items;
  // Undefined until the family has loaded.
  const targetMemberId = memberId ?? selectedMember?.id;

  function openForMember(routeName: 'UploadRecord' | 'LatestResults'): void {
    if (targetMemberId) {
      navigation.navigate(routeName, {memberId: targetMemberId});
    }
  }

  function clearFilters(): void {
    navigation.setParams({memberId: undefined});
    setType(undefined);
    setSearchText('');
  }

  function getSectionTitle(record: HealthRecord): string {
    return record.pinned ? t('records.list.pinned') : record.date.slice(0, 4);
  }

  function renderRecord(record: HealthRecord, index: number): ReactElement {
    const previous = records[index - 1];
    const sectionTitle = getSectionTitle(record);
    const RecordItem = record.type === 'bill' ? BillRow : RecordCard;
    return (
      <>
        {(!previous || getSectionTitle(previous) !== sectionTitle) && (
          <SectionTitle title={sectionTitle} />
        )}
        <RecordItem
          record={record}
          memberName={members.find(({id}) => id === record.memberId)?.name}
          action={<PinButton record={record} variant="plain" />}
        />
      </>
    );
  }

  return (
    <ListScreen
      title={t('records.list.title')}
      subtitle={
        members.find(({id}) => id === memberId)?.name ?? t('common.everyone')
      }
      actions={
        <>
          <IconButton
            variant="onDark"
            icon="insights"
            label={t('results.latest.title')}
            disabled={!targetMemberId}
            onPress={() => openForMember('LatestResults')}
          />
          <IconButton
            variant="onDark"
            icon="add"
            label={t('records.list.add')}
            disabled={!targetMemberId}
            onPress={() => openForMember('UploadRecord')}
          />
        </>
      }
      query={query}
      header={
        <View style={styles.filters}>
          <SearchField
            label={t('records.list.search')}
            value={searchText}
            onChange={setSearchText}
          />
          <MemberFilter
            value={memberId}
            onChange={id => navigation.setParams({memberId: id})}
          />
          <ChoiceGroup
            layout="scroll"
            label={t('records.form.type')}
            options={[
              {value: undefined, label: t('records.list.allTypes')},
              ...RECORD_TYPES.map(value => ({
                value,
                label: t(`records.types.${value}`),
              })),
            ]}
            value={type}
            onChange={setType}
          />
        </View>
      }
      items={records}
      getKey={record => record.id}
      getItemType={record => record.type}
      renderItem={renderRecord}
      empty={
        type || search ? (
          <EmptyState
            picture="search"
            title={t('records.list.noMatchTitle')}
            message={t('records.list.noMatchMessage')}
            actionLabel={t('records.list.clearFilters')}
            onAction={clearFilters}
          />
        ) : (
          <EmptyState
            picture="records"
            title={t('records.list.emptyTitle')}
            message={t('records.list.emptyMessage')}
            actionLabel={t('records.list.add')}
            onAction={() => openForMember('UploadRecord')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  filters: {gap: spacing.sm},
});
