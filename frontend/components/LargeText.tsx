import type {ReactElement} from 'react';
import {useDevice} from '../device/DeviceContext';
import {LARGE_FONT_SCALE, textVariants} from '../theme';
import Text, {type TextProps} from './Text';

/** Very large text that does not compound with a large system size, which would split words. */
export default function LargeText({
  variant = 'easyBody',
  ...props
}: TextProps): ReactElement {
  const {useFontScale} = useDevice();
  const bodyVariant = textVariants[variant].isBold ? 'heading' : 'body';
  return (
    <Text
      {...props}
      variant={useFontScale() >= LARGE_FONT_SCALE ? bodyVariant : variant}
    />
  );
}
