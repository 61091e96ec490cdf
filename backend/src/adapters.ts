import type {AbhaIdentifier, AbhaProfile} from '@kushalam/domain/contract/abha';
import type {NoticeTarget} from '@kushalam/domain/contract/notices';
import type {Language} from '@kushalam/domain/language';

// A rejected promise means "outcome unknown": the server repeats the call with the same key.

export interface Sms {
  /** E.164 number. */
  to: string;
  text: string;
  /** With `language` and `variables`, identifies the template registered with the carrier. */
  template: string;
  language: Language;
  variables: Record<string, string>;
  idempotencyKey: string;
}

export interface SmsSender {
  sendSms(sms: Sms): Promise<void>;
}

export interface ChargeRequest {
  /** The payment's id. A repeated key returns the first charge in its current state. */
  idempotencyKey: string;
  amountPaise: number;
  method: 'upi' | 'card';
}

export interface Charge {
  gatewayRef: string;
  state: 'pending' | 'success' | 'failed';
  /** A `upi://` link or the gateway's own page, which the app opens. */
  checkoutUrl?: string;
}

export interface RefundRequest {
  /** The refund's id. A repeated key moves no more money. */
  idempotencyKey: string;
  gatewayRef: string;
  amountPaise: number;
}

export interface PaymentGateway {
  createCharge(request: ChargeRequest): Promise<Charge>;
  getCharge(gatewayRef: string): Promise<Charge>;
  /** Resolves once the gateway has accepted the refund. */
  refundCharge(request: RefundRequest): Promise<{refundRef: string}>;
}

export type AbhaFailure =
  'unknown' | 'wrong' | 'expired' | 'locked' | 'unavailable';

export type AbhaResult<Value> =
  {outcome: 'success'; value: Value} | {outcome: AbhaFailure};

/** Its calls are not repeated: a rejected promise counts as `unavailable`. */
export interface AbhaGateway {
  /** Has ABDM send an OTP. `mobileEnding` is the last four digits of the number that receives it. */
  requestOtp(
    identifier: AbhaIdentifier,
  ): Promise<AbhaResult<{txnId: string; mobileEnding: string}>>;
  /** ABDM answers a wrong OTP with HTTP 200 and `authResult: "failed"`, which is `wrong`. */
  verifyOtp(request: {
    txnId: string;
    otp: string;
  }): Promise<AbhaResult<AbhaProfile>>;
}

export interface PushNotification {
  userId: string;
  /** Also the idempotency key. */
  noticeId: string;
  title: string;
  body: string;
  target: NoticeTarget;
}

export interface Notifier {
  sendNotification(notification: PushNotification): Promise<void>;
}

export interface Clock {
  now(): Date;
}

export interface Adapters {
  smsSender: SmsSender;
  paymentGateway: PaymentGateway;
  abhaGateway: AbhaGateway;
  notifier: Notifier;
  clock: Clock;
}
