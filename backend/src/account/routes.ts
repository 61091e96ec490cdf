import {accountRoutes} from '@kushalam/domain/contract/account';
import type {BookingContext} from '../bookings/journey/hooks';
import type {Feature} from '../platform/feature';
import {createEndpoint} from '../platform/http/endpoint';
import {cancelDeletion} from './cancelDeletion';
import {downloadArchive} from './downloadArchive';
import {getDeletionPreview} from './getDeletionPreview';
import {getOperator} from './getOperator';
import {purgeAccount} from './purgeAccount';
import {purgeOrphanedPatient} from './purgePatient';
import {requestDeletion} from './requestDeletion';

export function createAccountFeature(context: BookingContext): Feature {
  return {
    endpoints: [
      createEndpoint(context, accountRoutes.getOperator, getOperator),
      createEndpoint(context, accountRoutes.downloadArchive, downloadArchive),
      createEndpoint(
        context,
        accountRoutes.getDeletionPreview,
        getDeletionPreview,
      ),
      createEndpoint(context, accountRoutes.requestDeletion, requestDeletion),
      createEndpoint(context, accountRoutes.cancelDeletion, cancelDeletion),
    ],
    sweeps: [
      {table: 'users', dueColumn: 'deletion_due_at', processRow: purgeAccount},
      {
        table: 'patients',
        dueColumn: 'orphan_check_at',
        processRow: purgeOrphanedPatient,
      },
    ],
  };
}
