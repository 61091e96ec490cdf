import type {ReactElement} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {colors, spacing, tones, TOUCH_TARGET, type IconName} from '../theme';
import Icon from './Icon';
import LargeText from './LargeText';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  primary: tones.ink,
  secondary: tones.mist,
  sage: tones.sage,
  white: tones.white,
  danger: tones.solidRed,
  link: {background: null, foreground: 'forest'},
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  /** Sizes the button to its label. */
  isCompact?: boolean;
  /** For the easy Home. */
  isLarge?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  disabled = false,
  isCompact = false,
  isLarge = false,
  'aria-label': ariaLabel,
  style,
}: ButtonProps): ReactElement {
  const {background, foreground} = VARIANTS[variant];
  const Label = isLarge ? LargeText : Text;
  return (
    <Touchable
      aria-label={ariaLabel ?? label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        background ? {backgroundColor: colors[background]} : styles.link,
        isCompact && styles.compact,
        isLarge && styles.large,
        isLoading && styles.loading,
        style,
      ]}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} size={isLarge ? 32 : 22} color={foreground} />
      )}
      <Label
        variant={isLarge ? 'headline' : 'bodyStrong'}
        color={foreground}
        align="center">
        {label}
      </Label>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
    borderRadius: TOUCH_TARGET / 2,
  },
  link: {paddingHorizontal: spacing.xs},
  compact: {alignSelf: 'flex-start'},
  large: {minHeight: 72, borderRadius: 36},
  loading: {opacity: 0.8},
});
