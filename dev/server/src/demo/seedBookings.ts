import {listWindows} from '@kushalam/domain/bookings/windows';
import {jobRoutes} from '@kushalam/domain/contract/jobs';
import {
  addDays,
  addMinutes,
  DAY_MINUTES,
  fromIndiaTime,
  HOUR_MINUTES,
  toIndiaDate,
} from '@kushalam/domain/time';
import {
  acceptOffer,
  cancelBooking,
  collectSample,
  createPaidBooking,
  receiveSample,
  startTrip,
} from '../actions/bookings';
import {sendMessage} from '../actions/chat';
import type {DevServer} from '../DevServer';
import type {Demo} from './seedPeople';

interface TimedStep {
  time: Date;
  take: (bookingId: string) => Promise<unknown>;
}

interface BookingPlan {
  memberId: string;
  testIds: string[];
  startsAt: Date;
  listSteps: (bookedAt: Date, startsAt: Date) => TimedStep[];
}

function findWindowStart(
  direction: 'before' | 'after',
  time: Date,
  isMorningOnly = false,
): Date {
  const starts = listWindows(addMinutes(time, -2 * DAY_MINUTES), isMorningOnly)
    .flatMap(day => day.windows)
    .map(window => new Date(window.startsAt));
  const start =
    direction === 'before'
      ? starts.findLast(candidate => candidate <= time)
      : starts.find(candidate => candidate >= time);
  if (!start) {
    throw new Error(`No window starts ${direction} ${time.toISOString()}`);
  }
  return start;
}

function listPlans(server: DevServer, demo: Demo): BookingPlan[] {
  const {now, lab, daughter} = demo;
  const addHoursToNow = (hours: number): Date =>
    addMinutes(now, hours * HOUR_MINUTES);

  const listAcceptanceSteps = (bookedAt: Date): TimedStep[] => [
    {time: addMinutes(bookedAt, 8), take: id => acceptOffer(lab, id)},
  ];
  const listCollectionSteps = (bookedAt: Date, startsAt: Date): TimedStep[] => [
    ...listAcceptanceSteps(bookedAt),
    {time: addMinutes(startsAt, -12), take: id => startTrip(lab, id)},
    {time: addMinutes(startsAt, 15), take: id => collectSample(lab, id)},
    {time: addMinutes(startsAt, 85), take: id => receiveSample(lab, id)},
  ];
  const delayReport = (id: string): Promise<unknown> =>
    lab.call(jobRoutes.delayJob, {
      params: {id},
      body: {
        dueAt: findWindowStart('after', addHoursToNow(3)).toISOString(),
        reason: 'The analyser is being serviced',
      },
    });

  const atTheLab: BookingPlan = {
    memberId: demo.fatherMemberId,
    // The 24-hour turnaround keeps this report in time at any hour.
    testIds: ['vitamin_d', 'calcium'],
    startsAt: findWindowStart('before', addHoursToNow(-1.5)),
    listSteps: listCollectionSteps,
  };
  const overdue: BookingPlan = {
    memberId: demo.motherMemberId,
    testIds: ['uric_acid'],
    startsAt: findWindowStart('before', addHoursToNow(-9), true),
    listSteps: (bookedAt, startsAt) => [
      ...listCollectionSteps(bookedAt, startsAt),
      {time: addMinutes(startsAt, 7 * HOUR_MINUTES), take: delayReport},
      // The first promise: 8 hours after the collection.
      {
        time: addMinutes(startsAt, 8 * HOUR_MINUTES + 15.5),
        take: server.runDueWork,
      },
    ],
  };
  const nextVisit: BookingPlan = {
    memberId: daughter.memberId,
    testIds: ['ferritin'],
    startsAt: findWindowStart('after', now),
    listSteps: listAcceptanceSteps,
  };
  const fastingVisit: BookingPlan = {
    memberId: demo.motherMemberId,
    testIds: ['lipid_profile'],
    startsAt: findWindowStart('after', addHoursToNow(14), true),
    listSteps: bookedAt => [
      ...listAcceptanceSteps(bookedAt),
      {
        time: addMinutes(bookedAt, 14),
        take: id =>
          sendMessage(
            server,
            daughter,
            id,
            'Please ring the bell twice. My mother takes a while to reach the door.',
          ),
      },
      {
        time: addMinutes(bookedAt, 21),
        take: id =>
          sendMessage(
            server,
            lab,
            id,
            'Of course. We will also call ten minutes before we arrive.',
          ),
      },
    ],
  };
  const offered: BookingPlan = {
    memberId: demo.childMemberId,
    testIds: ['vitamin_d'],
    startsAt: findWindowStart('after', addHoursToNow(44)),
    listSteps: () => [],
  };
  const refunded: BookingPlan = {
    memberId: daughter.memberId,
    testIds: ['vitamin_b12'],
    startsAt: findWindowStart('after', addHoursToNow(24)),
    listSteps: bookedAt => [
      {time: addMinutes(bookedAt, 50), take: id => cancelBooking(daughter, id)},
    ],
  };
  return [atTheLab, overdue, nextVisit, fastingVisit, offered, refunded];
}

/** Plays the last days' bookings in time order, leaving them at several stages at `demo.now`. */
export async function seedBookings(
  server: DevServer,
  demo: Demo,
): Promise<void> {
  const tasks = listPlans(server, demo).flatMap(
    ({listSteps, startsAt, ...order}, index) => {
      const previousDate = addDays(
        toIndiaDate(startsAt < demo.now ? startsAt : demo.now),
        -1,
      );
      const bookedAt = addMinutes(
        fromIndiaTime(previousDate, '16:12'),
        index * 11,
      );
      let bookingId = '';
      const book = async (): Promise<void> => {
        const booking = await createPaidBooking(demo.daughter, {
          ...order,
          startsAt: startsAt.toISOString(),
        });
        bookingId = booking.id;
      };
      return [
        {time: bookedAt, run: book},
        ...listSteps(bookedAt, startsAt).map(({time, take}) => ({
          time,
          run: () => take(bookingId),
        })),
      ];
    },
  );
  tasks.sort((first, second) => first.time.getTime() - second.time.getTime());
  for (const {time, run} of tasks) {
    server.clock.setTime(time);
    await run();
    await server.runDueWork();
  }
}
