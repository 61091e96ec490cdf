import type {ResultChange} from '@kushalam/domain/contract/records';
import type {PrintedRow} from '@kushalam/domain/results/row';
import {joinDetails} from '@kushalam/domain/text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../../hooks/useLanguage';
import {spacing, type Tone} from '../../theme';
import {formatMeasurement, getResultName} from '../../utils/resultText';
import Card from '../Card';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';

/** A correction's old and new values. */
export default function ChangeList({
  changes,
  tone,
}: {
  changes: ResultChange[];
  tone: Tone;
}): ReactElement | null {
  const {t} = useTranslation();
  const language = useLanguage();
  if (changes.length === 0) {
    return null;
  }

  function describeRow(
    row: PrintedRow | null,
    counterpart: PrintedRow | null,
  ): string {
    if (!row?.value) {
      return t('results.correction.absent');
    }
    const hasRangeChanged = counterpart && counterpart.range !== row.range;
    return joinDetails([
      formatMeasurement(row),
      hasRangeChanged &&
        (row.range
          ? t('results.range', {range: row.range})
          : t('results.noRange')),
    ]);
  }

  return (
    <Card isInner tone={tone}>
      {changes.map((change, index) => {
        const name = getResultName(change, language);
        const before = describeRow(change.before, change.after);
        const after = describeRow(change.after, change.before);
        return (
          <View
            key={index}
            accessible
            role="group"
            aria-label={t('results.correction.change', {name, before, after})}>
            <Text variant="smallStrong">{name}</Text>
            <Row wrap gap={spacing.sm}>
              <Text color="muted" style={change.before && styles.replaced}>
                {before}
              </Text>
              <Icon name="arrow-forward" size={18} />
              <Text variant="bodyStrong">{after}</Text>
            </Row>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  replaced: {textDecorationLine: 'line-through'},
});
