-- Up Migration

CREATE DOMAIN language_code AS text CHECK (VALUE IN ('en', 'hi', 'te'));
CREATE DOMAIN gender AS text CHECK (VALUE IN ('female', 'male', 'other'));

-- A deleted account keeps its row, with no phone and an empty name, because the ledger and
-- other patients' histories reference it.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  phone text UNIQUE,
  -- Null until an account holder creates a profile.
  name text,
  language language_code NOT NULL,
  role text NOT NULL CHECK (role IN ('patient', 'doctor', 'nutritionist', 'lab', 'care_assistant', 'pharmacy')),
  created_at timestamptz NOT NULL,
  last_active_at timestamptz NOT NULL,
  privacy_notice_version integer,
  privacy_agreed_at timestamptz,
  muted_categories text[] NOT NULL DEFAULT '{}',
  deletion_due_at timestamptz,
  -- A number that never agreed to the privacy notice is forgotten once its sessions have expired.
  expires_at timestamptz GENERATED ALWAYS AS (
    CASE WHEN name IS NULL THEN (last_active_at AT TIME ZONE 'UTC' + interval '90 days') AT TIME ZONE 'UTC' END
  ) STORED
);
CREATE INDEX ON users (expires_at) WHERE expires_at IS NOT NULL;
CREATE INDEX ON users (deletion_due_at) WHERE deletion_due_at IS NOT NULL;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  refresh_generation integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

-- A person. Health data belongs to the patient, not to an account or a member link.
CREATE TABLE patients (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid UNIQUE REFERENCES users,
  name text NOT NULL,
  dob date NOT NULL,
  gender gender,
  language language_code NOT NULL,
  -- Set only after the patient has consented or signed in from this number.
  phone text,
  created_at timestamptz NOT NULL,
  -- When the patient is purged, if no link remains by then.
  orphan_check_at timestamptz
);
CREATE INDEX ON patients (phone, dob);
CREATE INDEX ON patients (orphan_check_at) WHERE orphan_check_at IS NOT NULL;

-- One row for each date of birth that was recently tried with a number and matched nobody.
CREATE TABLE dob_attempts (
  phone text NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON dob_attempts (phone);
CREATE INDEX ON dob_attempts (expires_at);

-- One account holder's link to a patient. The personal details are those that the owner
-- entered, which are all that the owner sees without consent.
CREATE TABLE members (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  owner_id uuid NOT NULL REFERENCES users,
  patient_id uuid NOT NULL REFERENCES patients,
  name text NOT NULL,
  dob date NOT NULL,
  gender gender,
  language language_code NOT NULL,
  relation text NOT NULL,
  phone text,
  consent text NOT NULL CHECK (consent IN ('not_required', 'pending', 'granted', 'revoked')),
  consent_method text CHECK (consent_method IN ('app', 'code', 'in_person')),
  -- True while the account on either side is awaiting deletion.
  is_severed boolean NOT NULL DEFAULT false,
  -- For a minor: the advance notice, then the 18th birthday.
  guardianship_due_at timestamptz,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  UNIQUE (owner_id, patient_id)
);
CREATE INDEX ON members (patient_id);
CREATE INDEX ON members (phone) WHERE phone IS NOT NULL;
CREATE INDEX ON members (guardianship_due_at) WHERE guardianship_due_at IS NOT NULL;
CREATE UNIQUE INDEX ON members (owner_id) WHERE relation = 'self';

-- Proof of consent, which outlives the link. The kind `not_required` records a declaration of guardianship.
CREATE TABLE consent_events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  patient_id uuid NOT NULL REFERENCES patients,
  manager_id uuid NOT NULL REFERENCES users,
  -- The number that was asked, or that answered.
  phone text,
  kind text NOT NULL CHECK (kind IN ('not_required', 'pending', 'granted', 'declined', 'revoked', 'ended', 'restored')),
  method text,
  actor_id uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON consent_events (patient_id);
CREATE INDEX ON consent_events (phone);

-- The only rule for "may this user see this patient now?". Queries join it at the moment of use.
CREATE VIEW patient_access AS
SELECT owner_id AS user_id, patient_id, id AS member_id
FROM members
WHERE consent IN ('not_required', 'granted') AND NOT is_severed;

CREATE VIEW patient_foreign_keys AS
SELECT conrelid::regclass::text AS table_name, attname AS column_name
FROM pg_constraint
JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
WHERE contype = 'f' AND confrelid = 'patients'::regclass;

-- True once anything other than links and their notices belongs to the patient.
CREATE FUNCTION has_history(patient_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
DECLARE
  foreign_key record;
  has_rows boolean := false;
BEGIN
  FOR foreign_key IN
    SELECT * FROM patient_foreign_keys WHERE table_name NOT IN ('members', 'consent_events', 'notices')
  LOOP
    EXECUTE format('SELECT EXISTS (SELECT FROM %s WHERE %I = $1)', foreign_key.table_name, foreign_key.column_name)
    INTO has_rows USING patient_id;
    EXIT WHEN has_rows;
  END LOOP;
  RETURN has_rows;
END
$$;

-- Moves every row that references source_id to target_id, then deletes source_id.
-- It follows foreign keys, so that a new table cannot be left behind.
-- Where a unique constraint allows one row per patient, the target's row is kept.
CREATE FUNCTION merge_patients(source_id uuid, target_id uuid) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  foreign_key record;
  row_id tid;
BEGIN
  -- Blocks new references, which would otherwise be deleted with the source.
  PERFORM FROM patients WHERE id = source_id FOR UPDATE;
  FOR foreign_key IN SELECT * FROM patient_foreign_keys LOOP
    FOR row_id IN EXECUTE
      format('SELECT ctid FROM %s WHERE %I = $1 FOR UPDATE', foreign_key.table_name, foreign_key.column_name)
      USING source_id
    LOOP
      BEGIN
        EXECUTE format('UPDATE %s SET %I = $1 WHERE ctid = $2', foreign_key.table_name, foreign_key.column_name)
        USING target_id, row_id;
      EXCEPTION WHEN unique_violation THEN
        EXECUTE format('DELETE FROM %s WHERE ctid = $1', foreign_key.table_name) USING row_id;
      END;
    END LOOP;
  END LOOP;
  DELETE FROM patients WHERE id = source_id;
END
$$;

CREATE TABLE addresses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  line text NOT NULL,
  locality text NOT NULL,
  city text NOT NULL,
  pin_code text NOT NULL,
  landmark text NOT NULL
);
CREATE INDEX ON addresses (owner_id);

CREATE TABLE notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Null for a notice addressed to the account.
  patient_id uuid REFERENCES patients ON DELETE CASCADE,
  -- Others whom the text names. The notice is purged with them.
  mentioned_user_id uuid REFERENCES users,
  mentioned_patient_id uuid REFERENCES patients ON DELETE CASCADE,
  kind text NOT NULL,
  title jsonb NOT NULL,
  body jsonb NOT NULL,
  target jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  read_at timestamptz
);
CREATE INDEX ON notices (user_id, sequence DESC);
CREATE INDEX ON notices (user_id) WHERE read_at IS NULL;
CREATE INDEX ON notices (patient_id);
CREATE INDEX ON notices (mentioned_user_id) WHERE mentioned_user_id IS NOT NULL;
CREATE INDEX ON notices (mentioned_patient_id) WHERE mentioned_patient_id IS NOT NULL;

CREATE VIEW visible_notices AS
SELECT notices.*, access.member_id
FROM notices
LEFT JOIN patient_access access USING (user_id, patient_id)
WHERE notices.patient_id IS NULL OR access.member_id IS NOT NULL;

CREATE TABLE providers (
  user_id uuid PRIMARY KEY REFERENCES users,
  kind text NOT NULL,
  city text NOT NULL,
  qualifications text NOT NULL,
  registration_no text NOT NULL,
  languages text[] NOT NULL,
  verification text NOT NULL CHECK (verification IN ('pending', 'verified', 'rejected'))
);

-- A provider serves every PIN code that starts with one of its prefixes; '' matches all.
CREATE TABLE provider_service_areas (
  pin_prefix text NOT NULL CHECK (pin_prefix ~ '^[0-9]{0,6}$'),
  provider_id uuid NOT NULL REFERENCES providers,
  PRIMARY KEY (pin_prefix, provider_id)
);
CREATE INDEX ON provider_service_areas (provider_id);

CREATE FUNCTION list_serving_providers(provider_kind text, pin_code text)
RETURNS TABLE (provider_id uuid)
LANGUAGE sql STABLE AS $$
  SELECT DISTINCT area.provider_id
  FROM generate_series(0, 6) AS prefix_length
  JOIN provider_service_areas area ON area.pin_prefix = left(pin_code, prefix_length)
  JOIN providers ON providers.user_id = area.provider_id
  WHERE providers.kind = provider_kind AND providers.verification = 'verified'
$$;
