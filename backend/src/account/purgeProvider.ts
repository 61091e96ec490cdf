import type {BookingTransaction} from '../bookings/journey/hooks';
import {releaseProviderJobs} from '../bookings/journey/releaseProviderJobs';
import {setServiceAreas} from '../people/providers/setServiceAreas';
import {setVerification} from '../people/providers/setVerification';
import {ACCOUNT_TABLES} from './dataInventory';
import {deleteOwnedRows} from './deleteOwnedRows';

/** Ends a provider's jobs and erases their account. The name and registration stay, because patients' records cite them. */
export async function purgeProvider(
  transaction: BookingTransaction,
  {id, phone}: {id: string; phone: string},
): Promise<void> {
  await setVerification(transaction, id, 'rejected');
  await releaseProviderJobs(transaction, id);
  await setServiceAreas(transaction, id, []);
  await deleteOwnedRows(transaction, ACCOUNT_TABLES, id);
  await transaction.query(
    'UPDATE critical_results SET provider_phone = $2 WHERE provider_id = $1',
    [id, phone],
  );
  await transaction.query('UPDATE users SET phone = NULL WHERE id = $1', [id]);
}
