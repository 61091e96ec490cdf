import {parseFields} from '@kushalam/backend/platform/http/parseInput';
import {phoneSchema} from '@kushalam/domain/contract/fields';
import {languageSchema} from '@kushalam/domain/language';
import {Router} from 'express';
import {z} from 'zod';
import {resetDemo} from '../demo/seedDemo';
import type {DevServer} from '../DevServer';
import {createReportRouter} from '../reports/router';
import {createDevSession} from './createDevSession';
import {getWorkbenchState} from './getWorkbenchState';

const sessionBodySchema = z.object({
  phone: phoneSchema,
  language: languageSchema.optional(),
});

export function createWorkbenchRouter(server: DevServer): Router {
  const router = Router();
  let runningReset: Promise<unknown> | undefined;

  router.post('/reset', async (_request, response) => {
    runningReset ??= resetDemo(server).finally(() => {
      runningReset = undefined;
    });
    await runningReset;
    response.status(204).end();
  });

  // During a reset the clock is in the past and the demo is incomplete.
  router.use(async (_request, _response, next) => {
    await runningReset;
    next();
  });

  router.get('/workbench', async (_request, response) => {
    response.json(await getWorkbenchState(server));
  });

  router.get('/clock', (_request, response) => {
    response.json({now: server.clock.now()});
  });

  router.post('/sessions', async (request, response) => {
    const {phone, language} = parseFields(sessionBodySchema, request.body);
    response.status(201).json(await createDevSession(server, phone, language));
  });

  router.use(createReportRouter(server));

  return router;
}
