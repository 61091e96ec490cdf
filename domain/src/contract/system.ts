import {z} from 'zod';
import {defineRoute} from './route';

export const systemRoutes = {
  getHealth: defineRoute({
    method: 'GET',
    path: '/health',
    summary: 'Check that the server can reach its database',
    access: 'public',
    response: z.object({status: z.literal('ok')}),
  }),
  getOpenApiDocument: defineRoute({
    method: 'GET',
    path: '/openapi.json',
    summary: 'Get the OpenAPI description of this API',
    access: 'public',
    response: z.object({openapi: z.string()}),
  }),
};
