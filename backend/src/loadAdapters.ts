import {existsSync} from 'node:fs';
import {resolve} from 'node:path';
import {pathToFileURL} from 'node:url';
import {z} from 'zod';
import type {Adapters} from './adapters';
import {systemClock} from './platform/systemClock';
import {ConfigurationError} from './settings';

const adapterModuleSchema = z.object({
  smsSender: z.object({sendSms: z.function()}),
  paymentGateway: z.object({
    createCharge: z.function(),
    getCharge: z.function(),
    refundCharge: z.function(),
  }),
  abhaGateway: z.object({requestOtp: z.function(), verifyOtp: z.function()}),
  notifier: z.object({sendNotification: z.function()}),
});

/** Imports the operator's module that ADAPTERS_MODULE names. */
export async function loadAdapters(modulePath: string): Promise<Adapters> {
  if (!existsSync(modulePath)) {
    throw new ConfigurationError(
      `ADAPTERS_MODULE ${resolve(modulePath)} does not exist.`,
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
  const {smsSender, paymentGateway, abhaGateway, notifier} =
    adapterModule as Adapters;
  return {smsSender, paymentGateway, abhaGateway, notifier, clock: systemClock};
}
