import type {BookingStatus, Party} from '../contract/bookings';
import type {PaymentMethod} from '../contract/payments';
import type {LocalizedText} from '../language';

/** A copy of a catalogue entry, so that a catalogue change never alters a booking. */
export interface JourneyItem {
  id: string;
  name: LocalizedText;
  pricePaise: number;
  /** From the start of the service to its record. */
  turnaroundHours: number;
  /** What a lab test measures. */
  loincCodes?: string[];
  isDelivered: boolean;
  isRefunded: boolean;
  /** True if the booking closed without delivering or refunding it. */
  isForfeited?: boolean;
}

/** The part of a booking that the journey's rules read and write. */
export interface JourneyState {
  /** A key of the journey's `stages`. Several stages share one status. */
  stage: string;
  status: BookingStatus;
  /** The newest step that a person took, which identifies a repeated request. */
  lastStep: string;
  items: JourneyItem[];
  amountPaise: number;
  isPaid: boolean;
  /** The amount paid, less the refunds started. */
  retainedPaise: number;
  /** True from payment by a package credit until that credit is restored. */
  holdsCredit: boolean;
  providerId: string | null;
  recordId: string | null;
  createdAt: Date;
  startsAt: Date;
  endsAt: Date;
  /** For a lab booking, the newest collection. */
  serviceStartedAt: Date | null;
  finishedAt: Date | null;
  /** Who owes the next step. Null, with the three times below, once finished. */
  waitOwner: Party | null;
  dueAt: Date | null;
  firstDueAt: Date | null;
  /** When the server takes the wait's overdue or timeout step. */
  deadlineAt: Date | null;
  isOverdue: boolean;
  isProviderAtFault: boolean;
  isFasting: boolean;
  missedVisitCount: number;
}

/** What a step records. Stored as JSON with its event. */
export interface StepDetail {
  amountPaise?: number;
  method?: PaymentMethod | 'credit';
  refundRef?: string;
  hasPendingRefunds?: boolean;
  /** Free text from a provider or operations. */
  reason?: string;
  /** A key of the journey's `reasons`. */
  reasonCode?: string;
  providerId?: string;
  hasOtherProviders?: boolean;
  visitorName?: string;
  visitNote?: string;
  sampleNumber?: string;
  identityChecked?: boolean;
  dueAt?: string;
  /** Of an accepted quote. */
  expiresAt?: string;
  window?: {startsAt: string; endsAt: string};
  recordId?: string;
  deliveredItemIds?: string[];
}

export function isOwed(item: JourneyItem): boolean {
  return !item.isDelivered && !item.isRefunded && !item.isForfeited;
}

/** Returns the stage of a booking that ends without all its items. */
export function getClosedStage(
  items: JourneyItem[],
): 'cancelled' | 'partly_refunded' | 'report_ready' {
  if (!items.some(item => item.isDelivered)) {
    return 'cancelled';
  }
  return items.some(item => item.isRefunded)
    ? 'partly_refunded'
    : 'report_ready';
}

/** True while the family may choose a remedy: a promise has passed or a step has gone wrong. */
export function needsRemedy(state: JourneyState): boolean {
  return state.isPaid && (state.isOverdue || state.waitOwner === 'family');
}

export function isCancelled({status}: Pick<JourneyState, 'status'>): boolean {
  return status === 'cancelled' || status === 'refunded';
}

/** A payer without consent sees every status between payment and cancellation as `paid`. */
export function toPayerStatus(status: BookingStatus): BookingStatus {
  return ['created', 'cancelled', 'refunded'].includes(status)
    ? status
    : 'paid';
}

/** True while a paid booking is expected to take place at its booked time. */
export function isScheduled(state: JourneyState): boolean {
  return ['paid', 'confirmed'].includes(state.status) && !needsRemedy(state);
}
