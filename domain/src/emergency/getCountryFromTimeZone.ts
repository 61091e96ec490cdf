import {
  COUNTRY_CODES,
  type CallerCountry,
  type CountryCode,
} from './emergencyNumbers';

function listAmericanZones(cities: string): string[] {
  return cities
    .trim()
    .split(/\s+/)
    .map(city => `America/${city}`);
}

/**
 * Source: the IANA time zone database (zone.tab), with the legacy names that
 * phones still report. An entry also covers the zones under it: `US` covers `US/Eastern`.
 */
const TIME_ZONES: Record<CountryCode, string[]> = {
  IN: ['Asia/Kolkata', 'Asia/Calcutta'],
  AE: ['Asia/Dubai'],
  AU: ['Australia', 'Antarctica/Macquarie'],
  BH: ['Asia/Bahrain'],
  CA: [
    'Canada',
    ...listAmericanZones(`
      Atikokan Blanc-Sablon Cambridge_Bay Coral_Harbour Creston Dawson
      Dawson_Creek Edmonton Fort_Nelson Glace_Bay Goose_Bay Halifax Inuvik
      Iqaluit Moncton Montreal Nipigon Pangnirtung Rainy_River Rankin_Inlet
      Regina Resolute St_Johns Swift_Current Thunder_Bay Toronto Vancouver
      Whitehorse Winnipeg Yellowknife`),
  ],
  DE: ['Europe/Berlin', 'Europe/Busingen'],
  FR: ['Europe/Paris'],
  GB: ['Europe/London', 'Europe/Belfast', 'GB', 'GB-Eire'],
  IE: ['Europe/Dublin', 'Eire'],
  KW: ['Asia/Kuwait'],
  MY: ['Asia/Kuala_Lumpur', 'Asia/Kuching'],
  NL: ['Europe/Amsterdam'],
  NP: ['Asia/Kathmandu', 'Asia/Katmandu'],
  NZ: ['Pacific/Auckland', 'Pacific/Chatham', 'NZ', 'NZ-CHAT'],
  OM: ['Asia/Muscat'],
  QA: ['Asia/Qatar'],
  SA: ['Asia/Riyadh'],
  SG: ['Asia/Singapore', 'Singapore'],
  US: [
    'US',
    'Navajo',
    'Pacific/Honolulu',
    ...listAmericanZones(`
      Adak Anchorage Atka Boise Chicago Denver Detroit Fort_Wayne Indiana
      Indianapolis Juneau Kentucky Knox_IN Los_Angeles Louisville Menominee
      Metlakatla New_York Nome North_Dakota Phoenix Shiprock Sitka Yakutat`),
  ],
};

const AREA_PATTERN =
  /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Europe|Indian|Pacific)\//;
const LEGACY_PLACE_PATTERN =
  /^(Brazil|Chile|Cuba|Egypt|Hongkong|Iceland|Iran|Israel|Jamaica|Japan|Kwajalein|Libya|Mexico|Poland|Portugal|PRC|ROC|ROK|Turkey|W-SU)\b/;

/** A missing zone, or one that names no place (UTC, Etc/GMT-4, +05:30), means India. */
export function getCountryFromTimeZone(timeZone: string | null): CallerCountry {
  const zone = timeZone ?? '';
  const listedCountry = COUNTRY_CODES.find(code =>
    TIME_ZONES[code].some(entry => `${zone}/`.startsWith(`${entry}/`)),
  );
  const namesPlace = AREA_PATTERN.test(zone) || LEGACY_PLACE_PATTERN.test(zone);
  return listedCountry ?? (namesPlace ? 'unlisted' : 'IN');
}
