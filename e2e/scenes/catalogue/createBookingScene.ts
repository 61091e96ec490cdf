import type {Scene} from '../Scene';
import type {SceneData} from '../seedSceneData';

interface BookingScene extends Omit<Scene, 'getParams'> {
  getBooking: (bookings: SceneData['bookings']) => {id: string};
}

/** Creates the scene of a route whose only parameter is `bookingId`. */
export function createBookingScene({
  getBooking,
  ...scene
}: BookingScene): Scene {
  return {
    ...scene,
    getParams: data => ({bookingId: getBooking(data.bookings).id}),
  };
}

/** Creates one such scene for each variant. */
export function createBookingScenes(
  scene: Pick<Scene, 'route' | 'viewer'>,
  variants: Record<string, BookingScene['getBooking']>,
): Scene[] {
  return Object.entries(variants).map(([variant, getBooking]) =>
    createBookingScene({...scene, variant, getBooking}),
  );
}
