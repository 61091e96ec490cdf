import {
  addConsentedMember,
  removeMember,
  revokeConsent,
  saveAddress,
} from '@kushalam/dev-server/actions/family';
import {
  createPhoneNumber,
  createProvider,
  createTokens,
  signIn,
  signUp,
  type Person,
} from '@kushalam/dev-server/actions/people';
import {accountRoutes} from '@kushalam/domain/contract/account';
import {authRoutes} from '@kushalam/domain/contract/auth';
import {familyRoutes} from '@kushalam/domain/contract/family';
import {getFileId} from '@kushalam/domain/contract/files';
import {PROVIDER_ROLES, type Role} from '@kushalam/domain/roles';
import {onTestFinished} from 'vitest';
import {createProviders, uploadPhoto, type Fixture} from './fixture';
import {createClient, type Client} from './operations';
import {seedHistory} from './seedHistory';

/** Somebody who must not reach the father's data. */
export interface Outsider {
  label: string;
  client: Client;
  hasSession: boolean;
  /** The role whose routes they may call. Absent for an unverified, closed or unfinished account. */
  activeRole?: Role;
  /** By table, the id of their own that they try in place of the sender's. */
  ownIds?: {members?: string; addresses?: string; files?: string};
  /** Their own link to the father, which gives no access. */
  unconsentedMemberId?: string;
  /** Takes their access away, and gives it back. */
  setAccess?(hasAccess: boolean): Promise<unknown>;
}

/** Opens the socket at once, so that it is older than any loss of access. */
async function connectClient({server}: Fixture, token: string) {
  const client = createClient(server, token);
  await client.connectSocket();
  return client;
}

async function createAccountHolder(fixture: Fixture, label: string) {
  const person = await signUp(fixture.server, {name: 'Vikram'});
  const outsider: Outsider = {
    label,
    client: await connectClient(fixture, await person.getToken()),
    hasSession: true,
    activeRole: 'patient',
    ownIds: {
      members: person.memberId,
      addresses: (await saveAddress(person)).id,
      files: getFileId(await uploadPhoto(person, 'own')),
    },
  };
  return {...outsider, person};
}

async function createManager(fixture: Fixture, label: string) {
  const holder = await createAccountHolder(fixture, label);
  return {
    ...holder,
    unconsentedMemberId: await addConsentedMember(
      holder.person,
      fixture.father,
    ),
  };
}

/** The father's history is written while the managers still have his consent. */
async function createFormerManagers(fixture: Fixture): Promise<Outsider[]> {
  const {server, father} = fixture;
  const revoked = await createManager(fixture, 'a revoked manager');
  const removed = await createManager(fixture, 'a removed manager');
  const deleted = await createManager(fixture, 'a deleted account');
  const pending = await createAccountHolder(fixture, 'a pending manager');
  const {id: pendingMemberId} = await pending.person.call(
    familyRoutes.addMember,
    {
      body: {
        name: father.name,
        dob: father.dob,
        phone: father.phone,
        relation: 'father',
      },
    },
  );
  await seedHistory(fixture);
  await revokeConsent(father, revoked.unconsentedMemberId);
  await removeMember(removed.person, removed.unconsentedMemberId);
  await deleted.person.call(accountRoutes.requestDeletion, {
    body: {expectedRefundPaise: 0},
  });
  const {token} = await signIn(server, deleted.person.phone);
  return [
    {...pending, unconsentedMemberId: pendingMemberId},
    revoked,
    removed,
    {...deleted, hasSession: false, activeRole: undefined},
    {
      ...deleted,
      label: 'a deleted account that signed in again',
      client: createClient(server, token),
      activeRole: undefined,
    },
  ];
}

async function createOtherProviders(fixture: Fixture) {
  const verifiedProviders = await createProviders(fixture.server);
  const outsiders: Outsider[] = [];
  for (const kind of PROVIDER_ROLES) {
    const verified = verifiedProviders[kind];
    const unverified = await createProvider(fixture.server, {
      kind,
      verification: 'pending',
      qualifications: 'MBBS',
      registrationNo: '61204',
    });
    outsiders.push(
      {
        label: `an unassigned ${kind}`,
        client: createClient(fixture.server, await verified.getToken()),
        hasSession: true,
        activeRole: kind,
        ownIds: {files: getFileId(await uploadPhoto(verified, 'own'))},
      },
      {
        label: `an unverified ${kind}`,
        client: createClient(fixture.server, await unverified.getToken()),
        hasSession: true,
      },
    );
  }
  return outsiders;
}

export async function createOutsiders(fixture: Fixture): Promise<Outsider[]> {
  const {server, daughter} = fixture;
  const unsignedToken = (await daughter.getToken()).replace(/[^.]+$/, '');
  const {token: newUserToken} = await signIn(server, createPhoneNumber());
  return [
    {label: 'nobody', client: createClient(server), hasSession: false},
    {
      label: 'an unsigned token',
      client: createClient(server, unsignedToken),
      hasSession: false,
    },
    {
      label: 'an account without a profile',
      client: createClient(server, newUserToken),
      hasSession: true,
    },
    await createAccountHolder(fixture, 'a stranger'),
    ...(await createFormerManagers(fixture)),
    ...(await createOtherProviders(fixture)),
  ];
}

/**
 * Returns the rightful sender after each way of losing access. Consent and verification are switched
 * in SQL, because the real operations also cancel the work that the request is about.
 */
export async function createFormerSenders(
  fixture: Fixture,
  sender: Person,
): Promise<Outsider[]> {
  const {server, daughter, memberId} = fixture;
  const {database} = server;
  const {token, refreshToken} = await createTokens(server, sender.userId);
  const signedOutClient = await connectClient(fixture, token);
  await server.api.call(authRoutes.signOut, {body: {refreshToken}});
  const client = createClient(server, await sender.getToken());
  onTestFinished(signedOutClient.close);
  onTestFinished(client.close);

  const outsiders: Outsider[] = [
    {
      label: 'the sender, signed out',
      client: signedOutClient,
      hasSession: false,
    },
  ];
  if (sender === daughter) {
    outsiders.push({
      label: 'the sender, revoked',
      client,
      hasSession: true,
      activeRole: 'patient',
      setAccess: hasAccess =>
        database.query('UPDATE members SET consent = $2 WHERE id = $1', [
          memberId,
          hasAccess ? 'granted' : 'revoked',
        ]),
    });
  }
  if (
    await database.queryOptional('SELECT FROM providers WHERE user_id = $1', [
      sender.userId,
    ])
  ) {
    outsiders.push({
      label: 'the sender, unverified',
      client,
      hasSession: true,
      setAccess: hasAccess =>
        database.query(
          'UPDATE providers SET verification = $2 WHERE user_id = $1',
          [sender.userId, hasAccess ? 'verified' : 'rejected'],
        ),
    });
  }
  return outsiders;
}
