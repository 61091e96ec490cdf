import {SPECIALTY_NAMES} from '@kushalam/domain/care/consultTexts';
import type {Package} from '@kushalam/domain/contract/packages';
import {specialtySchema} from '@kushalam/domain/contract/providers';
import type {LocalizedText} from '@kushalam/domain/language';
import type {Queryable} from '../../platform/database';

type PackageRow = Omit<Package, 'itemName'> & {itemName: LocalizedText | null};

/** Omits a package whose item cannot be booked, such as a specialty without a verified provider. */
export async function listPackagesOnSale(
  database: Queryable,
): Promise<Package[]> {
  const rows = await database.query<PackageRow>(
    `SELECT id, packages.name, type, item_id AS "itemId", item.name AS "itemName", credits,
            packages.price_paise AS "pricePaise", valid_days AS "validDays",
            item.price_paise AS "singlePricePaise",
            greatest(credits::bigint * item.price_paise - packages.price_paise, 0) AS "savingPaise"
     FROM packages CROSS JOIN LATERAL (
       SELECT name, price_paise FROM lab_tests WHERE type = 'lab' AND id = item_id AND is_active
       UNION ALL
       SELECT name, price_paise FROM home_care_services WHERE type = 'home_care' AND id = item_id AND is_active
       UNION ALL
       (SELECT NULL::jsonb, fee_paise FROM consultants JOIN providers ON user_id = provider_id
        WHERE type = 'consult' AND specialty = item_id AND verification = 'verified' AND fee_paise IS NOT NULL
        ORDER BY fee_paise LIMIT 1)
     ) item
     WHERE packages.is_active ORDER BY sort_order`,
  );
  return rows.map(row => ({
    ...row,
    itemName:
      row.itemName ?? SPECIALTY_NAMES[specialtySchema.parse(row.itemId)],
  }));
}
