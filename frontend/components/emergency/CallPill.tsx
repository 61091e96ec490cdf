import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {colors, spacing, TOUCH_TARGET} from '../../theme';
import Icon from '../Icon';
import Text from '../Text';
import CallButton from './CallButton';

interface CallPillProps {
  number: string;
  /** Includes the digits. */
  text: string;
  /** The accessible name, if it differs from `text`. */
  label?: string;
  isOutlined?: boolean;
}

export default function CallPill({
  number,
  text,
  label,
  isOutlined = false,
}: CallPillProps): ReactElement {
  const color = isOutlined ? 'red' : 'white';
  return (
    <CallButton
      number={number}
      label={label ?? text}
      style={[styles.pill, isOutlined && styles.outlined]}>
      <Icon name="call" size={22} color={color} />
      <Text variant="bodyStrong" color={color} align="center">
        {text}
      </Text>
    </CallButton>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    minWidth: 2 * TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 2,
    borderColor: colors.red,
    backgroundColor: colors.red,
  },
  outlined: {backgroundColor: colors.white},
});
