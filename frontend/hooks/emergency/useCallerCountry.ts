import {
  COUNTRIES,
  getEmergencyNumber,
  type CallerCountry,
} from '@kushalam/domain/emergency/emergencyNumbers';
import {getCountryFromTimeZone} from '@kushalam/domain/emergency/getCountryFromTimeZone';
import {useSyncExternalStore} from 'react';
import {useDevice} from '../../device/DeviceContext';
import {useLanguage} from '../useLanguage';
import {useEmergencyPreferences} from './useEmergencyPreferences';

interface CallerCountryState {
  country: CallerCountry;
  /** The emergency number to lead with. */
  number: string;
  /** The name of the country that `number` belongs to. */
  countryName: string;
  /** True if `number` is not India's. */
  hasForeignNumber: boolean;
  /** Overrides the time zone's country until the time zone changes. */
  chooseCountry: (country: CallerCountry) => void;
}

export function useCallerCountry(): CallerCountryState {
  const {clock} = useDevice();
  const language = useLanguage();
  const timeZone = useSyncExternalStore(clock.subscribe, clock.getTimeZone);
  const [{countryChoice}, updatePreferences] = useEmergencyPreferences();
  const country =
    countryChoice?.timeZone === timeZone
      ? countryChoice.country
      : getCountryFromTimeZone(timeZone);
  const countryCode = country === 'unlisted' ? 'IN' : country;

  return {
    country,
    number: getEmergencyNumber(country),
    countryName: COUNTRIES[countryCode].name[language],
    hasForeignNumber: countryCode !== 'IN',
    chooseCountry: choice =>
      updatePreferences({countryChoice: {country: choice, timeZone}}),
  };
}
