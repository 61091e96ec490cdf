import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  colors,
  radii,
  spacing,
  tones,
  TOUCH_TARGET,
  type Tone,
} from '../../theme';
import Text from '../Text';
import Touchable from '../Touchable';

/** The narrowest width, at the default text size, that holds a time in every language. */
export const MIN_SLOT_WIDTH = 78;

interface SlotButtonProps extends ComponentProps<typeof Touchable> {
  label: string;
  tone: Tone;
}

export default function SlotButton({
  label,
  tone,
  style,
  ...props
}: SlotButtonProps): ReactElement {
  const {background, foreground} = tones[tone];
  return (
    <Touchable
      {...props}
      style={[styles.slot, {backgroundColor: colors[background]}, style]}>
      <Text variant="smallStrong" color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    padding: spacing.xs,
    borderRadius: radii.control,
  },
});
