-- Up Migration

CREATE TABLE medications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  patient_id uuid NOT NULL REFERENCES patients ON DELETE CASCADE,
  record_id uuid REFERENCES records ON DELETE SET NULL,
  name text NOT NULL,
  dose text NOT NULL,
  -- HH:mm in India time, ascending.
  times text[] NOT NULL CHECK (cardinality(times) > 0),
  start_date date NOT NULL,
  end_date date CHECK (end_date >= start_date),
  active boolean NOT NULL DEFAULT true,
  -- Every dose up to this instant is a row of dose_logs, so an edit applies only after it.
  scheduled_after timestamptz NOT NULL,
  -- The schedules before each edit, which a phone that was offline may still log against.
  previous_versions jsonb NOT NULL DEFAULT '[]',
  -- When the next dose would be missed. Null once the course is over.
  missed_check_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON medications (patient_id);
CREATE INDEX ON medications (record_id) WHERE record_id IS NOT NULL;
CREATE INDEX ON medications (missed_check_at) WHERE missed_check_at IS NOT NULL;

CREATE TABLE dose_logs (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  medication_id uuid NOT NULL REFERENCES medications ON DELETE CASCADE,
  scheduled_at timestamptz NOT NULL,
  -- The medication's name and dose at scheduled_at.
  name text NOT NULL,
  dose text NOT NULL,
  -- Null while the dose is due.
  state text CHECK (state IN ('taken', 'skipped', 'missed')),
  logged_by uuid REFERENCES users ON DELETE SET NULL,
  logged_at timestamptz,
  PRIMARY KEY (medication_id, scheduled_at),
  CHECK ((logged_at IS NOT NULL) = coalesce(state <> 'missed', false))
);
CREATE INDEX ON dose_logs (medication_id, scheduled_at) WHERE state IS NULL;
CREATE INDEX ON dose_logs (logged_by) WHERE logged_by IS NOT NULL;
