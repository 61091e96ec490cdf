import {criticalResultRoutes} from '@kushalam/domain/contract/criticalResults';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import QueryView from '../../components/QueryView';
import CriticalResultCard from '../../components/results/CriticalResultCard';
import Screen from '../../components/Screen';
import {useApiQuery} from '../../hooks/useApiQuery';
import {useLanguage} from '../../hooks/useLanguage';
import {useMarkSubjectRead} from '../../hooks/useNotices';
import type {ScreenProps} from '../../navigation/routes';
import {getErrorMessage, hasErrorCode} from '../../utils/apiError';

export default function CriticalResultScreen({
  route,
  navigation,
}: ScreenProps<'CriticalResult'>): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const query = useApiQuery(
    criticalResultRoutes.getCriticalResult,
    {params: {id: route.params.criticalResultId}},
    // A stored copy would still show the value offline after the lab withdraws the alert.
    {events: ['critical.changed', 'record.changed'], persist: false},
  );
  useMarkSubjectRead(
    {type: 'critical_result', id: route.params.criticalResultId},
    query,
  );
  const recordId = query.data?.recordId;

  return (
    <Screen
      title={t('results.critical.title')}
      subtitle={query.data?.patientName}
      query={query}>
      {hasErrorCode(query.error, 'critical_result_withdrawn') ? (
        <EmptyState
          picture="shield"
          title={t('results.critical.withdrawnTitle')}
          message={getErrorMessage(query.error, language)}
        />
      ) : (
        <QueryView query={query}>
          {criticalResult => (
            <CriticalResultCard criticalResult={criticalResult} />
          )}
        </QueryView>
      )}
      {recordId ? (
        <Button
          variant="secondary"
          icon="science"
          label={t('results.critical.openReport')}
          onPress={() => navigation.navigate('RecordDetail', {recordId})}
        />
      ) : null}
    </Screen>
  );
}
