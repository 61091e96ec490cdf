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

/** Beyond this many finished jobs, a search needs the whole sample number or reference. */
const SEARCHED_FINISHED_COUNT = 1_000;

const MATCHES_SEARCH =
  'search_text LIKE ALL (ARRAY(SELECT lower(unnest($2::text[]))))';

const SELECT_JOBS = `
  SELECT ${JOB_COLUMNS}
  FROM (
    SELECT id FROM bookings WHERE provider_id = $1 AND finished_at IS NULL AND ${MATCHES_SEARCH}
    UNION (
      SELECT id
      FROM (SELECT id, search_text, finished_at FROM bookings
            WHERE provider_id = $1 AND finished_at IS NOT NULL
            ORDER BY finished_at DESC LIMIT ${SEARCHED_FINISHED_COUNT}) finished
      WHERE ${MATCHES_SEARCH} ORDER BY finished_at DESC LIMIT ${MAX_FINISHED_COUNT}
    )
    UNION
    SELECT id FROM bookings WHERE provider_id = $1 AND $3 IN (sample_number, reference)
  ) matching
  JOIN bookings USING (id)
  JOIN patients ON patients.id = bookings.patient_id
  ORDER BY finished_at DESC, first_due_at, bookings.created_at, bookings.id`;

type Section = Exclude<keyof Worklist, 'offers'>;

/** Splits at the separators that `bookings.search_text` omits. */
function toSearchPatterns(search: string): string[] {
  return search
    .split(/[\s./-]+/)
    .filter(Boolean)
    .map(word => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}

function getSection(job: StoredBooking, now: Date): Section {
  if (job.finishedAt) {
    return 'finished';
  }
  if (job.stage === 'provider_waiting') {
    // The family owes the next step, but the provider is in the call.
    return 'visitsToday';
  }
  if (job.waitOwner !== 'provider') {
    return 'later';
  }
  if (job.status !== 'confirmed' || job.stage === 'dispatched') {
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
  const search = normalizeDigits(query.search);
  const [offers, jobs] = await Promise.all([
    search ? [] : listOffers(context, user.id),
    queryBookings<JobPatient>(context, SELECT_JOBS, [
      user.id,
      toSearchPatterns(search),
      search.toUpperCase(),
    ]),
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
