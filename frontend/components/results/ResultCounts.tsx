import type {Result} from '@kushalam/domain/contract/results';
import {isOutsideRange} from '@kushalam/domain/results/judge';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {spacing, tones} from '../../theme';
import Card from '../Card';
import Row from '../Row';
import Text from '../Text';

export default function ResultCounts({
  results,
}: {
  results: Result[];
}): ReactElement {
  const {t} = useTranslation();
  const outsideCount = results.filter(({flag}) => isOutsideRange(flag)).length;
  const withinCount = results.filter(({flag}) => flag === 'in_range').length;
  const counts = [
    {name: 'outside', tone: 'amber', count: outsideCount},
    {name: 'within', tone: 'mint', count: withinCount},
    {
      name: 'notJudged',
      tone: 'mist',
      count: results.length - outsideCount - withinCount,
    },
  ] as const;

  return (
    <Row wrap gap={spacing.sm} align="stretch">
      {counts
        .filter(({count}) => count > 0)
        .map(({name, tone, count}) => (
          <Card key={name} accessible isInner tone={tone} style={styles.box}>
            <Text variant="title" align="center" color={tones[tone].foreground}>
              {count}
            </Text>
            <Text variant="small" align="center" color={tones[tone].foreground}>
              {t(`results.counts.${name}`)}
            </Text>
          </Card>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {flexGrow: 1, minWidth: '30%', gap: 0, padding: spacing.sm},
});
