/**
 * Server-to-client socket events. Payloads carry identifiers and states only:
 * the client refetches the data, and refetches everything after a reconnect.
 */
export interface LiveEvents {
  /** A booking's timeline changed. Sent to the family, the payer and the assigned provider. */
  'booking.status': {bookingId: string; status: string};
  /** A job offer opened or closed. Sent to the providers who serve its PIN code. */
  'offer.changed': {bookingId: string};
  /** A consent request is waiting for this account. */
  'consent.request': {consentId: string};
  /** The member list, a consent state or a member's emergency card changed. */
  'member.changed': Record<string, never>;
  /** A record was added, edited, pinned, corrected, withdrawn or deleted. */
  'record.changed': {recordId: string};
  /** A critical result was raised, acknowledged or escalated. */
  'critical.changed': {criticalResultId: string};
  'notice.new': {noticeId: string};
  /** The account's profile, role or verification changed. */
  'account.changed': Record<string, never>;
}

export type LiveEventName = keyof LiveEvents;
