import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCallerCountry} from '../../hooks/emergency/useCallerCountry';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';

export default function CountryRow(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {countryName} = useCallerCountry();
  return (
    <ListGroup>
      <ListRow
        icon="public"
        title={t('emergency.country.current', {country: countryName})}
        subtitle={t('emergency.country.change')}
        onPress={() => navigation.navigate('EmergencyCountry')}
      />
    </ListGroup>
  );
}
