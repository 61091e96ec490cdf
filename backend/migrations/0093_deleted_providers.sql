-- Up Migration

-- Set when the provider's account is deleted, so that the family still has a number to call.
ALTER TABLE critical_results ADD provider_phone text;
