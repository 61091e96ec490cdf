import {StatusBar} from 'expo-status-bar';
import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors} from '../theme';
import BrandHeader from './BrandHeader';
import EmergencyBanner from './emergency/EmergencyBanner';
import ScrollBody from './ScrollBody';

/** The frame of a screen that cannot rely on the navigator, the session or the cache. */
export default function StandaloneFrame({
  children,
}: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View role="main" style={[styles.screen, {paddingBottom: insets.bottom}]}>
      <StatusBar style="light" />
      <View style={[styles.top, {paddingTop: insets.top}]}>
        <EmergencyBanner variant="strip" />
        <BrandHeader />
      </View>
      <ScrollBody>{children}</ScrollBody>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.white},
  top: {flexDirection: 'column-reverse', backgroundColor: colors.ink},
});
