-- Up Migration

-- Deleting a user checks each of these foreign keys.
CREATE INDEX ON booking_events (actor_id) WHERE actor_id IS NOT NULL;
CREATE INDEX ON bookings (booked_by);
CREATE INDEX ON bookings (payer_id) WHERE payer_id IS NOT NULL;
CREATE INDEX ON call_joins (user_id);
CREATE INDEX ON call_peers (user_id);
CREATE INDEX ON consent_events (manager_id);
CREATE INDEX ON consent_events (actor_id) WHERE actor_id IS NOT NULL;
CREATE INDEX ON critical_results (acknowledged_by) WHERE acknowledged_by IS NOT NULL;
CREATE INDEX ON files (uploaded_by) WHERE uploaded_by IS NOT NULL;
CREATE INDEX ON record_openings (user_id);
CREATE INDEX ON records (added_by) WHERE added_by IS NOT NULL;

CREATE INDEX ON critical_results (provider_id);
CREATE INDEX ON users (role, name, id) WHERE role <> 'patient';

DROP INDEX consultants_provider_id_idx;
CREATE INDEX ON consultants (online_until DESC NULLS LAST) WHERE on_demand;

-- Subqueries, because the planner answers the equivalent joins by scanning every provider.
CREATE OR REPLACE FUNCTION list_serving_providers(provider_kind text, pin_code text)
RETURNS TABLE (provider_id uuid) LANGUAGE sql STABLE AS $$
  SELECT DISTINCT area.provider_id
  FROM generate_series(0, 6) AS prefix_length,
       unnest(ARRAY(SELECT provider_id FROM provider_service_areas
                    WHERE pin_prefix = left(pin_code, prefix_length) COLLATE "default")) AS area (provider_id)
  WHERE (SELECT kind = provider_kind AND verification = 'verified'
         FROM providers WHERE user_id = area.provider_id)
$$;
