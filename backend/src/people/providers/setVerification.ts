import type {Verification} from '@kushalam/domain/contract/auth';
import type {Transaction} from '../../platform/database';
import {publishEvent} from '../../platform/live/publishEvent';

export async function setVerification(
  transaction: Transaction,
  providerId: string,
  verification: Verification,
): Promise<void> {
  await transaction.query(
    'UPDATE providers SET verification = $2 WHERE user_id = $1',
    [providerId, verification],
  );
  if (verification === 'verified') {
    // Operations have just confirmed who holds the number, so it is not dormant.
    await transaction.query(
      'UPDATE users SET last_active_at = $2 WHERE id = $1',
      [providerId, transaction.now],
    );
  } else {
    await transaction.query(
      'UPDATE consultants SET online_until = NULL WHERE provider_id = $1',
      [providerId],
    );
  }
  await publishEvent(
    transaction,
    'account.changed',
    {},
    {userIds: [providerId]},
  );
}
