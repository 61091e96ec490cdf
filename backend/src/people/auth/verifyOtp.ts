import type {authRoutes} from '@kushalam/domain/contract/auth';
import type {ProblemCode} from '@kushalam/domain/contract/problem';
import type {RouteOutput} from '@kushalam/domain/contract/route';
import {addMinutes, type PlainDate} from '@kushalam/domain/time';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database';
import type {RouteRequest} from '../../platform/http/endpoint';
import {redeemCode} from '../../platform/oneTimeCodes';
import {ProblemError} from '../../platform/problemError';
import type {Settings} from '../../settings';
import {
  assertDobAttemptAllowed,
  lockPhone,
  recordDobAttempt,
} from '../family/dobAttempts';
import {getUser} from './getUser';
import {getSignInCodeScope} from './requestOtp';
import {createSession, IDLE_TIMEOUT_MINUTES} from './sessions';
import {setUserLanguage} from './setUserLanguage';
import {unverifyDormantProvider} from './unverifyDormantProvider';

type VerifyOtpRequest = RouteRequest<typeof authRoutes.verifyOtp>;

/** Returns the date of birth of an account that is idle long enough for its number to be recycled. */
async function findDormantAccountDob(
  transaction: Transaction,
  phone: string,
): Promise<PlainDate | undefined> {
  const patient = await transaction.queryOptional<{dob: PlainDate}>(
    `SELECT dob FROM users JOIN patients ON patients.user_id = users.id
     WHERE users.phone = $1 AND last_active_at <= $2`,
    [phone, addMinutes(transaction.now, -IDLE_TIMEOUT_MINUTES)],
  );
  return patient?.dob;
}

/** A refusal is returned, not thrown, so that the failed attempt is committed. */
async function checkCredentials(
  transaction: Transaction,
  settings: Settings,
  {phone, code, dob}: VerifyOtpRequest['body'],
): Promise<ProblemCode | null> {
  await lockPhone(transaction, phone);
  const rollBackToSavepoint = await transaction.createSavepoint();
  const scope = getSignInCodeScope(settings, phone);
  const outcome = await redeemCode(transaction, scope, code);
  if (outcome !== 'accepted') {
    return outcome === 'wrong' ? 'otp_wrong' : 'otp_expired';
  }
  const expectedDob = await findDormantAccountDob(transaction, phone);
  if (!expectedDob) {
    return null;
  }
  await assertDobAttemptAllowed(transaction, phone);
  if (dob === expectedDob) {
    return null;
  }
  // The code stays valid for the next attempt.
  await rollBackToSavepoint();
  if (!dob) {
    return 'dob_required';
  }
  await recordDobAttempt(transaction, phone);
  return 'dob_wrong';
}

export async function verifyOtp(
  {database, settings}: Context,
  {body}: VerifyOtpRequest,
): Promise<RouteOutput<typeof authRoutes.verifyOtp>> {
  const refusal = await database.runTransaction(transaction =>
    checkCredentials(transaction, settings, body),
  );
  if (refusal) {
    throw new ProblemError(refusal);
  }
  return database.runTransaction(async transaction => {
    await unverifyDormantProvider(transaction, body.phone);
    const {id} = await transaction.queryOne<{id: string}>(
      `INSERT INTO users (phone, language, role, created_at, last_active_at)
       VALUES ($1, 'en', 'patient', $2, $2)
       ON CONFLICT (phone) DO UPDATE SET last_active_at = $2 RETURNING id`,
      [body.phone, transaction.now],
    );
    if (body.language) {
      await setUserLanguage(transaction, id, body.language);
    }
    const tokens = await createSession(transaction, settings.TOKEN_SECRET, id);
    return {...tokens, user: await getUser(transaction, id)};
  });
}
