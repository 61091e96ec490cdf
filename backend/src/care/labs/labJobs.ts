import {getBookingTitle} from '@kushalam/domain/bookings/describeStep';
import type {Gender} from '@kushalam/domain/contract/fields';
import type {LocalizedText} from '@kushalam/domain/language';
import type {PlainDate} from '@kushalam/domain/time';
import type {BookingTransaction} from '../../bookings/journey/hooks';
import {lockVerifiedProvider} from '../../bookings/journey/lockBooking';
import {
  BOOKING_COLUMNS,
  parseBookingRow,
  type BookingRow,
  type StoredBooking,
} from '../../bookings/journey/storedBooking';
import {takeDueStep, takeStep} from '../../bookings/journey/takeStep';
import type {Queryable, Transaction} from '../../platform/database';
import {ProblemError, requireFound} from '../../platform/problemError';
import {LAB_HOOKS} from './hooks';

/** A booking whose sample has been collected, in any status. Its lab never changes after that. */
export interface LabJob {
  booking: StoredBooking;
  title: LocalizedText;
  patient: {id: string; name: string; dob: PlainDate; gender: Gender | null};
  lab: {id: string; name: string; phone: string};
  tests: {
    id: string;
    name: LocalizedText;
    loincCodes: string[];
    isReported: boolean;
  }[];
  /** Of the newest sample. */
  sampleNumber: string;
  collectedAt: Date;
}

export interface ReportStep {
  step:
    'partial_report' | 'report_ready' | 'report_corrected' | 'report_withdrawn';
  recordId: string;
  /** For a partial report: every test that is completely reported so far. */
  reportedTestIds?: string[];
  reason?: string;
  /** Defaults to the lab. */
  party?: 'provider' | 'operations';
}

type LabJobRow = BookingRow & Pick<LabJob, 'patient' | 'lab'>;

const SELECT_LAB_JOB = `
  SELECT ${BOOKING_COLUMNS},
    json_build_object('id', patients.id, 'name', patients.name, 'dob', patients.dob,
                      'gender', patients.gender) AS patient,
    json_build_object('id', lab.id, 'name', lab.name, 'phone', lab.phone) AS lab
  FROM bookings
  JOIN patients ON patients.id = bookings.patient_id
  JOIN users lab ON lab.id = bookings.provider_id
  WHERE bookings.id = $1 AND bookings.provider_id = $2`;

function withLabHooks(transaction: Transaction): BookingTransaction {
  return {...transaction, bookingHooks: {lab: LAB_HOOKS}};
}

function toLabJob(booking: StoredBooking, {patient, lab}: LabJobRow): LabJob {
  if (!booking.sampleNumber || !booking.serviceStartedAt) {
    throw new ProblemError('step_not_allowed');
  }
  return {
    booking,
    patient,
    lab,
    title: getBookingTitle(booking.items),
    tests: booking.items.map(({id, name, loincCodes = [], isDelivered}) => ({
      id,
      name,
      loincCodes,
      isReported: isDelivered,
    })),
    sampleNumber: booking.sampleNumber,
    collectedAt: booking.serviceStartedAt,
  };
}

/** Throws `not_found` for another lab's job, and `step_not_allowed` before the collection. */
export async function getLabJob(
  database: Queryable,
  bookingId: string,
  labId: string,
): Promise<LabJob> {
  const row = requireFound(
    await database.queryOptional<LabJobRow>(SELECT_LAB_JOB, [bookingId, labId]),
  );
  return toLabJob(parseBookingRow(row), row);
}

/** As `getLabJob`, holding the booking and the lab's verification until the transaction ends. */
export async function lockLabJob(
  transaction: Transaction,
  bookingId: string,
  labId: string,
): Promise<LabJob> {
  // One round trip. The statements run in this order.
  const [, lockedRow] = await Promise.all([
    lockVerifiedProvider(transaction, labId),
    transaction.queryOptional<LabJobRow>(
      `${SELECT_LAB_JOB} FOR NO KEY UPDATE OF bookings`,
      [bookingId, labId],
    ),
  ]);
  const row = requireFound(lockedRow);
  const booking = await takeDueStep(
    withLabHooks(transaction),
    parseBookingRow(row),
  );
  return toLabJob(booking, row);
}

/** Takes a report step on a locked job. A further step must start from the returned job. */
export async function takeReportStep(
  transaction: Transaction,
  job: LabJob,
  {step, recordId, reportedTestIds, reason, party = 'provider'}: ReportStep,
): Promise<LabJob> {
  const booking = await takeStep(withLabHooks(transaction), job.booking, {
    step,
    party,
    actorId: party === 'provider' ? job.lab.id : undefined,
    detail: {recordId, deliveredItemIds: reportedTestIds, reason},
  });
  return {...job, booking};
}
