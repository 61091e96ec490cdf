import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, spacing, tones, TOUCH_TARGET, type Tone} from '../../theme';
import CallButton from '../emergency/CallButton';
import Icon from '../Icon';
import Text from '../Text';

/** A button that dials `phone`. */
export default function PhoneButton({
  phone,
  label,
  caption,
  tone = 'ink',
}: {
  phone: string;
  label: string;
  caption?: string;
  tone?: Tone;
}): ReactElement {
  const {background, foreground} = tones[tone];
  return (
    <CallButton
      number={phone}
      label={caption ? `${label}, ${caption}` : label}
      style={[styles.button, {backgroundColor: colors[background]}]}>
      <Icon name="call" size={22} color={foreground} />
      <View style={styles.text}>
        <Text variant="bodyStrong" color={foreground} align="center">
          {label}
        </Text>
        {caption ? (
          <Text variant="small" color={foreground} align="center">
            {caption}
          </Text>
        ) : null}
      </View>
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
  },
  text: {flexShrink: 1},
});
