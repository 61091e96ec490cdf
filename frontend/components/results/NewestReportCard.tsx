import type {Member} from '@kushalam/domain/contract/family';
import {recordRoutes} from '@kushalam/domain/contract/records';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiQuery} from '../../hooks/useApiQuery';
import RecordCard from '../records/RecordCard';
import SectionTitle from '../SectionTitle';

export default function NewestReportCard({
  member,
}: {
  member: Member;
}): ReactElement | null {
  const {t} = useTranslation();
  const {data} = useApiQuery(
    recordRoutes.getNewestReport,
    {params: {id: member.id}},
    {events: ['record.changed']},
  );
  if (!data?.record) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('results.latest.newestReport')} />
      <RecordCard record={data.record} />
    </>
  );
}
