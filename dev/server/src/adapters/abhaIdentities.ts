import type {Gender} from '@kushalam/domain/contract/fields';
import type {PlainDate} from '@kushalam/domain/time';

export interface AbhaIdentity {
  abhaNumber: string | null;
  abhaAddress: string;
  name: string;
  dob: PlainDate;
  gender: Gender;
  mobile: string;
  address: string;
}

/** The gateway answers `unavailable` for this address. */
export const UNAVAILABLE_ABHA_ADDRESS = 'outage@abdm';

/** Made-up people, on the demo family's mobile numbers. */
export const ABHA_IDENTITIES: AbhaIdentity[] = [
  {
    abhaNumber: '91000011112224',
    abhaAddress: 'asha@abdm',
    name: 'Asha',
    dob: '1986-04-12',
    gender: 'female',
    mobile: '+919000000001',
    address: 'Indiranagar, Bengaluru',
  },
  {
    abhaNumber: '91000033334442',
    abhaAddress: 'ramarao@abdm',
    name: 'Ramarao',
    dob: '1954-08-15',
    gender: 'male',
    mobile: '+919000000002',
    address: 'Brodipet, Guntur',
  },
  {
    abhaNumber: null,
    abhaAddress: 'lakshmi@abdm',
    name: 'Lakshmi',
    dob: '1959-08-03',
    gender: 'female',
    mobile: '+919000000003',
    address: 'Brodipet, Guntur',
  },
];
