import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import {packageRoutes} from '@kushalam/domain/contract/packages';
import {paymentRoutes} from '@kushalam/domain/contract/payments';
import type {Feature} from '../../platform/feature';
import {createEndpoint} from '../../platform/http/endpoint';
import type {BookingContext} from '../journey/hooks';
import {listPackages} from '../packages/listPackages';
import {announceDelayedRefunds} from './announceDelayedRefunds';
import {buyPackage} from './buyPackage';
import {cancelBooking} from './cancelBooking';
import {receiptOutboxHandler} from './fileReceipt';
import {getBookingReceipt} from './getBookingReceipt';
import {getPayment} from './getPayment';
import {getRefundQuote} from './getRefundQuote';
import {payBooking} from './payBooking';
import {payWithCredit} from './payWithCredit';
import {createPaymentPollHandler} from './pollPayment';
import {createRefundHandler} from './sendRefund';

export function createCheckoutFeature(context: BookingContext): Feature {
  const {bookingHooks} = context;
  return {
    endpoints: [
      createEndpoint(context, paymentRoutes.payBooking, payBooking),
      createEndpoint(context, bookingRoutes.payWithCredit, payWithCredit),
      createEndpoint(context, packageRoutes.listPackages, listPackages),
      createEndpoint(context, packageRoutes.buyPackage, buyPackage),
      createEndpoint(context, paymentRoutes.getPayment, getPayment),
      createEndpoint(context, bookingRoutes.getRefundQuote, getRefundQuote),
      createEndpoint(context, bookingRoutes.cancelBooking, cancelBooking),
      createEndpoint(
        context,
        bookingRoutes.getBookingReceipt,
        getBookingReceipt,
      ),
    ],
    outboxHandlers: [
      createPaymentPollHandler(context),
      createRefundHandler(context),
      receiptOutboxHandler,
    ],
    sweeps: [
      {
        table: 'bookings',
        dueColumn: 'refund_deadline_at',
        processRow: (transaction, bookingId) =>
          announceDelayedRefunds({...transaction, bookingHooks}, bookingId),
      },
    ],
  };
}
