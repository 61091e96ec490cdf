import {formatRupees} from '@kushalam/domain/money';
import type {ProviderSummary} from '../people/providers/listProviders';

function formatPinPrefix(prefix: string): string {
  if (prefix === '') {
    return 'all';
  }
  return prefix.length === 6 ? prefix : `${prefix}*`;
}

/** The commands that families need before they can book `provider`. */
function listSetupCommands({
  phone,
  verification,
  specialty,
  feePaise,
  pinPrefixes,
}: ProviderSummary): string[] {
  const commands: string[] = [];
  if (specialty && !feePaise) {
    commands.push(`provider set-consult ${phone} --fee <rupees>`);
  }
  if (!specialty && pinPrefixes.length === 0) {
    commands.push(`provider set-pin-codes ${phone} <pinCodes...>`);
  }
  if (verification === 'pending') {
    commands.push(`provider verify ${phone}`);
  }
  return commands;
}

export function printProvider(provider: ProviderSummary): void {
  printProviders([provider]);
  const commands = listSetupCommands(provider);
  if (commands.length > 0 && provider.verification !== 'rejected') {
    console.log(
      [`${provider.name} is not set up yet. Still to run:`, ...commands].join(
        '\n  ',
      ),
    );
  }
}

export function printProviders(providers: ProviderSummary[]): void {
  console.table(
    providers.map(({id, pinPrefixes, specialty, feePaise, ...provider}) => ({
      ...provider,
      pinCodes: pinPrefixes.map(formatPinPrefix).join(' ') || 'none',
      consult: specialty
        ? `${specialty} ${feePaise ? formatRupees(feePaise) : 'no fee'}`
        : '',
    })),
  );
}
