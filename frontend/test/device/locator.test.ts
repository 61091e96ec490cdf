import * as Location from 'expo-location';
import {locator} from '../../device/phone/locator';

jest.mock('expo-location');
jest.useFakeTimers();

const location = jest.mocked(Location);

test('a refused permission is reported as denied', async () => {
  location.requestForegroundPermissionsAsync.mockResolvedValue({
    granted: false,
  });

  expect(await locator.getCurrentLocation()).toEqual({status: 'denied'});
});

test('a caller indoors gets the last known position after the timeout', async () => {
  location.requestForegroundPermissionsAsync.mockResolvedValue({granted: true});
  location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  location.getLastKnownPositionAsync.mockResolvedValue({
    coords: {latitude: 16.3, longitude: 80.4, accuracy: 40},
  });

  const result = locator.getCurrentLocation();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toEqual({
    status: 'found',
    latitude: 16.3,
    longitude: 80.4,
    accuracyMeters: 40,
  });
});
