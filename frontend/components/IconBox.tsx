import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, tones, type IconName, type Tone} from '../theme';
import Icon from './Icon';

interface IconBoxProps {
  icon: IconName;
  tone?: Tone;
}

/** A decorative icon on a rounded square, for the start of a card or row. */
export default function IconBox({
  icon,
  tone = 'sage',
}: IconBoxProps): ReactElement {
  const {background, foreground} = tones[tone];
  return (
    <View style={[styles.box, {backgroundColor: colors[background]}]}>
      <Icon name={icon} size={22} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.box,
  },
});
