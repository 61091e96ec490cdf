import {listEventDeliveries} from './people/access/listEventDeliveries';
import {createAddressFeature} from './people/addresses/routes';
import {createAuthenticator} from './people/auth/createAuthenticator';
import {createAuthFeature} from './people/auth/routes';
import {createFamilyFeature} from './people/family/routes';
import {createNoticeFeature} from './people/notices/routes';
import type {Context} from './platform/context';
import type {Feature} from './platform/feature';
import type {SocketServerOptions} from './platform/live/startSocketServer';
import {createPlatformFeature} from './platform/routes';

export interface Services extends SocketServerOptions {
  features: Feature[];
}

export function createServices(context: Context): Services {
  const features = [
    createNoticeFeature(context),
    createFamilyFeature(context),
    createAddressFeature(context),
    createAuthFeature(context),
  ];
  const routes = features.flatMap(feature =>
    feature.endpoints.map(endpoint => endpoint.route),
  );
  return {
    features: [...features, createPlatformFeature(context, routes)],
    authenticate: createAuthenticator(context),
    listEventDeliveries,
  };
}
