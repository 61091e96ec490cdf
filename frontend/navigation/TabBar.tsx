import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Icon from '../components/Icon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import {colors, spacing, type IconName} from '../theme';
import type {TabParamList} from './routes';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Home: 'home',
  Bookings: 'event-note',
  Records: 'folder',
  Family: 'groups',
};

export default function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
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
            <Text variant="tabLabel" color={color} maxFontSizeMultiplier={1.25}>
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
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 66,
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
