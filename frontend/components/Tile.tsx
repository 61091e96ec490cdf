import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {spacing, tones, type IconName, type Tone} from '../theme';
import Card from './Card';
import Icon from './Icon';
import Text from './Text';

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
  return (
    <Card tone={tone} aria-label={label} onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={28} color={foreground} />
      <Text variant="bodyStrong" color={foreground} align="center">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
  },
});
