import type {VisitWindow} from '@kushalam/domain/contract/labs';
import {toIndiaWallClock} from '@kushalam/domain/time';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import {useFormat} from '../../hooks/useFormat';
import {spacing} from '../../theme';
import FieldFrame from '../FieldFrame';
import SlotButton, {MIN_SLOT_WIDTH} from './SlotButton';

const DAY_PERIODS = [
  {name: 'morning', startHour: 0, endHour: 12},
  {name: 'afternoon', startHour: 12, endHour: 16},
  {name: 'evening', startHour: 16, endHour: 24},
] as const;

interface SlotGridProps {
  /** One day's slots. */
  windows: VisitWindow[];
  value: string | undefined;
  onChange: (startsAt: string) => void;
}

export default function SlotGrid({
  windows,
  value,
  onChange,
}: SlotGridProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {useFontScale, haptics} = useDevice();
  const gridWidth = useWindowDimensions().width - 2 * spacing.lg;
  const columnWidth = MIN_SLOT_WIDTH * useFontScale() + spacing.sm;
  const columnCount = Math.max(1, Math.floor(gridWidth / columnWidth));

  function renderSlot({startsAt}: VisitWindow): ReactElement {
    return (
      <View
        key={startsAt}
        style={[
          styles.cell,
          {width: `${Math.floor(1000 / columnCount) / 10}%`},
        ]}>
        <SlotButton
          role="radio"
          aria-checked={startsAt === value}
          tone={startsAt === value ? 'ink' : 'mist'}
          label={format.time(startsAt)}
          onPress={() => {
            haptics.playFeedback('selection');
            onChange(startsAt);
          }}
        />
      </View>
    );
  }

  return (
    <>
      {DAY_PERIODS.map(({name, startHour, endHour}) => {
        const label = t(`bookings.window.${name}`);
        const periodWindows = windows.filter(({startsAt}) => {
          const hour = toIndiaWallClock(startsAt).hour();
          return startHour <= hour && hour < endHour;
        });
        return (
          periodWindows.length > 0 && (
            <FieldFrame key={name} label={label}>
              <View role="radiogroup" aria-label={label} style={styles.grid}>
                {periodWindows.map(renderSlot)}
              </View>
            </FieldFrame>
          )
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs},
  cell: {padding: spacing.xs},
});
