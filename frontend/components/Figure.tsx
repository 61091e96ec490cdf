import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useDevice} from '../device/DeviceContext';
import {spacing} from '../theme';
import Card from './Card';
import Text from './Text';

/** Three figures fit side by side at 320 px and the default text size. */
const MIN_WIDTH = 88;

interface FigureProps extends PropsWithChildren {
  label: string;
  caption: string;
  onPress: () => void;
}

/** One of Home's key numbers, for a wrapping row. */
export default function Figure({
  label,
  caption,
  onPress,
  children,
}: FigureProps): ReactElement {
  const {useFontScale} = useDevice();
  const flexBasis = MIN_WIDTH * useFontScale();
  return (
    <Card
      isInner
      tone="mist"
      onPress={onPress}
      style={[styles.figure, {flexBasis}]}>
      <Text variant="small" color="muted" align="center" style={styles.label}>
        {label}
      </Text>
      {children}
      <Text variant="small" color="muted" align="center">
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: {flexGrow: 1, gap: 0, paddingHorizontal: spacing.xs},
  // Aligns the values of figures whose labels take different numbers of lines.
  label: {flexGrow: 1},
});
