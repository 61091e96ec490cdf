-- Up Migration

CREATE TABLE booking_attachments (
  booking_id uuid NOT NULL REFERENCES bookings,
  record_id uuid NOT NULL REFERENCES records ON DELETE CASCADE,
  PRIMARY KEY (booking_id, record_id)
);
CREATE INDEX ON booking_attachments (record_id);

-- The only rule for "may this provider open this record of the family?".
CREATE VIEW shared_records AS
SELECT attachment.record_id, bookings.provider_id
FROM booking_attachments attachment JOIN bookings ON bookings.id = attachment.booking_id
WHERE bookings.status NOT IN ('cancelled', 'refunded')
UNION ALL
SELECT shown_record_id, pharmacy_id FROM quote_requests;
