import type {LocalizedText} from '../language';

/** Short numbers are dialled without a country code and reach the caller's own area. */
export const INDIA_NUMBERS = {
  /** Emergency Response Support System, Ministry of Home Affairs. */
  emergency: '112',
  /** Free ambulance, run by the states under the National Health Mission. */
  ambulance: '108',
  /** The ambulance number in some places, such as Delhi and Patna. */
  alternateAmbulance: '102',
  /** Tele-MANAS, Ministry of Health and Family Welfare; open 24 hours. */
  mentalHealth: '14416',
} as const;

interface Country {
  name: LocalizedText;
  /** The number that reaches an ambulance, where police and ambulance differ. */
  number: string;
}

/**
 * Keyed by ISO 3166 code. Source: the `emergency` patterns in libphonenumber's
 * resources/ShortNumberMetadata.xml.
 */
export const COUNTRIES = {
  IN: {
    number: INDIA_NUMBERS.emergency,
    name: {en: 'India', hi: 'भारत', te: 'భారత్'},
  },
  AU: {number: '000', name: {en: 'Australia', hi: 'ऑस्ट्रेलिया', te: 'ఆస్ట్రేలియా'}},
  BH: {number: '999', name: {en: 'Bahrain', hi: 'बहरीन', te: 'బహ్రెయిన్'}},
  CA: {number: '911', name: {en: 'Canada', hi: 'कनाडा', te: 'కెనడా'}},
  FR: {number: '112', name: {en: 'France', hi: 'फ़्रांस', te: 'ఫ్రాన్స్'}},
  DE: {number: '112', name: {en: 'Germany', hi: 'जर्मनी', te: 'జర్మనీ'}},
  IE: {number: '112', name: {en: 'Ireland', hi: 'आयरलैंड', te: 'ఐర్లాండ్'}},
  KW: {number: '112', name: {en: 'Kuwait', hi: 'कुवैत', te: 'కువైట్'}},
  MY: {number: '999', name: {en: 'Malaysia', hi: 'मलेशिया', te: 'మలేషియా'}},
  NP: {number: '102', name: {en: 'Nepal', hi: 'नेपाल', te: 'నేపాల్'}},
  NL: {number: '112', name: {en: 'Netherlands', hi: 'नीदरलैंड', te: 'నెదర్లాండ్స్'}},
  NZ: {number: '111', name: {en: 'New Zealand', hi: 'न्यूज़ीलैंड', te: 'న్యూజిలాండ్'}},
  OM: {number: '9999', name: {en: 'Oman', hi: 'ओमान', te: 'ఒమన్'}},
  QA: {number: '999', name: {en: 'Qatar', hi: 'कतर', te: 'ఖతార్'}},
  SA: {
    number: '997',
    name: {en: 'Saudi Arabia', hi: 'सऊदी अरब', te: 'సౌదీ అరేబియా'},
  },
  SG: {number: '995', name: {en: 'Singapore', hi: 'सिंगापुर', te: 'సింగపూర్'}},
  AE: {number: '998', name: {en: 'UAE', hi: 'यूएई', te: 'యూఏఈ'}},
  GB: {number: '999', name: {en: 'UK', hi: 'ब्रिटेन', te: 'బ్రిటన్'}},
  US: {number: '911', name: {en: 'USA', hi: 'अमेरिका', te: 'అమెరికా'}},
} as const satisfies Record<string, Country>;

export type CountryCode = keyof typeof COUNTRIES;

export const COUNTRY_CODES = Object.keys(COUNTRIES) as CountryCode[];

/** Where the phone is. `unlisted` is a country that COUNTRIES does not cover. */
export type CallerCountry = CountryCode | 'unlisted';

/** Returns the number to lead with. An unlisted country gets India's, and the caller is told so. */
export function getEmergencyNumber(country: CallerCountry): string {
  return COUNTRIES[country === 'unlisted' ? 'IN' : country].number;
}
