import {createHmac} from 'node:crypto';
import type {IceServer} from '@kushalam/domain/contract/calls';
import type {Settings} from '../../settings';

/** The credentials follow coturn's `use-auth-secret` scheme, and name the peer rather than the user. */
export function createIceServers(
  {STUN_URLS, TURN_URLS, TURN_SECRET}: Settings,
  peerId: number,
  expiresAt: Date,
): IceServer[] {
  const servers: IceServer[] = STUN_URLS.length > 0 ? [{urls: STUN_URLS}] : [];
  if (TURN_URLS.length > 0 && TURN_SECRET) {
    const username = `${Math.floor(expiresAt.getTime() / 1000)}:${peerId}`;
    const credential = createHmac('sha1', TURN_SECRET)
      .update(username)
      .digest('base64');
    servers.push({urls: TURN_URLS, username, credential});
  }
  return servers;
}
