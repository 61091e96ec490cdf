-- Up Migration

CREATE INDEX ON consultants (specialty, rating_tenths, provider_id);
