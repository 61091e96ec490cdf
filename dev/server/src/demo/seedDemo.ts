import {ConfigurationError} from '@kushalam/backend/settings';
import {noticeRoutes} from '@kushalam/domain/contract/notices';
import {addMinutes, DAY_MINUTES} from '@kushalam/domain/time';
import {loadDevState, saveSeedState} from '../database/devState';
import type {DevServer} from '../DevServer';
import {seedBookings} from './seedBookings';
import {seedCare} from './seedCare';
import {seedEmergencyCards} from './seedEmergencyCards';
import {seedMedications} from './seedMedications';
import {seedPeople, type Demo} from './seedPeople';
import {seedResults} from './seedResults';

const HISTORY_MINUTES = 400 * DAY_MINUTES;

async function markNoticesRead(server: DevServer, demo: Demo): Promise<void> {
  await server.runDueWork();
  for (const person of [demo.daughter, demo.father, demo.lab, demo.secondLab]) {
    await person.call(noticeRoutes.markAllNoticesRead);
  }
}

/** Deletes all data and creates the demo through the product's own operations, ending at `now`. */
export async function resetDemo(
  server: DevServer,
  now: Date = new Date(),
): Promise<Demo> {
  const {database, clock} = server;
  await server.runDueWork();
  await saveSeedState(database, false);
  await database.query(
    `TRUNCATE users, patients, outbox, sweep_failures, idempotency_keys, rate_limits, one_time_codes CASCADE`,
  );
  server.gateway.nextOutcome = 'succeed';

  clock.setTime(addMinutes(now, -HISTORY_MINUTES));
  const demo = await seedPeople(server, now);
  await seedEmergencyCards(demo);
  await seedResults(server, demo);
  await seedCare(server, demo);
  await markNoticesRead(server, demo);
  await seedBookings(server, demo);

  clock.setTime(now);
  // Marks both accounts as in use; sign-in asks a dormant account for its date of birth.
  await Promise.all([demo.daughter.getToken(), demo.father.getToken()]);
  await seedMedications(server, demo);
  await server.runDueWork();
  server.smsSender.clearSms();
  server.notifier.notifications = [];
  await saveSeedState(database, true);
  return demo;
}

/** Seeds an empty database, or one whose seeding was interrupted. */
export async function seedDemoOnce(server: DevServer): Promise<void> {
  const state = await loadDevState(server.database);
  if (state?.isSeeded) {
    return;
  }
  if (
    !state &&
    (await server.database.queryOptional('SELECT id FROM users LIMIT 1'))
  ) {
    throw new ConfigurationError(
      'DATABASE_URL names a database with accounts that the dev server did not create: name another one.',
    );
  }
  await resetDemo(server);
}
