import dayjs from 'dayjs';
import 'dayjs/locale/hi.js';
import 'dayjs/locale/te.js';
import type {Language, LocalizedText} from './language';
import {
  addDays,
  toIndiaDate,
  toIndiaWallClock,
  type Instant,
  type PlainDate,
} from './time';

const TODAY: LocalizedText = {en: 'Today', hi: 'आज', te: 'ఈరోజు'};
const TOMORROW: LocalizedText = {en: 'Tomorrow', hi: 'कल', te: 'రేపు'};
// Hindi has one word for both adjacent days, so yesterday is qualified.
const YESTERDAY: LocalizedText = {en: 'Yesterday', hi: 'बीता कल', te: 'నిన్న'};

// Hindi and Telugu month abbreviations are not in everyday use.
const MONTH_TOKEN: LocalizedText = {en: 'MMM', hi: 'MMMM', te: 'MMMM'};

function getDayPeriod(hour: number): Record<'hi' | 'te', string> {
  if (hour < 4 || hour >= 20) {
    return {hi: 'रात', te: 'రాత్రి'};
  }
  if (hour < 12) {
    return {hi: 'सुबह', te: 'ఉదయం'};
  }
  return hour < 16 ? {hi: 'दोपहर', te: 'మధ్యాహ్నం'} : {hi: 'शाम', te: 'సాయంత్రం'};
}

/** "7:15 am", in India time. */
export function formatTime(instant: Instant, language: Language): string {
  const wallClock = toIndiaWallClock(instant).locale('en');
  return language === 'en'
    ? wallClock.format('h:mm a')
    : `${getDayPeriod(wallClock.hour())[language]} ${wallClock.format('h:mm')}`;
}

/** "7:00 am – 9:00 am", in India time. Hindi and Telugu name a shared day period once. */
export function formatTimeRange(
  start: Instant,
  end: Instant,
  language: Language,
): string {
  const startText = formatTime(start, language);
  const endText = formatTime(end, language);
  if (language === 'en') {
    return `${startText} – ${endText}`;
  }
  const startPeriod = getDayPeriod(toIndiaWallClock(start).hour())[language];
  return `${startText} – ${endText.replace(`${startPeriod} `, '')}`;
}

/** "7 Jan 2027". */
export function formatDate(date: PlainDate, language: Language): string {
  return dayjs(date).locale(language).format(`D ${MONTH_TOKEN[language]} YYYY`);
}

/** "6 Jan", or "8 Oct 2026" in another year than that of `now`. */
export function formatShortDate(
  date: PlainDate,
  now: Instant,
  language: Language,
): string {
  return dayjs(date).isSame(toIndiaDate(now), 'year')
    ? dayjs(date).locale(language).format(`D ${MONTH_TOKEN[language]}`)
    : formatDate(date, language);
}

/** "Wed 6 Jan". */
export function formatWeekdayDate(date: PlainDate, language: Language): string {
  return dayjs(date).locale(language).format(`ddd D ${MONTH_TOKEN[language]}`);
}

/** "Today", "Tomorrow", "Yesterday", "Wed 6 Jan", or "8 Oct 2026" in another year. */
export function formatRelativeDate(
  date: PlainDate,
  now: Instant,
  language: Language,
): string {
  const today = toIndiaDate(now);
  switch (date) {
    case today:
      return TODAY[language];
    case addDays(today, 1):
      return TOMORROW[language];
    case addDays(today, -1):
      return YESTERDAY[language];
    default:
      return date.slice(0, 4) === today.slice(0, 4)
        ? formatWeekdayDate(date, language)
        : formatDate(date, language);
  }
}

/** "Today, 7:15 am", in India time. */
export function formatDateTime(
  instant: Instant,
  now: Instant,
  language: Language,
): string {
  const date = formatRelativeDate(toIndiaDate(instant), now, language);
  return `${date}, ${formatTime(instant, language)}`;
}
