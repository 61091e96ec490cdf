import type {NetworkFault} from '../networkFaults';
import type {Scene, ViewerName} from '../Scene';
import {ACCOUNT_SCENES} from './account';
import {BOOKING_SCENES} from './bookings';
import {HEALTH_SCENES} from './health';
import {PROVIDER_SCENES} from './providers';

/** `journeys/scenes.spec.ts` fails for a registered route that has no scene here. */
export const SCENES: Scene[] = [
  ...ACCOUNT_SCENES,
  ...BOOKING_SCENES,
  ...HEALTH_SCENES,
  ...PROVIDER_SCENES,
];

/** Returns one scene for each route, opened during `networkFault`. */
export function listFaultScenes(networkFault: NetworkFault): Scene[] {
  return SCENES.filter(
    scene => scene === SCENES.find(({route}) => route === scene.route),
  ).map(({route, viewer, getParams}) => ({
    route,
    viewer,
    getParams,
    networkFault,
  }));
}

export function groupByViewer(scenes: Scene[]): Map<ViewerName, Scene[]> {
  const groups = new Map<ViewerName, Scene[]>();
  for (const scene of scenes) {
    groups.set(scene.viewer, [...(groups.get(scene.viewer) ?? []), scene]);
  }
  return groups;
}
