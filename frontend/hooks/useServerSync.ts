import {authRoutes} from '@kushalam/domain/contract/auth';
import {systemRoutes} from '@kushalam/domain/contract/system';
import {useEffect} from 'react';
import {startLiveUpdates} from '../api/liveUpdates';
import {useDevice} from '../device/DeviceContext';
import {useApiMutation} from './useApiMutation';
import {useApiQuery} from './useApiQuery';
import {useIsOffline} from './useIsOffline';
import {useLanguage} from './useLanguage';
import {useServices} from './useServices';
import {useUser} from './useSession';

const PROBE_INTERVAL_MS = 5000;

/** Keeps the connection state, the live events and the account in step with the server. */
export function useServerSync(): void {
  const device = useDevice();
  const services = useServices();
  const {sessionStore} = services;
  const userId = useUser()?.id;
  const language = useLanguage();
  const isOffline = useIsOffline();

  // Any response ends the offline state.
  useApiQuery(
    systemRoutes.getHealth,
    {},
    {enabled: isOffline, persist: false, refetchInterval: PROBE_INTERVAL_MS},
  );

  useEffect(
    () => (userId ? startLiveUpdates(services, device) : undefined),
    [userId, services, device],
  );

  const {data: user} = useApiQuery(
    authRoutes.getCurrentUser,
    {},
    {enabled: !!userId, persist: false, events: ['account.changed']},
  );
  useEffect(() => {
    if (user && user.id === userId) {
      void sessionStore.getState().updateSession({user});
    }
  }, [user, userId, sessionStore]);

  // The server writes SMS in the account's language, which may have been chosen offline.
  const {mutate: updateUser} = useApiMutation(authRoutes.updateCurrentUser);
  useEffect(() => {
    const {session} = sessionStore.getState();
    if (session && session.user.language !== language && !isOffline) {
      updateUser({body: {language}});
    }
  }, [language, isOffline, sessionStore, updateUser]);
}
