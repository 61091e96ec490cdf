import type {Route} from '@kushalam/domain/contract/route';
import {DAY_MINUTES} from '@kushalam/domain/time';
import type {Request} from 'express';
import ipaddr from 'ipaddr.js';
import type {Context} from '../context';
import {consumeRateLimit} from '../rateLimit';
import type {AuthenticatedUser} from './endpoint';

/** A lab uploads a report for each of its jobs. */
const PROVIDER_UPLOAD_FACTOR = 25;

/** Returns the client's IPv4 address or IPv6 /64 prefix, since one subscriber holds a whole /64. */
export function getClientNetwork({ip = ''}: Request): string {
  if (!ipaddr.IPv6.isValid(ip)) {
    return ip;
  }
  const address = ipaddr.IPv6.parse(ip);
  return address.isIPv4MappedAddress()
    ? address.toIPv4Address().toString()
    : address.parts.slice(0, 4).join(':');
}

function consumeUploadQuota(
  {database, clock, settings}: Context,
  user: AuthenticatedUser,
): Promise<void> {
  const factor = user.role === 'patient' ? 1 : PROVIDER_UPLOAD_FACTOR;
  return consumeRateLimit(
    {now: clock.now(), ...database},
    {
      key: `upload:${user.id}`,
      limit: settings.UPLOAD_DAILY_LIMIT * factor,
      windowMinutes: DAY_MINUTES,
    },
  );
}

/** Signed-in requests count per account, because a mobile carrier puts many users behind one address. */
export async function enforceLimits(
  context: Context,
  route: Route,
  request: Request,
  user: AuthenticatedUser | undefined,
): Promise<void> {
  await context.consumeRequestQuota(user?.id ?? getClientNetwork(request));
  if (route.upload && user) {
    await consumeUploadQuota(context, user);
  }
}
