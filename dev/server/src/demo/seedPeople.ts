import {familyRoutes} from '@kushalam/domain/contract/family';
import {addDays, toIndiaDate, type PlainDate} from '@kushalam/domain/time';
import {addConsentedMember, saveAddress, type Family} from '../actions/family';
import {
  createProvider,
  readSmsCode,
  signUp,
  type Person,
} from '../actions/people';
import type {DevServer} from '../DevServer';
import {DEMO_PEOPLE} from './people';

/** The mother has a basic phone and no account. */
const MOTHER_PHONE = '+919000000003';

export interface Demo extends Family {
  /** The time at which the demo opens. Seeds move the server's clock to earlier times. */
  now: Date;
  motherMemberId: string;
  childMemberId: string;
  /** Both are the daughter's saved addresses. */
  parentsAddressId: string;
  daughterAddressId: string;
  lab: Person;
  secondLab: Person;
}

function getDobForAge(age: number, now: Date): PlainDate {
  return addDays(toIndiaDate(now), -Math.round((age + 0.4) * 365.25));
}

export async function seedPeople(server: DevServer, now: Date): Promise<Demo> {
  const daughter = await signUp(server, {
    ...DEMO_PEOPLE.daughter,
    dob: getDobForAge(40, now),
  });
  const father = await signUp(server, {
    ...DEMO_PEOPLE.father,
    dob: getDobForAge(72, now),
    gender: 'male',
    language: 'te',
  });
  const fatherMemberId = await addConsentedMember(daughter, father);

  const mother = await daughter.call(familyRoutes.addMember, {
    body: {
      name: 'Lakshmi',
      dob: getDobForAge(67, now),
      gender: 'female',
      relation: 'mother',
      phone: MOTHER_PHONE,
      language: 'te',
    },
  });
  await server.runDueWork();
  await daughter.call(familyRoutes.submitConsentCode, {
    params: {id: mother.id},
    body: {code: readSmsCode(server, MOTHER_PHONE)},
  });

  const child = await daughter.call(familyRoutes.addMember, {
    body: {
      name: 'Ishaan',
      dob: getDobForAge(6, now),
      gender: 'male',
      relation: 'son',
    },
  });
  const daughterAddress = await saveAddress(daughter, {
    line: 'Flat 302, 12th Main',
    locality: 'Indiranagar',
    city: 'Bengaluru',
    pinCode: '560038',
    landmark: '',
  });
  const parentsAddress = await saveAddress(daughter);
  await saveAddress(father);

  return {
    now,
    daughter,
    father,
    fatherMemberId,
    motherMemberId: mother.id,
    childMemberId: child.id,
    parentsAddressId: parentsAddress.id,
    daughterAddressId: daughterAddress.id,
    lab: await createProvider(server, {
      ...DEMO_PEOPLE.lab,
      registrationNo: 'AP/GNT/LAB/0417',
    }),
    secondLab: await createProvider(server, {
      ...DEMO_PEOPLE.secondLab,
      city: 'Vijayawada',
      registrationNo: 'AP/NTR/LAB/0952',
    }),
  };
}
