import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Tile from '../Tile';

export default function LabTestsTile(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Tile
      icon="science"
      tone="sage"
      label={t('labs.title')}
      onPress={() => navigation.navigate('LabTests')}
    />
  );
}
