import {
  checkStep,
  listAllowedActions,
} from '@kushalam/domain/bookings/applyStep';
import {PROVIDER_HINTS} from '@kushalam/domain/bookings/data/checkoutTexts';
import {listDelayOptions} from '@kushalam/domain/bookings/delays';
import {getEntry} from '@kushalam/domain/bookings/journey';
import {getJourney} from '@kushalam/domain/bookings/journeys';
import {
  buildTimeline,
  listPastEntries,
  listRemainingMilestones,
  type BookingEvent,
} from '@kushalam/domain/bookings/timeline';
import type {NextStep, TimelineEntry} from '@kushalam/domain/contract/bookings';
import type {Gender} from '@kushalam/domain/contract/fields';
import {
  JOB_ACTIONS,
  type Job,
  type JobSummary,
} from '@kushalam/domain/contract/jobs';
import {getAge} from '@kushalam/domain/time';
import {BOOKING_COLUMNS, type StoredBooking} from './storedBooking';
import {toTracking, toVisitDetails} from './trackingView';

export interface JobPatient {
  patientDob: string;
  patientGender: Gender | null;
  patientPhone: string | null;
}

export const JOB_COLUMNS = `${BOOKING_COLUMNS},
  patients.dob AS "patientDob", patients.gender AS "patientGender", patients.phone AS "patientPhone"`;

type FullJob = StoredBooking & JobPatient & {events: BookingEvent[]};

function toProviderStep(nextStep: NextStep): NextStep {
  if (nextStep.owner !== 'provider') {
    return {...nextStep, hint: PROVIDER_HINTS.family};
  }
  return {
    ...nextStep,
    hint: nextStep.isOverdue ? PROVIDER_HINTS.overdue : PROVIDER_HINTS.due,
  };
}

function getNextAction(booking: StoredBooking, now: Date): string | null {
  const journey = getJourney(booking.type);
  const [milestone] = listRemainingMilestones(journey, booking);
  if (
    booking.waitOwner !== 'provider' ||
    !milestone ||
    checkStep(journey, booking, milestone, 'provider', now)
  ) {
    return null;
  }
  return getEntry(journey.steps, milestone).action ?? null;
}

export function toJobSummary(
  job: StoredBooking & JobPatient,
  now: Date,
): JobSummary {
  const tracking = toTracking(job);
  return {
    ...tracking,
    nextStep: tracking.nextStep && toProviderStep(tracking.nextStep),
    patientAge: getAge(job.patientDob, now),
    patientGender: job.patientGender,
    locality: job.address?.locality ?? null,
    sampleNumber: job.sampleNumber,
    nextAction: getNextAction(job, now),
  };
}

/** Starts at the provider's own acceptance, and leaves out money and the family's names. */
function toJobTimeline(
  job: FullJob,
  nextStep: NextStep | null,
): TimelineEntry[] {
  const journey = getJourney(job.type);
  const events = job.events
    .slice(job.events.findLastIndex(event => event.step === 'confirmed'))
    .filter(event => !getEntry(journey.steps, event.step).isMoney)
    .map(event =>
      event.party === 'family' ? {...event, actorName: null} : event,
    );
  return buildTimeline(
    journey,
    listPastEntries(journey, job, events),
    [nextStep],
    listRemainingMilestones(journey, job),
  );
}

export function toJobView(job: FullJob, now: Date): Job {
  const summary = toJobSummary(job, now);
  const actions = listAllowedActions(
    getJourney(job.type),
    job,
    JOB_ACTIONS,
    'provider',
    now,
  );
  if (job.sampleNumber) {
    // Not a step: a critical result changes nothing in the booking.
    actions.push('raise_critical');
  }
  const delayOptions = actions.includes('delay')
    ? listDelayOptions(job, now)
    : [];
  return {
    ...summary,
    ...toVisitDetails(job),
    patientDob: job.patientDob,
    patientPhone: job.patientPhone,
    callbackPhone: job.callbackPhone,
    timeline: toJobTimeline(job, summary.nextStep),
    actions: actions.filter(
      action => action !== 'delay' || delayOptions.length > 0,
    ),
    delayOptions: delayOptions.map(option => option.toISOString()),
  };
}
