import type {ReactElement} from 'react';
import type {TextVariant} from '../../theme';
import Text from '../Text';

interface AdherencePercentProps {
  percent: number | null;
  variant: TextVariant;
}

export default function AdherencePercent({
  percent,
  variant,
}: AdherencePercentProps): ReactElement {
  return (
    <Text variant={variant} align="center">
      {percent ?? '–'}
      {percent !== null && <Text variant="small">{'\u00A0%'}</Text>}
    </Text>
  );
}
