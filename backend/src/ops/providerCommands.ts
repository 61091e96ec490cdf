import {phoneSchema} from '@kushalam/domain/contract/fields';
import {PROVIDER_ROLES} from '@kushalam/domain/roles';
import {normalizeDigits} from '@kushalam/domain/text';
import {InvalidArgumentError, Option, type Command} from 'commander';
import {z} from 'zod';
import type {BookingHooks} from '../bookings/journey/hooks';
import {releaseProviderJobs} from '../bookings/visits/releaseProviderJobs';
import {addProvider, newProviderSchema} from '../people/providers/addProvider';
import {
  findProviderByPhone,
  listProviders,
  type ProviderSummary,
} from '../people/providers/listProviders';
import {setServiceAreas} from '../people/providers/setServiceAreas';
import {setVerification} from '../people/providers/setVerification';
import type {Transaction} from '../platform/database';
import {parseFields} from '../platform/http/parseInput';
import type {RunTransaction} from './runTransaction';

const phoneArgumentSchema = z.object({phone: phoneSchema});

export async function requireProvider(
  transaction: Transaction,
  phoneInput: string,
): Promise<ProviderSummary> {
  const {phone} = parseFields(phoneArgumentSchema, {phone: phoneInput});
  const provider = await findProviderByPhone(transaction, phone);
  if (!provider) {
    throw new InvalidArgumentError(
      `No provider has the number ${phone}. See "provider list".`,
    );
  }
  return provider;
}

function splitList(text: string): string[] {
  return text.split(/[\s,;]+/).filter(Boolean);
}

function parsePinPrefix(pattern: string): string {
  if (pattern.toLowerCase() === 'all') {
    return '';
  }
  if (!/^[1-9](\d{5}|\d{0,4}\*)$/.test(pattern)) {
    throw new InvalidArgumentError(
      `"${pattern}" is not a 6-digit PIN code, a prefix such as 522*, or "all".`,
    );
  }
  return pattern.replace('*', '');
}

function formatPinPrefix(prefix: string): string {
  if (prefix === '') {
    return 'all';
  }
  return prefix.length === 6 ? prefix : `${prefix}*`;
}

export function addProviderCommands(
  program: Command,
  runTransaction: RunTransaction,
  bookingHooks: BookingHooks,
): void {
  const group = program
    .command('provider')
    .description(
      'add, verify, reject and list providers, and set their PIN codes',
    );

  async function updateProvider(
    phone: string,
    update: (transaction: Transaction, providerId: string) => Promise<void>,
  ): Promise<void> {
    const provider = await runTransaction(async transaction => {
      const {id} = await requireProvider(transaction, phone);
      await update(transaction, id);
      return requireProvider(transaction, phone);
    });
    printProviders([provider]);
  }

  group
    .command('add')
    .description('add a provider, not yet verified')
    .requiredOption(
      '--phone <phone>',
      'the mobile number that they sign in with',
    )
    .requiredOption('--name <name>', 'the name that families see')
    .addOption(
      new Option('--kind <kind>', 'their role')
        .choices(PROVIDER_ROLES)
        .makeOptionMandatory(),
    )
    .requiredOption('--city <city>', 'the city that families see')
    .option('--qualifications <text>', 'degrees or accreditation')
    .option('--registration-no <text>', 'registration or licence number')
    .option(
      '--languages <list>',
      'of en, hi and te; the first is for their SMS (default: en)',
      splitList,
    )
    .action(async (options: unknown) => {
      const newProvider = parseFields(newProviderSchema, options);
      const provider = await runTransaction(async transaction => {
        await addProvider(transaction, newProvider);
        return requireProvider(transaction, newProvider.phone);
      });
      printProviders([provider]);
    });

  group
    .command('verify <phone>')
    .description('let a provider take jobs')
    .action((phone: string) =>
      updateProvider(phone, (transaction, providerId) =>
        setVerification(transaction, providerId, 'verified'),
      ),
    );

  group
    .command('reject <phone>')
    .description(
      "end a provider's access, re-offer unstarted jobs and refund the rest",
    )
    .action((phone: string) =>
      updateProvider(phone, async (transaction, providerId) => {
        await setVerification(transaction, providerId, 'rejected');
        await releaseProviderJobs({...transaction, bookingHooks}, providerId);
      }),
    );

  group
    .command('set-pin-codes <phone> <pinCodes...>')
    .description(
      'replace the PIN codes served: 522002, a prefix such as "522*", or "all"',
    )
    .action((phone: string, patterns: string[]) => {
      const prefixes = splitList(normalizeDigits(patterns.join(','))).map(
        parsePinPrefix,
      );
      return updateProvider(phone, (transaction, providerId) =>
        setServiceAreas(transaction, providerId, prefixes),
      );
    });

  group
    .command('list')
    .description('list every provider')
    .action(async () => printProviders(await runTransaction(listProviders)));
}

function printProviders(providers: ProviderSummary[]): void {
  if (providers.length === 0) {
    console.log('No providers. Add one with "provider add".');
    return;
  }
  console.table(
    providers.map(({id, pinPrefixes, ...provider}) => ({
      ...provider,
      pinCodes: pinPrefixes.map(formatPinPrefix).join(' ') || 'none',
    })),
  );
}
