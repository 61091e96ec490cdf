-- Up Migration

CREATE EXTENSION IF NOT EXISTS btree_gist;

-- A doctor or nutritionist.
CREATE TABLE consultants (
  provider_id uuid PRIMARY KEY REFERENCES providers,
  specialty text NOT NULL,
  -- Null until operations set it. Families see only consultants with a fee.
  fee_paise integer CHECK (fee_paise > 0),
  on_demand boolean NOT NULL DEFAULT false,
  -- Open slots are computed from it, so they always reach 14 days ahead.
  schedule jsonb NOT NULL DEFAULT '{"durationMin": 15, "weeklyHours": [], "daysOff": []}',
  rating_sum integer NOT NULL DEFAULT 0,
  rating_count integer NOT NULL DEFAULT 0,
  -- 0 without a rating.
  rating_tenths integer NOT NULL GENERATED ALWAYS AS (round(10.0 * rating_sum / greatest(rating_count, 1))) STORED
);
CREATE INDEX ON consultants (rating_tenths, provider_id);
CREATE INDEX ON consultants (specialty, fee_paise);
CREATE INDEX ON consultants (provider_id) WHERE on_demand;

-- The held and booked slots.
CREATE TABLE slot_reservations (
  booking_id uuid PRIMARY KEY REFERENCES bookings,
  provider_id uuid NOT NULL REFERENCES consultants,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  -- Null once booked. A hold that has passed counts as open.
  held_until timestamptz,
  CONSTRAINT slots_never_overlap EXCLUDE USING gist (provider_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
);
CREATE INDEX ON slot_reservations (provider_id, ends_at);

CREATE SEQUENCE consult_queue_numbers;

CREATE TABLE consults (
  id uuid PRIMARY KEY REFERENCES bookings,
  -- The slot's provider, who has no access until the booking is confirmed. Null for Consult Now.
  slot_provider_id uuid REFERENCES consultants,
  -- Set while a Consult Now waits for a doctor.
  queue_number bigint,
  remind_at timestamptz,
  rating integer CHECK (rating BETWEEN 1 AND 5)
);
CREATE INDEX ON consults (queue_number) WHERE queue_number IS NOT NULL;
CREATE INDEX ON consults (remind_at) WHERE remind_at IS NOT NULL;
CREATE UNIQUE INDEX one_consult_now_per_doctor ON bookings (provider_id)
  WHERE type = 'consult_now' AND finished_at IS NULL;

-- The first time that each user joined by each mode.
CREATE TABLE call_joins (
  booking_id uuid NOT NULL REFERENCES consults ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  party booking_party NOT NULL,
  mode text NOT NULL CHECK (mode IN ('chat', 'audio', 'video')),
  joined_at timestamptz NOT NULL,
  PRIMARY KEY (booking_id, user_id, mode)
);

CREATE TABLE prescriptions (
  record_id uuid PRIMARY KEY REFERENCES records ON DELETE CASCADE,
  medicines jsonb NOT NULL
);

-- Exactly one row.
CREATE TABLE consult_now_fee (
  is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
  fee_paise integer NOT NULL CHECK (fee_paise > 0)
);
INSERT INTO consult_now_fee (fee_paise) VALUES (39900);
