import {authRoutes, type User} from '@kushalam/domain/contract/auth';
import {useStore} from 'zustand';
import {useServices} from './useServices';

export function useUser(): User | null {
  return useStore(
    useServices().sessionStore,
    state => state.session?.user ?? null,
  );
}

export function useSignOut(): () => void {
  const {client, sessionStore} = useServices();
  return () => {
    const {session, endSession} = sessionStore.getState();
    if (session) {
      // The phone signs out even if the server cannot be reached.
      void Promise.allSettled([
        endSession(),
        client.request(authRoutes.signOut, {
          body: {refreshToken: session.refreshToken},
        }),
      ]);
    }
  };
}
