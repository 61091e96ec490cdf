import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import {StatusBar} from 'expo-status-bar';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, spacing, TAB_BAR_HEIGHT} from '../theme';
import {footerHeightStore} from '../utils/toast';
import EmergencyBanner from './emergency/EmergencyBanner';
import OfflineLine from './OfflineLine';
import type {QueryStatus} from './QueryView';

/** The distance from the safe area's top to the emergency strip, which a sheet redraws in place. */
export const BannerOffsetContext = createContext(0);

interface ScreenFrameProps extends PropsWithChildren {
  header: ReactNode;
  /** Home has a light header and the full emergency banner. */
  isHome?: boolean;
  footer?: ReactNode;
  query?: QueryStatus;
}

/** The frame of every screen. It draws the emergency banner, so no screen can leave that out. */
export default function ScreenFrame({
  header,
  isHome = false,
  footer,
  query,
  children,
}: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const coveredHeight =
    (footer ? footerHeight : 0) + (hasTabBar ? TAB_BAR_HEIGHT : 0);

  useEffect(() => {
    if (isFocused) {
      footerHeightStore.setState(coveredHeight);
    }
  }, [isFocused, coveredHeight]);

  return (
    <BannerOffsetContext value={isHome ? 0 : headerHeight}>
      <KeyboardAvoidingView
        role="main"
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.screen}>
        {isFocused && <StatusBar style={isHome ? 'dark' : 'light'} />}
        <View
          style={[
            styles.top,
            !isHome && styles.dark,
            {paddingTop: insets.top},
          ]}>
          <View style={isHome && styles.fullBanner}>
            <EmergencyBanner variant={isHome ? 'full' : 'strip'} />
          </View>
          <View
            onLayout={event =>
              setHeaderHeight(event.nativeEvent.layout.height)
            }>
            {header}
          </View>
        </View>
        <OfflineLine query={query} />
        <View style={styles.body}>{children}</View>
        {footer ? (
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={styles.footer}>
            {footer}
          </View>
        ) : null}
        <View style={{height: bottomInset}} />
      </KeyboardAvoidingView>
    </BannerOffsetContext>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.white},
  // The banner is first for a screen reader and drawn below the header.
  top: {flexDirection: 'column-reverse'},
  dark: {backgroundColor: colors.ink},
  fullBanner: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  body: {flex: 1},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
});
