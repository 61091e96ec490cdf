import * as Location from 'expo-location';
import type {LocationResult, Locator} from '../Device';

/** expo-location has no timeout of its own, and indoors a position may never arrive. */
const POSITION_TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 2 * 60_000;

function waitForPosition(): Promise<Location.LocationObject | null> {
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    void Location.getCurrentPositionAsync({accuracy: Location.Accuracy.High})
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

async function findLocation(): Promise<LocationResult> {
  const permission = await Location.requestForegroundPermissionsAsync();
  if (!permission.granted) {
    return {status: 'denied'};
  }
  const position =
    (await waitForPosition()) ??
    (await Location.getLastKnownPositionAsync({maxAge: MAX_POSITION_AGE_MS}));
  if (!position) {
    return {status: 'unavailable'};
  }
  const {latitude, longitude, accuracy} = position.coords;
  return {status: 'found', latitude, longitude, accuracyMeters: accuracy};
}

export const locator: Locator = {
  getCurrentLocation: () =>
    findLocation().catch(() => ({status: 'unavailable'})),
};
