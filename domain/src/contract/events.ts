import type {CallSignalEvent} from './calls';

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
  /** A medication or one of its dose logs changed. */
  'medication.changed': Record<string, never>;
  /** Sent to the thread's participants. */
  'message.new': {threadId: string; sequence: number};
  /** A call's peers or their media changed. */
  'call.changed': {bookingId: string};
  /** An offer, answer or ICE candidate for one peer. */
  'call.signal': CallSignalEvent;
  /** A waiting Consult Now moved in the queue. */
  'queue.position': {bookingId: string; position: number};
  /** The account's package credits or purchase changed. */
  'credits.changed': Record<string, never>;
  'notice.new': {noticeId: string};
  /** The account's profile, role or verification changed. */
  'account.changed': Record<string, never>;
}

export type LiveEventName = keyof LiveEvents;
