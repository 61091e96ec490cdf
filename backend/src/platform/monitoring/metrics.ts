import {collectDefaultMetrics, Gauge, Histogram, Registry} from 'prom-client';
import type {Context} from '../context';
import type {RequestSummary} from '../http/createHttpApp';

const DURATION_BUCKETS_SECONDS = [0.005, 0.02, 0.05, 0.1, 0.25, 1, 2.5, 10];

export interface Metrics {
  registry: Registry;
  recordRequest: (request: RequestSummary) => void;
}

interface QueryGauge {
  name: string;
  help: string;
  /** Returns `kind` and `value` columns. */
  sql: string;
  getValues?: () => unknown[];
}

/** The gauge has no samples while the database is unavailable, so that the other metrics are still served. */
function registerQueryGauge(
  {database, logger}: Context,
  registry: Registry,
  {name, help, sql, getValues}: QueryGauge,
): void {
  new Gauge({
    name,
    help,
    labelNames: ['kind'],
    registers: [registry],
    async collect() {
      const rows = await database
        .query<{kind: string; value: number}>(sql, getValues?.())
        .catch((error: unknown) => {
          logger.warn({error, metric: name}, 'metric query failed');
          return [];
        });
      this.reset();
      rows.forEach(({kind, value}) => this.set({kind}, value));
    },
  });
}

export function createMetrics(context: Context): Metrics {
  const registry = new Registry();
  collectDefaultMetrics({register: registry});
  new Gauge({
    name: 'kushalam_database_waiting_requests',
    help: 'Callers in this process that are waiting for a database connection',
    registers: [registry],
    collect() {
      this.set(context.database.getWaitingCount());
    },
  });
  registerQueryGauge(context, registry, {
    name: 'kushalam_outbox_delay_seconds',
    help: 'How long the oldest due outbox message has waited',
    sql: `SELECT kind, extract(epoch FROM $1::timestamptz - min(due_at))::float AS value
          FROM outbox WHERE due_at <= $1 GROUP BY kind`,
    getValues: () => [context.clock.now()],
  });
  registerQueryGauge(context, registry, {
    name: 'kushalam_outbox_failing_messages',
    help: 'Undelivered outbox messages that have been retried',
    sql: 'SELECT kind, count(*) AS value FROM outbox WHERE attempt_count > 1 GROUP BY kind',
  });
  registerQueryGauge(context, registry, {
    name: 'kushalam_sweep_failing_rows',
    help: 'Rows whose deadline could not be processed and that await a retry',
    sql: 'SELECT sweep_name AS kind, count(*) AS value FROM sweep_failures WHERE retry_at > $1 GROUP BY kind',
    getValues: () => [context.clock.now()],
  });
  const requestDuration = new Histogram({
    name: 'kushalam_http_request_duration_seconds',
    help: 'Duration of HTTP requests',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [registry],
  });
  return {
    registry,
    recordRequest: ({method, route = 'unmatched', status, durationMs}) =>
      requestDuration.observe({method, route, status}, durationMs / 1000),
  };
}
