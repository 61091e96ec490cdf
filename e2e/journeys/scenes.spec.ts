import type {DevServer} from '@kushalam/dev-server/DevServer';
import {startTestServer} from '@kushalam/dev-server/startTestServer';
import {expect, test} from '@playwright/test';
import {groupByViewer, SCENES} from '../scenes/catalogue';
import {listTextDefects} from '../scenes/listTextDefects';
import {getSceneName} from '../scenes/Scene';
import {ScenePlayer} from '../scenes/ScenePlayer';
import {seedSceneData, type SceneData} from '../scenes/seedSceneData';
import {expectAccessible} from '../support/pageChecks';

/** The longest text on the narrowest phone. The height makes virtualised lists draw more rows. */
const DISPLAY = {language: 'te', viewport: {width: 320, height: 1200}} as const;

test.describe('every scene', () => {
  // One worker runs all viewers, so the data is seeded once.
  test.describe.configure({mode: 'default', timeout: 720_000});

  let server: DevServer;
  let data: SceneData;

  test.beforeAll(async () => {
    server = await startTestServer();
    data = await seedSceneData(server);
  });

  test.afterAll(() => server.close());

  for (const [viewer, scenes] of groupByViewer(SCENES)) {
    test(`of ${viewer} is accessible and has no text defect`, async ({
      browser,
    }) => {
      const player = await ScenePlayer.start({
        ...DISPLAY,
        browser,
        previewUrl: String(process.env.PREVIEW_URL),
        apiUrl: server.url,
        data,
        viewer,
      });
      const {stack, tabs} = await player.listRoutes();
      const uncoveredRoutes = [...stack, ...tabs].filter(
        name => !SCENES.some(scene => scene.route === name),
      );
      expect.soft(uncoveredRoutes, 'routes without a scene').toEqual([]);

      for (const scene of scenes) {
        const name = getSceneName(scene);
        await test.step(name, async () => {
          await player.openScene(scene);
          expect.soft(await listTextDefects(player.page), name).toEqual([]);
          await expectAccessible(player.page);
          await player.leaveScene();
        });
      }
      await player.close();
      expect(player.pageErrors, 'uncaught page errors').toEqual([]);
    });
  }
});

test.describe('listTextDefects', () => {
  const CASES = [
    [
      'split across lines: Cholesterol',
      'Cholesterol',
      'width: 30px; overflow-wrap: break-word',
    ],
    ['outside its box: Cholesterol', 'Cholesterol', 'width: 30px'],
    ['enum: sample_collected', 'sample_collected', ''],
    ['ISO date: 2027-01-11', 'Due 2027-01-11T04:30', ''],
    ['translation key: labs.title', 'labs.title', ''],
  ];

  for (const [expected, text, style] of CASES) {
    test(`reports ${expected}`, async ({page}) => {
      await page.setContent(
        `<main><div dir="auto" style="${style}">${text}</div></main>`,
      );
      expect(await listTextDefects(page)).toEqual([expected]);
    });
  }
});
