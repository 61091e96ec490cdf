import type {AbhaCard, abhaRoutes} from '@kushalam/domain/contract/abha';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';

export async function listAbhaCards(
  {database}: Context,
  {user}: RouteRequest<typeof abhaRoutes.listAbhaCards>,
): Promise<{items: AbhaCard[]}> {
  const items = await database.query<AbhaCard>(
    `SELECT member_id AS "memberId", abha_number AS "abhaNumber", abha_address AS "abhaAddress",
            name, dob, gender, qr_text AS "qrText"
     FROM patient_access JOIN abha_links USING (patient_id) WHERE user_id = $1`,
    [user.id],
  );
  return {items};
}
