import {addMinutes} from '@kushalam/domain/time';
import type {Transaction} from '../../platform/database';
import {enqueueMessages} from '../../platform/work/outbox';
import {IDLE_TIMEOUT_MINUTES} from './sessions';

/** The kind of the outbox message `{providerId}` that releases the provider's jobs. */
export const PROVIDER_UNVERIFIED_KIND = 'provider_unverified';

/** A provider has no date of birth to give, so operations must confirm who now holds the number. */
export async function unverifyDormantProvider(
  transaction: Transaction,
  phone: string,
): Promise<void> {
  const provider = await transaction.queryOptional<{id: string}>(
    `UPDATE providers SET verification = 'pending' FROM users
     WHERE users.id = user_id AND phone = $1 AND last_active_at <= $2 AND verification = 'verified'
     RETURNING users.id`,
    [phone, addMinutes(transaction.now, -IDLE_TIMEOUT_MINUTES)],
  );
  if (provider) {
    await enqueueMessages(transaction, {kind: PROVIDER_UNVERIFIED_KIND}, [
      {providerId: provider.id},
    ]);
  }
}
