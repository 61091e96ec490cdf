import {isOwed} from '@kushalam/domain/bookings/journeyState';
import {
  getFastingHours,
  getPreparation,
} from '@kushalam/domain/bookings/labTests';
import type {StoredBooking} from '../../bookings/journey/storedBooking';
import type {Transaction} from '../../platform/database';
import {listBookedTests} from './catalogue';

/** Keeps only the preparation of the tests still owed, so that nobody fasts again for a reported one. */
export async function prepareRecollection(
  transaction: Transaction,
  {id, items}: StoredBooking,
): Promise<void> {
  const tests = await listBookedTests(
    transaction,
    items.filter(isOwed).map(item => item.id),
  );
  await transaction.query(
    'UPDATE bookings SET is_fasting = $2, preparation = $3 WHERE id = $1',
    [id, getFastingHours(tests) > 0, JSON.stringify(getPreparation(tests))],
  );
}
