import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  colors,
  radii,
  spacing,
  tones,
  type IconName,
  type Tone,
} from '../theme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export default function Badge({
  label,
  tone = 'mint',
  icon,
}: BadgeProps): ReactElement {
  const {background, foreground} = tones[tone];
  return (
    <View style={styles.container}>
      <Row
        gap={spacing.xs}
        style={[styles.badge, {backgroundColor: colors[background]}]}>
        {icon && <Icon name={icon} size={16} color={foreground} />}
        <Text variant="smallStrong" color={foreground}>
          {label}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge at its label's width in a column and centred in a row.
  container: {flexDirection: 'row', maxWidth: '100%'},
  badge: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.control,
  },
});
