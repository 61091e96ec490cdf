-- Up Migration

-- A merged card keeps 'none_known' unless either card names an allergy.
CREATE OR REPLACE FUNCTION merge_emergency_cards() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  UPDATE emergency_cards SET
    version = greatest(version, OLD.version) + 1,
    address = CASE address WHEN '' THEN OLD.address ELSE address END,
    landmark = CASE address || landmark WHEN '' THEN OLD.landmark ELSE landmark END,
    blood_group = coalesce(blood_group, OLD.blood_group),
    conditions = ARRAY(SELECT DISTINCT unnest(conditions || OLD.conditions) ORDER BY 1),
    other_conditions = concat_ws(', ', nullif(other_conditions, ''), nullif(nullif(OLD.other_conditions, other_conditions), '')),
    allergies = ARRAY(
      SELECT DISTINCT code FROM unnest(allergies || OLD.allergies) AS code
      WHERE code <> 'none_known'
         OR ('none_known' = ALL (allergies || OLD.allergies) AND other_allergies || OLD.other_allergies = '')
      ORDER BY code),
    other_allergies = concat_ws(', ', nullif(other_allergies, ''), nullif(nullif(OLD.other_allergies, other_allergies), '')),
    contacts = CASE contacts WHEN '[]' THEN OLD.contacts ELSE contacts END,
    hospital_name = CASE hospital_name WHEN '' THEN OLD.hospital_name ELSE hospital_name END,
    hospital_phone = CASE hospital_name WHEN '' THEN OLD.hospital_phone ELSE hospital_phone END
  WHERE patient_id = NEW.patient_id;
  RETURN CASE WHEN FOUND THEN NULL ELSE NEW END;
END
$$;
