import {
  ABHA_OTP_LIFETIME_MINUTES,
  ABHA_RESEND_DELAY_SECONDS,
} from '@kushalam/domain/abha';
import type {abhaRoutes} from '@kushalam/domain/contract/abha';
import {addMinutes, DAY_MINUTES} from '@kushalam/domain/time';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database';
import type {RouteRequest} from '../../platform/http/endpoint';
import {createRetryProblem} from '../../platform/problemError';
import {consumeRateLimit} from '../../platform/rateLimit';
import {requirePatientAccess} from '../access/requirePatientAccess';
import {unwrapGatewayResult} from './unwrapGatewayResult';

type OtpRequest = RouteRequest<typeof abhaRoutes.requestAbhaOtp>;

/** ABDM allows the first OTP and two resends. */
const MAX_SEND_COUNT = 3;
const DAILY_LIMIT_PER_USER = 30;

/** Applies the rate limits and returns how many OTPs this link attempt has already sent. */
async function consumeSendLimits(
  transaction: Transaction,
  {user, params, body}: OtpRequest,
): Promise<number> {
  const {now} = transaction;
  await consumeRateLimit(transaction, {
    key: `abha:user:${user.id}`,
    limit: DAILY_LIMIT_PER_USER,
    windowMinutes: DAY_MINUTES,
  });
  const previous = await transaction.queryOptional<{
    sendCount: number;
    resendAt: string;
  }>(
    `SELECT send_count AS "sendCount", resend_at AS "resendAt" FROM abha_otp_requests
     WHERE member_id = $1 AND identifier = $2 AND expires_at > $3`,
    [params.id, body.value, now],
  );
  if (previous && new Date(previous.resendAt) > now) {
    throw createRetryProblem('rate_limited', previous.resendAt, now);
  }
  return previous?.sendCount ?? 0;
}

export async function requestAbhaOtp(
  context: Context,
  request: OtpRequest,
): Promise<{mobileEnding: string}> {
  const {database, abhaGateway, clock} = context;
  const {user, params, body} = request;
  await requirePatientAccess(database, user.id, params.id);
  const previousSendCount = await database.runTransaction(transaction =>
    consumeSendLimits(transaction, request),
  );
  const {txnId, mobileEnding} = await unwrapGatewayResult(
    context,
    abhaGateway.requestOtp(body),
  );

  const sendCount = previousSendCount + 1;
  const expiresAt = addMinutes(clock.now(), ABHA_OTP_LIFETIME_MINUTES);
  const resendAt =
    sendCount < MAX_SEND_COUNT
      ? addMinutes(clock.now(), ABHA_RESEND_DELAY_SECONDS / 60)
      : expiresAt;
  await database.query(
    `INSERT INTO abha_otp_requests (member_id, identifier, txn_id, send_count, resend_at, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (member_id) DO UPDATE SET
       identifier = $2, txn_id = $3, send_count = $4, resend_at = $5, expires_at = $6`,
    [params.id, body.value, txnId, sendCount, resendAt, expiresAt],
  );
  return {mobileEnding};
}
