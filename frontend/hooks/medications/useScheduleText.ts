import type {Schedule} from '@kushalam/domain/medications/schedule';
import {joinDetails} from '@kushalam/domain/text';
import {
  fromIndiaTime,
  toIndiaDate,
  type PlainDate,
} from '@kushalam/domain/time';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../useFormat';
import {useNow} from '../useNow';

/** Returns a formatter for text such as "8:00 am, 8:00 pm · until 15 Jan 2027". */
export function useScheduleText(): (
  schedule: Omit<Schedule, 'scheduledAfter'>,
) => string {
  const {t} = useTranslation();
  const format = useFormat();
  const today = toIndiaDate(useNow());

  const formatTime = (time: string): string =>
    format.time(fromIndiaTime(today, time));

  function formatEnd(endDate: PlainDate, endTime: string | null): string {
    const date = format.date(endDate);
    return endTime ? `${date}, ${formatTime(endTime)}` : date;
  }

  return ({active, times, startDate, endDate, endTime}) => {
    if (!active) {
      return t('medications.list.stopped');
    }
    if (endDate && endDate < today) {
      return t('medications.list.ended', {date: format.date(endDate)});
    }
    return joinDetails([
      times.map(formatTime).join(', '),
      startDate > today &&
        t('medications.list.from', {date: format.date(startDate)}),
      endDate &&
        t('medications.list.until', {date: formatEnd(endDate, endTime)}),
    ]);
  };
}
