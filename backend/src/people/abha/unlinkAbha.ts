import type {abhaRoutes} from '@kushalam/domain/contract/abha';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';
import {publishEvent} from '../../platform/live/publishEvent';
import {requirePatientAccess} from '../access/requirePatientAccess';

export function unlinkAbha(
  {database}: Context,
  {user, params}: RouteRequest<typeof abhaRoutes.unlinkAbha>,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const {id} = await requirePatientAccess(transaction, user.id, params.id);
    await transaction.query('DELETE FROM abha_links WHERE patient_id = $1', [
      id,
    ]);
    await publishEvent(transaction, 'member.changed', {}, {patientId: id});
  });
}
