import {saveAddress} from '@kushalam/dev-server/actions/family';
import {signUp} from '@kushalam/dev-server/actions/people';
import {addressRoutes} from '@kushalam/domain/contract/addresses';
import {expect, test} from 'vitest';
import {setUpServer} from '../support/setUpServer';

const server = await setUpServer();

test.each(['522 002', '౫౨౨౦౦౨', ' 522-002'])(
  'the PIN code "%s" is saved as six digits',
  async pinCode => {
    expect(await saveAddress(await signUp(server), {pinCode})).toMatchObject({
      pinCode: '522002',
    });
  },
);

test('control characters in an address are dropped', async () => {
  expect(
    await saveAddress(await signUp(server), {line: '4-12,\n3rd\u0000 Line'}),
  ).toMatchObject({line: '4-12, 3rd Line'});
});

test('an owner deletes a saved address', async () => {
  const owner = await signUp(server);
  const {id} = await saveAddress(owner);
  await owner.call(addressRoutes.deleteAddress, {params: {id}});
  expect(await owner.call(addressRoutes.listAddresses)).toEqual({items: []});
});

test("a stranger cannot delete somebody else's address", async () => {
  const {id} = await saveAddress(await signUp(server));
  const stranger = await signUp(server);
  await expect(
    stranger.call(addressRoutes.deleteAddress, {params: {id}}),
  ).rejects.toMatchObject({status: 404});
});
