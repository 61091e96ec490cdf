import {Linking, Platform} from 'react-native';
import {launcher} from '../../device/phone/launcher';

const openUrl = jest.spyOn(Linking, 'openURL');

beforeEach(() => {
  openUrl.mockReset().mockResolvedValue(true);
});

test('a caller reaches the dialler although the system says that it cannot open', async () => {
  jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(false);

  expect(await launcher.openDialler('+91 98480-22338')).toBe(true);
  expect(openUrl).toHaveBeenCalledWith('tel:+919848022338');
});

test('a tablet without a dialler reports that it did not open', async () => {
  openUrl.mockRejectedValue(new Error('No Activity found to handle Intent'));

  expect(await launcher.openDialler('112')).toBe(false);
});

test('a text with URL syntax stays the body of the SMS', async () => {
  await launcher.openSmsComposer('+919848022338', 'Flat #4 & 5\nB+');

  const separator = Platform.select({ios: '&', android: '?'});
  expect(openUrl).toHaveBeenCalledWith(
    `sms:+919848022338${separator}body=Flat%20%234%20%26%205%0AB%2B`,
  );
});
