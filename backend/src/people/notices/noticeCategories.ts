import type {NoticeCategory} from '@kushalam/domain/contract/account';

/** The first pattern that matches a template's name decides. */
const CATEGORY_PATTERNS: [RegExp, NoticeCategory][] = [
  [/^(booking|package)_(refund|credit_restored)/, 'refunds'],
  [/^visit_reminder$/, 'reminders'],
  [/^(report_ready|partial_report)$/, 'reports'],
  [/^booking_/, 'bookings'],
  [/^chat_/, 'messages'],
];

/** Returns null for a notice that cannot be muted. */
export function getNoticeCategory(templateName: string): NoticeCategory | null {
  const match = CATEGORY_PATTERNS.find(([pattern]) =>
    pattern.test(templateName),
  );
  return match?.[1] ?? null;
}
