import {listVitalReadings} from '@kushalam/domain/care/vitals';
import type {Vitals} from '@kushalam/domain/contract/homeCare';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import {useFormat} from '../../hooks/useFormat';
import {spacing} from '../../theme';
import Row from '../Row';
import Text from '../Text';
import ReadingTile from './ReadingTile';

/** Two readings fit side by side in a card at 320 px and the default text size. */
const MIN_READING_WIDTH = 120;

/** One set of readings, under the time at which they were measured. */
export default function ReadingGrid({vitals}: {vitals: Vitals}): ReactElement {
  const format = useFormat();
  const {useFontScale} = useDevice();
  const minWidth = MIN_READING_WIDTH * useFontScale();
  return (
    <>
      <Text variant="small" color="muted">
        {format.dateTime(vitals.measuredAt)}
      </Text>
      <Row wrap gap={spacing.sm} align="stretch">
        {listVitalReadings(vitals).map(reading => {
          const hasTwoFigures = reading.value.includes('/');
          return (
            <ReadingTile
              key={reading.name.en}
              testID="vital"
              reading={reading}
              tone={reading.alarm ? 'red' : 'mist'}
              style={[
                styles.tile,
                {flexBasis: hasTwoFigures ? '100%' : minWidth},
              ]}
            />
          );
        })}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1},
});
