import {listVitalReadings} from '@kushalam/domain/care/vitals';
import type {Vitals} from '@kushalam/domain/contract/homeCare';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import {useFormat} from '../../hooks/useFormat';
import {spacing} from '../../theme';
import Card from '../Card';
import Row from '../Row';
import Text from '../Text';
import Measurement from '../results/Measurement';

/** Two readings fit side by side in a card at 320 px and the default text size. */
const MIN_READING_WIDTH = 120;

/** One set of readings, under the time at which they were measured. */
export default function ReadingGrid({vitals}: {vitals: Vitals}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {useFontScale} = useDevice();
  const flexBasis = MIN_READING_WIDTH * useFontScale();
  return (
    <>
      <Text variant="small" color="muted">
        {format.dateTime(vitals.measuredAt)}
      </Text>
      <Row wrap gap={spacing.sm} align="stretch">
        {listVitalReadings(vitals).map(({name, alarm, ...measurement}) => (
          <Card
            key={name.en}
            accessible
            isInner
            testID="vital"
            tone={alarm ? 'red' : 'mist'}
            style={[styles.reading, {flexBasis}]}>
            <Text variant="small" color="muted">
              {format.localize(name)}
            </Text>
            <Measurement result={measurement} variant="title" />
            {alarm && (
              <Text variant="smallStrong" color="red">
                {t(`homeCare.alarm.${alarm}`)}
              </Text>
            )}
          </Card>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  reading: {flexGrow: 1, gap: 0},
});
