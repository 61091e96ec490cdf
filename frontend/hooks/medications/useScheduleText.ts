import type {Schedule} from '@kushalam/domain/medications/schedule';
import {joinDetails} from '@kushalam/domain/text';
import {fromIndiaTime, toIndiaDate} from '@kushalam/domain/time';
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

  return ({active, times, startDate, endDate}) => {
    if (!active) {
      return t('medications.list.stopped');
    }
    if (endDate && endDate < today) {
      return t('medications.list.ended', {date: format.date(endDate)});
    }
    return joinDetails([
      times.map(time => format.time(fromIndiaTime(today, time))).join(', '),
      startDate > today &&
        t('medications.list.from', {date: format.date(startDate)}),
      endDate && t('medications.list.until', {date: format.date(endDate)}),
    ]);
  };
}
