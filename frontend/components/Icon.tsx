import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type {ReactElement} from 'react';
import {colors, type ColorName, type IconName} from '../theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning. */
export default function Icon({
  name,
  size = 24,
  color = 'ink',
}: IconProps): ReactElement {
  return (
    <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} />
  );
}
