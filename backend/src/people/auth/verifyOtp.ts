import type {authRoutes} from '@kushalam/domain/contract/auth';
import type {RouteOutput} from '@kushalam/domain/contract/route';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';
import {redeemCode} from '../../platform/oneTimeCodes';
import {ProblemError} from '../../platform/problemError';
import {getUser} from './getUser';
import {getSignInCodeScope} from './requestOtp';
import {createSession} from './sessions';
import {setUserLanguage} from './setUserLanguage';

export async function verifyOtp(
  {database, settings}: Context,
  {body}: RouteRequest<typeof authRoutes.verifyOtp>,
): Promise<RouteOutput<typeof authRoutes.verifyOtp>> {
  const outcome = await database.runTransaction(transaction =>
    redeemCode(
      transaction,
      getSignInCodeScope(settings, body.phone),
      body.code,
    ),
  );
  if (outcome !== 'accepted') {
    throw new ProblemError(outcome === 'wrong' ? 'otp_wrong' : 'otp_expired');
  }
  return database.runTransaction(async transaction => {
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
