import pg from 'pg';
import type {Context} from '../context';
import {CONNECTION_TIMEOUT_MS} from '../database';

const RECONNECT_DELAY_MS = 500;

export interface ChannelCallbacks {
  onNotification(payload: string): void;
  /** Notifications sent while the connection was down are lost. */
  onReconnect(): void;
}

/** Holds a LISTEN connection open, reconnecting as needed. Returns the function that stops it. */
export async function listenToChannel(
  {settings, logger}: Context,
  channel: string,
  callbacks: ChannelCallbacks,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  function logError(error: unknown): void {
    logger.warn({error, channel}, 'LISTEN connection failed');
  }

  function scheduleReconnect(): void {
    if (!isStopped) {
      reconnectTimer = setTimeout(() => {
        connectClient().then(() => callbacks.onReconnect(), logError);
      }, RECONNECT_DELAY_MS).unref();
    }
  }

  async function connectClient(): Promise<void> {
    client = new pg.Client({
      connectionString: settings.DATABASE_URL,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
    });
    client.on('error', logError);
    // pg emits `end` after a failed connection attempt too.
    client.once('end', scheduleReconnect);
    client.on('notification', ({payload = ''}) =>
      callbacks.onNotification(payload),
    );
    await client.connect();
    await client.query(`LISTEN ${channel}`);
  }

  await connectClient();
  return async () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    await client.end();
  };
}
