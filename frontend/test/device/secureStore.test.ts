import {getItemAsync} from 'expo-secure-store';
import {secureStore} from '../../device/phone/secureStore';

jest.mock('expo-secure-store', () => ({getItemAsync: jest.fn()}));

function rejectReads(code: string) {
  getItemAsync.mockRejectedValue(Object.assign(new Error(code), {code}));
}

test('tokens that Android cannot decrypt count as missing', async () => {
  rejectReads('ERR_DECRYPT');

  expect(await secureStore.getItem('tokens')).toBeNull();
});

test('tokens in a locked iOS keychain do not count as missing', async () => {
  rejectReads('ERR_KEY_CHAIN');

  await expect(secureStore.getItem('tokens')).rejects.toThrow('ERR_KEY_CHAIN');
});
