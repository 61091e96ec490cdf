import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import OperatorContact from '../../components/auth/OperatorContact';
import PrivacyNotice from '../../components/auth/PrivacyNotice';
import Screen from '../../components/Screen';

export default function PrivacyScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('auth.privacy.title')}>
      <PrivacyNotice />
      <OperatorContact />
    </Screen>
  );
}
