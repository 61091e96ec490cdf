import type {Member} from '@kushalam/domain/contract/family';
import {
  formatDate,
  formatDateTime,
  formatRelativeDate,
  formatTime,
  formatTimeRange,
  formatWeekdayDate,
} from '@kushalam/domain/dateFormat';
import type {LocalizedText} from '@kushalam/domain/language';
import {formatRupees} from '@kushalam/domain/money';
import {
  getAge,
  INDIA_OFFSET_MINUTES,
  type Instant,
  type PlainDate,
} from '@kushalam/domain/time';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../device/DeviceContext';
import {useLanguage} from './useLanguage';
import {useNow} from './useNow';

export interface Format {
  time: (instant: Instant) => string;
  timeRange: (start: Instant, end: Instant) => string;
  dateTime: (instant: Instant) => string;
  date: (date: PlainDate) => string;
  weekdayDate: (date: PlainDate) => string;
  relativeDate: (date: PlainDate) => string;
  money: (amountPaise: number) => string;
  localize: (text: LocalizedText) => string;
  /** "Father · 72". */
  memberSummary: (member: Pick<Member, 'relation' | 'dob'>) => string;
}

/** Formatters for the interface language. Times are India time, labelled IST in another zone. */
export function useFormat(): Format {
  const {t} = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const {clock} = useDevice();
  const zoneLabel =
    clock.getUtcOffsetMinutes() === INDIA_OFFSET_MINUTES ? '' : ' IST';

  return {
    time: instant => formatTime(instant, language) + zoneLabel,
    timeRange: (start, end) =>
      formatTimeRange(start, end, language) + zoneLabel,
    dateTime: instant => formatDateTime(instant, now, language) + zoneLabel,
    date: date => formatDate(date, language),
    weekdayDate: date => formatWeekdayDate(date, language),
    relativeDate: date => formatRelativeDate(date, now, language),
    money: formatRupees,
    localize: text => text[language],
    memberSummary({relation, dob}) {
      const age = getAge(dob, now);
      const ageLabel = age < 1 ? t('family.underOneYear') : age;
      return `${t(`family.relations.${relation}`)} · ${ageLabel}`;
    },
  };
}
