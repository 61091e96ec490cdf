import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {colors, spacing, TOUCH_TARGET} from '../../theme';
import CallButton from '../emergency/CallButton';
import Icon from '../Icon';
import Text from '../Text';

/** A main button that dials `phone`. */
export default function PhoneButton({
  phone,
  label,
}: {
  phone: string;
  label: string;
}): ReactElement {
  return (
    <CallButton number={phone} label={label} style={styles.button}>
      <Icon name="call" size={22} color="white" />
      <Text variant="bodyStrong" color="white" align="center">
        {label}
      </Text>
    </CallButton>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.ink,
  },
});
