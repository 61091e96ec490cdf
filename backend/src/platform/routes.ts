import type {Route} from '@kushalam/domain/contract/route';
import {systemRoutes} from '@kushalam/domain/contract/system';
import type {Context} from './context';
import type {Feature} from './feature';
import {createEndpoint} from './http/endpoint';

async function getHealth({database}: Context): Promise<{status: 'ok'}> {
  await database.query('SELECT 1');
  return {status: 'ok'};
}

export function createPlatformFeature(
  context: Context,
  featureRoutes: Route[],
): Feature {
  let openApiDocument: {openapi: string} | undefined;

  async function getOpenApiDocument(): Promise<{openapi: string}> {
    const {createOpenApiDocument} =
      await import('./http/createOpenApiDocument');
    openApiDocument ??= createOpenApiDocument([
      ...featureRoutes,
      ...Object.values(systemRoutes),
    ]);
    return openApiDocument;
  }

  return {
    endpoints: [
      createEndpoint(context, systemRoutes.getHealth, getHealth),
      createEndpoint(
        context,
        systemRoutes.getOpenApiDocument,
        getOpenApiDocument,
      ),
    ],
    expiringTables: [
      'idempotency_keys',
      'live_events',
      'one_time_codes',
      'rate_limits',
    ],
  };
}
