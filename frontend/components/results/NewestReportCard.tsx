import type {Member} from '@kushalam/domain/contract/family';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useNewestReport} from '../../hooks/results/useResultQueries';
import RecordCard from '../records/RecordCard';
import SectionTitle from '../SectionTitle';

export default function NewestReportCard({
  member,
}: {
  member: Member;
}): ReactElement | null {
  const {t} = useTranslation();
  const record = useNewestReport(member.id);
  if (!record) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('results.latest.newestReport')} />
      <RecordCard record={record} />
    </>
  );
}
