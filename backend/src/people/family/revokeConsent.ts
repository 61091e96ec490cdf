import type {familyRoutes} from '@kushalam/domain/contract/family';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';
import {lockMemberByConsenter} from './memberLink';
import {consentDeclinedNotice, consentRevokedNotice} from './messages';
import {notifyOwner, setConsent} from './setConsent';

export function revokeConsent(
  {database}: Context,
  {user, params}: RouteRequest<typeof familyRoutes.revokeConsent>,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const member = await lockMemberByConsenter(transaction, user.id, params.id);
    if (member.consent === 'revoked') {
      return;
    }
    await setConsent(transaction, member, {
      consent: 'revoked',
      method: 'app',
      actorId: user.id,
    });
    await notifyOwner(
      transaction,
      member,
      member.consent === 'pending'
        ? consentDeclinedNotice
        : consentRevokedNotice,
    );
  });
}
