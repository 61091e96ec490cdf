import type {packageRoutes} from '@kushalam/domain/contract/packages';
import type {Payment} from '@kushalam/domain/contract/payments';
import type {Transaction} from '../../platform/database';
import type {RouteRequest} from '../../platform/http/endpoint';
import {ProblemError} from '../../platform/problemError';
import {runBookingTransaction, type BookingContext} from '../journey/hooks';
import {listPackagesOnSale} from '../packages/catalogue';
import {insertPurchase, lockCredits} from '../packages/credits';
import {
  findPendingPurchase,
  insertPayment,
  toPaymentView,
} from '../payments/payments';
import {schedulePaymentPoll} from './pollPayment';
import {syncPayment} from './syncPayment';

type BuyRequest = RouteRequest<typeof packageRoutes.buyPackage>;

async function startPurchase(
  transaction: Transaction,
  {user, params, body}: BuyRequest,
): Promise<string> {
  await lockCredits(transaction, user.id);
  if (await findPendingPurchase(transaction, user.id)) {
    throw new ProblemError('purchase_in_progress');
  }
  const item = (await listPackagesOnSale(transaction)).find(
    ({id}) => id === params.id,
  );
  if (item?.pricePaise !== body.expectedPricePaise) {
    throw new ProblemError('package_changed');
  }
  const payment = await insertPayment(transaction, {
    bookingId: null,
    packageCreditId: await insertPurchase(transaction, user.id, item),
    payerId: user.id,
    method: body.method,
    amountPaise: item.pricePaise,
  });
  await schedulePaymentPoll(transaction, payment);
  return payment.id;
}

export async function buyPackage(
  context: BookingContext,
  request: BuyRequest,
): Promise<Payment> {
  const paymentId = await runBookingTransaction(
    context,
    transaction => startPurchase(transaction, request),
    request.idempotencyKey,
  );
  const {payment} = await syncPayment(context, paymentId);
  return toPaymentView(payment, request.user.id);
}
