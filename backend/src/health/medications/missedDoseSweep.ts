import {publishEvents} from '../../platform/live/publishEvent';
import type {Sweep} from '../../platform/work/sweep';
import {SELECT_MEDICATION_ROWS, type MedicationRow} from './lockMedication';
import {recordDueDoses} from './recordDueDoses';

/** Most doses fall on the same few times, so a transaction takes other due rows along. */
const BATCH_SIZE = 200;

export const MISSED_DOSE_SWEEP: Sweep = {
  table: 'medications',
  dueColumn: 'missed_check_at',
  async processRow(transaction, medicationId) {
    const medications = await transaction.query<MedicationRow>(
      `${SELECT_MEDICATION_ROWS}
       WHERE id = ANY ($1::uuid || ARRAY(
         SELECT id FROM medications WHERE missed_check_at <= $2
         ORDER BY missed_check_at LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED))
       FOR UPDATE`,
      [medicationId, transaction.now],
    );
    const missedIds = await recordDueDoses(transaction, medications);
    const patientIds = medications
      .filter(({id}) => missedIds.has(id))
      .map(({patientId}) => patientId);
    await publishEvents(
      transaction,
      'medication.changed',
      [...new Set(patientIds)].map(patientId => ({payload: {}, patientId})),
    );
  },
};
