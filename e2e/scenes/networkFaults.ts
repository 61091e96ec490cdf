import type {Page, Route} from '@playwright/test';
import {Phone} from '../support/Phone';

/** Each is named by the state that a screen shows during it. */
export const NETWORK_FAULTS = ['loading', 'error', 'offline'] as const;
export type NetworkFault = (typeof NETWORK_FAULTS)[number];

function respondWithServerError(route: Route): Promise<void> {
  return route.fulfill({
    status: 500,
    contentType: 'application/problem+json',
    json: {status: 500, code: 'internal_error', title: 'Internal error'},
  });
}

/** Applies `fault` to the page's API requests, and returns the function that removes it. */
export async function injectNetworkFault(
  page: Page,
  apiUrl: string,
  fault: NetworkFault,
): Promise<() => Promise<void>> {
  if (fault === 'offline') {
    const phone = new Phone(page);
    await phone.setAirplaneMode(true);
    return () => phone.setAirplaneMode(false);
  }
  const isApiUrl = (url: URL) =>
    url.origin === apiUrl && !url.pathname.startsWith('/dev/');
  // A request that no handler answers stays pending until the route is removed.
  await page.route(
    isApiUrl,
    fault === 'error' ? respondWithServerError : () => {},
  );
  return () => page.unrouteAll({behavior: 'ignoreErrors'});
}
