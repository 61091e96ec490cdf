import type {Endpoint} from './http/endpoint';
import type {SocketHandler} from './live/socketHandler';
import type {OutboxHandler} from './work/outbox';
import type {Sweep} from './work/sweep';

/** What a feature contributes to the running server. */
export interface Feature {
  endpoints: Endpoint[];
  socketHandlers?: SocketHandler[];
  sweeps?: Sweep[];
  outboxHandlers?: OutboxHandler[];
  /** Tables whose rows are deleted once their indexed `expires_at` has passed. */
  expiringTables?: string[];
}
