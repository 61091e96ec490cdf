import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {colors, spacing, TOUCH_TARGET, type IconName} from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

interface ChipProps extends Pick<ViewProps, 'onLayout'> {
  label: string;
  description?: string;
  isSelected?: boolean;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
  role?: 'checkbox' | 'radio' | 'button';
}

export default function Chip({
  label,
  description,
  isSelected = false,
  onPress,
  icon,
  disabled,
  role = 'checkbox',
  onLayout,
}: ChipProps): ReactElement {
  const color = isSelected ? 'white' : 'ink';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={disabled}
      onLayout={onLayout}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <View style={styles.text}>
        <Text variant="smallStrong" color={color} align="center">
          {label}
        </Text>
        {description ? (
          <Text variant="small" color={color} align="center">
            {description}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.mist,
  },
  selected: {backgroundColor: colors.ink},
  text: {flexShrink: 1},
});
