import {
  listAlarmingReadings,
  type PatientVitals,
} from '@kushalam/domain/care/vitals';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {colors} from '../../theme';
import Card from '../Card';
import Text from '../Text';
import EmergencyCallButtons from '../emergency/EmergencyCallButtons';
import ReadingTile from './ReadingTile';

/** The emergency card for the alarming readings in `vitals`. Draws nothing if there are none. */
export default function AlarmCard({
  vitals,
}: {
  vitals: PatientVitals[];
}): ReactElement | null {
  const {t} = useTranslation();
  const readings = vitals.flatMap(listAlarmingReadings);
  if (readings.length === 0) {
    return null;
  }
  return (
    <Card testID="alarm-card" tone="red" style={styles.card}>
      <Text variant="heading" headingLevel={2} color="red">
        {t('homeCare.alarm.title')}
      </Text>
      {readings.map((reading, index) => (
        <ReadingTile key={index} tone="white" reading={reading} />
      ))}
      <EmergencyCallButtons />
      <Text variant="small">{t('homeCare.alarm.doNotWait')}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {borderWidth: 2, borderColor: colors.red},
});
