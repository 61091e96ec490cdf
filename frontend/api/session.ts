import type {Tokens, User} from '@kushalam/domain/contract/auth';
import {createStore, type StoreApi} from 'zustand';
import type {Device} from '../device/Device';

const TOKENS_KEY = 'session.tokens';
const USER_KEY = 'session.user';

export interface Session extends Tokens {
  user: User;
}

type SessionStorage = Pick<Device, 'secureStore' | 'keyValueStore'>;

export async function saveSession(
  storage: SessionStorage,
  {token, refreshToken, user}: Session,
): Promise<void> {
  await Promise.all([
    storage.secureStore.setItem(
      TOKENS_KEY,
      JSON.stringify({token, refreshToken}),
    ),
    storage.keyValueStore.setItem(USER_KEY, JSON.stringify(user)),
  ]);
}

async function removeSession(storage: SessionStorage): Promise<void> {
  await Promise.all([
    storage.secureStore.removeItem(TOKENS_KEY),
    storage.keyValueStore.removeItem(USER_KEY),
  ]);
}

export async function loadUser({
  keyValueStore,
}: Pick<Device, 'keyValueStore'>): Promise<User | null> {
  const json = await keyValueStore.getItem(USER_KEY);
  return json ? (JSON.parse(json) as User) : null;
}

async function loadSession(storage: SessionStorage): Promise<Session | null> {
  // The iOS keychain outlives an uninstall and the key-value store does not,
  // so tokens without a user belong to an earlier installation.
  const user = await loadUser(storage);
  const tokens = user && (await storage.secureStore.getItem(TOKENS_KEY));
  if (!user || !tokens) {
    await removeSession(storage);
    return null;
  }
  return {...(JSON.parse(tokens) as Tokens), user};
}

export interface SessionState {
  session: Session | null;
  /** The member chosen in Home's profile switcher. */
  selectedMemberId: string | null;
  startSession: (session: Session) => Promise<void>;
  /** Does nothing when signed out. */
  updateSession: (changes: Partial<Session>) => Promise<void>;
  endSession: () => Promise<void>;
  selectMember: (memberId: string) => void;
}
export type SessionStore = StoreApi<SessionState>;

export async function createSessionStore(
  storage: SessionStorage,
): Promise<SessionStore> {
  const storedSession = await loadSession(storage);
  return createStore<SessionState>((set, get) => ({
    session: storedSession,
    selectedMemberId: null,
    async startSession(session) {
      await saveSession(storage, session);
      set({session});
    },
    async updateSession(changes) {
      const current = get().session;
      if (current) {
        const session = {...current, ...changes};
        set({session});
        await saveSession(storage, session);
      }
    },
    async endSession() {
      set({session: null, selectedMemberId: null});
      await removeSession(storage);
    },
    selectMember: selectedMemberId => set({selectedMemberId}),
  }));
}
