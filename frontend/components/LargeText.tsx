import type {ReactElement} from 'react';
import {useIsLargeText} from '../hooks/useIsLargeText';
import type {TextVariant} from '../theme';
import Text, {type TextProps} from './Text';

const SMALLER_VARIANTS: Partial<Record<TextVariant, TextVariant>> = {
  easyTitle: 'heading',
  easyBody: 'body',
  headline: 'heading',
  title: 'heading',
  heading: 'bodyStrong',
};

/** Large text that does not compound with a large system size, which would split words. */
export default function LargeText({
  variant = 'easyBody',
  ...props
}: TextProps): ReactElement {
  const smallerVariant = SMALLER_VARIANTS[variant] ?? variant;
  return (
    <Text {...props} variant={useIsLargeText() ? smallerVariant : variant} />
  );
}
