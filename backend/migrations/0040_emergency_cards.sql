-- Up Migration

CREATE TABLE emergency_cards (
  patient_id uuid PRIMARY KEY REFERENCES patients ON DELETE CASCADE,
  version integer NOT NULL DEFAULT 1,
  address text NOT NULL,
  landmark text NOT NULL,
  blood_group text CHECK (blood_group ~ '^(A|B|AB|O)[+-]$'),
  conditions text[] NOT NULL,
  other_conditions text NOT NULL,
  allergies text[] NOT NULL,
  other_allergies text NOT NULL,
  contacts jsonb NOT NULL,
  hospital_name text NOT NULL,
  hospital_phone text NOT NULL,
  CHECK ('none_known' <> ALL (allergies) OR (cardinality(allergies) = 1 AND other_allergies = ''))
);

-- The members who live away from the account holder that manages them.
CREATE TABLE remote_members (
  member_id uuid PRIMARY KEY REFERENCES members ON DELETE CASCADE
);

-- When two patients who both have a card are merged, the target's card gains the source's
-- conditions and allergies, and whatever it had left empty. The source's row goes with its patient.
CREATE FUNCTION merge_emergency_cards() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  UPDATE emergency_cards SET
    version = greatest(version, OLD.version) + 1,
    address = CASE address WHEN '' THEN OLD.address ELSE address END,
    landmark = CASE address || landmark WHEN '' THEN OLD.landmark ELSE landmark END,
    blood_group = coalesce(blood_group, OLD.blood_group),
    conditions = ARRAY(SELECT DISTINCT unnest(conditions || OLD.conditions) ORDER BY 1),
    other_conditions = concat_ws(', ', nullif(other_conditions, ''), nullif(nullif(OLD.other_conditions, other_conditions), '')),
    allergies = array_remove(ARRAY(SELECT DISTINCT unnest(allergies || OLD.allergies) ORDER BY 1), 'none_known'),
    other_allergies = concat_ws(', ', nullif(other_allergies, ''), nullif(nullif(OLD.other_allergies, other_allergies), '')),
    contacts = CASE contacts WHEN '[]' THEN OLD.contacts ELSE contacts END,
    hospital_name = CASE hospital_name WHEN '' THEN OLD.hospital_name ELSE hospital_name END,
    hospital_phone = CASE hospital_name WHEN '' THEN OLD.hospital_phone ELSE hospital_phone END
  WHERE patient_id = NEW.patient_id;
  RETURN CASE WHEN FOUND THEN NULL ELSE NEW END;
END
$$;

CREATE TRIGGER merge_emergency_cards BEFORE UPDATE OF patient_id ON emergency_cards
FOR EACH ROW WHEN (OLD.patient_id <> NEW.patient_id) EXECUTE FUNCTION merge_emergency_cards();
