import {isCancelled} from '@kushalam/domain/bookings/journeyState';
import type {Tracking} from '@kushalam/domain/contract/bookings';
import type {ReactElement} from 'react';
import {useLanguage} from '../../hooks/useLanguage';
import {needsAttention} from '../../utils/bookings';
import Badge from '../Badge';

export default function StatusBadge({
  tracking,
}: {
  tracking: Tracking;
}): ReactElement {
  const label = tracking.statusLabel[useLanguage()];
  if (needsAttention(tracking)) {
    return <Badge label={label} tone="amber" icon="error-outline" />;
  }
  return <Badge label={label} tone={isCancelled(tracking) ? 'mist' : 'mint'} />;
}
