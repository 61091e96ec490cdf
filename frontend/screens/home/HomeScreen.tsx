import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import ActiveBookingCards from '../../components/bookings/ActiveBookingCards';
import EmergencyCardInvitation from '../../components/emergency/EmergencyCardInvitation';
import MemberCard from '../../components/family/MemberCard';
import AddRecordTile from '../../components/home/AddRecordTile';
import ConsentRequests from '../../components/home/ConsentRequests';
import EmptyFamilyPrompt from '../../components/home/EmptyFamilyPrompt';
import HomeHeader from '../../components/home/HomeHeader';
import ProfileSwitcher from '../../components/home/ProfileSwitcher';
import LabTestsTile from '../../components/labs/LabTestsTile';
import QueryView from '../../components/QueryView';
import CriticalResultCards from '../../components/results/CriticalResultCards';
import LatestFigures from '../../components/results/LatestFigures';
import NewestReportCard from '../../components/results/NewestReportCard';
import Row from '../../components/Row';
import ScreenFrame from '../../components/ScreenFrame';
import ScrollBody from '../../components/ScrollBody';
import {useDevice} from '../../device/DeviceContext';
import {useMembers, useSelectedMember} from '../../hooks/useMembers';
import {useRefreshAll} from '../../hooks/useRefreshAll';
import {spacing} from '../../theme';

/** In a shorter window, at the default text size, the switcher scrolls to leave room for content. */
const PINNED_SWITCHER_HEIGHT = 660;

export default function HomeScreen(): ReactElement {
  const {useFontScale} = useDevice();
  const isSwitcherPinned =
    useWindowDimensions().height / useFontScale() >= PINNED_SWITCHER_HEIGHT;
  const members = useMembers();
  const member = useSelectedMember();
  const refreshAll = useRefreshAll();
  const switcher = member && <ProfileSwitcher member={member} />;

  return (
    <ScreenFrame
      isHome
      query={members}
      header={<HomeHeader>{isSwitcherPinned && switcher}</HomeHeader>}>
      <ScrollBody onRefresh={refreshAll} style={styles.body}>
        <CriticalResultCards />
        {!isSwitcherPinned && switcher}
        <QueryView query={members}>
          {({items}) => (
            <>
              <ConsentRequests />
              <ActiveBookingCards />
              <Row align="stretch">
                <LabTestsTile />
                {member && <AddRecordTile member={member} />}
              </Row>
              {member && <NewestReportCard member={member} />}
              {member && <LatestFigures member={member} />}
              {items
                .filter(({consent}) => consent === 'pending')
                .map(item => (
                  <MemberCard key={item.id} member={item} />
                ))}
              {items.length === 1 && <EmptyFamilyPrompt />}
              <EmergencyCardInvitation />
            </>
          )}
        </QueryView>
      </ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  body: {paddingTop: spacing.xs},
});
