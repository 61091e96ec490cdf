import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, tones, TOUCH_TARGET, type Tone} from '../theme';
import Text from './Text';

interface AvatarProps {
  name: string;
  /** Replaces the name's initial. */
  label?: string;
  size?: number;
  tone?: Tone;
}

/** Returns the first letter, with its vowel sign, of the first word that is not an initial or a title. */
function getInitial(name: string): string {
  const givenName = name.replace(/^(\S{1,3}\.\s*)+(?=\S)/, '');
  return /\p{L}\p{M}*/u.exec(givenName)?.[0].toUpperCase() ?? '';
}

export default function Avatar({
  name,
  label,
  size = TOUCH_TARGET,
  tone = 'sage',
}: AvatarProps): ReactElement {
  const {background, foreground} = tones[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {width: size, height: size, backgroundColor: colors[background]},
      ]}>
      <Text
        variant="bodyStrong"
        color={foreground}
        allowFontScaling={false}
        style={{fontSize: Math.round(size * (label ? 0.29 : 0.36))}}>
        {label ?? getInitial(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
