import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, tones, TOUCH_TARGET, type IconName} from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const MAX_BADGE_COUNT = 9;

const VARIANTS = {
  sage: tones.sage,
  mist: tones.mist,
  plain: {background: null, foreground: 'ink'},
  onDark: {background: null, foreground: 'white'},
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  badgeCount?: number;
  disabled?: boolean;
}

export default function IconButton({
  icon,
  label,
  onPress,
  variant = 'sage',
  badgeCount = 0,
  disabled,
}: IconButtonProps): ReactElement {
  const {background, foreground} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && {backgroundColor: colors[background]},
      ]}>
      <Icon name={icon} color={foreground} />
      {badgeCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="tabLabel" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  badge: {
    position: 'absolute',
    top: 4,
    right: 3,
    minWidth: 19,
    height: 19,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.sage,
  },
});
