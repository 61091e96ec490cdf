import type {
  PackageList,
  packageRoutes,
} from '@kushalam/domain/contract/packages';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';
import {findPendingPurchase, toPaymentView} from '../payments/payments';
import {listPackagesOnSale} from './catalogue';
import {listCredits} from './credits';

export async function listPackages(
  {database, clock}: Context,
  {user}: RouteRequest<typeof packageRoutes.listPackages>,
): Promise<PackageList> {
  // Read before the credits, so that a purchase that settles meanwhile appears in one or both.
  const payment = await findPendingPurchase(database, user.id);
  const [items, credits] = await Promise.all([
    listPackagesOnSale(database),
    listCredits(database, user.id, clock.now()),
  ]);
  return {
    items,
    credits,
    pendingPayment: payment ? toPaymentView(payment, user.id) : null,
  };
}
