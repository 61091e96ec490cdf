import type {ProblemCode} from '@kushalam/domain/contract/problem';
import pTimeout from 'p-timeout';
import type {AbhaFailure, AbhaResult} from '../../adapters';
import type {Context} from '../../platform/context';
import {ProblemError} from '../../platform/problemError';

/** Below the app's 10-second timeout, so that the user sees the cause. */
const GATEWAY_TIMEOUT_MS = 8_000;

const PROBLEM_BY_FAILURE: Record<AbhaFailure, ProblemCode> = {
  unknown: 'abha_unknown',
  wrong: 'abha_otp_wrong',
  expired: 'abha_otp_expired',
  locked: 'abha_locked',
  unavailable: 'abha_unavailable',
};

/** Returns the value of a gateway call, or throws the problem for its failure. */
export async function unwrapGatewayResult<Value>(
  {logger}: Context,
  call: Promise<AbhaResult<Value>>,
): Promise<Value> {
  const result = await pTimeout(call, {milliseconds: GATEWAY_TIMEOUT_MS}).catch(
    (error: unknown) => {
      logger.warn({error}, 'ABHA gateway call failed');
      throw new ProblemError('abha_unavailable');
    },
  );
  if (result.outcome !== 'success') {
    throw new ProblemError(PROBLEM_BY_FAILURE[result.outcome]);
  }
  return result.value;
}
