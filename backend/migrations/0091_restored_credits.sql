-- Up Migration

-- Set on a restored credit that was moved out of its purchase because it expires later than the rest.
ALTER TABLE package_credits ADD purchase_id uuid REFERENCES package_credits;
