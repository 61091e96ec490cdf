import {randomUUID} from 'node:crypto';
import type {authRoutes} from '@kushalam/domain/contract/auth';
import type {RouteOutput} from '@kushalam/domain/contract/route';
import {DAY_MINUTES, HOUR_MINUTES} from '@kushalam/domain/time';
import pTimeout from 'p-timeout';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';
import {getClientNetwork} from '../../platform/http/enforceLimits';
import {issueCode, type CodeScope} from '../../platform/oneTimeCodes';
import {ProblemError} from '../../platform/problemError';
import {consumeRateLimit} from '../../platform/rateLimit';
import type {Settings} from '../../settings';
import {assertSmsAllowed} from '../notices/assertSmsAllowed';
import {renderSms} from '../notices/sms';
import {createMessage, type SmsTemplate} from '../notices/templates';

const CODE_LIFETIME_MINUTES = 5;
/** Below the app's 10-second timeout, so that the user sees the cause. */
const SEND_TIMEOUT_MS = 8_000;

const signInSms: SmsTemplate<'code'> = {
  name: 'sign_in_code',
  en: ({code}) =>
    `${code} is your Kushalam sign-in code. It lasts 5 minutes. Do not tell it to anybody.`,
  hi: ({code}) =>
    `${code} आपका कुशलम साइन इन कोड है। यह 5 मिनट तक चलेगा। इसे किसी को न बताएँ।`,
  te: ({code}) => `${code} మీ కుశలం సైన్ ఇన్ కోడ్. ఇది 5 నిమిషాలు పనిచేస్తుంది. ఎవరికీ చెప్పకండి.`,
};

export function getSignInCodeScope(
  settings: Settings,
  phone: string,
): CodeScope {
  return {subject: `sign_in:${phone}`, secret: settings.TOKEN_SECRET};
}

export async function requestOtp(
  {database, settings, smsSender, logger}: Context,
  {body, http}: RouteRequest<typeof authRoutes.requestOtp>,
): Promise<RouteOutput<typeof authRoutes.requestOtp>> {
  const {phone} = body;
  assertSmsAllowed(settings, phone);
  const rateLimits = [
    {
      key: `otp:ip:${getClientNetwork(http.request)}`,
      limit: settings.OTP_HOURLY_LIMIT_PER_IP,
      windowMinutes: HOUR_MINUTES,
    },
    {key: `otp:phone:${phone}`, limit: 5, windowMinutes: 15},
    {key: `otp:phone_daily:${phone}`, limit: 20, windowMinutes: DAY_MINUTES},
  ];
  const code = await database.runTransaction(async transaction => {
    for (const rateLimit of rateLimits) {
      await consumeRateLimit(transaction, rateLimit);
    }
    return issueCode(
      transaction,
      getSignInCodeScope(settings, phone),
      CODE_LIFETIME_MINUTES,
    );
  });

  // Sent directly: an outbox row would store the code in plain text.
  const sms = {
    ...renderSms(createMessage(signInSms, {code}), body),
    idempotencyKey: randomUUID(),
  };
  try {
    await pTimeout(smsSender.sendSms(sms), {milliseconds: SEND_TIMEOUT_MS});
  } catch (error) {
    logger.error({error}, 'sign-in SMS failed');
    throw new ProblemError('sms_unavailable');
  }
  return {phone, expiresInSeconds: CODE_LIFETIME_MINUTES * 60};
}
