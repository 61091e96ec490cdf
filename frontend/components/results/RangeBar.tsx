import type {Result} from '@kushalam/domain/contract/results';
import {layOutRangeBar} from '@kushalam/domain/results/rangeBar';
import type {ReactElement} from 'react';
import {StyleSheet, View, type DimensionValue} from 'react-native';
import {colors, radii, spacing} from '../../theme';

const TRACK_HEIGHT = 10;
const MARKER_SIZE = 20;

function toPercentage(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

/** Shows where a value lies against its range. The text beside it says the same. */
export default function RangeBar({
  result,
}: {
  result: Result;
}): ReactElement | null {
  const layout = layOutRangeBar(result);
  if (!layout) {
    return null;
  }
  const {rangeStart, rangeEnd, marker} = layout;
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[
          styles.range,
          {
            left: toPercentage(rangeStart),
            width: toPercentage(rangeEnd - rangeStart),
          },
        ]}
      />
      <View style={[styles.marker, {left: toPercentage(marker)}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: TRACK_HEIGHT,
    marginVertical: spacing.sm,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  range: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    minWidth: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.sage,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.ink,
  },
});
