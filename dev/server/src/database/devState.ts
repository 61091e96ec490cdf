import type {Queryable} from '@kushalam/backend/platform/database';
import type {LocalClock} from '../adapters/localClock';

/** The one row of `dev_state`. It exists from the moment that seeding starts. */
export interface DevState {
  isSeeded: boolean;
  clockOffsetMs: number;
}

export async function loadDevState(
  database: Queryable,
): Promise<DevState | undefined> {
  await database.query(
    'CREATE TABLE IF NOT EXISTS dev_state (is_seeded boolean NOT NULL, clock_offset_ms bigint NOT NULL)',
  );
  return database.queryOptional<DevState>(
    'SELECT is_seeded AS "isSeeded", clock_offset_ms AS "clockOffsetMs" FROM dev_state',
  );
}

export async function saveSeedState(
  database: Queryable,
  isSeeded: boolean,
): Promise<void> {
  await database.query(
    'WITH previous AS (DELETE FROM dev_state) INSERT INTO dev_state VALUES ($1, 0)',
    [isSeeded],
  );
}

/** Keeps the clock from moving backwards after a restart, and shares it with `dev:ops`. */
export async function saveClockOffset(
  database: Queryable,
  clock: LocalClock,
): Promise<void> {
  await database.query('UPDATE dev_state SET clock_offset_ms = $1', [
    clock.now().getTime() - Date.now(),
  ]);
}

export async function restoreClockOffset(
  database: Queryable,
  clock: LocalClock,
): Promise<void> {
  const state = await loadDevState(database);
  if (state) {
    clock.setTime(new Date(Date.now() + state.clockOffsetMs));
  }
}
