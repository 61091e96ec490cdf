import {createDoctor} from '@kushalam/dev-server/actions/consults';
import {createFamily, saveAddress} from '@kushalam/dev-server/actions/family';
import {createProvider, type Person} from '@kushalam/dev-server/actions/people';
import {uploadFile} from '@kushalam/dev-server/actions/reports';
import type {DevServer} from '@kushalam/dev-server/DevServer';
import {randomUUID} from 'node:crypto';
import {JPEG_HEADER} from '../records/fixtures';
import type {Input, Operation} from './operations';

/** Part of every health text that the cases store, so that a leak is found by searching for it. */
export const PRIVATE_TEXT = 'Sarcoidosis';

export type Fixture = Awaited<ReturnType<typeof createFixture>>;

export interface PreparedRequest extends Input {
  /** Defaults to the daughter, or else to a provider whose role may call the operation. */
  actor?: Person;
}

/** One request that succeeds. */
export interface RequestCase {
  operation: Operation;
  /** Creates the state that the request needs. */
  prepareRequest(fixture: Fixture): PreparedRequest | Promise<PreparedRequest>;
  /** Tells the cases of one operation apart. */
  variant?: string;
  /** The labels of the outsiders who may send it by design, or `role` for everybody with a listed role. */
  openTo?: string[] | 'role';
  /** The operation concerns the member link itself, which its owner manages without consent. */
  needsNoConsent?: true;
}

export function defineCase(
  operation: Operation,
  request: PreparedRequest | RequestCase['prepareRequest'],
  options: Omit<RequestCase, 'operation' | 'prepareRequest'> = {},
): RequestCase {
  const prepareRequest =
    typeof request === 'function' ? request : () => request;
  return {operation, prepareRequest, ...options};
}

/** Prepares a request whose `:id` is that of what `createTarget` returns. */
export function addressTarget(
  createTarget: (fixture: Fixture) => Promise<{id: string; actor?: Person}>,
  body?: unknown,
) {
  return async (fixture: Fixture) => {
    const {id, actor} = await createTarget(fixture);
    return {params: {id}, actor, body};
  };
}

export function addressFather(body?: unknown) {
  return addressTarget(async ({memberId}) => ({id: memberId}), body);
}

export function queryFather(query = {}) {
  return ({memberId}: Fixture) => ({query: {memberId, ...query}});
}

/** Returns the `fileUrl` of a new upload with unique content. */
export async function uploadPhoto(person: Person, text = PRIVATE_TEXT) {
  const photo = Buffer.concat([JPEG_HEADER, Buffer.from(text + randomUUID())]);
  return (await uploadFile(person, photo, `${text}.jpg`)).fileUrl;
}

export async function createProviders(server: DevServer) {
  return {
    lab: await createProvider(server),
    doctor: await createDoctor(server),
    nutritionist: await createProvider(server, {kind: 'nutritionist'}),
    care_assistant: await createProvider(server, {kind: 'care_assistant'}),
    pharmacy: await createProvider(server, {kind: 'pharmacy'}),
  };
}

/** A daughter who manages her father's care. `memberId` is her link to him. */
export async function createFixture(
  server: DevServer,
  providers: Awaited<ReturnType<typeof createProviders>>,
) {
  const {daughter, father, fatherMemberId} = await createFamily(server);
  const address = await saveAddress(daughter);
  return {
    server,
    providers,
    daughter,
    father,
    memberId: fatherMemberId,
    addressId: address.id,
  };
}
