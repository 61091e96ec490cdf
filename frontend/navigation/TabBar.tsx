import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Icon from '../components/Icon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import {useDevice} from '../device/DeviceContext';
import {
  colors,
  spacing,
  TAB_BAR_HEIGHT,
  textVariants,
  TOUCH_TARGET,
  type IconName,
} from '../theme';
import type {TabParamList} from './routes';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Home: 'home',
  Bookings: 'event-note',
  Records: 'folder',
  Medications: 'alarm',
  Family: 'groups',
};

const MAX_LABEL_SCALE = 1.3;
/** The width that the five labels need at the default text size, in the widest language. */
const LABELS_WIDTH = 310;

export default function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  const {useFontScale} = useDevice();
  const labelsWidth = LABELS_WIDTH * Math.min(useFontScale(), MAX_LABEL_SCALE);
  const fitRatio = Math.min(useWindowDimensions().width / labelsWidth, 1);
  const fontSize = textVariants.tabLabel.fontSize * fitRatio;
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? 'sage' : 'white';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name, route.params)}
            style={styles.tab}>
            {isSelected && <View style={styles.indicator} />}
            <Icon name={TAB_ICONS[name]} size={26} color={color} />
            <Text
              variant="tabLabel"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              style={{fontSize}}>
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', backgroundColor: colors.ink},
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TAB_BAR_HEIGHT,
    paddingTop: spacing.sm,
    paddingBottom: 10,
  },
  indicator: {
    position: 'absolute',
    bottom: 5,
    width: spacing.lg,
    height: 3,
    borderRadius: 3,
    backgroundColor: colors.sage,
  },
});
