import {
  COUNTRIES,
  INDIA_NUMBERS,
} from '@kushalam/domain/emergency/emergencyNumbers';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCallerCountry} from '../../hooks/emergency/useCallerCountry';
import {useLanguage} from '../../hooks/useLanguage';
import ButtonRow from '../ButtonRow';
import CallPill from './CallPill';

/** The local emergency number, then the ambulance in India or India's number abroad. */
export default function EmergencyCallButtons(): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {country, number, countryName, hasForeignNumber} = useCallerCountry();
  const {emergency, ambulance} = INDIA_NUMBERS;

  return (
    <ButtonRow>
      <CallPill
        number={number}
        text={
          country === 'IN'
            ? t('emergency.banner.call', {number})
            : `${countryName} ${number}`
        }
      />
      {hasForeignNumber ? (
        <CallPill
          isOutlined
          number={emergency}
          text={`${COUNTRIES.IN.name[language]} ${emergency}`}
        />
      ) : (
        <CallPill
          isOutlined
          number={ambulance}
          text={t('emergency.numbers.ambulanceWithNumber', {number: ambulance})}
        />
      )}
    </ButtonRow>
  );
}
