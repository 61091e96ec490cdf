-- Up Migration

-- A Bloom filter of the codes and of each word's first three characters. A search compares the text
-- of only those records whose signature has the search's bits.
CREATE FUNCTION create_search_signature(search_text text, codes text[])
RETURNS bit(1024) LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
  RETURN (
    SELECT coalesce(bit_or(set_bit(0::bit(1024), hashtext(term) & 1023, 1)), 0::bit(1024))
    FROM (SELECT left(word, 3) FROM unnest(string_to_array(search_text, ' ')) AS word WHERE length(word) >= 3
          UNION ALL SELECT unnest(codes)) AS terms (term));
END $$;

ALTER TABLE records ADD search_signature bit(1024) NOT NULL
  GENERATED ALWAYS AS (create_search_signature(search_text, analyte_codes)) STORED;

-- What a provider's search matches, without the separators that people type differently.
CREATE FUNCTION create_job_search_text(patient_name text, sample_number text, reference text)
RETURNS text LANGUAGE sql STABLE AS $$
  SELECT lower(translate(concat_ws(' ', patient_name, sample_number, reference), './-', ''))
$$;

ALTER TABLE bookings ADD search_text text NOT NULL DEFAULT '';
UPDATE bookings SET search_text = create_job_search_text(patients.name, sample_number, reference)
FROM patients WHERE patients.id = bookings.patient_id;

CREATE FUNCTION set_job_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.search_text := create_job_search_text(
    (SELECT name FROM patients WHERE id = NEW.patient_id), NEW.sample_number, NEW.reference);
  RETURN NEW;
END $$;

CREATE TRIGGER set_job_search_text BEFORE INSERT OR UPDATE OF patient_id, sample_number ON bookings
  FOR EACH ROW EXECUTE FUNCTION set_job_search_text();

CREATE FUNCTION update_job_search_texts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE bookings SET search_text = create_job_search_text(NEW.name, sample_number, reference)
  WHERE patient_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER update_job_search_texts AFTER UPDATE OF name ON patients
  FOR EACH ROW WHEN (OLD.name <> NEW.name) EXECUTE FUNCTION update_job_search_texts();
