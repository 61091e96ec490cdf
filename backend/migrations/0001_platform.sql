-- Up Migration

CREATE TABLE outbox (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  kind text NOT NULL,
  payload jsonb NOT NULL,
  due_at timestamptz NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON outbox (kind, due_at, sequence);

CREATE TABLE sweep_failures (
  sweep_name text NOT NULL,
  row_id uuid NOT NULL,
  attempt_count integer NOT NULL,
  retry_at timestamptz NOT NULL,
  PRIMARY KEY (sweep_name, row_id)
);

CREATE TABLE live_events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  name text NOT NULL,
  payload jsonb NOT NULL,
  patient_id uuid,
  user_ids uuid[] NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON live_events (expires_at);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL,
  key text NOT NULL,
  request_hash text NOT NULL,
  result jsonb,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, key)
);
CREATE INDEX ON idempotency_keys (expires_at);

CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  request_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON rate_limits (expires_at);

CREATE TABLE one_time_codes (
  subject text PRIMARY KEY,
  code_hash text,
  code_expires_at timestamptz NOT NULL,
  failure_count integer NOT NULL DEFAULT 0,
  locked_until timestamptz,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON one_time_codes (expires_at);
