-- Up Migration

-- The file store's key is the id.
CREATE TABLE files (
  id uuid PRIMARY KEY,
  -- Null for a file that the server generated.
  uploaded_by uuid REFERENCES users ON DELETE SET NULL,
  name text NOT NULL,
  mime_type text NOT NULL,
  size_bytes integer NOT NULL,
  -- Null until the content is stored.
  sha256 text,
  -- The report reader's cached output. Not jsonb, which rejects some text that a PDF can hold.
  reading json,
  created_at timestamptz NOT NULL,
  -- Null once a record uses the file.
  expires_at timestamptz
);
CREATE INDEX ON files (sha256);
CREATE INDEX ON files (expires_at) WHERE expires_at IS NOT NULL;

CREATE TABLE records (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  patient_id uuid NOT NULL REFERENCES patients,
  type text NOT NULL CHECK (type IN ('prescription', 'lab_report', 'bill', 'document', 'vitals')),
  source text NOT NULL CHECK (source IN ('user', 'provider')),
  title text NOT NULL,
  localized_title json,
  date date NOT NULL,
  file_id uuid REFERENCES files,
  booking_id uuid,
  pinned boolean NOT NULL DEFAULT false,
  added_by uuid REFERENCES users ON DELETE SET NULL,
  provider_id uuid REFERENCES providers,
  -- The provider's name when the record was filed.
  provider_name text,
  -- 0 unless a lab published the record.
  report_version integer NOT NULL DEFAULT 0,
  report_status text CHECK (report_status IN ('partial', 'final')),
  report_tests jsonb NOT NULL DEFAULT '[]',
  pending_row_names text[] NOT NULL DEFAULT '{}',
  is_corrected boolean NOT NULL DEFAULT false,
  -- The next five columns are derived from the title and the results, for the list and its search.
  result_count integer NOT NULL,
  outside_range_count integer NOT NULL,
  in_range_count integer NOT NULL,
  analyte_codes text[] NOT NULL,
  search_text text NOT NULL,
  -- When a provider last published the record, or the start of an upload's date.
  issued_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  withdrawn_at timestamptz,
  withdrawal_reason text
);
CREATE INDEX ON records (patient_id, pinned, date, sequence);
CREATE INDEX ON records (patient_id, type, pinned, date, sequence);
CREATE INDEX ON records (patient_id, issued_at, sequence) WHERE type = 'lab_report';
CREATE INDEX ON records (file_id);
-- A booking has at most one standing report.
CREATE UNIQUE INDEX ON records (booking_id) WHERE type = 'lab_report' AND withdrawn_at IS NULL;

CREATE VIEW visible_records AS
SELECT records.*, access.user_id, access.member_id
FROM records JOIN patient_access access USING (patient_id)
WHERE records.withdrawn_at IS NULL;

-- The current values of standing records. Earlier and withdrawn values are in report_versions.
CREATE TABLE results (
  record_id uuid NOT NULL REFERENCES records ON DELETE CASCADE,
  position integer NOT NULL,
  patient_id uuid NOT NULL REFERENCES patients,
  -- Orders the results of one day.
  record_sequence bigint NOT NULL,
  collected_on date NOT NULL,
  provider_name text,
  test text NOT NULL,
  value text NOT NULL CHECK (value <> ''),
  unit text NOT NULL,
  range text NOT NULL,
  section text NOT NULL,
  analyte_code text,
  flag text NOT NULL CHECK (flag IN ('high', 'low', 'in_range', 'differs', 'not_judged')),
  number double precision,
  range_low double precision,
  range_high double precision,
  factor double precision,
  is_critical boolean NOT NULL,
  PRIMARY KEY (record_id, position)
);
CREATE INDEX ON results (patient_id, analyte_code, collected_on, record_sequence, position);

-- One row per measurement, for trends. A value that the family added is omitted if another record
-- of the same day has the same value, or a lab's correction of it.
CREATE VIEW distinct_results AS
SELECT * FROM results
WHERE provider_name IS NOT NULL OR NOT EXISTS (
  SELECT FROM results other
  WHERE other.patient_id = results.patient_id AND other.analyte_code = results.analyte_code
    AND other.collected_on = results.collected_on
    AND (other.provider_name IS NOT NULL OR other.record_sequence < results.record_sequence)
    AND (other.number = results.number OR lower(other.value) = lower(results.value)
         OR (SELECT is_corrected FROM records WHERE id = other.record_id)));

-- The audit trail of a lab's report. Rows are never updated.
CREATE TABLE report_versions (
  record_id uuid NOT NULL REFERENCES records ON DELETE CASCADE,
  version integer NOT NULL,
  status text NOT NULL CHECK (status IN ('partial', 'final')),
  file_id uuid NOT NULL REFERENCES files,
  results json NOT NULL,
  -- Null unless the version is a correction.
  reason text,
  changes json NOT NULL,
  printed_name text,
  -- A mismatch and a duplicate are stored only after the lab has confirmed them.
  name_check text NOT NULL CHECK (name_check IN ('match', 'mismatch', 'unknown')),
  is_duplicate_file boolean NOT NULL,
  -- Identifies a repeated request, whatever its Idempotency-Key.
  request_hash text NOT NULL,
  published_at timestamptz NOT NULL,
  PRIMARY KEY (record_id, version)
);
CREATE INDEX ON report_versions (file_id);

CREATE VIEW record_files AS
SELECT id AS record_id, file_id FROM records
UNION ALL
SELECT record_id, file_id FROM report_versions;

CREATE TABLE record_openings (
  record_id uuid NOT NULL REFERENCES records ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The newest records.report_version whose values this user has opened.
  read_version integer NOT NULL,
  opened_at timestamptz NOT NULL,
  PRIMARY KEY (record_id, user_id)
);
