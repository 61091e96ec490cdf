import {
  findCoveringTest,
  getFastingHours,
  getPreparation,
  needSeparateVisits,
} from '@kushalam/domain/bookings/labTests';
import type {
  DuplicateTests,
  LabTest,
  NewLabBooking,
} from '@kushalam/domain/contract/labs';
import {insertVisit} from '../../bookings/visits/insertVisit';
import {requirePatientAccess} from '../../people/access/requirePatientAccess';
import {getAddress} from '../../people/addresses/getAddress';
import {acquireAdvisoryLock} from '../../platform/advisoryLock';
import type {Transaction} from '../../platform/database';
import {ProblemError} from '../../platform/problemError';
import {requireLabTests} from './catalogue';

/** Compares analytes, so that a test inside a booked panel counts as booked. */
async function assertNoDuplicates(
  transaction: Transaction,
  patientId: string,
  tests: LabTest[],
): Promise<void> {
  // Of two relatives who book at the same moment, the second waits here and then sees the first.
  await acquireAdvisoryLock(transaction, `lab_booking:${patientId}`);
  const duplicates = await transaction.query<
    DuplicateTests['duplicates'][number]
  >(
    `SELECT bookings.id AS "bookingId", bookings.starts_at AS "startsAt",
            users.name AS "bookedByName", json_agg(item -> 'name') AS "testNames"
     FROM bookings
     JOIN users ON users.id = bookings.booked_by
     CROSS JOIN jsonb_array_elements(bookings.items) AS item
     WHERE bookings.patient_id = $1 AND bookings.type = 'lab' AND bookings.finished_at IS NULL
       AND NOT (item -> 'isDelivered')::boolean
       AND (item ->> 'id' = ANY ($2) OR item -> 'loincCodes' ?| $3)
     GROUP BY bookings.id, users.id ORDER BY bookings.starts_at`,
    [
      patientId,
      tests.map(test => test.id),
      tests.flatMap(test => test.loincCodes),
    ],
  );
  if (duplicates.length > 0) {
    throw new ProblemError('duplicate_test', {details: {duplicates}});
  }
}

export async function createLabBooking(
  transaction: Transaction,
  userId: string,
  body: NewLabBooking,
): Promise<{id: string}> {
  const patient = await requirePatientAccess(
    transaction,
    userId,
    body.memberId,
  );
  const address = await getAddress(transaction, userId, body.addressId);
  const tests = await requireLabTests(transaction, body.testIds);
  if (tests.some(test => findCoveringTest(test, tests))) {
    throw new ProblemError('test_already_included');
  }
  if (needSeparateVisits(tests)) {
    throw new ProblemError('tests_need_separate_visits');
  }
  if (!body.allowDuplicate) {
    await assertNoDuplicates(transaction, patient.id, tests);
  }
  return insertVisit(transaction, {
    type: 'lab',
    providerKind: 'lab',
    patientId: patient.id,
    bookedBy: userId,
    items: tests,
    address,
    startsAt: body.startsAt,
    isFasting: getFastingHours(tests) > 0,
    preparation: getPreparation(tests),
    notes: body.notes,
  });
}
