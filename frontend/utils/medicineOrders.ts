import {needsPrescription} from '@kushalam/domain/care/medicineOrders';
import type {Booking, TypeDetails} from '@kushalam/domain/contract/bookings';
import type {
  OrderDetails,
  OrderLine,
  Quote,
  QuoteItem,
  QuoteRequest,
} from '@kushalam/domain/contract/pharmacy';
import type {HealthRecord} from '@kushalam/domain/contract/records';

export type PrescriptionRecord = Pick<
  HealthRecord,
  'id' | 'title' | 'localizedTitle' | 'date'
>;

/** What the order form starts with. */
export interface OrderDefaults {
  memberId?: string;
  addressId?: string;
  prescription?: PrescriptionRecord;
  lines?: OrderLine[];
}

export function findAcceptedQuote({order}: TypeDetails): Quote | undefined {
  return order?.quotes.find(({state}) => state === 'accepted');
}

export function listPrescriptionItems({items}: Quote): QuoteItem[] {
  return items.filter(
    item => item.needsPrescription && item.pricePaise !== null,
  );
}

export function joinItemNames(items: QuoteItem[]): string {
  return items.map(({name}) => name).join(', ');
}

export function listMissingItems({items}: Quote): QuoteItem[] {
  return items.filter(({pricePaise}) => pricePaise === null);
}

/**
 * Returns the cheapest of the open quotes that price exactly the order's lines.
 * Returns undefined for a tie, or if there is no second such quote to compare with.
 */
export function findCheapestQuote({
  lines,
  quotes,
}: OrderDetails): Quote | undefined {
  const [first, second] = quotes
    .filter(
      quote =>
        quote.state !== 'expired' &&
        quote.items.length === lines.length &&
        listMissingItems(quote).length === 0,
    )
    .sort((left, right) => left.totalPaise - right.totalPaise);
  return first && second && first.totalPaise < second.totalPaise
    ? first
    : undefined;
}

export function lacksPrescription(booking: Booking): boolean {
  const quote = findAcceptedQuote(booking);
  return (
    quote !== undefined &&
    needsPrescription(quote) &&
    !booking.order?.prescription
  );
}

export function getReorderDefaults({
  memberId,
  addressId,
  order,
}: Booking): OrderDefaults {
  return {
    memberId: memberId ?? undefined,
    addressId: addressId ?? undefined,
    prescription: order?.prescription ?? undefined,
    lines: order?.lines.length ? order.lines : undefined,
  };
}

export function formatArea({locality, city, pinCode}: QuoteRequest): string {
  return `${locality}, ${city} ${pinCode}`;
}
