import {startTestServer} from '@kushalam/dev-server/startTestServer';
import {LANGUAGES, languageSchema} from '@kushalam/domain/language';
import {chromium} from '@playwright/test';
import path from 'node:path';
import {parseArgs} from 'node:util';
import playwrightConfig from '../playwright.config';
import startPreviewServer from '../support/globalSetup';
import {groupByViewer, listFaultScenes, SCENES} from './catalogue';
import {listTextDefects} from './listTextDefects';
import {NETWORK_FAULTS} from './networkFaults';
import {getSceneName, type Scene} from './Scene';
import {ScenePlayer} from './ScenePlayer';
import {seedSceneData} from './seedSceneData';
import {expandViewport, VIEWPORTS} from './viewport';

const {values: options} = parseArgs({
  options: {
    scene: {type: 'string', default: ''},
    language: {type: 'string', multiple: true, default: [...LANGUAGES]},
    width: {type: 'string'},
    fault: {type: 'string'},
    'large-text': {type: 'boolean', default: false},
  },
});
const languages = languageSchema.array().parse(options.language);
const scenePattern = new RegExp(options.scene, 'i');
const networkFault = NETWORK_FAULTS.find(fault => fault === options.fault);
const scenes = (networkFault ? listFaultScenes(networkFault) : SCENES).filter(
  scene => scenePattern.test(getSceneName(scene)),
);
const viewports = VIEWPORTS.filter(
  ({width}) => !options.width || width === Number(options.width),
);
const [initialViewport] = viewports;
const outputDirectory =
  process.env.SCREENSHOT_DIRECTORY ??
  path.join(import.meta.dirname, '../screenshots');

if (options.fault && !networkFault) {
  throw new Error(
    `--fault must be one of ${NETWORK_FAULTS.join(', ')}, not ${options.fault}`,
  );
}
if (scenes.length === 0) {
  throw new Error(`--scene ${options.scene} matches no scene`);
}
if (!initialViewport) {
  throw new Error(`--width must be 320 or 390, not ${options.width}`);
}

async function captureScene(
  player: ScenePlayer,
  scene: Scene,
  language: string,
): Promise<void> {
  await player.openScene(scene);
  for (const viewport of viewports) {
    const suffix = options['large-text'] ? '-large-text' : '';
    const file = `${language}-${viewport.width}${suffix}/${getSceneName(scene)}.png`;
    await expandViewport(player, viewport);
    await player.page.screenshot({
      path: path.join(outputDirectory, file),
      animations: 'disabled',
    });
    console.log([file, ...(await listTextDefects(player.page))].join('\n  '));
  }
  await player.leaveScene();
}

const cleanups: (() => Promise<void>)[] = [];
try {
  cleanups.push(await startPreviewServer());
  const server = await startTestServer();
  cleanups.push(server.close);
  const data = await seedSceneData(server);
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  cleanups.push(() => browser.close());

  // The server keeps one language for each account, so languages run in sequence.
  for (const language of languages) {
    for (const [viewer, viewerScenes] of groupByViewer(scenes)) {
      const player = await ScenePlayer.start({
        browser,
        previewUrl: String(process.env.PREVIEW_URL),
        apiUrl: server.url,
        data,
        viewer,
        language,
        viewport: initialViewport,
        fontScale: options['large-text'] ? 2 : 1,
      });
      for (const scene of viewerScenes) {
        await captureScene(player, scene, language);
      }
      await player.close();
    }
  }
  console.log(`Saved to ${outputDirectory}`);
} finally {
  for (const cleanup of cleanups.reverse()) {
    await cleanup();
  }
}
