import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import IconButton from '../IconButton';

export default function SettingsButton({
  variant,
}: {
  variant: 'plain' | 'onDark';
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="settings"
      variant={variant}
      label={t('settings.title')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
