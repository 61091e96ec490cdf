import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import OperatorContact from '../../components/auth/OperatorContact';
import PrivacyNotice from '../../components/auth/PrivacyNotice';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import {useSignOut} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/routes';

export default function PrivacyAgreementScreen({
  navigation,
}: ScreenProps<'PrivacyAgreement'>): ReactElement {
  const {t} = useTranslation();
  const signOut = useSignOut();
  return (
    <Screen
      title={t('auth.privacy.title')}
      footer={
        <Button
          label={t('auth.privacy.agree')}
          onPress={() => navigation.navigate('Profile')}
        />
      }>
      <PrivacyNotice />
      <OperatorContact />
      <Button
        variant="link"
        label={t('auth.privacy.decline')}
        onPress={signOut}
      />
    </Screen>
  );
}
