import type {DatedResult} from '@kushalam/domain/contract/results';
import {
  buildTrendSeries,
  getLatestChange,
  type TrendSeries,
} from '@kushalam/domain/results/trend';
import {joinDetails} from '@kushalam/domain/text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {spacing} from '../../theme';
import {formatNumber} from '../../utils/resultText';
import Card from '../Card';
import Row from '../Row';
import Text from '../Text';
import FlagBadge from './FlagBadge';
import Measurement from './Measurement';
import RangeBar from './RangeBar';
import TrendChart from './TrendChart';

function spansTwoDates({points}: TrendSeries<DatedResult>): boolean {
  return points[0]?.result.collectedOn !== points.at(-1)?.result.collectedOn;
}

/** An analyte's newest value, its change, and a chart per unit. `results` are newest first. */
export default function TrendCard({
  results,
}: {
  results: DatedResult[];
}): ReactElement | null {
  const {t} = useTranslation();
  const format = useFormat();
  const [latest] = results;
  if (!latest) {
    return null;
  }
  const allSeries = buildTrendSeries(results);
  const chartedSeries = allSeries.filter(spansTwoDates);
  const change = getLatestChange(results);

  function describeChange({
    difference,
    previous,
  }: NonNullable<typeof change>): string {
    const date = format.date(previous.collectedOn);
    if (difference === 0) {
      return t('results.trend.unchanged', {date});
    }
    return t(difference > 0 ? 'results.trend.higher' : 'results.trend.lower', {
      difference: formatNumber(Math.abs(difference)),
      date,
    });
  }

  return (
    <Card>
      <View>
        <Row wrap gap={spacing.xs} justify="space-between">
          <Measurement result={latest} variant="display" />
          <FlagBadge result={latest} />
        </Row>
        <Text variant="small" color="muted">
          {change
            ? describeChange(change)
            : joinDetails([
                format.date(latest.collectedOn),
                latest.range && t('results.range', {range: latest.range}),
              ])}
        </Text>
      </View>
      {chartedSeries.length === 0 && <RangeBar result={latest} />}
      {chartedSeries.map(series => (
        <View key={series.unit}>
          {(allSeries.length > 1 || series.unit !== latest.unit) && (
            <Text variant="smallStrong">
              {series.unit
                ? t('results.trend.inUnit', {unit: series.unit})
                : t('results.trend.withoutUnit')}
            </Text>
          )}
          <TrendChart series={series} />
        </View>
      ))}
      {allSeries.length > 1 && (
        <Text variant="small" color="muted">
          {t('results.trend.separateUnits')}
        </Text>
      )}
      {allSeries.length === 1 && chartedSeries.length === 0 && (
        <Text variant="small" color="muted">
          {t('results.trend.single')}
        </Text>
      )}
    </Card>
  );
}
