-- Up Migration

-- HH:mm of a prescribed course's last dose on end_date. If null, that day has every dose.
ALTER TABLE medications ADD end_time text CHECK (end_time IS NULL OR end_date IS NOT NULL);
