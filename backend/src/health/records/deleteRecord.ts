import type {recordRoutes} from '@kushalam/domain/contract/records';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';
import {deleteUnusedFiles} from '../files/fileRetention';
import {lockOwnRecord} from './lockOwnRecord';
import {publishRecordChange} from './writeRecord';

export function deleteRecord(
  {database}: Context,
  {user, params}: RouteRequest<typeof recordRoutes.deleteRecord>,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const record = await lockOwnRecord(transaction, user.id, params.id);
    await transaction.query('DELETE FROM records WHERE id = $1', [record.id]);
    await deleteUnusedFiles(transaction, [record.fileId]);
    await publishRecordChange(transaction, record.id, record.patientId);
  });
}
