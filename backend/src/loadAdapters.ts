import {pathToFileURL} from 'node:url';
import {z} from 'zod';
import type {Adapters} from './adapters';
import {systemClock} from './platform/systemClock';
import {ConfigurationError, type Environment} from './settings';

const adapterModuleSchema = z.object({
  smsSender: z.object({sendSms: z.function()}),
  paymentGateway: z.object({
    createCharge: z.function(),
    getCharge: z.function(),
    refundCharge: z.function(),
  }),
  notifier: z.object({sendNotification: z.function()}),
});

/** Imports the operator's module that ADAPTERS_MODULE names. */
export async function loadAdapters(
  environment: Environment,
): Promise<Adapters> {
  const modulePath = environment.ADAPTERS_MODULE;
  if (!modulePath) {
    throw new ConfigurationError(
      'ADAPTERS_MODULE is required: the path of a module that exports smsSender, paymentGateway and notifier.',
    );
  }
  const adapterModule: unknown = await import(pathToFileURL(modulePath).href);
  const {error} = adapterModuleSchema.safeParse(adapterModule);
  if (error) {
    const missingNames = error.issues.map(issue => issue.path.join('.'));
    throw new ConfigurationError(
      `ADAPTERS_MODULE ${modulePath} does not export: ${missingNames.join(', ')}.`,
    );
  }
  const {smsSender, paymentGateway, notifier} = adapterModule as Adapters;
  return {smsSender, paymentGateway, notifier, clock: systemClock};
}
