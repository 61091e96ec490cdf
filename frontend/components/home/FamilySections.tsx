import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useMembers, useSelectedMember} from '../../hooks/useMembers';
import ActiveBookingCards from '../bookings/ActiveBookingCards';
import EmergencyCardInvitation from '../emergency/EmergencyCardInvitation';
import MemberCard from '../family/MemberCard';
import IconBox from '../IconBox';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import TodayDosesCard from '../medications/TodayDosesCard';
import QueryView from '../QueryView';
import NewestReportCard from '../results/NewestReportCard';
import ConsentRequests from './ConsentRequests';
import EasyHomeOffer from './EasyHomeOffer';
import EmptyFamilyPrompt from './EmptyFamilyPrompt';
import HomeFigures from './HomeFigures';
import ServiceTiles from './ServiceTiles';

/** The full Home's body, for the family and the selected member. */
export default function FamilySections(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const members = useMembers();
  const member = useSelectedMember();
  return (
    <QueryView query={members}>
      {({items}) => (
        <>
          <ConsentRequests />
          <EasyHomeOffer />
          <ActiveBookingCards />
          {member && (
            <>
              <TodayDosesCard member={member} />
              <ServiceTiles member={member} />
              <HomeFigures member={member} />
              <NewestReportCard member={member} />
            </>
          )}
          {items
            .filter(({consent}) => consent === 'pending')
            .map(item => (
              <MemberCard key={item.id} member={item} />
            ))}
          {items.length === 1 && <EmptyFamilyPrompt />}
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
      )}
    </QueryView>
  );
}
