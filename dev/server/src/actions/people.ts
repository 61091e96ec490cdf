import {createSession} from '@kushalam/backend/people/auth/sessions';
import {
  addProvider,
  newProviderSchema,
} from '@kushalam/backend/people/providers/addProvider';
import {setServiceAreas} from '@kushalam/backend/people/providers/setServiceAreas';
import {setVerification} from '@kushalam/backend/people/providers/setVerification';
import {
  authRoutes,
  PRIVACY_NOTICE_VERSION,
  type Tokens,
  type Verification,
} from '@kushalam/domain/contract/auth';
import {familyRoutes} from '@kushalam/domain/contract/family';
import type {Gender} from '@kushalam/domain/contract/fields';
import type {RouteOutput} from '@kushalam/domain/contract/route';
import type {Language} from '@kushalam/domain/language';
import {MINUTE_MS, type PlainDate} from '@kushalam/domain/time';
import type {z} from 'zod';
import {createApiClient, type ApiClient} from '../apiClient';
import type {DevServer} from '../DevServer';

const TOKEN_REUSE_MS = 10 * MINUTE_MS;

/** A signed-in user and an API client that acts as them. */
export interface Person extends ApiClient {
  userId: string;
  phone: string;
  name: string;
  /** Returns a valid access token, however far the clock has moved. */
  getToken: () => Promise<string>;
}

export interface AccountHolder extends Person {
  dob: PlainDate;
  /** The member that stands for the account holder. */
  memberId: string;
}

export interface AccountDetails {
  phone: string;
  name: string;
  dob: PlainDate;
  gender: Gender;
  language: Language;
}

export type ProviderDetails = z.input<typeof newProviderSchema> & {
  verification: Verification;
  /** Defaults to every PIN code. */
  pinPrefixes: string[];
};

let phoneCount = 0;

export function createPhoneNumber(): string {
  phoneCount += 1;
  return `+9198480${String(phoneCount).padStart(5, '0')}`;
}

/** Returns the six-digit code in the newest SMS to `phone` that has one. */
export function readSmsCode(server: DevServer, phone: string): string {
  const code = server.smsSender
    .listSms(phone)
    .findLast(sms => sms.variables.code)?.variables.code;
  if (!code) {
    throw new Error(`No SMS with a code was sent to ${phone}`);
  }
  return code;
}

/** Opens a session without an SMS, so that no rate limit applies. */
export function createTokens(
  server: DevServer,
  userId: string,
): Promise<Tokens> {
  return server.database.runTransaction(transaction =>
    createSession(transaction, server.context.settings.TOKEN_SECRET, userId),
  );
}

export function createPerson(
  server: DevServer,
  identity: Pick<Person, 'userId' | 'phone' | 'name'>,
): Person {
  let current: {token: string; issuedAtMs: number} | undefined;

  async function getToken(): Promise<string> {
    const nowMs = server.clock.now().getTime();
    if (!current || nowMs - current.issuedAtMs > TOKEN_REUSE_MS) {
      const {token} = await createTokens(server, identity.userId);
      current = {token, issuedAtMs: nowMs};
    }
    return current.token;
  }

  return {...identity, ...createApiClient(server.url, getToken), getToken};
}

export async function signIn(
  server: DevServer,
  phone: string,
  language?: Language,
): Promise<RouteOutput<typeof authRoutes.verifyOtp>> {
  await server.api.call(authRoutes.requestOtp, {body: {phone, language}});
  return server.api.call(authRoutes.verifyOtp, {
    body: {phone, language, code: readSmsCode(server, phone)},
  });
}

export async function signUp(
  server: DevServer,
  details: Partial<AccountDetails> = {},
): Promise<AccountHolder> {
  const {
    phone = createPhoneNumber(),
    name = 'Asha',
    dob = '1986-04-12',
    gender = 'female',
    language = 'en',
  } = details;
  const {user} = await signIn(server, phone, language);
  const person = createPerson(server, {userId: user.id, phone, name});
  await person.call(authRoutes.createProfile, {
    body: {name, dob, gender, privacyNoticeVersion: PRIVACY_NOTICE_VERSION},
  });
  const [ownMember] = (await person.call(familyRoutes.listMembers)).items;
  if (!ownMember) {
    throw new Error(`The account of ${phone} has no member for itself`);
  }
  return {...person, dob, memberId: ownMember.id};
}

/** Adds a provider as operations would. The default is a verified lab that serves every PIN code. */
export async function createProvider(
  server: DevServer,
  details: Partial<ProviderDetails> = {},
): Promise<Person> {
  const {verification = 'verified', pinPrefixes = [''], ...overrides} = details;
  const provider = newProviderSchema.parse({
    phone: createPhoneNumber(),
    name: 'Sunrise Diagnostics',
    kind: 'lab',
    city: 'Guntur',
    ...overrides,
  });
  const userId = await server.database.runTransaction(async transaction => {
    const providerId = await addProvider(transaction, provider);
    await setVerification(transaction, providerId, verification);
    await setServiceAreas(transaction, providerId, pinPrefixes);
    return providerId;
  });
  return createPerson(server, {
    userId,
    phone: provider.phone,
    name: provider.name,
  });
}
