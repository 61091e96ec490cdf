import type {Context} from '@kushalam/backend/platform/context';
import type {Database} from '@kushalam/backend/platform/database';
import type {LocalClock} from './adapters/localClock';
import type {LocalGateway} from './adapters/localGateway';
import type {LocalNotifier, LocalSmsSender} from './adapters/localMessaging';
import type {ApiClient} from './apiClient';

/** The real server, running on local adapters. */
export interface DevServer {
  url: string;
  port: number;
  context: Context;
  database: Database;
  clock: LocalClock;
  gateway: LocalGateway;
  smsSender: LocalSmsSender;
  notifier: LocalNotifier;
  /** A client without a token. */
  api: ApiClient;
  /** Resolves when no sweep or outbox message is due. */
  runDueWork: () => Promise<void>;
  /** Moves the clock forward and runs what falls due. */
  advanceClock: (minutes: number) => Promise<void>;
  close: () => Promise<void>;
}
