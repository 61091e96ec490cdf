import {parseFields} from '@kushalam/backend/platform/http/parseInput';
import {phoneSchema} from '@kushalam/domain/contract/fields';
import {DAY_MINUTES} from '@kushalam/domain/time';
import {Router} from 'express';
import {z} from 'zod';
import {GATEWAY_OUTCOMES} from './adapters/localGateway';
import type {DevServer} from './DevServer';

const MAX_ADVANCE_MINUTES = 20 * 366 * DAY_MINUTES;

const smsQuerySchema = z.object({
  // An unescaped "+" in a query string arrives as a space.
  phone: z
    .string()
    .overwrite(phone => phone.replace(/^ /, '+'))
    .pipe(phoneSchema.or(z.literal('')))
    .optional(),
});

// An outcome can also be named by the payment state that it produces.
const gatewayBodySchema = z.object({
  outcome: z.union([
    z.enum(GATEWAY_OUTCOMES),
    z.literal('success').transform(() => 'succeed' as const),
    z.literal('failed').transform(() => 'fail' as const),
  ]),
});

const clockBodySchema = z.object({
  advanceMinutes: z.number().min(0).max(MAX_ADVANCE_MINUTES),
});

export function createControlsRouter(server: DevServer): Router {
  const router = Router();

  router.get('/sms', async (request, response) => {
    const {phone} = parseFields(smsQuerySchema, request.query);
    await server.runDueWork();
    response.json(
      server.smsSender.listSms(phone).map(({to, text}) => ({to, text})),
    );
  });

  router.post('/gateway', (request, response) => {
    const {outcome} = parseFields(gatewayBodySchema, request.body);
    server.gateway.nextOutcome = outcome;
    server.gateway.settlePendingCharges(outcome);
    response.json({outcome});
  });

  router.post('/clock', async (request, response) => {
    const {advanceMinutes} = parseFields(clockBodySchema, request.body);
    await server.advanceClock(advanceMinutes);
    response.json({now: server.clock.now()});
  });

  return router;
}
