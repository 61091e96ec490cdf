import {
  listAlarmingReadings,
  type VitalReading,
} from '@kushalam/domain/care/vitals';
import type {Job, jobRoutes} from '@kushalam/domain/contract/jobs';
import type {Result} from '@kushalam/domain/contract/results';
import {getAge, type PlainDate} from '@kushalam/domain/time';
import type {BookingContext} from '../../bookings/journey/hooks';
import {takeJobStep} from '../../bookings/journey/takeJobStep';
import {
  findAlert,
  listAlerts,
  raiseAlert,
} from '../../health/results/critical/bookingAlerts';
import type {RouteRequest} from '../../platform/http/endpoint';
import {ProblemError} from '../../platform/problemError';

function toCriticalResult({name, value, unit, alarm}: VitalReading): Result {
  return {
    test: name.en,
    value,
    unit,
    range: '',
    flag: alarm ?? 'not_judged',
    isCritical: true,
    analyteCode: null,
    number: null,
    rangeLow: null,
    rangeHigh: null,
    factor: null,
  };
}

export function recordVitals(
  context: BookingContext,
  request: RouteRequest<typeof jobRoutes.recordVitals>,
): Promise<Job> {
  const {user, body} = request;
  const {bpSys, bpDia, pulse, spo2, tempC, sugarMgdl} = body;
  return takeJobStep(context, request, {
    step: 'vitals_recorded',
    async prepare(transaction, {id: bookingId, patientId}) {
      const {dob} = await transaction.queryOne<{dob: PlainDate}>(
        'SELECT dob FROM patients WHERE id = $1',
        [patientId],
      );
      const patientAge = getAge(dob, transaction.now);
      const criticalResults = listAlarmingReadings({...body, patientAge}).map(
        toCriticalResult,
      );
      if (criticalResults.length > 0 && !body.isAlarmConfirmed) {
        throw new ProblemError('vitals_need_confirmation');
      }
      await transaction.query(
        `INSERT INTO vitals (booking_id, patient_id, measured_at, bp_sys, bp_dia, pulse, spo2, temp_c, sugar_mgdl)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
        [
          bookingId,
          patientId,
          transaction.now,
          bpSys,
          bpDia,
          pulse,
          spo2,
          tempC,
          sugarMgdl,
        ],
      );
      const alerts = await listAlerts(transaction, bookingId);
      const results = criticalResults.filter(
        result => !findAlert(alerts, result),
      );
      if (results.length > 0) {
        await raiseAlert(transaction, {
          bookingId,
          patientId,
          providerId: user.id,
          sourceRecordId: null,
          results,
        });
      }
    },
  });
}
