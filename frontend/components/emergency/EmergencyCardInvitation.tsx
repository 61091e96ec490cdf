import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useEmergencyCards} from '../../hooks/emergency/useEmergencyCards';
import {useEmergencyPreferences} from '../../hooks/emergency/useEmergencyPreferences';
import {useSelectedMember} from '../../hooks/useMembers';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Callout from '../Callout';

/** Invites the account holder to fill in the selected member's empty card, until they answer once. */
export default function EmergencyCardInvitation(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const member = useSelectedMember();
  const card = useEmergencyCards().data?.items.find(
    ({memberId}) => memberId === member?.id,
  );
  const [{invitedUserIds}, updatePreferences] = useEmergencyPreferences();

  if (
    !member ||
    card?.version !== 0 ||
    invitedUserIds.includes(member.ownerId)
  ) {
    return null;
  }

  const closeInvitation = (): void =>
    updatePreferences({invitedUserIds: [...invitedUserIds, member.ownerId]});

  return (
    <Callout
      tone="cream"
      icon="contact-emergency"
      title={t('emergency.invitation.title')}
      message={t('emergency.invitation.message')}>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('emergency.invitation.dismiss')}
          onPress={closeInvitation}
        />
        <Button
          variant="sage"
          label={t('emergency.card.fillIn')}
          onPress={() => {
            closeInvitation();
            navigation.navigate('EditEmergencyCard', {memberId: member.id});
          }}
        />
      </ButtonRow>
    </Callout>
  );
}
