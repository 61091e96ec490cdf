-- Up Migration

CREATE INDEX ON providers (user_id) WHERE verification = 'pending';
