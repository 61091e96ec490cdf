-- Up Migration

-- One user's current connection to a booking's call. A row grants no access.
CREATE TABLE call_peers (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  booking_id uuid NOT NULL REFERENCES bookings ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  -- Both are null until the first heartbeat.
  media jsonb,
  online_until timestamptz,
  expires_at timestamptz NOT NULL,
  UNIQUE (booking_id, user_id)
);
CREATE INDEX ON call_peers (session_id);
CREATE INDEX ON call_peers (expires_at);
