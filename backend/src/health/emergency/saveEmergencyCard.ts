import type {
  EmergencyCard,
  EmergencyCardInput,
  emergencyRoutes,
} from '@kushalam/domain/contract/emergency';
import {requirePatientAccess} from '../../people/access/requirePatientAccess';
import type {Context} from '../../platform/context';
import type {Queryable} from '../../platform/database';
import type {RouteRequest} from '../../platform/http/endpoint';
import {runIdempotentTransaction} from '../../platform/idempotency';
import {publishEvent} from '../../platform/live/publishEvent';
import {ProblemError} from '../../platform/problemError';
import {getEmergencyCard} from './listEmergencyCards';

/** Refuses an edit of an old version, which could erase an allergy that another manager added. */
async function upsertCard(
  transaction: Queryable,
  patientId: string,
  card: EmergencyCardInput,
): Promise<void> {
  const savedCard = await transaction.queryOptional(
    `INSERT INTO emergency_cards AS card (
       patient_id, address, landmark, blood_group, conditions, other_conditions,
       allergies, other_allergies, contacts, hospital_name, hospital_phone)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     ON CONFLICT (patient_id) DO UPDATE SET
       address = $2, landmark = $3, blood_group = $4, conditions = $5, other_conditions = $6,
       allergies = $7, other_allergies = $8, contacts = $9, hospital_name = $10,
       hospital_phone = $11, version = card.version + 1
     WHERE card.version = $12
     RETURNING version`,
    [
      patientId,
      card.address,
      card.landmark,
      card.bloodGroup,
      card.conditions,
      card.otherConditions,
      card.allergies,
      card.otherAllergies,
      JSON.stringify(card.contacts),
      card.hospitalName,
      card.hospitalPhone,
      card.version,
    ],
  );
  if (!savedCard) {
    throw new ProblemError('emergency_card_changed');
  }
}

export async function saveEmergencyCard(
  {database}: Context,
  {
    user,
    params,
    body,
    idempotencyKey,
  }: RouteRequest<typeof emergencyRoutes.saveEmergencyCard>,
): Promise<EmergencyCard> {
  const memberId = await runIdempotentTransaction(
    database,
    idempotencyKey,
    async transaction => {
      const patient = await requirePatientAccess(
        transaction,
        user.id,
        params.id,
      );
      await upsertCard(transaction, patient.id, body);
      await transaction.query(
        body.livesElsewhere
          ? 'INSERT INTO remote_members VALUES ($1) ON CONFLICT DO NOTHING'
          : 'DELETE FROM remote_members WHERE member_id = $1',
        [params.id],
      );
      await publishEvent(
        transaction,
        'member.changed',
        {},
        {patientId: patient.id},
      );
      return params.id;
    },
  );
  return getEmergencyCard(database, user.id, memberId);
}
