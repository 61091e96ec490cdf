import {
  createProvider,
  createPhoneNumber,
  signIn,
  signUp,
} from '@kushalam/dev-server/actions/people';
import type {DevServer} from '@kushalam/dev-server/DevServer';
import type {Page} from '@playwright/test';
import {expectBannerToDial} from '../support/emergency';
import {expect, test} from '../support/test';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

/** Every route gets all of these. The banner must not depend on their data existing. */
const ROUTE_PARAMS = {
  bookingId: UNKNOWN_ID,
  recordId: UNKNOWN_ID,
  criticalResultId: UNKNOWN_ID,
  providerId: UNKNOWN_ID,
  slot: {providerId: UNKNOWN_ID},
  fileUrl: `/files/${UNKNOWN_ID}`,
  testIds: [],
  analyteCode: 'hba1c',
  action: 'reschedule',
  phone: '+919848022338',
  title: 'Report',
};

const PEOPLE = {
  'a visitor who is signed out': async () => undefined,
  'a new user': async (server: DevServer) =>
    (await signIn(server, createPhoneNumber())).user,
  'an account holder': (server: DevServer) => signUp(server),
  'a verified lab': (server: DevServer) => createProvider(server),
  'an unverified lab': (server: DevServer) =>
    createProvider(server, {verification: 'pending'}),
};

/** Asks the running navigators, so that a new screen is visited without being listed here. */
async function listRoutes(page: Page): Promise<{name: string; tab?: string}[]> {
  await page.waitForFunction(
    () => window.navigationRef.isReady() && window.navigationRef.getRootState(),
  );
  return page.evaluate(() => {
    const {routeNames, routes} = window.navigationRef.getRootState();
    const tabRoutes = routes.flatMap(({name, state}) =>
      (state?.routeNames ?? []).map(tab => ({name, tab})),
    );
    return [...tabRoutes, ...routeNames.map(name => ({name}))];
  });
}

for (const [description, createPerson] of Object.entries(PEOPLE)) {
  test(`${description} can dial 112 from every registered route`, async ({
    server,
    openPhone,
  }) => {
    test.slow();
    const person = await createPerson(server);
    const phone = await openPhone({person});
    const routes = await listRoutes(phone.page);
    expect(routes).toContainEqual({name: 'Emergency'});

    for (const {name, tab} of routes) {
      await test.step(tab ?? name, async () => {
        const params = tab
          ? {screen: tab}
          : {...ROUTE_PARAMS, memberId: person?.memberId ?? UNKNOWN_ID};
        await phone.page.evaluate(
          route => window.navigationRef.navigate(route.name, route.params),
          {name, params},
        );
        await phone.page.waitForFunction(
          route =>
            window.navigationRef.getRootState().routes.at(-1).name ===
              route.name &&
            (!route.tab ||
              window.navigationRef.getCurrentRoute().name === route.tab),
          {name, tab},
        );
        await expectBannerToDial(phone);
        // The crash screen has a banner too, but no navigator.
        expect(
          await phone.page.evaluate(() => window.navigationRef.isReady()),
        ).toBe(true);
      });
    }
  });
}
