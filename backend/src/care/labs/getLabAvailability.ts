import {getFastingHours} from '@kushalam/domain/bookings/labTests';
import type {Availability, labRoutes} from '@kushalam/domain/contract/labs';
import {toAvailability} from '../../bookings/visits/availability';
import {isAreaCovered} from '../../bookings/visits/visitProviders';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';
import {requireLabTests} from './catalogue';

export async function getLabAvailability(
  {database, clock}: Context,
  {query}: RouteRequest<typeof labRoutes.getLabAvailability>,
): Promise<Availability> {
  const [tests, isCovered] = await Promise.all([
    requireLabTests(database, query.testIds),
    isAreaCovered(database, 'lab', query.pinCode),
  ]);
  return toAvailability(
    {isCovered, isMorningOnly: getFastingHours(tests) > 0},
    clock.now(),
  );
}
