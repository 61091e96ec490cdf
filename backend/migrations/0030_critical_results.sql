-- Up Migration

ALTER TABLE records ADD FOREIGN KEY (booking_id) REFERENCES bookings;

CREATE TABLE critical_results (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  booking_id uuid NOT NULL REFERENCES bookings,
  patient_id uuid NOT NULL REFERENCES patients,
  provider_id uuid NOT NULL REFERENCES providers,
  -- The report whose publication raised it. Null if the lab marked it separately.
  source_record_id uuid REFERENCES records,
  results jsonb NOT NULL,
  raised_at timestamptz NOT NULL,
  repeat_at timestamptz,
  -- From this time the lab must phone, for as long as the alert is open.
  escalated_at timestamptz,
  -- When it appears in the operations staff's list.
  attention_at timestamptz NOT NULL,
  acknowledged_at timestamptz,
  acknowledged_by uuid REFERENCES users ON DELETE SET NULL,
  -- When a call from the lab first reached somebody.
  reached_at timestamptz,
  withdrawn_at timestamptz,
  withdrawal_reason text,
  is_open boolean GENERATED ALWAYS AS (
    acknowledged_at IS NULL AND reached_at IS NULL AND withdrawn_at IS NULL
  ) STORED
);
CREATE INDEX ON critical_results (booking_id);
CREATE INDEX ON critical_results (patient_id);
CREATE INDEX ON critical_results (provider_id) WHERE is_open;
CREATE INDEX ON critical_results (repeat_at) WHERE repeat_at IS NOT NULL;

CREATE TABLE critical_result_calls (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  critical_result_id uuid NOT NULL REFERENCES critical_results ON DELETE CASCADE,
  caller_name text NOT NULL,
  callee_name text NOT NULL,
  outcome text NOT NULL CHECK (outcome IN ('reached', 'no_answer')),
  called_at timestamptz NOT NULL
);
CREATE INDEX ON critical_result_calls (critical_result_id);
