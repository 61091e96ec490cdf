// An ADAPTERS_MODULE that forwards every call to the parent process, whose ledgers outlive a SIGKILL.
import type {
  AbhaGateway,
  Notifier,
  PaymentGateway,
  SmsSender,
} from '@kushalam/backend/adapters';
import type {AdapterMethods} from './adapterMethods';
import {connectRpc} from './rpc';

const callParent = connectRpc<AdapterMethods>(process, {});
process.on('disconnect', () => process.exit(1));

export const smsSender: SmsSender = {
  sendSms: sms => callParent('sendSms', sms),
};

export const paymentGateway: PaymentGateway = {
  createCharge: request => callParent('createCharge', request),
  getCharge: gatewayRef => callParent('getCharge', gatewayRef),
  refundCharge: request => callParent('refundCharge', request),
};

export const abhaGateway: AbhaGateway = {
  requestOtp: identifier => callParent('requestOtp', identifier),
  verifyOtp: request => callParent('verifyOtp', request),
};

export const notifier: Notifier = {
  sendNotification: notification =>
    callParent('sendNotification', notification),
};
