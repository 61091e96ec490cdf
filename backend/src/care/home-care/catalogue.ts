import type {HomeCareService} from '@kushalam/domain/contract/homeCare';
import type {Queryable} from '../../platform/database';

export function listHomeCareServices(
  database: Queryable,
): Promise<HomeCareService[]> {
  return database.query(
    `SELECT id, name, description, price_paise AS "pricePaise", duration_hours AS "durationHours"
     FROM home_care_services WHERE is_active ORDER BY sort_order`,
  );
}
