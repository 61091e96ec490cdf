import {
  familyRoutes,
  hasConsent,
  type Member,
} from '@kushalam/domain/contract/family';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useMemberPermissions} from '../../hooks/account/useMemberPermissions';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useCountdown} from '../../hooks/useCountdown';
import {getProblem} from '../../utils/apiError';
import {showToast} from '../../utils/toast';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import CooldownCallout from '../CooldownCallout';
import ErrorText from '../ErrorText';
import Text from '../Text';
import ConsentCodeForm from './ConsentCodeForm';
import MemberPhoneSheet from './MemberPhoneSheet';

/** The ways to obtain an adult's consent, or to withdraw one that was given in person. */
export default function ConsentActions({
  member,
}: {
  member: Member;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const cooldown = useCountdown();
  const [isPhoneSheetOpen, setIsPhoneSheetOpen] = useState(false);
  const {id, name, phone, consent} = member;
  const canEditPhone = useMemberPermissions(id).data?.canEditPhone ?? true;
  const requestConsent = useApiMutation(familyRoutes.requestConsent, {
    onSuccess: () => showToast({title: t('family.member.askedAgain', {name})}),
  });
  const isRateLimited = !!getProblem(requestConsent.error)?.retryAfterSeconds;
  const phoneLabel = t(
    phone ? 'family.member.correctPhone' : 'family.member.addPhone',
  );

  function editPhone(): void {
    if (canEditPhone) {
      setIsPhoneSheetOpen(true);
    } else {
      // That screen explains the lock and gives the operator's contact.
      navigation.navigate('EditMember', {memberId: id});
    }
  }

  function askAgain(): void {
    requestConsent.mutate(
      {params: {id}, body: {}},
      {
        onError: error =>
          cooldown.start(getProblem(error)?.retryAfterSeconds ?? 0),
      },
    );
  }

  return (
    <>
      {phone && consent === 'pending' ? (
        <ConsentCodeForm member={member} phone={phone} />
      ) : null}
      {!phone && (
        <>
          {!hasConsent(member) && (
            <Text>{t('family.member.handOver', {name})}</Text>
          )}
          <Button
            variant={hasConsent(member) ? 'secondary' : 'primary'}
            label={t(
              hasConsent(member)
                ? 'family.member.withdrawInPerson'
                : 'family.nextAction.askInPerson',
            )}
            onPress={() =>
              navigation.navigate('InPersonConsent', {memberId: id})
            }
          />
        </>
      )}
      <ButtonRow>
        {phone ? (
          <Button
            variant={consent === 'pending' ? 'secondary' : 'primary'}
            label={t('family.nextAction.askAgain')}
            isLoading={requestConsent.isPending}
            disabled={cooldown.isRunning}
            onPress={askAgain}
          />
        ) : null}
        {(canEditPhone || consent === 'pending') && (
          <Button variant="secondary" label={phoneLabel} onPress={editPhone} />
        )}
      </ButtonRow>
      {!isRateLimited && <ErrorText error={requestConsent.error} />}
      <CooldownCallout cooldown={cooldown} />
      <MemberPhoneSheet
        member={member}
        title={phoneLabel}
        isVisible={isPhoneSheetOpen}
        onClose={() => setIsPhoneSheetOpen(false)}
      />
    </>
  );
}
