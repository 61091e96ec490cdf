import type {
  AbhaGateway,
  Adapters,
  Notifier,
  PaymentGateway,
  SmsSender,
} from '@kushalam/backend/adapters';

type AllAdapters = SmsSender & PaymentGateway & AbhaGateway & Notifier;
export type AdapterMethods = Pick<AllAdapters, keyof AllAdapters>;

/** Looks each method up when it is called, so that a test can replace it. */
export function createAdapterMethods({
  smsSender,
  paymentGateway,
  abhaGateway,
  notifier,
}: Adapters): AdapterMethods {
  return {
    sendSms: sms => smsSender.sendSms(sms),
    createCharge: request => paymentGateway.createCharge(request),
    getCharge: gatewayRef => paymentGateway.getCharge(gatewayRef),
    refundCharge: request => paymentGateway.refundCharge(request),
    requestOtp: identifier => abhaGateway.requestOtp(identifier),
    verifyOtp: request => abhaGateway.verifyOtp(request),
    sendNotification: notification => notifier.sendNotification(notification),
  };
}
