-- Up Migration

-- HH:mm of the last dose on end_date. Null if that day has every dose.
ALTER TABLE medications ADD end_time text CHECK (end_time IS NULL OR end_date IS NOT NULL);
