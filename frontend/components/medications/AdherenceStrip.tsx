import type {AdherenceDay} from '@kushalam/domain/contract/medications';
import {
  calculateAdherence,
  countDoses,
} from '@kushalam/domain/medications/adherence';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {colors, spacing} from '../../theme';
import Row from '../Row';
import Text from '../Text';

/** One bar per day, filled to the share of that day's doses that were taken. */
export default function AdherenceStrip({
  days,
}: {
  days: AdherenceDay[];
}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const incompleteDays = days
    .filter(day => day.skipped + day.missed > 0)
    .map(
      day =>
        `${format.weekdayDate(day.date)}: ${t('medications.today.count', countDoses([day]))}`,
    );

  return (
    <>
      <Row
        accessible
        role="img"
        aria-label={[t('medications.adherence.byDay'), ...incompleteDays].join(
          '. ',
        )}
        gap={3}>
        {days.map(day => {
          const percent = calculateAdherence([day]);
          return (
            <View key={day.date} style={styles.bar}>
              {percent === null && <View style={styles.empty} />}
              {percent !== null && percent < 100 && (
                <View style={[styles.untaken, {flex: 100 - percent}]} />
              )}
              {!!percent && <View style={[styles.taken, {flex: percent}]} />}
            </View>
          );
        })}
      </Row>
      <Row wrap gap={spacing.md}>
        {(['taken', 'untaken'] as const).map(kind => (
          <Row key={kind} gap={6} style={styles.legend}>
            <View style={[styles.swatch, styles[kind]]} />
            <Text variant="small" color="muted">
              {t(`medications.adherence.${kind}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {flex: 1, height: 44, gap: 2, justifyContent: 'flex-end'},
  empty: {height: 6, borderRadius: 3, backgroundColor: colors.track},
  taken: {borderRadius: 3, backgroundColor: colors.forest},
  untaken: {
    minHeight: 6,
    borderRadius: 3,
    borderWidth: 1,
    borderColor: colors.amber,
    backgroundColor: colors.amberTint,
  },
  legend: {maxWidth: '100%'},
  swatch: {width: 10, height: 10},
});
