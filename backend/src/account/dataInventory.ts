// Every table is listed here, so that export and deletion cannot miss one. A test compares
// these lists with the database's schema.

export interface OwnedTable {
  /** SQL condition for the rows that belong to the owner whose id is $1. */
  rows: string;
  /** A further SQL condition for the rows in the archive. Omitted for internal state. */
  exportedRows?: string;
}

const ALL_ROWS = 'true';
const PATIENT_BOOKINGS = '(SELECT id FROM bookings WHERE patient_id = $1)';
const BY_PATIENT = 'patient_id = $1';
const BY_BOOKING = `booking_id IN ${PATIENT_BOOKINGS}`;
const BY_THREAD = `thread_id IN ${PATIENT_BOOKINGS}`;
const BY_BOOKING_ID = `id IN ${PATIENT_BOOKINGS}`;
const BY_RECORD = 'record_id IN (SELECT id FROM records WHERE patient_id = $1)';
const BY_ALERT =
  'critical_result_id IN (SELECT id FROM critical_results WHERE patient_id = $1)';
const BY_USER = 'user_id = $1';
// A withdrawn report or alert may hold another person's results.
const NOT_WITHDRAWN = 'withdrawn_at IS NULL';

/** Deleted with the patient. */
export const PATIENT_TABLES: Record<string, OwnedTable> = {
  patients: {rows: 'id = $1', exportedRows: ALL_ROWS},
  abha_links: {rows: BY_PATIENT, exportedRows: ALL_ROWS},
  consent_events: {rows: BY_PATIENT, exportedRows: ALL_ROWS},
  emergency_cards: {rows: BY_PATIENT, exportedRows: ALL_ROWS},
  notices: {rows: `${BY_PATIENT} OR mentioned_patient_id = $1`},

  records: {rows: BY_PATIENT, exportedRows: NOT_WITHDRAWN},
  results: {rows: BY_PATIENT, exportedRows: ALL_ROWS},
  report_versions: {
    rows: BY_RECORD,
    exportedRows: `(SELECT ${NOT_WITHDRAWN} FROM records WHERE id = record_id)`,
  },
  prescriptions: {rows: BY_RECORD, exportedRows: ALL_ROWS},
  record_openings: {rows: BY_RECORD, exportedRows: ALL_ROWS},
  critical_results: {rows: BY_PATIENT, exportedRows: NOT_WITHDRAWN},
  critical_result_calls: {rows: BY_ALERT, exportedRows: ALL_ROWS},
  critical_result_recipients: {rows: BY_ALERT},
  vitals: {rows: BY_PATIENT, exportedRows: ALL_ROWS},
  medications: {rows: BY_PATIENT, exportedRows: ALL_ROWS},
  dose_logs: {
    rows: 'medication_id IN (SELECT id FROM medications WHERE patient_id = $1)',
    exportedRows: ALL_ROWS,
  },

  bookings: {rows: BY_PATIENT, exportedRows: ALL_ROWS},
  booking_events: {rows: BY_BOOKING, exportedRows: ALL_ROWS},
  booking_attachments: {rows: BY_BOOKING, exportedRows: ALL_ROWS},
  visits: {rows: BY_BOOKING_ID},
  consults: {rows: BY_BOOKING_ID, exportedRows: ALL_ROWS},
  slot_reservations: {rows: BY_BOOKING},
  call_joins: {rows: BY_BOOKING, exportedRows: ALL_ROWS},
  call_peers: {rows: BY_BOOKING},
  medicine_orders: {rows: BY_BOOKING_ID, exportedRows: ALL_ROWS},
  quotes: {rows: BY_BOOKING, exportedRows: ALL_ROWS},
  messages: {rows: BY_THREAD, exportedRows: ALL_ROWS},
  chat_inboxes: {rows: BY_THREAD},
};

/** Deleted with the account. */
export const ACCOUNT_TABLES: Record<string, OwnedTable> = {
  members: {rows: 'owner_id = $1', exportedRows: ALL_ROWS},
  remote_members: {
    rows: 'member_id IN (SELECT id FROM members WHERE owner_id = $1)',
  },
  addresses: {rows: 'owner_id = $1', exportedRows: ALL_ROWS},
  notices: {
    rows: `${BY_USER} OR mentioned_user_id = $1`,
    exportedRows: 'id IN (SELECT id FROM visible_notices WHERE user_id = $1)',
  },
  sessions: {rows: BY_USER},
  record_openings: {rows: BY_USER},
  critical_result_recipients: {rows: BY_USER},
  chat_inboxes: {rows: BY_USER},
};

/** The money ledger. It outlives the account, whose `users` row loses its personal details. */
export const LEDGER_TABLES: Record<string, OwnedTable> = {
  users: {rows: 'id = $1', exportedRows: ALL_ROWS},
  payments: {rows: 'payer_id = $1', exportedRows: ALL_ROWS},
  refunds: {
    rows: 'payment_id IN (SELECT id FROM payments WHERE payer_id = $1)',
    exportedRows: ALL_ROWS,
  },
  package_credits: {rows: BY_USER, exportedRows: ALL_ROWS},
};

/** Neither exported nor deleted by owner. */
export const UNOWNED_TABLES = [
  // Follows the records and messages that use it.
  'files',
  // Rows expire, or are deleted on delivery.
  'abha_otp_requests',
  'dob_attempts',
  'idempotency_keys',
  'live_events',
  'one_time_codes',
  'outbox',
  'rate_limits',
  'sweep_failures',
  // No data of a family.
  'consult_now_fee',
  'consultants',
  'home_care_services',
  'lab_tests',
  'packages',
  'provider_service_areas',
  'providers',
  'receipt_counters',
  'schema_migrations',
];
