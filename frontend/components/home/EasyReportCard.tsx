import type {Member} from '@kushalam/domain/contract/family';
import {getRecordTitle} from '@kushalam/domain/contract/records';
import {joinDetails} from '@kushalam/domain/text';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useNewestReport} from '../../hooks/results/useResultQueries';
import {useFormat} from '../../hooks/useFormat';
import {useLanguage} from '../../hooks/useLanguage';
import LargeText from '../LargeText';
import EasyCard from './EasyCard';

export default function EasyReportCard({
  member,
}: {
  member: Member;
}): ReactElement | null {
  const {t} = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const navigation = useNavigation();
  const record = useNewestReport(member.id);
  if (!record) {
    return null;
  }

  const details = [
    format.relativeDate(record.date),
    record.isUnread && t('records.badges.unread'),
    record.isCorrected && t('records.badges.corrected'),
  ];
  return (
    <EasyCard
      icon="description"
      title={t('results.latest.newestReport')}
      onPress={() =>
        navigation.navigate('RecordDetail', {recordId: record.id})
      }>
      <LargeText variant="easyTitle">
        {getRecordTitle(record, language)}
      </LargeText>
      <LargeText>{joinDetails(details)}</LargeText>
    </EasyCard>
  );
}
