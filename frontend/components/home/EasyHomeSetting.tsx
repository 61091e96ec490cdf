import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useEasyHome} from '../../hooks/useEasyHome';
import Checkbox from '../Checkbox';

export default function EasyHomeSetting(): ReactElement {
  const {t} = useTranslation();
  const {isEnabled, setEnabled} = useEasyHome();
  return (
    <Checkbox
      label={t('home.easy.name')}
      description={t('home.easy.description')}
      isChecked={isEnabled}
      onChange={setEnabled}
    />
  );
}
