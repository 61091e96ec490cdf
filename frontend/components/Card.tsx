import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {colors, effects, radii, spacing, tones, type Tone} from '../theme';
import Touchable from './Touchable';

const RAISED_TONES: Tone[] = ['cream', 'sage', 'ink', 'solidRed'];

interface CardProps extends ViewProps {
  tone?: Tone;
  /** A box inside another card. */
  isInner?: boolean;
  onPress?: () => void;
}

export default function Card({
  tone = 'cream',
  isInner = false,
  onPress,
  style,
  ...props
}: CardProps): ReactElement {
  const cardStyle = [
    styles.card,
    {backgroundColor: colors[tones[tone].background]},
    tone === 'white' && styles.outlined,
    isInner ? styles.inner : RAISED_TONES.includes(tone) && effects.raised,
    style,
  ];
  return onPress ? (
    <Touchable {...props} onPress={() => onPress()} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.lg, gap: spacing.sm, borderRadius: radii.card},
  inner: {padding: spacing.md, borderRadius: radii.box},
  outlined: {borderWidth: 1, borderColor: colors.line},
});
