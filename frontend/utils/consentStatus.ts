import type {Consent, Member} from '@kushalam/domain/contract/family';
import type {TFunction} from 'i18next';

export type ConsentStatus =
  | 'self'
  | 'guardian'
  | 'granted'
  | 'grantedInPerson'
  | 'pending'
  | 'declined'
  | 'withdrawn';

/** Refines a member's consent state into the cases that the app words differently. */
export function getConsentStatus(member: Member): ConsentStatus {
  if (member.relation === 'self') {
    return 'self';
  }
  switch (member.consent) {
    case 'not_required':
      return 'guardian';
    case 'granted':
      return member.consentMethod === 'in_person'
        ? 'grantedInPerson'
        : 'granted';
    case 'pending':
      return 'pending';
    case 'revoked':
      return member.consentMethod ? 'withdrawn' : 'declined';
  }
}

/** Returns what the account holder does next for a member without consent. */
export function getNextConsentAction(
  member: Member,
): 'askInPerson' | 'enterCode' | 'askAgain' {
  if (!member.phone) {
    return 'askInPerson';
  }
  return member.consent === 'pending' ? 'enterCode' : 'askAgain';
}

export function describeConsent(consent: Consent, t: TFunction): string {
  return t(
    `family.consents.${consent.state}.${consent.isOwn ? 'own' : 'other'}`,
    {manager: consent.managerName, patient: consent.patientName},
  );
}
