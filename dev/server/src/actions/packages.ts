import {bookingRoutes, type Booking} from '@kushalam/domain/contract/bookings';
import {packageRoutes} from '@kushalam/domain/contract/packages';
import type {Payment} from '@kushalam/domain/contract/payments';
import type {Person} from './people';

/** Buys at the listed price. The default package needs a verified general physician. */
export async function buyPackage(
  person: Person,
  id = 'family_doctor',
): Promise<Payment> {
  const {items} = await person.call(packageRoutes.listPackages);
  const expectedPricePaise =
    items.find(item => item.id === id)?.pricePaise ?? 0;
  return person.call(packageRoutes.buyPackage, {
    params: {id},
    body: {method: 'upi', expectedPricePaise},
  });
}

export function payWithCredit(person: Person, id: string): Promise<Booking> {
  return person.call(bookingRoutes.payWithCredit, {params: {id}});
}
