import {runEntryPoint} from '@kushalam/backend/runEntryPoint';
import {setTimeout} from 'node:timers/promises';
import {launchDevServer} from './launchDevServer';
import {getFreeMetroPort, runMetro} from './runMetro';

const RETRY_INTERVAL_MS = 250;

async function fetchWhenListening(url: URL): Promise<string> {
  try {
    return await (await fetch(url)).text();
  } catch {
    await setTimeout(RETRY_INTERVAL_MS, undefined, {ref: false});
    return fetchWhenListening(url);
  }
}

/** Requests the page's script, so that Metro has built it before the first visit. */
async function buildPreview(previewUrl: string): Promise<void> {
  const html = await fetchWhenListening(new URL(previewUrl));
  for (const [, scriptPath = ''] of html.matchAll(/<script src="([^"]+)"/g)) {
    await fetchWhenListening(new URL(scriptPath, previewUrl));
  }
}

await runEntryPoint(async () => {
  const previewPort = await getFreeMetroPort();
  const previewUrl = `http://127.0.0.1:${previewPort}`;
  const server = await launchDevServer();

  console.log('Building the preview. The first build takes about a minute.');
  void buildPreview(previewUrl).then(() =>
    console.log(`
Kushalam is running. Ctrl-C stops it.

  Workbench      ${previewUrl}
  The app alone  ${previewUrl}/?phone=standalone
  Server         ${server.url}
`),
  );
  await runMetro(
    {
      project: 'dev/preview',
      args: ['start', '--localhost', '--port', String(previewPort)],
      env: {
        EXPO_PUBLIC_API_URL: server.url,
        // Headless mode starts no debugger application and advertises nothing on the network.
        EXPO_UNSTABLE_HEADLESS: '1',
        // Otherwise the first PDF waits for Metro to transform pdf.js.
        EXPO_NO_METRO_LAZY: '1',
      },
    },
    ['ignore', 'ignore', 'inherit'],
  );
  await server.close();
});
