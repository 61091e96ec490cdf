import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePendingConsents} from '../../hooks/useConsents';
import {describeConsent} from '../../utils/consentStatus';
import Button from '../Button';
import Callout from '../Callout';

/** The consent requests that wait for this user's answer. */
export default function ConsentRequests(): ReactElement[] {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return usePendingConsents().map(consent => (
    <Callout
      key={consent.id}
      icon="verified-user"
      title={describeConsent(consent, t)}>
      <Button
        label={t('home.reviewRequest')}
        onPress={() => navigation.navigate('Consents')}
      />
    </Callout>
  ));
}
