import type {
  Medication,
  medicationRoutes,
} from '@kushalam/domain/contract/medications';
import {isUnfinished} from '@kushalam/domain/medications/schedule';
import {toIndiaDate} from '@kushalam/domain/time';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database';
import type {RouteRequest} from '../../platform/http/endpoint';
import {runIdempotentTransaction} from '../../platform/idempotency';
import {publishEvent} from '../../platform/live/publishEvent';
import {createFieldProblem} from '../../platform/problemError';
import {checkMedicationList} from './checkMedicationList';
import {getMedication} from './listMedications';
import {
  lockMedication,
  lockMedicationList,
  type MedicationRow,
} from './lockMedication';
import {saveEdit} from './saveEdit';

async function checkEdit(
  transaction: Transaction,
  edited: MedicationRow,
): Promise<void> {
  const {now} = transaction;
  if (edited.endDate && edited.endDate < edited.startDate) {
    throw createFieldProblem('endDate', 'course_ends_before_start');
  }
  if (isUnfinished(edited, toIndiaDate(now))) {
    const list = await lockMedicationList(transaction, edited.patientId);
    const others = list.filter(({id}) => id !== edited.id);
    checkMedicationList(others, edited, now);
  }
}

export async function updateMedication(
  context: Context,
  {
    user,
    params,
    body,
    idempotencyKey,
  }: RouteRequest<typeof medicationRoutes.updateMedication>,
): Promise<Medication> {
  const medicationId = await runIdempotentTransaction(
    context.database,
    idempotencyKey,
    async transaction => {
      const previous = await lockMedication(transaction, user.id, params.id);
      const {id, patientId} = previous;
      const edited = {...previous, ...body};
      await checkEdit(transaction, edited);
      await saveEdit(transaction, previous, edited);
      await publishEvent(transaction, 'medication.changed', {}, {patientId});
      return id;
    },
  );
  return getMedication(context, user.id, medicationId);
}
