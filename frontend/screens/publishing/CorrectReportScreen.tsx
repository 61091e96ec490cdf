import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import ReportDraftLoader from '../../components/publishing/ReportDraftLoader';
import ReportForm from '../../components/publishing/ReportForm';
import Screen from '../../components/Screen';
import type {ScreenProps} from '../../navigation/routes';

export default function CorrectReportScreen({
  route,
}: ScreenProps<'CorrectReport'>): ReactElement {
  const {t} = useTranslation();
  return (
    <ReportDraftLoader
      bookingId={route.params.bookingId}
      purpose="correct"
      title={t('publishing.correct.title')}>
      {(draft, header) =>
        draft.published ? (
          <ReportForm draft={draft} purpose="correct" header={header} />
        ) : (
          <Screen {...header}>
            <EmptyState
              picture="records"
              title={t('publishing.notPublished')}
            />
          </Screen>
        )
      }
    </ReportDraftLoader>
  );
}
