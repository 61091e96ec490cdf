-- Up Migration

-- The account whose limit the hold counts against. Null once booked.
ALTER TABLE slot_reservations ADD held_by uuid REFERENCES users;
CREATE INDEX ON slot_reservations (held_by, held_until) WHERE held_by IS NOT NULL;
