import type {
  AbhaCard,
  AbhaProfile,
  abhaRoutes,
} from '@kushalam/domain/contract/abha';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database';
import type {RouteRequest} from '../../platform/http/endpoint';
import {publishEvent} from '../../platform/live/publishEvent';
import {ProblemError} from '../../platform/problemError';
import {requirePatientAccess} from '../access/requirePatientAccess';
import {unwrapGatewayResult} from './unwrapGatewayResult';

/** Replaces the patient's ABHA, and takes it from any patient that it was linked to. */
async function saveLink(
  transaction: Transaction,
  patientId: string,
  {abhaNumber, abhaAddress, name, dob, gender, qrText}: AbhaProfile,
): Promise<void> {
  // Three unique columns can conflict, which ON CONFLICT cannot express. Reads are not blocked.
  await transaction.query('LOCK TABLE abha_links IN SHARE ROW EXCLUSIVE MODE');
  const replacedLinks = await transaction.query<{patientId: string}>(
    `DELETE FROM abha_links WHERE patient_id = $1 OR abha_number = $2 OR abha_address = $3
     RETURNING patient_id AS "patientId"`,
    [patientId, abhaNumber, abhaAddress],
  );
  await transaction.query(
    `INSERT INTO abha_links (patient_id, abha_number, abha_address, name, dob, gender, qr_text, linked_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [
      patientId,
      abhaNumber,
      abhaAddress,
      name,
      dob,
      gender,
      qrText,
      transaction.now,
    ],
  );
  for (const audience of [...replacedLinks, {patientId}]) {
    await publishEvent(transaction, 'member.changed', {}, audience);
  }
}

export async function linkAbha(
  context: Context,
  {user, params, body}: RouteRequest<typeof abhaRoutes.linkAbha>,
): Promise<AbhaCard> {
  const {database, abhaGateway, clock} = context;
  const memberId = params.id;
  await requirePatientAccess(database, user.id, memberId);
  const otpRequest = await database.queryOptional<{txnId: string}>(
    'SELECT txn_id AS "txnId" FROM abha_otp_requests WHERE member_id = $1 AND expires_at > $2',
    [memberId, clock.now()],
  );
  if (!otpRequest) {
    throw new ProblemError('abha_otp_expired');
  }
  const profile = await unwrapGatewayResult(
    context,
    abhaGateway.verifyOtp({txnId: otpRequest.txnId, otp: body.code}),
  );
  await database.runTransaction(async transaction => {
    // Consent may have ended during the gateway call.
    const patient = await requirePatientAccess(transaction, user.id, memberId);
    await saveLink(transaction, patient.id, profile);
    await transaction.query(
      'DELETE FROM abha_otp_requests WHERE member_id = $1',
      [memberId],
    );
  });
  return {...profile, memberId};
}
