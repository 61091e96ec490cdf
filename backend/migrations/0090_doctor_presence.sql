-- Up Migration

-- Each read of the queue extends it. Past it, a doctor is offline even if on_demand is true.
ALTER TABLE consultants ADD online_until timestamptz;
