import {runEntryPoint} from '@kushalam/backend/runEntryPoint';
import {ConfigurationError} from '@kushalam/backend/settings';
import {networkInterfaces} from 'node:os';
import {launchDevServer} from './launchDevServer';
import {getFreeMetroPort, runMetro} from './runMetro';

function getLanAddress(): string {
  const address =
    process.env.LAN_ADDRESS ||
    Object.values(networkInterfaces())
      .flat()
      .find(entry => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address) {
    throw new ConfigurationError(
      "This computer has no local network address: join the phone's network, or set LAN_ADDRESS.",
    );
  }
  return address;
}

await runEntryPoint(async () => {
  const metroPort = await getFreeMetroPort();
  const lanAddress = getLanAddress();
  const server = await launchDevServer('0.0.0.0');
  const apiUrl = `http://${lanAddress}:${server.port}`;

  console.log(
    `Kushalam's server is open to the local network at ${apiUrl}. Sign-in codes are printed here.`,
  );
  await runMetro(
    {
      project: 'dev/phone',
      args: ['start', '--dev-client', '--port', String(metroPort)],
      env: {
        EXPO_PUBLIC_API_URL: apiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
      },
    },
    'inherit',
  );
  await server.close();
});
