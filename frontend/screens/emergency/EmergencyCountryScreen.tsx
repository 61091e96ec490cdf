import {
  COUNTRIES,
  COUNTRY_CODES,
  type CallerCountry,
} from '@kushalam/domain/emergency/emergencyNumbers';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ChoiceGroup from '../../components/ChoiceGroup';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import {useCallerCountry} from '../../hooks/emergency/useCallerCountry';
import {useLanguage} from '../../hooks/useLanguage';
import type {ScreenProps} from '../../navigation/routes';

export default function EmergencyCountryScreen({
  navigation,
}: ScreenProps<'EmergencyCountry'>): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {country, chooseCountry} = useCallerCountry();
  return (
    <Screen title={t('emergency.country.title')}>
      <Text variant="small" color="muted">
        {t('emergency.country.hint')}
      </Text>
      <ChoiceGroup<CallerCountry>
        layout="list"
        label={t('emergency.country.title')}
        value={country}
        onChange={choice => {
          chooseCountry(choice);
          navigation.goBack();
        }}
        options={[
          ...COUNTRY_CODES.map(code => ({
            value: code,
            label: `${COUNTRIES[code].name[language]} · ${COUNTRIES[code].number}`,
          })),
          {value: 'unlisted', label: t('emergency.country.unlisted')},
        ]}
      />
    </Screen>
  );
}
