import {z} from 'zod';
import {
  booleanCell,
  createChoiceCell,
  createIntegerCell,
  createOptionalTextCell,
  createTextCell,
  idCell,
  loincListCell,
  priceCell,
  wordListCell,
} from './cellSchemas';

/** One row of the file, by column name. */
export type Cells = Record<string, string>;

/** A decoded row, by column name. */
export type Item = Record<string, unknown> & {id: string};

/** One catalogue table. The file's `section` column names it. */
export interface Section {
  name: string;
  columns: string[];
  /** Decodes cells to an item, and encodes an item to cells. */
  schema: z.ZodType<Item, Cells>;
  table: string;
  /** Returns items. */
  selectSql: string;
  /** Takes one item as JSON. */
  insertSql: string;
}

const COMMON_CELLS = {
  id: idCell,
  active: booleanCell,
  position: createIntegerCell(0, 999),
  price: priceCell,
  name_en: createTextCell(80),
  name_hi: createTextCell(80),
  name_te: createTextCell(80),
};

const DESCRIPTION_CELLS = {
  description_en: createTextCell(300),
  description_hi: createTextCell(300),
  description_te: createTextCell(300),
};

function splitLocalizedSql(column: string): string {
  return `coalesce(${column} ->> 'en', '') AS ${column}_en,
          coalesce(${column} ->> 'hi', '') AS ${column}_hi,
          coalesce(${column} ->> 'te', '') AS ${column}_te`;
}

function joinLocalizedSql(column: string): string {
  return `jsonb_build_object('en', $1 -> '${column}_en', 'hi', $1 -> '${column}_hi', 'te', $1 -> '${column}_te')`;
}

const COMMON_SELECT = `id, is_active AS active, sort_order AS position, price_paise AS price, ${splitLocalizedSql('name')}`;
const COMMON_COLUMNS = 'id, is_active, sort_order, price_paise, name';
const COMMON_VALUES = `$1::jsonb ->> 'id', ($1 -> 'active')::boolean, ($1 -> 'position')::integer,
  ($1 -> 'price')::integer, ${joinLocalizedSql('name')}`;

const labTestSchema = z
  .object({
    ...COMMON_CELLS,
    ...DESCRIPTION_CELLS,
    lab_kind: createChoiceCell(['test', 'panel']),
    turnaround_hours: createIntegerCell(1, 720),
    fasting_hours: createIntegerCell(0, 12),
    after_meal: booleanCell,
    instructions_en: createOptionalTextCell(300),
    instructions_hi: createOptionalTextCell(300),
    instructions_te: createOptionalTextCell(300),
    search_terms: wordListCell,
    loinc_codes: loincListCell,
  })
  .refine(test => !(test.after_meal && test.fasting_hours > 0), {
    path: ['after_meal'],
    error: 'must be no for a fasting test',
  })
  .refine(
    test =>
      new Set(
        [test.instructions_en, test.instructions_hi, test.instructions_te].map(
          Boolean,
        ),
      ).size === 1,
    {
      path: ['instructions_en'],
      error: 'must be given in all three languages or in none',
    },
  );

const homeCareSchema = z.object({
  ...COMMON_CELLS,
  ...DESCRIPTION_CELLS,
  duration_hours: createIntegerCell(1, 24),
});

const packageSchema = z.object({
  ...COMMON_CELLS,
  covers_type: createChoiceCell(['consult', 'lab', 'home_care']),
  covers_id: idCell,
  credits: createIntegerCell(1, 100),
  valid_days: createIntegerCell(1, 999),
});

export const SECTIONS: Section[] = [
  {
    name: 'lab',
    columns: Object.keys(labTestSchema.shape),
    schema: labTestSchema,
    table: 'lab_tests',
    selectSql: `
      SELECT ${COMMON_SELECT}, ${splitLocalizedSql('description')}, ${splitLocalizedSql('instructions')},
             kind AS lab_kind, turnaround_hours, fasting_hours, is_after_meal AS after_meal,
             search_terms, loinc_codes
      FROM lab_tests ORDER BY sort_order, id`,
    insertSql: `
      INSERT INTO lab_tests (${COMMON_COLUMNS}, description, instructions, kind, turnaround_hours,
                             fasting_hours, is_after_meal, search_terms, loinc_codes)
      VALUES (${COMMON_VALUES}, ${joinLocalizedSql('description')},
              CASE WHEN $1 ->> 'instructions_en' <> '' THEN ${joinLocalizedSql('instructions')} END,
              $1 ->> 'lab_kind', ($1 -> 'turnaround_hours')::integer,
              ($1 -> 'fasting_hours')::integer, ($1 -> 'after_meal')::boolean,
              ARRAY(SELECT jsonb_array_elements_text($1 -> 'search_terms')),
              ARRAY(SELECT jsonb_array_elements_text($1 -> 'loinc_codes')))`,
  },
  {
    name: 'home_care',
    columns: Object.keys(homeCareSchema.shape),
    schema: homeCareSchema,
    table: 'home_care_services',
    selectSql: `
      SELECT ${COMMON_SELECT}, ${splitLocalizedSql('description')}, duration_hours
      FROM home_care_services ORDER BY sort_order, id`,
    insertSql: `
      INSERT INTO home_care_services (${COMMON_COLUMNS}, description, duration_hours)
      VALUES (${COMMON_VALUES}, ${joinLocalizedSql('description')}, ($1 -> 'duration_hours')::integer)`,
  },
  {
    name: 'package',
    columns: Object.keys(packageSchema.shape),
    schema: packageSchema,
    table: 'packages',
    selectSql: `
      SELECT ${COMMON_SELECT}, type AS covers_type, item_id AS covers_id, credits, valid_days
      FROM packages ORDER BY sort_order, id`,
    insertSql: `
      INSERT INTO packages (${COMMON_COLUMNS}, type, item_id, credits, valid_days)
      VALUES (${COMMON_VALUES}, $1 ->> 'covers_type', $1 ->> 'covers_id',
              ($1 -> 'credits')::integer, ($1 -> 'valid_days')::integer)`,
  },
];

export const COLUMNS = [
  'section',
  ...new Set(SECTIONS.flatMap(section => section.columns)),
];
