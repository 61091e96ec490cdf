import {isAdult} from '@kushalam/domain/time';
import type {Transaction} from '../../platform/database';
import type {Settings} from '../../settings';
import {setGuardianshipDueTime, startGuardianship} from './guardianship';
import type {MemberLink} from './memberLink';
import {
  consumeConsentRequestLimits,
  sendConsentRequest,
} from './sendConsentRequest';
import {setConsent} from './setConsent';

/** Makes the owner a minor's guardian, or makes an adult `pending` and asks their number. */
export async function startConsent(
  transaction: Transaction,
  settings: Settings,
  member: MemberLink,
): Promise<void> {
  if (!isAdult(member.dob, transaction.now)) {
    await startGuardianship(transaction, member);
    return;
  }
  await setGuardianshipDueTime(transaction, member.id, null);
  await setConsent(transaction, member, {
    consent: 'pending',
    actorId: member.ownerId,
  });
  if (member.phone) {
    await consumeConsentRequestLimits(transaction, member);
    await sendConsentRequest(transaction, settings, member, member.phone);
  }
}
