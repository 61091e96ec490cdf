-- Up Migration

-- The kind of provider in whose queue a Consult Now waits. Null for a consult with a slot.
ALTER TABLE consults ADD requested_kind text CHECK (requested_kind IN ('doctor', 'nutritionist'));
UPDATE consults SET requested_kind = 'doctor' WHERE id IN (SELECT id FROM bookings WHERE type = 'consult_now');
