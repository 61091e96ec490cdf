import type {Address} from '@kushalam/domain/contract/addresses';
import type {ProviderRole} from '@kushalam/domain/roles';
import type {Transaction} from '../../platform/database';
import {insertBooking, type BookingOrder} from '../journey/insertBooking';
import {requireWindow} from './availability';
import {assertVisitCovered} from './visitProviders';

interface VisitOrder extends Omit<BookingOrder, 'startsAt' | 'endsAt'> {
  address: Address;
  providerKind: ProviderRole;
  startsAt: string;
}

/** Inserts a booking at an address, if its window is bookable and the address is covered. */
export async function insertVisit(
  transaction: Transaction,
  order: VisitOrder,
): Promise<{id: string}> {
  const window = requireWindow(
    order.startsAt,
    transaction.now,
    order.isFasting,
  );
  const booking = await insertBooking(transaction, {
    ...order,
    startsAt: new Date(window.startsAt),
    endsAt: new Date(window.endsAt),
  });
  await transaction.query(
    'INSERT INTO visits (id, provider_kind, pin_code) VALUES ($1, $2, $3)',
    [booking.id, order.providerKind, order.address.pinCode],
  );
  await assertVisitCovered(transaction, booking);
  return booking;
}
