import type {familyRoutes} from '@kushalam/domain/contract/family';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database';
import type {RouteRequest} from '../../platform/http/endpoint';
import {ProblemError} from '../../platform/problemError';
import {findMatchingPatientId, grantConsent} from './grantConsent';
import {lockMemberByConsenter, type MemberLink} from './memberLink';

interface OwnPatient {
  id: string;
  dob: string;
}

async function hasEverBeenManaged(
  transaction: Transaction,
  patientId: string,
): Promise<boolean> {
  const event = await transaction.queryOptional(
    `SELECT id FROM consent_events
     WHERE patient_id = $1 AND kind IN ('not_required', 'granted') LIMIT 1`,
    [patientId],
  );
  return event !== undefined;
}

async function selectPatientId(
  transaction: Transaction,
  member: MemberLink,
  ownPatient: OwnPatient,
  asSelf: boolean,
): Promise<string> {
  if (member.isPatientConfirmed) {
    return member.patientId;
  }
  if (!asSelf) {
    const matchingId = await findMatchingPatientId(transaction, member);
    return matchingId === ownPatient.id ? member.patientId : matchingId;
  }
  // A new link may have a mistyped date of birth. One with a history must not
  // hand that history to the holder of a mistyped number.
  if (
    member.dob !== ownPatient.dob &&
    (await hasEverBeenManaged(transaction, member.patientId))
  ) {
    throw new ProblemError('consent_dob_mismatch');
  }
  return ownPatient.id;
}

export function approveConsent(
  {database}: Context,
  {user, params, body}: RouteRequest<typeof familyRoutes.approveConsent>,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const member = await lockMemberByConsenter(transaction, user.id, params.id);
    if (member.consent === 'granted') {
      return;
    }
    const isUndo = member.consent === 'revoked' && member.isPatientConfirmed;
    if (member.consent !== 'pending' && !isUndo) {
      throw new ProblemError('consent_state_changed');
    }
    const ownPatient = await transaction.queryOne<OwnPatient>(
      'SELECT id, dob FROM patients WHERE user_id = $1',
      [user.id],
    );
    const patientId = await selectPatientId(
      transaction,
      member,
      ownPatient,
      body.asSelf,
    );
    await grantConsent(transaction, member, {
      patientId,
      method: 'app',
      actorId: user.id,
    });
  });
}
