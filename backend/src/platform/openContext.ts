import type {Adapters} from '../adapters';
import type {Settings} from '../settings';
import type {Context} from './context';
import {openDatabase} from './database';
import {openFileStore} from './fileStore';
import {createLogger} from './logger';
import {createRequestQuota} from './requestQuota';

/** The caller closes `database`. */
export async function openContext(
  settings: Settings,
  adapters: Adapters,
): Promise<Context> {
  const logger = createLogger(settings.LOG_LEVEL);
  return {
    ...adapters,
    settings,
    logger,
    fileStore: await openFileStore(settings),
    database: openDatabase({
      url: settings.DATABASE_URL,
      poolSize: settings.DATABASE_POOL_SIZE,
      clock: adapters.clock,
      logger,
    }),
    consumeRequestQuota: createRequestQuota(settings.REQUEST_LIMIT_PER_MINUTE),
  };
}
