import type {Tracking} from '@kushalam/domain/contract/bookings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useBookingFormat} from '../../hooks/bookings/useBookingFormat';
import Text from '../Text';

/** Explains why a step can be overdue while its new due time is still ahead. */
export default function FirstPromise({
  nextStep,
}: Pick<Tracking, 'nextStep'>): ReactElement | null {
  const {t} = useTranslation();
  const format = useBookingFormat();
  if (!nextStep || nextStep.firstDueAt === nextStep.dueAt) {
    return null;
  }
  return (
    <Text variant="smallStrong" color="amber">
      {t('bookings.firstPromised', {
        time: format.deadline(nextStep.firstDueAt),
      })}
    </Text>
  );
}
