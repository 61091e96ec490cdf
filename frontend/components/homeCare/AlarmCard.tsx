import {
  listAlarmingReadings,
  type VitalValues,
} from '@kushalam/domain/care/vitals';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useLanguage} from '../../hooks/useLanguage';
import {colors} from '../../theme';
import {joinDetails} from '../../utils/bookings';
import Card from '../Card';
import Text from '../Text';
import EmergencyCallButtons from '../emergency/EmergencyCallButtons';

/** The emergency card for the alarming readings in `vitals`. Draws nothing if there are none. */
export default function AlarmCard({
  vitals,
}: {
  vitals: VitalValues[];
}): ReactElement | null {
  const {t} = useTranslation();
  const language = useLanguage();
  const readings = vitals.flatMap(listAlarmingReadings);
  if (readings.length === 0) {
    return null;
  }
  return (
    <Card testID="alarm-card" tone="red" style={styles.card}>
      <Text variant="heading" headingLevel={2} color="red">
        {t('homeCare.alarm.title')}
      </Text>
      {readings.map(({name, value, unit, alarm}, index) => (
        <Text key={index} variant="bodyStrong">
          {joinDetails([
            `${name[language]} ${value} ${unit}`,
            alarm && t(`homeCare.alarm.${alarm}`),
          ])}
        </Text>
      ))}
      <EmergencyCallButtons />
      <Text variant="small">{t('homeCare.alarm.doNotWait')}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {borderWidth: 2, borderColor: colors.red},
});
