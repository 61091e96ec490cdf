import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ComponentType, ReactElement} from 'react';
import {AREAS} from './areas';
import type {TabParamList} from './routes';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

const TAB_NAMES = [
  'Home',
  'Bookings',
  'Records',
  'Medications',
  'Family',
] as const;

export default function FamilyTabs(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{headerShown: false}}
      tabBar={props => <TabBar {...props} />}>
      {TAB_NAMES.flatMap(name =>
        AREAS.flatMap(area => area.tabs?.[name] ?? []).map(getComponent => (
          <Tabs.Screen
            key={name}
            name={name}
            getComponent={getComponent as () => ComponentType}
          />
        )),
      )}
    </Tabs.Navigator>
  );
}
