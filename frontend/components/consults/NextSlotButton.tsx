import {slotUnavailableSchema} from '@kushalam/domain/contract/consults';
import type {Slot} from '@kushalam/domain/contract/providers';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {getProblem} from '../../utils/apiError';
import Button from '../Button';

interface NextSlotButtonProps {
  error: unknown;
  isLoading?: boolean;
  onPress: (slot: Slot) => void;
}

/** Offers the next open slot, if `error` is a `slot_unavailable` problem that names one. */
export default function NextSlotButton({
  error,
  isLoading,
  onPress,
}: NextSlotButtonProps): ReactElement | null {
  const {t} = useTranslation();
  const format = useFormat();
  const nextSlot = slotUnavailableSchema.safeParse(getProblem(error)?.details)
    .data?.nextSlot;
  if (!nextSlot) {
    return null;
  }
  return (
    <Button
      variant="sage"
      label={t('consults.taken.next', {time: format.dateTime(nextSlot.start)})}
      isLoading={isLoading}
      onPress={() => onPress(nextSlot)}
    />
  );
}
