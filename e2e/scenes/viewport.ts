import {getTopLayer} from './listTextDefects';
import type {ScenePlayer} from './ScenePlayer';

/** Stops a paginated list from growing through its whole history. */
const MAX_HEIGHT = 4000;

export const VIEWPORTS = [
  {width: 390, height: 844},
  {width: 320, height: 640},
] as const;

/** Runs in the page. */
function measureHiddenHeight(root: Element): number {
  const scrollViews = [...root.querySelectorAll('div')].filter(
    element => getComputedStyle(element).overflowY === 'auto',
  );
  return Math.max(
    0,
    ...scrollViews.map(view => view.scrollHeight - view.clientHeight),
  );
}

/** Starts from `viewport` and makes it taller until the screen no longer scrolls. */
export async function expandViewport(
  player: ScenePlayer,
  viewport: {width: number; height: number},
): Promise<void> {
  let {height} = viewport;
  for (;;) {
    await player.page.setViewportSize({width: viewport.width, height});
    await player.waitUntilIdle();
    const hiddenHeight = await getTopLayer(player.page).evaluate(
      measureHiddenHeight,
    );
    if (hiddenHeight <= 1 || height === MAX_HEIGHT) {
      return;
    }
    height = Math.min(height + hiddenHeight, MAX_HEIGHT);
  }
}
