import {waitForShutdownSignal} from '@kushalam/backend/runEntryPoint';
import {ConfigurationError} from '@kushalam/backend/settings';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {z} from 'zod';
import {spawnExpo} from '../bundles/expoCli';
import {loadEnvironmentFile} from '../loadEnvironmentFile';

const portSchema = z.coerce.number().int().min(1).max(65_535).default(8081);

/** Returns PREVIEW_PORT after checking that it is free: Expo would prompt for another port. */
export async function getFreeMetroPort(): Promise<number> {
  loadEnvironmentFile();
  const {data: port} = portSchema.safeParse(
    process.env.PREVIEW_PORT || undefined,
  );
  if (!port) {
    throw new ConfigurationError(
      `PREVIEW_PORT must be a number from 1 to 65535, not "${process.env.PREVIEW_PORT}".`,
    );
  }
  const probe = createServer().listen(port, '127.0.0.1');
  await once(probe, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new ConfigurationError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use: stop what uses it, or set PREVIEW_PORT.`
        : `Port ${port} cannot be opened (${error.code}): set PREVIEW_PORT.`,
    );
  });
  await once(probe.close(), 'close');
  return port;
}

/** Resolves when Metro has exited. A shutdown signal or this process's exit stops it. */
export async function runMetro(
  ...args: Parameters<typeof spawnExpo>
): Promise<void> {
  const metro = spawnExpo(...args);
  process.on('exit', () => metro.kill());
  void waitForShutdownSignal().then(() => metro.kill());
  await once(metro, 'exit');
  if (metro.exitCode && !metro.killed) {
    throw new ConfigurationError(`Metro exited with code ${metro.exitCode}.`);
  }
}
