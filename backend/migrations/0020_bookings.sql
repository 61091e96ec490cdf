-- Up Migration

CREATE DOMAIN booking_status AS text CHECK (VALUE IN (
  'created', 'paid', 'confirmed', 'in_progress', 'sample_collected',
  'completed', 'report_ready', 'cancelled', 'refunded'
));
CREATE DOMAIN booking_party AS text CHECK (VALUE IN ('family', 'provider', 'operations', 'system'));

CREATE TABLE bookings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reference text NOT NULL UNIQUE,
  type text NOT NULL CHECK (type IN ('consult', 'consult_now', 'lab', 'home_care', 'medicine')),
  patient_id uuid NOT NULL REFERENCES patients,
  booked_by uuid NOT NULL REFERENCES users,
  callback_phone text NOT NULL,
  -- A copy of the saved address.
  address jsonb,
  preparation jsonb NOT NULL,
  notes text NOT NULL,
  sample_number text,
  -- The newest payment attempt and its payer. No attempt follows the one that paid.
  payment_id uuid,
  payer_id uuid REFERENCES users,
  -- The earliest due time of the pending refunds, and of those not yet announced as delayed.
  refund_due_at timestamptz,
  refund_deadline_at timestamptz,

  -- JourneyState. Only takeStep changes these columns.
  stage text NOT NULL,
  status booking_status NOT NULL,
  last_step text NOT NULL,
  items jsonb NOT NULL,
  amount_paise integer NOT NULL,
  is_paid boolean NOT NULL,
  retained_paise integer NOT NULL,
  holds_credit boolean NOT NULL,
  provider_id uuid REFERENCES providers,
  record_id uuid REFERENCES records,
  created_at timestamptz NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  service_started_at timestamptz,
  finished_at timestamptz,
  wait_owner booking_party,
  due_at timestamptz,
  first_due_at timestamptz,
  deadline_at timestamptz,
  is_overdue boolean NOT NULL,
  is_provider_at_fault boolean NOT NULL,
  is_fasting boolean NOT NULL,
  missed_visit_count integer NOT NULL,

  -- The family's list order: an index into BOOKING_GROUPS, then soonest start or latest finish.
  list_group integer NOT NULL GENERATED ALWAYS AS (
    CASE WHEN wait_owner = 'family' OR is_overdue THEN 0
         WHEN finished_at IS NULL OR refund_due_at IS NOT NULL THEN 1
         ELSE 2 END
  ) STORED,
  list_order bigint NOT NULL GENERATED ALWAYS AS (
    1000 * coalesce(-extract(epoch FROM finished_at AT TIME ZONE 'UTC'),
                    extract(epoch FROM starts_at AT TIME ZONE 'UTC'))
  ) STORED,

  CONSTRAINT retains_at_most_the_price CHECK (retained_paise BETWEEN 0 AND amount_paise),
  CONSTRAINT unfinished_booking_has_next_step CHECK (
    finished_at IS NOT NULL OR (wait_owner IS NOT NULL AND due_at IS NOT NULL)
  ),
  CONSTRAINT completed_booking_has_record CHECK (status NOT IN ('report_ready', 'completed') OR record_id IS NOT NULL)
);
CREATE INDEX ON bookings (patient_id, list_group, list_order, id);
CREATE INDEX ON bookings (provider_id, finished_at DESC) WHERE provider_id IS NOT NULL;
CREATE INDEX ON bookings (provider_id, sample_number) WHERE sample_number IS NOT NULL;
CREATE INDEX ON bookings (deadline_at) WHERE deadline_at IS NOT NULL;
CREATE INDEX ON bookings (refund_deadline_at) WHERE refund_deadline_at IS NOT NULL;
CREATE INDEX ON bookings (first_due_at) WHERE is_overdue;
CREATE INDEX ON bookings (record_id) WHERE record_id IS NOT NULL;

-- The timeline. Rows are only ever appended, under the booking's lock.
CREATE TABLE booking_events (
  booking_id uuid NOT NULL REFERENCES bookings,
  sequence integer NOT NULL,
  step text NOT NULL,
  -- The booking's status after the step.
  status booking_status NOT NULL,
  party booking_party NOT NULL,
  actor_id uuid REFERENCES users,
  detail jsonb NOT NULL,
  occurred_at timestamptz NOT NULL,
  PRIMARY KEY (booking_id, sequence)
);

-- A booking at the patient's address, offered to the providers who serve its PIN code.
CREATE TABLE visits (
  id uuid PRIMARY KEY REFERENCES bookings,
  provider_kind text NOT NULL,
  pin_code text COLLATE "C" NOT NULL,
  is_offered boolean NOT NULL DEFAULT false,
  -- Declined or dropped this window. A new window is offered to them again.
  declined_provider_ids uuid[] NOT NULL DEFAULT '{}',
  -- Replaced by the family or by operations, for every window.
  replaced_provider_ids uuid[] NOT NULL DEFAULT '{}',
  remind_at timestamptz
);
CREATE INDEX ON visits (provider_kind, pin_code) WHERE is_offered;
CREATE INDEX ON visits (remind_at) WHERE remind_at IS NOT NULL;
