import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import CriticalResultForm from '../../components/publishing/CriticalResultForm';
import ReportDraftLoader from '../../components/publishing/ReportDraftLoader';
import type {ScreenProps} from '../../navigation/routes';

export default function MarkCriticalScreen({
  route,
}: ScreenProps<'MarkCritical'>): ReactElement {
  const {t} = useTranslation();
  return (
    <ReportDraftLoader
      bookingId={route.params.bookingId}
      purpose="publish"
      title={t('results.critical.title')}>
      {(draft, header) => <CriticalResultForm draft={draft} header={header} />}
    </ReportDraftLoader>
  );
}
