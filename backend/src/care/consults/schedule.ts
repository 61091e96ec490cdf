import {
  isInSchedule,
  listOpenSlots,
  toSlot,
  type Calendar,
} from '@kushalam/domain/care/slots';
import type {
  OwnSchedule,
  providerRoutes,
} from '@kushalam/domain/contract/providers';
import {toIndiaDate} from '@kushalam/domain/time';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';
import {RESERVATIONS_COLUMN} from './calendar';

export async function getSchedule(
  {database, clock}: Context,
  {user}: {user: {id: string}},
): Promise<OwnSchedule> {
  const now = clock.now();
  const calendar = await database.queryOne<Calendar & {isListed: boolean}>(
    `SELECT provider_id AS "userId", fee_paise IS NOT NULL AS "isListed", schedule, ${RESERVATIONS_COLUMN}
     FROM consultants WHERE provider_id = $3`,
    [now, null, user.id],
  );
  const {schedule, reservations, isListed} = calendar;
  return {
    ...schedule,
    daysOff: [...new Set(schedule.daysOff)]
      .filter(date => date >= toIndiaDate(now))
      .sort(),
    isListed,
    openSlotCount: listOpenSlots(calendar, now).length,
    keptSlots: reservations
      .filter(
        reservation =>
          reservation.state === 'booked' &&
          !isInSchedule(schedule, reservation),
      )
      .map(reservation => toSlot(user.id, reservation, 'booked')),
  };
}

export async function saveSchedule(
  context: Context,
  request: RouteRequest<typeof providerRoutes.saveSchedule>,
): Promise<OwnSchedule> {
  await context.database.query(
    'UPDATE consultants SET schedule = $2 WHERE provider_id = $1',
    [request.user.id, request.body],
  );
  return getSchedule(context, request);
}
