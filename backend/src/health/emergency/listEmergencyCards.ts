import type {
  EmergencyCard,
  emergencyRoutes,
} from '@kushalam/domain/contract/emergency';
import type {Context} from '../../platform/context';
import type {Queryable} from '../../platform/database';
import type {RouteRequest} from '../../platform/http/endpoint';
import {requireFound} from '../../platform/problemError';

const SELECT_CARDS = `
  SELECT member.id AS "memberId", member.relation, patient.name, patient.dob,
         coalesce(patient.gender, member.gender) AS gender,
         coalesce(patient.phone, member.phone) AS phone,
         remote.member_id IS NOT NULL AS "livesElsewhere",
         coalesce(card.version, 0) AS version,
         coalesce(card.address, '') AS address,
         coalesce(card.landmark, '') AS landmark,
         card.blood_group AS "bloodGroup",
         coalesce(card.conditions, '{}') AS conditions,
         coalesce(card.other_conditions, '') AS "otherConditions",
         coalesce(card.allergies, '{}') AS allergies,
         coalesce(card.other_allergies, '') AS "otherAllergies",
         coalesce(card.contacts, '[]') AS contacts,
         coalesce(card.hospital_name, '') AS "hospitalName",
         coalesce(card.hospital_phone, '') AS "hospitalPhone"
  FROM patient_access access
  JOIN members member ON member.id = access.member_id
  JOIN patients patient ON patient.id = access.patient_id
  LEFT JOIN emergency_cards card ON card.patient_id = patient.id
  LEFT JOIN remote_members remote ON remote.member_id = member.id
  WHERE access.user_id = $1`;

export async function getEmergencyCard(
  database: Queryable,
  userId: string,
  memberId: string,
): Promise<EmergencyCard> {
  return requireFound(
    await database.queryOptional<EmergencyCard>(
      `${SELECT_CARDS} AND member.id = $2`,
      [userId, memberId],
    ),
  );
}

export async function listEmergencyCards(
  {database}: Context,
  {user}: RouteRequest<typeof emergencyRoutes.listEmergencyCards>,
): Promise<{items: EmergencyCard[]}> {
  return {
    items: await database.query<EmergencyCard>(
      `${SELECT_CARDS} ORDER BY member.sequence`,
      [user.id],
    ),
  };
}
