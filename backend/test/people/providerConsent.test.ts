import {
  addChild,
  addMemberByCode,
  revokeConsent,
} from '@kushalam/dev-server/actions/family';
import {createCareAssistant} from '@kushalam/dev-server/actions/homeCare';
import {signUp} from '@kushalam/dev-server/actions/people';
import {familyRoutes} from '@kushalam/domain/contract/family';
import {expect, test} from 'vitest';
import {setUpServer} from '../support/setUpServer';

const server = await setUpServer();

async function createProviderAndSon(verification = 'verified') {
  const mother = await createCareAssistant(server, {verification});
  const son = await signUp(server, {name: 'Kiran'});
  const details = {name: mother.name, phone: mother.phone, dob: '1962-05-01'};
  return {mother, son, details};
}

test.each(['verified', 'rejected'])(
  'a %s provider revokes the consent that she gave by code',
  async verification => {
    const {mother, son, details} = await createProviderAndSon(verification);
    await addMemberByCode(server, son, details);

    const {items} = await mother.call(familyRoutes.listConsents);
    await revokeConsent(mother, items[0].id);

    expect((await son.call(familyRoutes.listMembers)).items).toMatchObject([
      {relation: 'self'},
      {consent: 'revoked'},
    ]);
  },
);

test('a provider is not shown a request that she cannot approve in the app', async () => {
  const {mother, son, details} = await createProviderAndSon();
  await addChild(son, {...details, relation: 'mother'});

  expect((await mother.call(familyRoutes.listConsents)).items).toEqual([]);
});
