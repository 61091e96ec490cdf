import {
  consultantKindSchema,
  SPECIALTIES,
} from '@kushalam/domain/contract/providers';
import {languageSchema, type Language} from '@kushalam/domain/language';
import {formatRupees} from '@kushalam/domain/money';
import {PROVIDER_ROLES} from '@kushalam/domain/roles';
import {normalizeDigits} from '@kushalam/domain/text';
import {InvalidArgumentError, Option, type Command} from 'commander';
import {z} from 'zod';
import {purgeProvider} from '../account/purgeProvider';
import type {BookingHooks} from '../bookings/journey/hooks';
import {releaseProviderJobs} from '../bookings/journey/releaseProviderJobs';
import {addProvider, newProviderSchema} from '../people/providers/addProvider';
import {
  findProviderByPhone,
  listProviders,
  PROVIDER_PAGE_SIZE,
  type ProviderSummary,
} from '../people/providers/listProviders';
import {
  setConsultTerms,
  type ConsultTerms,
} from '../people/providers/setConsultTerms';
import {setServiceAreas} from '../people/providers/setServiceAreas';
import {setVerification} from '../people/providers/setVerification';
import type {Transaction} from '../platform/database';
import {parseFields} from '../platform/http/parseInput';
import {parsePhoneArgument} from './parsePhoneArgument';
import {parseRupeeArgument} from './parseRupeeArgument';
import {printProvider, printProviders} from './printProviders';
import type {RunTransaction} from './runTransaction';

export async function requireProvider(
  transaction: Transaction,
  phoneInput: string,
): Promise<ProviderSummary> {
  const phone = parsePhoneArgument(phoneInput);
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

function parseLanguages(input: string): Language[] {
  const {data} = z.array(languageSchema).min(1).safeParse(splitList(input));
  if (!data) {
    throw new InvalidArgumentError(
      'Expected some of en, hi and te, such as "te,en".',
    );
  }
  return data;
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

function parsePageNumber(input: string): number {
  if (!/^[1-9]\d{0,5}$/.test(input)) {
    throw new InvalidArgumentError('Expected a whole number from 1.');
  }
  return Number(input);
}

function assertTermsFit(
  provider: ProviderSummary,
  {specialty}: ConsultTerms,
): void {
  if (!provider.specialty) {
    throw new InvalidArgumentError(
      'Only a doctor or nutritionist has a fee and a specialty.',
    );
  }
  if (
    specialty &&
    (specialty === 'nutrition') !== (provider.kind === 'nutritionist')
  ) {
    throw new InvalidArgumentError(
      `A ${provider.kind} cannot have the specialty "${specialty}".`,
    );
  }
}

export function addProviderCommands(
  program: Command,
  runTransaction: RunTransaction,
  bookingHooks: BookingHooks,
): void {
  const group = program
    .command('provider')
    .description(
      'add, verify, reject, delete and list providers, and set their PIN codes and fees',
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
    printProvider(provider);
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
      parseLanguages,
    )
    .action(async (options: unknown) => {
      const newProvider = parseFields(newProviderSchema, options);
      const {kind, qualifications, registrationNo} = newProvider;
      if (
        consultantKindSchema.safeParse(kind).success &&
        !(qualifications && registrationNo)
      ) {
        throw new InvalidArgumentError(
          `A ${kind} needs --qualifications and --registration-no.`,
        );
      }
      const provider = await runTransaction(async transaction => {
        await addProvider(transaction, newProvider);
        return requireProvider(transaction, newProvider.phone);
      });
      printProvider(provider);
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
    .command('delete <phone>')
    .description(
      'reject a provider, and erase their account and number for good',
    )
    .action(async (phone: string) => {
      const {name} = await runTransaction(async transaction => {
        const provider = await requireProvider(transaction, phone);
        await purgeProvider({...transaction, bookingHooks}, provider);
        return provider;
      });
      console.log(`Deleted the account of ${name}.`);
    });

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
    .command('set-consult <phone>')
    .description(
      "set a doctor's or nutritionist's fee, which lists them for families",
    )
    .requiredOption(
      '--fee <rupees>',
      'the price of one consult',
      parseRupeeArgument,
    )
    .addOption(new Option('--specialty <specialty>').choices(SPECIALTIES))
    .action((phone: string, {fee, specialty}: ConsultTerms & {fee: number}) =>
      updateProvider(phone, async (transaction, providerId) => {
        const terms = {feePaise: fee, specialty};
        assertTermsFit(await requireProvider(transaction, phone), terms);
        await setConsultTerms(transaction, providerId, terms);
      }),
    );

  group
    .command('set-consult-now-fee')
    .description(
      'set the price of Consult Now, which is the same for every doctor and nutritionist',
    )
    .argument('<rupees>', 'such as 399', parseRupeeArgument)
    .action(async (feePaise: number) => {
      await runTransaction(transaction =>
        transaction.query('UPDATE consult_now_fee SET fee_paise = $1', [
          feePaise,
        ]),
      );
      console.log(`Consult Now costs ${formatRupees(feePaise)}.`);
    });

  group
    .command('list')
    .description('list the providers by kind and name')
    .option(
      '--page <number>',
      `a page has ${PROVIDER_PAGE_SIZE}`,
      parsePageNumber,
      1,
    )
    .action(async ({page}: {page: number}) => {
      const providers = await runTransaction(transaction =>
        listProviders(transaction, page),
      );
      if (providers.length === 0) {
        console.log(
          page === 1
            ? 'No providers. Add one with "provider add".'
            : `Page ${page} has no providers.`,
        );
        return;
      }
      printProviders(providers);
      if (providers.length === PROVIDER_PAGE_SIZE) {
        console.log(`Continue with --page ${page + 1}.`);
      }
    });
}
