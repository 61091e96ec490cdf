import type {RecordDetail} from '@kushalam/domain/contract/records';
import {sortByPriority} from '@kushalam/domain/results/resultOrder';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../Button';
import Text from '../Text';
import ResultCard from './ResultCard';
import ResultCounts from './ResultCounts';

const MIN_COLLAPSED_COUNT = 8;

/** A report's results, the most urgent first. Only results in range are ever collapsed. */
export default function ResultList({
  record,
}: {
  record: RecordDetail;
}): ReactElement {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const results = sortByPriority(record.results);
  const collapsedCount = Math.max(
    MIN_COLLAPSED_COUNT,
    results.filter(({flag, isCritical}) => isCritical || flag !== 'in_range')
      .length,
  );
  const visibleResults = isExpanded
    ? results
    : results.slice(0, collapsedCount);

  return (
    <>
      <ResultCounts results={results} />
      {visibleResults.map((result, index) => (
        <ResultCard key={index} result={result} memberId={record.memberId} />
      ))}
      {visibleResults.length < results.length && (
        <Button
          variant="secondary"
          icon="expand-more"
          label={t('results.showAll', {count: results.length})}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Text variant="small" color="muted" align="center">
        {t('results.disclaimer')}
      </Text>
    </>
  );
}
