import type {Queryable} from '../../platform/database';

export async function getPatientName(
  database: Queryable,
  patientId: string,
): Promise<string> {
  const {name} = await database.queryOne<{name: string}>(
    'SELECT name FROM patients WHERE id = $1',
    [patientId],
  );
  return name;
}
