// SQL for the providers who take Consult Now patients.

/** $1 is the kind. A subquery, because the planner answers the join by scanning every provider. */
export const FROM_ON_DEMAND_PROVIDERS = `
  FROM consultants WHERE on_demand
    AND (SELECT verification = 'verified' AND kind = $1 FROM providers WHERE user_id = consultants.provider_id)`;

/** $1 is the time now. It needs no join, because losing verification clears `online_until`. */
export function buildOnlineCountQuery(kindColumn: string): string {
  return `SELECT count(*) FROM consultants
          WHERE on_demand AND online_until > $1::timestamptz
            AND (specialty = 'nutrition') = (${kindColumn} = 'nutritionist')`;
}

export const SELECT_ON_DEMAND_STATE = `
  SELECT on_demand AS "onDemand",
         (SELECT id FROM bookings
          WHERE provider_id = $1 AND type = 'consult_now' AND finished_at IS NULL) AS "currentJobId"
  FROM consultants WHERE provider_id = $1`;
