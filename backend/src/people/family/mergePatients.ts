import type {Transaction} from '../../platform/database';
import {enqueueMessages} from '../../platform/work/outbox';

/** The kind of the outbox message `{patientId}` that follows a merge. */
export const PATIENTS_MERGED_KIND = 'patients_merged';

/** Moves the source patient's history and links to the target, and deletes the source. */
export async function mergePatients(
  transaction: Transaction,
  sourceId: string,
  targetId: string,
): Promise<void> {
  await transaction.query('SELECT merge_patients($1, $2)', [
    sourceId,
    targetId,
  ]);
  await enqueueMessages(transaction, {kind: PATIENTS_MERGED_KIND}, [
    {patientId: targetId},
  ]);
}
