import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import EasySections from '../../components/home/EasySections';
import FamilySections from '../../components/home/FamilySections';
import HomeHeader from '../../components/home/HomeHeader';
import ProfileSwitcher from '../../components/home/ProfileSwitcher';
import CriticalResultCards from '../../components/results/CriticalResultCards';
import ScreenFrame from '../../components/ScreenFrame';
import ScrollBody from '../../components/ScrollBody';
import {useDevice} from '../../device/DeviceContext';
import {useOpenCriticalResults} from '../../hooks/results/useResultQueries';
import {useEasyHome} from '../../hooks/useEasyHome';
import {useMembers, useSelectedMember} from '../../hooks/useMembers';
import {useRefreshAll} from '../../hooks/useRefreshAll';
import {useScrollReset} from '../../hooks/useScrollReset';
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
  const isEasy = useEasyHome().isEnabled;
  const switcher = !isEasy && member && <ProfileSwitcher member={member} />;
  const criticalResultIds = useOpenCriticalResults().map(({id}) => id);
  // A critical result has no toast on Home, so its card must come into view.
  const scrollRef = useScrollReset(criticalResultIds.join());

  return (
    <ScreenFrame
      isHome
      query={members}
      header={<HomeHeader>{isSwitcherPinned && switcher}</HomeHeader>}>
      <ScrollBody ref={scrollRef} onRefresh={refreshAll} style={styles.body}>
        <CriticalResultCards />
        {!isSwitcherPinned && switcher}
        {isEasy ? <EasySections /> : <FamilySections />}
      </ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  body: {paddingTop: spacing.xs},
});
