import type {DevServer} from '@kushalam/dev-server/DevServer';
import type {DevServerOptions} from '@kushalam/dev-server/startDevServer';
import {startTestServer} from '@kushalam/dev-server/startTestServer';
import {afterAll} from 'vitest';

/** Starts one server for a test file: `const server = await setUpServer();` at its top level. */
export async function setUpServer(
  options?: Partial<DevServerOptions>,
): Promise<DevServer> {
  const server = await startTestServer(options);
  afterAll(server.close);
  return server;
}
