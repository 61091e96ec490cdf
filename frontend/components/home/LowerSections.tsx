import type {Member} from '@kushalam/domain/contract/family';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelectedMember} from '../../hooks/useMembers';
import EmergencyCardInvitation from '../emergency/EmergencyCardInvitation';
import MemberCard from '../family/MemberCard';
import IconBox from '../IconBox';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import NewestReportCard from '../results/NewestReportCard';
import EmptyFamilyPrompt from './EmptyFamilyPrompt';
import HomeFigures from './HomeFigures';

/** The part of the full Home below the service tiles. */
export default function LowerSections({
  members,
}: {
  members: Member[];
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const member = useSelectedMember();
  return (
    <>
      {member && (
        <>
          <HomeFigures member={member} />
          <NewestReportCard member={member} />
        </>
      )}
      {members
        .filter(({consent}) => consent === 'pending')
        .map(item => (
          <MemberCard key={item.id} member={item} />
        ))}
      {members.length === 1 && <EmptyFamilyPrompt />}
      <ListGroup>
        <ListRow
          leading={<IconBox icon="loyalty" />}
          title={t('home.services.packages')}
          subtitle={t('home.services.packagesHint')}
          onPress={() => navigation.navigate('Packages')}
        />
      </ListGroup>
      <EmergencyCardInvitation />
    </>
  );
}
