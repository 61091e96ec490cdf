import {formatTime, formatTimeRange, formatWeekdayDate} from '../dateFormat';
import {
  createLocalizedText,
  type Language,
  type LocalizedText,
} from '../language';
import {formatRupees} from '../money';
import {joinDetails} from '../text';
import {toIndiaDate, type Instant} from '../time';
import {
  DETAIL_TEXTS,
  PAID_WITH_CREDIT,
  PAYMENT_METHOD_NAMES,
} from './data/checkoutTexts';
import {getEntry, type JourneyTexts} from './journey';
import type {JourneyItem, StepDetail} from './journeyState';

// These texts are stored and cached, so they name the day instead of saying "today".

interface TextSource {
  texts: Pick<JourneyTexts, 'steps' | 'reasons'>;
}

function formatDay(instant: Instant, language: Language): string {
  return formatWeekdayDate(toIndiaDate(instant), language);
}

/** "Sat 9 Jan, 7:00 am – 9:00 am". */
export function formatWindow(
  {startsAt, endsAt}: {startsAt: Instant; endsAt: Instant},
  language: Language,
): string {
  return `${formatDay(startsAt, language)}, ${formatTimeRange(startsAt, endsAt, language)}`;
}

function formatDetail(
  key: keyof typeof DETAIL_TEXTS,
  value: string | undefined,
  language: Language,
): string | undefined {
  return value && DETAIL_TEXTS[key][language].replace('{value}', () => value);
}

/** "Diabetes panel", or "HbA1c + 2 more". */
export function getBookingTitle(
  items: Pick<JourneyItem, 'name'>[],
): LocalizedText {
  const otherCount = items.length > 1 ? String(items.length - 1) : undefined;
  return createLocalizedText(language =>
    [items[0]?.name[language], formatDetail('moreItems', otherCount, language)]
      .filter(Boolean)
      .join(' '),
  );
}

export function getStepTitle(
  journey: TextSource,
  step: string,
  {amountPaise, method = 'upi'}: StepDetail,
): LocalizedText {
  if (method === 'credit') {
    return PAID_WITH_CREDIT;
  }
  const {title} = getEntry(journey.texts.steps, step);
  if (amountPaise === undefined) {
    return title;
  }
  const amount = formatRupees(amountPaise);
  return createLocalizedText(language =>
    title[language]
      .replace('{amount}', amount)
      .replace('{method}', PAYMENT_METHOD_NAMES[method][language]),
  );
}

export function getStepDetailText(
  journey: TextSource,
  items: JourneyItem[],
  detail: StepDetail,
): LocalizedText | null {
  const {window, dueAt, reasonCode, deliveredItemIds} = detail;
  const pendingItems = items.filter(
    item => deliveredItemIds && !deliveredItemIds.includes(item.id),
  );
  const text = createLocalizedText(language =>
    joinDetails([
      formatDetail(
        'window',
        window && formatWindow(window, language),
        language,
      ),
      formatDetail(
        'dueAt',
        dueAt &&
          `${formatDay(dueAt, language)}, ${formatTime(dueAt, language)}`,
        language,
      ),
      detail.visitorName,
      formatDetail('sampleNumber', detail.sampleNumber, language),
      formatDetail('refundRef', detail.refundRef, language),
      formatDetail(
        'pendingItems',
        pendingItems.map(item => item.name[language]).join(', '),
        language,
      ),
      reasonCode && getEntry(journey.texts.reasons, reasonCode)[language],
      detail.reason,
    ]),
  );
  return text.en ? text : null;
}
