import {
  OpenAPIRegistry,
  OpenApiGeneratorV31,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import {problemSchema} from '@kushalam/domain/contract/problem';
import type {Route} from '@kushalam/domain/contract/route';
import {z} from 'zod';
import {toLowerCaseMethod} from './createHttpApp';

type RequestBody = NonNullable<RouteConfig['request']>['body'];

const idempotencyHeadersSchema = z.object({
  'Idempotency-Key': z.string().optional(),
});

const uploadSchema = z.object({file: z.string().meta({format: 'binary'})});

function describeBody(route: Route): RequestBody {
  if (route.upload) {
    return {
      required: true,
      content: {'multipart/form-data': {schema: uploadSchema}},
    };
  }
  return (
    route.body && {
      required: true,
      content: {'application/json': {schema: route.body}},
    }
  );
}

function describeSuccess({response, status}: Route): RouteConfig['responses'] {
  if (response === 'empty') {
    return {204: {description: 'No content'}};
  }
  if (response === 'file') {
    return {
      200: {
        description: 'The file',
        content: {'*/*': {schema: {type: 'string', format: 'binary'}}},
      },
    };
  }
  return {
    [status ?? 200]: {
      description: 'Success',
      content: {'application/json': {schema: response}},
    },
  };
}

function describeRoute(route: Route): RouteConfig {
  const {access} = route;
  return {
    method: toLowerCaseMethod(route),
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    summary: route.summary,
    description: `Access: ${typeof access === 'string' ? access : access.join(', ')}.`,
    security: access === 'public' ? [] : [{bearerAuth: []}],
    request: {
      params: route.params,
      query: route.query,
      headers: route.idempotent && idempotencyHeadersSchema,
      body: describeBody(route),
    },
    responses: {
      ...describeSuccess(route),
      default: {
        description: 'A problem',
        content: {'application/problem+json': {schema: problemSchema}},
      },
    },
  };
}

export function createOpenApiDocument(routes: Route[]): {openapi: string} {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerAuth', {
    type: 'http',
    scheme: 'bearer',
    bearerFormat: 'JWT',
  });
  for (const route of routes) {
    registry.registerPath(describeRoute(route));
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {title: 'Kushalam API', version: '1'},
  });
}
