import type {
  criticalResultRoutes,
  LabCriticalResult,
} from '@kushalam/domain/contract/criticalResults';
import type {Context} from '../../../platform/context';
import type {RouteRequest} from '../../../platform/http/endpoint';
import {runIdempotentTransaction} from '../../../platform/idempotency';
import {requireFound} from '../../../platform/problemError';
import {announceAlert} from './announceAlert';
import {getLabCriticalResult} from './labCriticalResults';

/** A call that reaches somebody closes the alert for the lab. The family's card stays until acknowledged. */
export async function recordCriticalCall(
  {database}: Context,
  {
    user,
    params,
    body,
    idempotencyKey,
  }: RouteRequest<typeof criticalResultRoutes.recordCriticalCall>,
): Promise<LabCriticalResult> {
  const alertId = await runIdempotentTransaction(
    database,
    idempotencyKey,
    async transaction => {
      const {id} = requireFound(
        await transaction.queryOptional<{id: string}>(
          `UPDATE critical_results SET reached_at = coalesce(reached_at, $3)
         WHERE provider_id = $1 AND id = $2 AND withdrawn_at IS NULL RETURNING id`,
          [
            user.id,
            params.id,
            body.outcome === 'reached' ? transaction.now : null,
          ],
        ),
      );
      await transaction.query(
        `INSERT INTO critical_result_calls (critical_result_id, caller_name, callee_name, outcome, called_at)
       VALUES ($1, $2, $3, $4, $5)`,
        [id, body.callerName, body.calleeName, body.outcome, transaction.now],
      );
      await announceAlert(transaction, id);
      return id;
    },
  );
  return getLabCriticalResult(database, user.id, alertId);
}
