import type {Member} from '@kushalam/domain/contract/family';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePendingConsents} from '../../hooks/useConsents';
import {describeConsent} from '../../utils/consentStatus';
import Button from '../Button';
import Callout from '../Callout';
import MemberCard from '../family/MemberCard';

/** The consent requests that wait for this user, then those that this user is waiting on. */
export default function ConsentReminders({
  members,
}: {
  members: Member[];
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requests = usePendingConsents();
  return (
    <>
      {requests.map(consent => (
        <Callout
          key={consent.id}
          icon="verified-user"
          title={describeConsent(consent, t)}>
          <Button
            label={t('home.reviewRequest')}
            onPress={() => navigation.navigate('Consents')}
          />
        </Callout>
      ))}
      {members
        .filter(member => member.consent === 'pending')
        .map(member => (
          <MemberCard key={member.id} member={member} />
        ))}
    </>
  );
}
