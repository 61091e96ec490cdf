import type {RecordResult} from '@kushalam/domain/contract/records';
import type {Result} from '@kushalam/domain/contract/results';
import {formatDate} from '@kushalam/domain/dateFormat';
import {isOutsideRange} from '@kushalam/domain/results/judge';
import {formatBesideUnit} from '@kushalam/domain/results/units';
import {joinDetails} from '@kushalam/domain/text';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useLanguage} from '../../hooks/useLanguage';
import {spacing, type Tone} from '../../theme';
import {getResultName} from '../../utils/resultText';
import Card from '../Card';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';
import FlagBadge from './FlagBadge';
import Measurement from './Measurement';
import RangeBar from './RangeBar';

interface ResultCardProps {
  result: RecordResult;
  memberId: string;
}

function getTone({flag, isCritical}: Result): Tone {
  if (isCritical) {
    return 'red';
  }
  return isOutsideRange(flag) ? 'cream' : 'white';
}

/** One result with its range and previous value. A known analyte opens its trend. */
export default function ResultCard({
  result,
  memberId,
}: ResultCardProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const {analyteCode, previous, range, unit} = result;

  const previousText =
    previous &&
    t('results.previous', {
      value: formatBesideUnit(previous, unit),
      date: formatDate(previous.collectedOn, language),
    });

  return (
    <Card
      testID="result"
      tone={getTone(result)}
      onPress={
        analyteCode
          ? () => navigation.navigate('Trend', {memberId, analyteCode})
          : undefined
      }
      style={styles.card}>
      <Row wrap gap={spacing.xs} justify="space-between">
        <Text variant="bodyStrong">{getResultName(result, language)}</Text>
        <FlagBadge result={result} />
      </Row>
      <Row justify="space-between">
        <Measurement result={result} variant="headline" />
        {analyteCode ? <Icon name="chevron-right" color="muted" /> : null}
      </Row>
      <RangeBar result={result} />
      <Text variant="small" color="muted">
        {joinDetails([
          range ? t('results.range', {range}) : t('results.noRange'),
          previousText,
        ])}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 2, paddingVertical: spacing.md},
});
