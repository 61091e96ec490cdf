import type {DevServer} from '@kushalam/dev-server/DevServer';
import {resetTestServer} from '@kushalam/dev-server/resetTestServer';
import {startTestServer} from '@kushalam/dev-server/startTestServer';

/** Reuses a worker's server between tests, with its database connections and their query plans. */
export class ServerPool {
  private server?: DevServer;

  /** Returns a server without data. If a test closes it, the next test gets a new one. */
  async acquireServer(): Promise<DevServer> {
    if (this.server) {
      await resetTestServer(this.server);
    }
    this.server ??= await startTestServer({isClockFrozen: false});
    return {...this.server, close: () => this.closeServer()};
  }

  async closeServer() {
    const {server} = this;
    this.server = undefined;
    await server?.close();
  }
}
