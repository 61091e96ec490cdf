import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ReportDraftLoader from '../../components/publishing/ReportDraftLoader';
import WithdrawalForm from '../../components/publishing/WithdrawalForm';
import type {ScreenProps} from '../../navigation/routes';

export default function WithdrawReportScreen({
  route,
  navigation,
}: ScreenProps<'WithdrawReport'>): ReactElement {
  const {t} = useTranslation();
  return (
    <ReportDraftLoader
      bookingId={route.params.bookingId}
      purpose="correct"
      title={t('publishing.withdraw.title')}>
      {(draft, header) => (
        <WithdrawalForm
          draft={draft}
          header={header}
          onCorrectInstead={() =>
            navigation.replace('CorrectReport', route.params)
          }
        />
      )}
    </ReportDraftLoader>
  );
}
