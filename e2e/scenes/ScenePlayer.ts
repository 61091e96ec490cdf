/// <reference lib="dom" />
import type {Language} from '@kushalam/domain/language';
import type {Browser, Page, Request} from '@playwright/test';
import {PHONE_ID} from '../support/Phone';
import {loadLabels} from './labels';
import {injectNetworkFault} from './networkFaults';
import type {Scene, SceneContext, ViewerName} from './Scene';
import type {SceneData} from './seedSceneData';
import {VIEWER_SETUPS} from './viewers';

const TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 40;
/** A response can start a dependent request, so one idle poll is not enough. */
const IDLE_POLL_COUNT = 3;

interface NavigationState {
  routeNames: string[];
  routes: {name: string; state?: NavigationState}[];
}

/** The app's navigation container, which the preview puts on `window`. */
declare const navigationRef: {
  isReady(): boolean;
  getRootState(): NavigationState;
  getCurrentRoute(): {name: string} | undefined;
  navigate(name: string, params?: object): void;
  dispatch(action: {type: string}): void;
};

export interface PlayerOptions {
  browser: Browser;
  previewUrl: string;
  apiUrl: string;
  data: SceneData;
  viewer: ViewerName;
  language: Language;
  viewport: {width: number; height: number};
  fontScale?: number;
}

/** One viewer's app, which moves from scene to scene without reloading. */
export class ScenePlayer {
  readonly page: Page;
  readonly pageErrors: string[] = [];
  private readonly pendingRequests = new Set<Request>();
  private isLoadingExpected = false;
  private removeNetworkFault?: () => Promise<void>;

  private constructor(
    private readonly context: SceneContext,
    private readonly apiUrl: string,
  ) {
    this.page = context.page;
    this.page
      .on('pageerror', error => this.pageErrors.push(String(error.stack)))
      .on('request', request => {
        if (['xhr', 'fetch'].includes(request.resourceType())) {
          this.pendingRequests.add(request);
        }
      })
      .on('requestfinished', request => this.pendingRequests.delete(request))
      .on('requestfailed', request => this.pendingRequests.delete(request));
  }

  static async start(options: PlayerOptions): Promise<ScenePlayer> {
    const {data, viewer, language, fontScale = 1} = options;
    const browserContext = await options.browser.newContext({
      viewport: options.viewport,
      locale: 'en-IN',
      timezoneId: 'Asia/Kolkata',
      // Chromium applies `text-size-adjust` only to a mobile device.
      isMobile: fontScale !== 1,
      permissions: ['camera', 'microphone'],
    });
    browserContext.setDefaultTimeout(TIMEOUT_MS);
    const page = await browserContext.newPage();
    const player = new ScenePlayer(
      {page, data, labels: loadLabels(language)},
      options.apiUrl,
    );
    const query = new URLSearchParams({
      api: options.apiUrl,
      phone: PHONE_ID,
      as: viewer === 'signedOut' ? 'nobody' : data.people[viewer].phone,
      language,
      fontScale: String(fontScale),
    });
    await page.goto(`${options.previewUrl}/?${query}`);
    await page.waitForFunction(
      () => 'navigationRef' in window && navigationRef.isReady(),
    );
    await player.waitUntilIdle();
    await VIEWER_SETUPS[viewer]?.(player.context);
    return player;
  }

  /** Returns the routes that the viewer's navigators register. */
  listRoutes(): Promise<{stack: string[]; tabs: string[]}> {
    return this.page.evaluate(() => {
      const {routeNames, routes} = navigationRef.getRootState();
      return {
        stack: routeNames.filter(name => name !== 'Tabs'),
        tabs: routes[0]?.state?.routeNames ?? [],
      };
    });
  }

  /** Navigates as a tapped notice does, and resolves when the scene has loaded. */
  async openScene(scene: Scene): Promise<void> {
    const {route, getParams, interact, networkFault} = scene;
    const params = getParams?.(this.context.data);
    const {tabs} = await this.listRoutes();
    this.isLoadingExpected = networkFault === 'loading';
    this.removeNetworkFault =
      networkFault &&
      (await injectNetworkFault(this.page, this.apiUrl, networkFault));
    await this.page.evaluate(
      target => navigationRef.navigate(target.name, target.params),
      tabs.includes(route)
        ? {name: 'Tabs', params: {screen: route, params}}
        : {name: route, params},
    );
    await this.waitUntilIdle();
    await this.assertRouteFocused(route);
    if (!networkFault) {
      await this.assertNoErrorState(route);
    }
    if (interact) {
      await interact(this.context);
      await this.waitUntilIdle();
    }
  }

  /** Closes any sheet and returns to the first screen, discarding unsaved input. */
  async leaveScene(): Promise<void> {
    const sheet = this.page.locator('[aria-modal]');
    if (await sheet.isVisible()) {
      await this.page.keyboard.press('Escape');
      await sheet.waitFor({state: 'detached'});
    }
    const isBlocked = await this.page.evaluate(() => {
      if (navigationRef.getRootState().routes.length > 1) {
        navigationRef.dispatch({type: 'POP_TO_TOP'});
      }
      return navigationRef.getRootState().routes.length > 1;
    });
    if (isBlocked) {
      // The confirming button of a dialog is its last.
      await sheet.getByRole('button').last().click();
      await sheet.waitFor({state: 'detached'});
    }
    await this.removeNetworkFault?.();
  }

  /** Waits until no request is pending, no spinner shows and no sheet is fading in. A loading scene waits only for its render. */
  async waitUntilIdle(): Promise<void> {
    const busyElements = this.page
      .locator(
        `[aria-label="${this.context.labels.common.loading}"], [aria-modal]:not([role])`,
      )
      .filter({visible: true});
    const deadline = Date.now() + TIMEOUT_MS;
    let idlePollCount = 0;
    while (idlePollCount < IDLE_POLL_COUNT) {
      if (Date.now() > deadline) {
        throw new Error(`The screen is still loading after ${TIMEOUT_MS} ms`);
      }
      await this.page.waitForTimeout(POLL_INTERVAL_MS);
      const isIdle =
        this.isLoadingExpected ||
        ((await busyElements.count()) === 0 && this.pendingRequests.size === 0);
      idlePollCount = isIdle ? idlePollCount + 1 : 0;
    }
  }

  async close(): Promise<void> {
    await this.page.context().close();
  }

  private async assertRouteFocused(route: string): Promise<void> {
    const currentRoute = await this.page.evaluate(
      () => navigationRef.getCurrentRoute()?.name,
    );
    if (currentRoute !== route) {
      throw new Error(
        `Expected route ${route}, but ${currentRoute} is focused`,
      );
    }
  }

  private async assertNoErrorState(route: string): Promise<void> {
    const {loadFailed} = this.context.labels.common;
    if ((await this.page.getByText(loadFailed, {exact: true}).count()) > 0) {
      throw new Error(`Route ${route} shows its error state`);
    }
  }
}
