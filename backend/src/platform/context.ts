import type {Disk} from 'flydrive';
import type {Logger} from 'pino';
import type {Adapters} from '../adapters';
import type {Settings} from '../settings';
import type {Database} from './database';
import type {RequestQuota} from './requestQuota';

/** What every operation receives as its first argument. */
export interface Context extends Adapters {
  settings: Settings;
  database: Database;
  fileStore: Disk;
  logger: Logger;
  consumeRequestQuota: RequestQuota;
}
