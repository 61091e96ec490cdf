import type {familyRoutes, Member} from '@kushalam/domain/contract/family';
import type {Context} from '../../platform/context';
import type {Queryable} from '../../platform/database';
import type {RouteRequest} from '../../platform/http/endpoint';
import {requireFound} from '../../platform/problemError';

// The patient's own details replace the owner's entries only while the link has access.
const SELECT_MEMBERS = `
  SELECT member.id, member.owner_id AS "ownerId", patient.user_id AS "linkedUserId",
         coalesce(patient.name, member.name) AS name,
         coalesce(patient.dob, member.dob) AS dob,
         coalesce(patient.gender, member.gender) AS gender,
         coalesce(patient.language, member.language) AS language,
         member.relation, member.phone, member.consent, member.consent_method AS "consentMethod",
         abha.abha_number AS "abhaNumber", abha.abha_address AS "abhaAddress"
  FROM members member
  LEFT JOIN patient_access access ON access.member_id = member.id
  LEFT JOIN patients patient ON patient.id = access.patient_id
  LEFT JOIN abha_links abha ON abha.patient_id = access.patient_id
  WHERE member.owner_id = $1 AND NOT member.is_severed`;

export async function getMember(
  database: Queryable,
  ownerId: string,
  memberId: string,
): Promise<Member> {
  return requireFound(
    await database.queryOptional<Member>(
      `${SELECT_MEMBERS} AND member.id = $2`,
      [ownerId, memberId],
    ),
  );
}

export async function listMembers(
  {database}: Context,
  {user}: RouteRequest<typeof familyRoutes.listMembers>,
): Promise<{items: Member[]}> {
  return {
    items: await database.query<Member>(
      `${SELECT_MEMBERS} ORDER BY member.sequence`,
      [user.id],
    ),
  };
}
