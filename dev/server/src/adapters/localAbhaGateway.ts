import {randomInt, randomUUID} from 'node:crypto';
import type {
  AbhaGateway,
  AbhaResult,
  Clock,
  SmsSender,
} from '@kushalam/backend/adapters';
import {
  ABHA_OTP_LIFETIME_MINUTES,
  formatAbhaNumber,
} from '@kushalam/domain/abha';
import type {AbhaProfile} from '@kushalam/domain/contract/abha';
import {addMinutes} from '@kushalam/domain/time';
import {
  ABHA_IDENTITIES,
  UNAVAILABLE_ABHA_ADDRESS,
  type AbhaIdentity,
} from './abhaIdentities';

const MAX_FAILURE_COUNT = 5;
const LOCKOUT_MINUTES = 30;

interface OtpTransaction {
  identity: AbhaIdentity;
  otp: string;
  expiresAt: Date;
  failureCount: number;
}

function toProfile({mobile, address, ...profile}: AbhaIdentity): AbhaProfile {
  const qrText = JSON.stringify({
    hidn: formatAbhaNumber(profile.abhaNumber ?? ''),
    hid: profile.abhaAddress,
    name: profile.name,
    gender: profile.gender.charAt(0).toUpperCase(),
    dob: profile.dob.split('-').reverse().map(Number).join('/'),
    mobile: mobile.slice(-10),
    address,
  });
  return {...profile, qrText};
}

/** Knows `ABHA_IDENTITIES`, and sends their OTPs through `smsSender`. */
export function createLocalAbhaGateway(
  clock: Clock,
  smsSender: SmsSender,
): AbhaGateway {
  const transactions = new Map<string, OtpTransaction>();
  const lockoutEnds = new Map<AbhaIdentity, Date>();

  function isLocked(identity: AbhaIdentity): boolean {
    const lockoutEnd = lockoutEnds.get(identity);
    return lockoutEnd !== undefined && lockoutEnd > clock.now();
  }

  async function sendOtp(identity: AbhaIdentity): Promise<string> {
    const txnId = randomUUID();
    const otp = String(randomInt(100_000, 1_000_000));
    const expiresAt = addMinutes(clock.now(), ABHA_OTP_LIFETIME_MINUTES);
    transactions.set(txnId, {identity, otp, expiresAt, failureCount: 0});
    await smsSender.sendSms({
      to: identity.mobile,
      text: `${otp} is the OTP to link the ABHA ${identity.abhaAddress}. It lasts 10 minutes.`,
      template: 'abha_otp',
      language: 'en',
      variables: {code: otp},
      idempotencyKey: txnId,
    });
    return txnId;
  }

  function redeemOtp(txnId: string, otp: string): AbhaResult<AbhaProfile> {
    const transaction = transactions.get(txnId);
    if (!transaction || transaction.expiresAt <= clock.now()) {
      return {outcome: 'expired'};
    }
    const {identity} = transaction;
    if (isLocked(identity)) {
      return {outcome: 'locked'};
    }
    if (otp === transaction.otp) {
      transactions.delete(txnId);
      return {outcome: 'success', value: toProfile(identity)};
    }
    transaction.failureCount += 1;
    if (transaction.failureCount >= MAX_FAILURE_COUNT) {
      lockoutEnds.set(identity, addMinutes(clock.now(), LOCKOUT_MINUTES));
    }
    return {outcome: 'wrong'};
  }

  return {
    async requestOtp({value}) {
      if (value === UNAVAILABLE_ABHA_ADDRESS) {
        return {outcome: 'unavailable'};
      }
      const identity = ABHA_IDENTITIES.find(
        ({abhaNumber, abhaAddress}) =>
          value === abhaNumber || value === abhaAddress,
      );
      if (!identity) {
        return {outcome: 'unknown'};
      }
      if (isLocked(identity)) {
        return {outcome: 'locked'};
      }
      const txnId = await sendOtp(identity);
      return {
        outcome: 'success',
        value: {txnId, mobileEnding: identity.mobile.slice(-4)},
      };
    },
    verifyOtp: ({txnId, otp}) => Promise.resolve(redeemOtp(txnId, otp)),
  };
}
