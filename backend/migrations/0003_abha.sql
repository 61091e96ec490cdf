-- Up Migration

CREATE TABLE abha_links (
  patient_id uuid PRIMARY KEY REFERENCES patients,
  abha_number text UNIQUE CHECK (abha_number ~ '^[0-9]{14}$'),
  abha_address text UNIQUE,
  name text NOT NULL,
  dob date,
  gender gender,
  qr_text text NOT NULL,
  linked_at timestamptz NOT NULL,
  CHECK (abha_number IS NOT NULL OR abha_address IS NOT NULL)
);

-- A link that is waiting for its OTP.
CREATE TABLE abha_otp_requests (
  member_id uuid PRIMARY KEY REFERENCES members ON DELETE CASCADE,
  -- The ABHA number or address.
  identifier text NOT NULL,
  txn_id text NOT NULL,
  send_count integer NOT NULL,
  resend_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON abha_otp_requests (expires_at);
