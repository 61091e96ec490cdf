import type {accountRoutes} from '@kushalam/domain/contract/account';
import {HOUR_MINUTES, toIndiaDate} from '@kushalam/domain/time';
import {requirePatientAccess} from '../people/access/requirePatientAccess';
import type {Context} from '../platform/context';
import type {Transaction} from '../platform/database';
import type {Download, RouteRequest} from '../platform/http/endpoint';
import {consumeRateLimit} from '../platform/rateLimit';
import {
  listAccountEntries,
  listPatientEntries,
  type ArchiveEntry,
} from './listArchiveEntries';

const HOURLY_LIMIT = 10;

async function listFamilyEntries(
  transaction: Transaction,
  userId: string,
): Promise<ArchiveEntry[]> {
  const patients = await transaction.query<{id: string; name: string}>(
    `SELECT id, name FROM patient_access access JOIN patients ON patients.id = access.patient_id
     WHERE access.user_id = $1`,
    [userId],
  );
  return [
    ...(await listAccountEntries(transaction, userId)),
    ...(await listPatientEntries(transaction, patients)),
  ];
}

export async function downloadArchive(
  context: Context,
  {user, query: {memberId}}: RouteRequest<typeof accountRoutes.downloadArchive>,
): Promise<Download> {
  const entries = await context.database.runTransaction(async transaction => {
    await consumeRateLimit(transaction, {
      key: `archive:${user.id}`,
      limit: HOURLY_LIMIT,
      windowMinutes: HOUR_MINUTES,
    });
    if (!memberId) {
      return listFamilyEntries(transaction, user.id);
    }
    const patient = await requirePatientAccess(transaction, user.id, memberId);
    return listPatientEntries(transaction, [patient]);
  });
  const {createZipStream} = await import('./createZipStream');
  return {
    fileName: `Kushalam ${toIndiaDate(context.clock.now())}.zip`,
    contentType: 'application/zip',
    content: createZipStream(context, entries),
  };
}
