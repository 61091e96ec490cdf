import type {Result} from '@kushalam/domain/contract/results';
import {isOutsideRange} from '@kushalam/domain/results/judge';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Text, {type TextProps} from '../Text';

interface FlagTextProps extends Pick<TextProps, 'variant' | 'align'> {
  result: Pick<Result, 'flag' | 'isCritical'>;
}

/** A result's flag as a word, where a badge does not fit. */
export default function FlagText({
  result: {flag, isCritical},
  ...textProps
}: FlagTextProps): ReactElement {
  const {t} = useTranslation();
  const flagColor = isOutsideRange(flag) ? 'amber' : 'muted';
  return (
    <Text {...textProps} color={isCritical ? 'red' : flagColor}>
      {t(`results.flags.${isCritical ? 'critical' : flag}`)}
    </Text>
  );
}
