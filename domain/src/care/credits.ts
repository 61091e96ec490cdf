import type {BookingType} from '../contract/bookings';
import type {PackageCredit} from '../contract/packages';

export interface CreditUse {
  type: BookingType;
  /** A consult's one item is its provider's specialty. */
  itemIds: string[];
}

export function isCoveredBy(
  {type, itemIds}: CreditUse,
  credit: PackageCredit,
): boolean {
  return (
    credit.type === type && itemIds.length === 1 && itemIds[0] === credit.itemId
  );
}

/** Returns the credit that would pay for the booking. `credits` is in the order of `listPackages`. */
export function findUsableCredit(
  credits: PackageCredit[],
  use: CreditUse,
): PackageCredit | undefined {
  return credits.find(
    credit =>
      isCoveredBy(use, credit) && credit.remaining > 0 && !credit.isExpired,
  );
}
