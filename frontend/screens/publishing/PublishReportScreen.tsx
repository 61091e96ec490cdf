import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ReportDraftLoader from '../../components/publishing/ReportDraftLoader';
import ReportForm from '../../components/publishing/ReportForm';
import type {ScreenProps} from '../../navigation/routes';

export default function PublishReportScreen({
  route,
}: ScreenProps<'PublishReport'>): ReactElement {
  const {t} = useTranslation();
  return (
    <ReportDraftLoader
      bookingId={route.params.bookingId}
      purpose="publish"
      title={t('publishing.publish.title')}>
      {(draft, header) => (
        <ReportForm draft={draft} purpose="publish" header={header} />
      )}
    </ReportDraftLoader>
  );
}
