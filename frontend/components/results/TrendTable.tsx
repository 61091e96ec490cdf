import type {DatedResult} from '@kushalam/domain/contract/results';
import {buildTrendSeries} from '@kushalam/domain/results/trend';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {formatMeasurement, formatNumber} from '../../utils/resultText';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import Text from '../Text';
import FlagText from './FlagText';
import Measurement from './Measurement';

/** Every result of a trend as it was printed. Each opens its report. */
export default function TrendTable({
  results,
}: {
  results: DatedResult[];
}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isStacked = useIsLargeText();
  const align = isStacked ? 'left' : 'right';
  const conversions = new Map(
    buildTrendSeries(results).flatMap(({unit, points}) =>
      points
        .filter(point => point.isConverted)
        .map(
          ({result, number}) =>
            [
              result,
              formatMeasurement({value: formatNumber(number), unit}),
            ] as const,
        ),
    ),
  );

  return (
    <ListGroup>
      {results.map((result, index) => (
        <ListRow
          key={index}
          title={format.date(result.collectedOn)}
          subtitle={result.providerName ?? t('records.addedByFamily')}
          onPress={() =>
            navigation.navigate('RecordDetail', {recordId: result.recordId})
          }
          trailing={
            <View style={!isStacked && styles.value}>
              <Measurement result={result} variant="bodyStrong" align={align} />
              <FlagText result={result} variant="small" align={align} />
              {conversions.has(result) && (
                <Text variant="small" align={align} color="muted">
                  {t('results.trend.converted', {
                    value: conversions.get(result),
                  })}
                </Text>
              )}
            </View>
          }
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  value: {maxWidth: '42%'},
});
