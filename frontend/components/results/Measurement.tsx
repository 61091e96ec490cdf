import type {Result} from '@kushalam/domain/contract/results';
import type {ReactElement} from 'react';
import type {TextVariant} from '../../theme';
import Text, {type TextProps} from '../Text';

interface MeasurementProps {
  result: Pick<Result, 'value' | 'unit'>;
  variant: TextVariant;
  align?: TextProps['align'];
}

/** Longer values are sentences, which do not suit a figure's type size. */
const MAX_FIGURE_LENGTH = 12;

/** A value as printed, in large type, with its unit. */
export default function Measurement({
  result: {value, unit},
  variant,
  align,
}: MeasurementProps): ReactElement {
  return (
    <Text
      variant={value.length > MAX_FIGURE_LENGTH ? 'bodyStrong' : variant}
      align={align}>
      {value}
      {unit ? <Text variant="small">{` ${unit}`}</Text> : null}
    </Text>
  );
}
