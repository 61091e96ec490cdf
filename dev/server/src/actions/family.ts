import {
  addressRoutes,
  type Address,
  type AddressFields,
} from '@kushalam/domain/contract/addresses';
import {
  familyRoutes,
  type Member,
  type newMemberSchema,
  type Relation,
} from '@kushalam/domain/contract/family';
import type {z} from 'zod';
import type {DevServer} from '../DevServer';
import {readSmsCode, signUp, type AccountHolder, type Person} from './people';

export interface Family {
  daughter: AccountHolder;
  father: AccountHolder;
  /** The daughter's member link to her father, and so the id of his consent. */
  fatherMemberId: string;
}

/** Adds `relative` to the manager's family and has them approve. Returns the member id. */
export async function addConsentedMember(
  manager: Person,
  relative: AccountHolder,
  relation: Exclude<Relation, 'self'> = 'father',
): Promise<string> {
  const {name, dob, phone} = relative;
  const {id} = await manager.call(familyRoutes.addMember, {
    body: {name, dob, phone, relation},
  });
  await relative.call(familyRoutes.approveConsent, {
    params: {id},
    body: {asSelf: true},
  });
  return id;
}

/** Adds an adult who has no account and reads out the consent code. Returns the member id. */
export async function addMemberByCode(
  server: DevServer,
  manager: Person,
  relative: Pick<AccountHolder, 'name' | 'dob' | 'phone'>,
): Promise<string> {
  const {id} = await manager.call(familyRoutes.addMember, {
    body: {...relative, relation: 'other'},
  });
  await server.runDueWork();
  await manager.call(familyRoutes.submitConsentCode, {
    params: {id},
    body: {code: readSmsCode(server, relative.phone)},
  });
  return id;
}

export function addChild(
  parent: Person,
  details: Partial<z.input<typeof newMemberSchema>> = {},
): Promise<Member> {
  return parent.call(familyRoutes.addMember, {
    body: {name: 'Ishaan', dob: '2020-06-01', relation: 'son', ...details},
  });
}

export function removeMember(manager: Person, memberId: string): Promise<void> {
  return manager.call(familyRoutes.removeMember, {params: {id: memberId}});
}

export function revokeConsent(
  relative: Person,
  memberId: string,
): Promise<void> {
  return relative.call(familyRoutes.revokeConsent, {params: {id: memberId}});
}

/** Signs up Asha and her father Ramarao, who consents to her managing his care. */
export async function createFamily(server: DevServer): Promise<Family> {
  const daughter = await signUp(server);
  const father = await signUp(server, {
    name: 'Ramarao',
    dob: '1954-08-15',
    gender: 'male',
  });
  return {
    daughter,
    father,
    fatherMemberId: await addConsentedMember(daughter, father),
  };
}

export function saveAddress(
  owner: Person,
  fields: Partial<AddressFields> = {},
): Promise<Address> {
  return owner.call(addressRoutes.addAddress, {
    body: {
      line: '4-12, 3rd Line',
      locality: 'Brodipet',
      city: 'Guntur',
      pinCode: '522002',
      landmark: 'Opposite the post office',
      ...fields,
    },
  });
}
