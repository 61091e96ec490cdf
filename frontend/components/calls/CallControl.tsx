import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {colors, radii, tones, type IconName, type Tone} from '../../theme';
import Icon from '../Icon';
import Touchable from '../Touchable';

export const CALL_CONTROL_SIZE = 54;

interface CallControlProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  disabled?: boolean;
  onPress: () => void;
}

export default function CallControl({
  icon,
  label,
  tone = 'inkRaised',
  disabled,
  onPress,
}: CallControlProps): ReactElement {
  const {background, foreground} = tones[tone];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.control, {backgroundColor: colors[background]}]}>
      <Icon name={icon} size={26} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: {
    width: CALL_CONTROL_SIZE,
    height: CALL_CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
