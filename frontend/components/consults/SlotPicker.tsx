import type {Slot} from '@kushalam/domain/contract/providers';
import {useMemo, type ReactElement} from 'react';
import {groupSlotsByDay} from '../../utils/consults';
import WindowPicker from '../bookings/WindowPicker';

interface SlotPickerProps {
  slots: Slot[];
  value: Slot | undefined;
  /** Undefined when the user turns to another day. */
  onChange: (slot: Slot | undefined) => void;
}

export default function SlotPicker({
  slots,
  value,
  onChange,
}: SlotPickerProps): ReactElement {
  const availability = useMemo(() => groupSlotsByDay(slots), [slots]);
  return (
    <WindowPicker
      hasSlots
      availability={availability}
      value={value?.start}
      onChange={start => onChange(slots.find(slot => slot.start === start))}
    />
  );
}
