import {RateLimiterMemory, type RateLimiterRes} from 'rate-limiter-flexible';
import {ProblemError} from './problemError';

/** Counts one request of `clientKey`, a user id or a network; throws `rate_limited` past the limit. */
export type RequestQuota = (clientKey: string) => Promise<void>;

/** Counts in this process's memory and in real time, so that it costs no query. */
export function createRequestQuota(limitPerMinute: number): RequestQuota {
  const limiter = new RateLimiterMemory({points: limitPerMinute, duration: 60});
  return async clientKey => {
    await limiter.consume(clientKey).catch(({msBeforeNext}: RateLimiterRes) => {
      throw new ProblemError('rate_limited', {
        retryAfterSeconds: Math.ceil(msBeforeNext / 1000),
      });
    });
  };
}
