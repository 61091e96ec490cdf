import type {Tracking} from '@kushalam/domain/contract/bookings';
import {toIndiaDate} from '@kushalam/domain/time';
import {useTranslation} from 'react-i18next';
import {useFormat, type Format} from '../useFormat';

interface BookingFormat extends Format {
  /** "Tomorrow, 7:00 am – 9:00 am". Empty for a booking without a window. */
  window: (window: Partial<Pick<Tracking, 'startsAt' | 'endsAt'>>) => string;
  /** "today by 6:00 pm", for the middle of a sentence. */
  deadline: (dueAt: string) => string;
  /** The whole window if the step is due at the window's end, or else the deadline. */
  dueTime: (tracking: Tracking, dueAt: string) => string;
}

export function useBookingFormat(): BookingFormat {
  const {t} = useTranslation();
  const format = useFormat();

  function formatMidSentenceDay(instant: string): string {
    const day = format.relativeDate(toIndiaDate(instant));
    // "Today" loses its capital letter; "Wed 6 Jan" does not.
    return /\d/.test(day) ? day : day.toLowerCase();
  }

  function formatDeadline(dueAt: string): string {
    return t('bookings.deadline', {
      day: formatMidSentenceDay(dueAt),
      time: format.time(dueAt),
    });
  }

  return {
    ...format,
    window: ({startsAt, endsAt}) =>
      startsAt && endsAt
        ? `${format.relativeDate(toIndiaDate(startsAt))}, ${format.timeRange(startsAt, endsAt)}`
        : '',
    deadline: formatDeadline,
    dueTime: ({startsAt, endsAt}, dueAt) =>
      startsAt && endsAt === dueAt
        ? `${formatMidSentenceDay(startsAt)}, ${format.timeRange(startsAt, endsAt)}`
        : formatDeadline(dueAt),
  };
}
