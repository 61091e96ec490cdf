import type {Locator} from '@kushalam/frontend/device/Device';

const TIMEOUT_MS = 15_000;

export const locator: Locator = {
  getCurrentLocation: () =>
    new Promise(resolve => {
      navigator.geolocation.getCurrentPosition(
        ({coords}) =>
          resolve({
            status: 'found',
            latitude: coords.latitude,
            longitude: coords.longitude,
            accuracyMeters: coords.accuracy,
          }),
        error =>
          resolve({
            status:
              error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable',
          }),
        {timeout: TIMEOUT_MS},
      );
    }),
};
