import type {homeCareRoutes, Vitals} from '@kushalam/domain/contract/homeCare';
import {getAge, type PlainDate} from '@kushalam/domain/time';
import {requirePatientAccess} from '../../people/access/requirePatientAccess';
import type {Context} from '../../platform/context';
import type {Queryable} from '../../platform/database';
import type {RouteRequest} from '../../platform/http/endpoint';

const VITALS_COLUMNS = `
  vitals.id, booking_id AS "bookingId", bp_sys AS "bpSys", bp_dia AS "bpDia", pulse, spo2,
  temp_c AS "tempC", sugar_mgdl AS "sugarMgdl", measured_at AS "measuredAt"`;

type MemberVitals = Vitals & {memberId: string; recordId: string | null};

export async function listVitals(
  database: Queryable,
  bookingId: string,
): Promise<Vitals[]> {
  const rows = await database.query<
    Omit<Vitals, 'patientAge'> & {dob: PlainDate}
  >(
    `SELECT ${VITALS_COLUMNS}, dob FROM vitals JOIN patients ON patients.id = patient_id
     WHERE booking_id = $1 ORDER BY vitals.sequence`,
    [bookingId],
  );
  return rows.map(({dob, ...vitals}) => ({
    ...vitals,
    patientAge: getAge(dob, vitals.measuredAt),
  }));
}

export async function getLatestBloodPressure(
  {database}: Context,
  {user, params}: RouteRequest<typeof homeCareRoutes.getLatestBloodPressure>,
): Promise<{vitals: MemberVitals | null}> {
  const patient = await requirePatientAccess(database, user.id, params.id);
  const vitals = await database.queryOptional<Omit<MemberVitals, 'patientAge'>>(
    `SELECT ${VITALS_COLUMNS}, $2::uuid AS "memberId", bookings.record_id AS "recordId"
     FROM vitals JOIN bookings ON bookings.id = booking_id
     WHERE vitals.patient_id = $1 AND bp_sys IS NOT NULL ORDER BY sequence DESC LIMIT 1`,
    [patient.id, params.id],
  );
  return {
    vitals: vitals
      ? {...vitals, patientAge: getAge(patient.dob, vitals.measuredAt)}
      : null,
  };
}
