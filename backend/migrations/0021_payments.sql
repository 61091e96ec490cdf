-- Up Migration

CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  booking_id uuid NOT NULL REFERENCES bookings,
  payer_id uuid NOT NULL REFERENCES users,
  method text NOT NULL CHECK (method IN ('upi', 'card')),
  amount_paise integer NOT NULL CHECK (amount_paise > 0),
  state text NOT NULL CHECK (state IN ('pending', 'success', 'failed', 'refunded')),
  gateway_ref text,
  checkout_url text,
  -- Includes the refunds that are still pending.
  refund_started_paise integer NOT NULL DEFAULT 0,
  refunded_paise integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  -- When the gateway's final answer arrived. Null while pending, and after a timeout.
  settled_at timestamptz,
  receipt_number text UNIQUE CHECK (length(receipt_number) <= 16),
  receipt_record_id uuid UNIQUE REFERENCES records,
  CONSTRAINT refunds_at_most_the_payment CHECK (
    refunded_paise <= refund_started_paise AND refund_started_paise <= amount_paise
  ),
  CONSTRAINT received_money_has_receipt CHECK (
    (state IN ('success', 'refunded')) = (receipt_number IS NOT NULL)
  )
);
CREATE INDEX ON payments (booking_id);
CREATE UNIQUE INDEX one_pending_payment_per_booking ON payments (booking_id) WHERE state = 'pending';

ALTER TABLE bookings ADD FOREIGN KEY (payment_id) REFERENCES payments;

CREATE TABLE refunds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  payment_id uuid NOT NULL REFERENCES payments,
  amount_paise integer NOT NULL CHECK (amount_paise > 0),
  created_at timestamptz NOT NULL,
  due_at timestamptz NOT NULL,
  is_delayed boolean NOT NULL DEFAULT false,
  -- Null until the gateway has accepted the refund.
  gateway_ref text
);
CREATE INDEX ON refunds (payment_id);

-- A counter row, unlike a sequence, leaves no gap after a rollback.
CREATE TABLE receipt_counters (
  financial_year integer PRIMARY KEY,
  last_number integer NOT NULL
);
