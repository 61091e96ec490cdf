import {getSlotWindow} from '@kushalam/domain/care/slots';
import type {Availability} from '@kushalam/domain/contract/labs';
import type {Slot} from '@kushalam/domain/contract/providers';
import type {HealthRecord} from '@kushalam/domain/contract/records';
import {toIndiaDate} from '@kushalam/domain/time';

export type AttachedRecord = Pick<
  HealthRecord,
  'id' | 'memberId' | 'title' | 'localizedTitle' | 'date'
>;

/** The checkout's initial choices, which each screen before it passes on. */
export interface ConsultDefaults {
  memberId?: string;
  record?: AttachedRecord;
}

export function groupSlotsByDay(slots: Slot[]): Availability {
  const days: Availability['days'] = [];
  for (const slot of slots) {
    const date = toIndiaDate(slot.start);
    const lastDay = days.at(-1);
    if (lastDay?.date === date) {
      lastDay.windows.push(getSlotWindow(slot));
    } else {
      days.push({date, windows: [getSlotWindow(slot)]});
    }
  }
  return {isCovered: true, isMorningOnly: false, days};
}
