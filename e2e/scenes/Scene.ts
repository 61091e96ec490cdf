import type {Page} from '@playwright/test';
import type {Labels} from './labels';
import type {NetworkFault} from './networkFaults';
import type {SceneData} from './seedSceneData';

/** Who is signed in. */
export type ViewerName = keyof SceneData['people'] | 'signedOut';

export interface SceneContext {
  page: Page;
  /** The app's text in the page's language. */
  labels: Labels;
  data: SceneData;
}

/** One state of one screen. */
export interface Scene {
  /** A stack route or a tab. */
  route: string;
  /** Tells the scenes of one route apart. */
  variant?: string;
  viewer: ViewerName;
  getParams?: (data: SceneData) => object;
  /** Applies from before the route opens until the scene is left. */
  networkFault?: NetworkFault;
  /** Continues from the opened screen, for example to a sheet. */
  interact?: (context: SceneContext) => Promise<void>;
}

export function getSceneName({route, variant, networkFault}: Scene): string {
  return [route, variant, networkFault].filter(Boolean).join('-');
}
