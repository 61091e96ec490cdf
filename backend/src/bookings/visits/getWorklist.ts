import type {
  jobRoutes,
  JobSummary,
  Worklist,
} from '@kushalam/domain/contract/jobs';
import {normalizeDigits} from '@kushalam/domain/text';
import {toIndiaDate} from '@kushalam/domain/time';
import type {RouteRequest} from '../../platform/http/endpoint';
import type {BookingContext} from '../journey/hooks';
import {JOB_COLUMNS, toJobSummary, type JobPatient} from '../journey/jobView';
import {queryBookings} from '../journey/queryBookings';
import type {StoredBooking} from '../journey/storedBooking';
import {listOffers} from './listOffers';

const MAX_FINISHED_COUNT = 20;

/** A search ignores the separators that people type differently in numbers and initials. */
const SELECT_MATCHING_JOBS = `
  SELECT ${JOB_COLUMNS}
  FROM bookings JOIN patients ON patients.id = bookings.patient_id
  WHERE bookings.provider_id = $1 AND (cardinality($2::text[]) = 0 OR translate(
    concat_ws(' ', patients.name, bookings.sample_number, bookings.reference), './-', ''
  ) ILIKE ALL ($2))`;

type Section = Exclude<keyof Worklist, 'offers'>;

function toSearchPatterns(search: string): string[] {
  return normalizeDigits(search)
    .split(/[\s./-]+/)
    .filter(Boolean)
    .map(word => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}

function getSection(job: StoredBooking, now: Date): Section {
  if (job.finishedAt) {
    return 'finished';
  }
  if (job.waitOwner !== 'provider') {
    return 'later';
  }
  if (job.status !== 'confirmed') {
    return 'reportsDue';
  }
  return toIndiaDate(job.startsAt) <= toIndiaDate(now)
    ? 'visitsToday'
    : 'later';
}

export async function getWorklist(
  context: BookingContext,
  {user, query}: RouteRequest<typeof jobRoutes.getWorklist>,
): Promise<Worklist> {
  const [offers, jobs] = await Promise.all([
    query.search ? [] : listOffers(context, user.id),
    queryBookings<JobPatient>(
      context,
      `(${SELECT_MATCHING_JOBS} AND bookings.finished_at IS NULL)
       UNION ALL
       (${SELECT_MATCHING_JOBS} AND bookings.finished_at IS NOT NULL
        ORDER BY bookings.finished_at DESC LIMIT ${MAX_FINISHED_COUNT})
       ORDER BY "finishedAt" DESC, "firstDueAt", "createdAt", id`,
      [user.id, toSearchPatterns(query.search)],
    ),
  ]);
  const now = context.clock.now();
  const sections: Record<Section, JobSummary[]> = {
    visitsToday: [],
    reportsDue: [],
    later: [],
    finished: [],
  };
  for (const job of jobs) {
    sections[getSection(job, now)].push(toJobSummary(job, now));
  }
  return {offers, ...sections};
}
