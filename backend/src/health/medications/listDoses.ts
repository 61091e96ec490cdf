import type {
  Dose,
  medicationRoutes,
} from '@kushalam/domain/contract/medications';
import {listDayDoses} from '@kushalam/domain/medications/doses';
import {toIndiaDate} from '@kushalam/domain/time';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';
import {findMedications} from './listMedications';

export async function listDoses(
  context: Context,
  {user, query}: RouteRequest<typeof medicationRoutes.listDoses>,
): Promise<{items: Dose[]}> {
  const {memberId, date = toIndiaDate(context.clock.now())} = query;
  const medications = await findMedications(context, user.id, {memberId, date});
  return {items: listDayDoses(medications, date)};
}
