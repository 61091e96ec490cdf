-- Up Migration

CREATE TABLE medicine_orders (
  id uuid PRIMARY KEY REFERENCES bookings,
  pin_code text COLLATE "C" NOT NULL,
  lines jsonb NOT NULL,
  -- The uploaded prescription that the family agreed to show to quoting pharmacies.
  shown_record_id uuid REFERENCES records ON DELETE SET NULL,
  -- True until the order is paid or ends.
  is_open boolean NOT NULL DEFAULT true
);
CREATE INDEX ON medicine_orders (pin_code) WHERE is_open;
CREATE INDEX ON medicine_orders (shown_record_id) WHERE shown_record_id IS NOT NULL;

CREATE TABLE quotes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  booking_id uuid NOT NULL REFERENCES medicine_orders ON DELETE CASCADE,
  pharmacy_id uuid NOT NULL REFERENCES providers,
  items jsonb NOT NULL,
  delivery_fee_paise integer NOT NULL,
  total_paise integer NOT NULL CHECK (total_paise > 0),
  is_accepted boolean NOT NULL DEFAULT false,
  expires_at timestamptz NOT NULL,
  UNIQUE (booking_id, pharmacy_id),
  CONSTRAINT one_accepted_quote EXCLUDE (booking_id WITH =) WHERE (is_accepted) DEFERRABLE
);

-- Which pharmacy may see which order before payment. An order is hidden once the user who placed it
-- has lost consent. ':' follows '9', so the range holds the PIN codes that start with the prefix.
CREATE VIEW quote_requests AS
SELECT DISTINCT area.provider_id AS pharmacy_id, orders.id AS booking_id, orders.shown_record_id
FROM providers
JOIN provider_service_areas area ON area.provider_id = providers.user_id
JOIN medicine_orders orders ON orders.is_open
  AND orders.pin_code >= area.pin_prefix AND orders.pin_code < area.pin_prefix || ':'
JOIN bookings ON bookings.id = orders.id
JOIN patient_access access ON access.user_id = bookings.booked_by AND access.patient_id = bookings.patient_id
WHERE providers.kind = 'pharmacy';
