import {isAdult, type PlainDate} from '@kushalam/domain/time';
import type {Transaction} from '../../platform/database';
import {publishEvent} from '../../platform/live/publishEvent';
import {clearDobAttempts} from './dobAttempts';
import {setGuardianshipDueTime, startGuardianship} from './guardianship';
import {assertAdultDob, assertDobNotInFuture} from './memberChecks';
import {lockMember} from './memberLink';

/** For operations. Also lifts the limit on date-of-birth attempts for the patient's number. */
export async function correctDob(
  transaction: Transaction,
  patientId: string,
  dob: PlainDate,
): Promise<void> {
  const {now} = transaction;
  const links = await transaction.query<{id: string}>(
    'UPDATE members SET dob = $2 WHERE patient_id = $1 RETURNING id',
    [patientId, dob],
  );
  const {phone} = await transaction.queryOne<{phone: string | null}>(
    'UPDATE patients SET dob = $2 WHERE id = $1 RETURNING phone',
    [patientId, dob],
  );
  assertDobNotInFuture(dob, now);
  if (phone) {
    assertAdultDob(dob, now);
    await clearDobAttempts(transaction, phone);
  }
  for (const link of links) {
    const member = await lockMember(transaction, link.id);
    if (!isAdult(dob, now)) {
      await startGuardianship(transaction, member);
    } else if (
      member.consent === 'not_required' &&
      member.relation !== 'self'
    ) {
      await setGuardianshipDueTime(transaction, member.id, now);
    }
  }
  await publishEvent(transaction, 'member.changed', {}, {patientId});
}
