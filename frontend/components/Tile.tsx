import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useDevice} from '../device/DeviceContext';
import {spacing, tones, type IconName, type Tone} from '../theme';
import Card from './Card';
import Icon from './Icon';
import Text from './Text';

/** Three tiles fit side by side at 320 px and the default text size. */
const MIN_WIDTH = 88;

interface TileProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  onPress: () => void;
}

export default function Tile({
  icon,
  label,
  tone = 'cream',
  onPress,
}: TileProps): ReactElement {
  const {foreground} = tones[tone];
  const {useFontScale} = useDevice();
  const flexBasis = MIN_WIDTH * useFontScale();
  return (
    <Card
      tone={tone}
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, {flexBasis}]}>
      <Icon name={icon} size={28} color={foreground} />
      <Text variant="bodyStrong" color={foreground} align="center">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: 2,
  },
});
