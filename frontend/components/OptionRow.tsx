import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing, TOUCH_TARGET} from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const ICONS = {
  radio: {checked: 'radio-button-checked', unchecked: 'radio-button-unchecked'},
  checkbox: {checked: 'check-box', unchecked: 'check-box-outline-blank'},
} as const;

interface OptionRowProps {
  role: keyof typeof ICONS;
  label: string;
  description?: string;
  isChecked: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export default function OptionRow({
  role,
  label,
  description,
  isChecked,
  disabled,
  onPress,
}: OptionRowProps): ReactElement {
  const icon = ICONS[role][isChecked ? 'checked' : 'unchecked'];
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.row,
        isChecked && styles.checked,
        disabled && styles.disabled,
      ]}>
      <Icon
        name={disabled ? 'lock-outline' : icon}
        color={isChecked ? 'forest' : 'muted'}
      />
      <View style={styles.text}>
        <Text variant="bodyStrong" color={disabled ? 'muted' : 'ink'}>
          {label}
        </Text>
        {description ? (
          <Text variant="small" color="muted">
            {description}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET + spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.mist,
    backgroundColor: colors.mist,
  },
  checked: {borderColor: colors.forest, backgroundColor: colors.mint},
  // The description says why the option is disabled, so it stays readable.
  disabled: {opacity: 1, backgroundColor: colors.white},
  text: {flex: 1},
});
