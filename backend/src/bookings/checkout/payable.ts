import type {StepDetail} from '@kushalam/domain/bookings/journeyState';

/** The booking or package purchase that one payment is for, locked. */
export interface Payable {
  /** False once a booking is cancelled. */
  isAwaitingPayment: boolean;
  receiptDelayMinutes?: number;
  acceptPayment(): Promise<unknown>;
  refundLatePayment(): Promise<unknown>;
  recordFailure(detail: StepDetail, notifiesPayer: boolean): Promise<unknown>;
  recordRefund(detail: StepDetail): Promise<unknown>;
}
