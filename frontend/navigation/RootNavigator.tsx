import type {User} from '@kushalam/domain/contract/auth';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useState, type ComponentType, type ReactElement} from 'react';
import {useUser} from '../hooks/useSession';
import {colors} from '../theme';
import {hideRedundantToast} from '../utils/toast';
import {AREAS} from './areas';
import BackgroundSync from './BackgroundSync';
import FamilyTabs from './FamilyTabs';
import {navigationRef} from './navigationRef';
import type {Audience, RouteName, ScreenTable, StackParamList} from './routes';

const Stack = createNativeStackNavigator<StackParamList>();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: colors.white},
};

function getAudience(user: User | null): Audience {
  if (!user) {
    return 'signedOut';
  }
  if (user.deletionDueAt) {
    return 'closedAccount';
  }
  if (user.role === 'patient') {
    return user.name ? 'family' : 'newUser';
  }
  return user.verification === 'verified' ? 'provider' : 'unverifiedProvider';
}

/** The first screen is the audience's initial route. */
function listScreens(audience: Audience): [RouteName, () => ComponentType][] {
  const tables: (ScreenTable | undefined)[] = [
    audience === 'family' ? {Tabs: () => FamilyTabs} : undefined,
    ...AREAS.map(area => area[audience]),
    ...AREAS.map(area => area.shared),
  ];
  return tables.flatMap(
    table => Object.entries(table ?? {}) as [RouteName, () => ComponentType][],
  );
}

export default function RootNavigator({
  isStarting,
}: {
  isStarting: boolean;
}): ReactElement {
  const audience = getAudience(useUser());
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      documentTitle={{enabled: false}}
      onStateChange={hideRedundantToast}
      onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Group navigationKey={audience}>
          {listScreens(audience).map(([name, getComponent]) => (
            <Stack.Screen key={name} name={name} getComponent={getComponent} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      {isReady && !isStarting && <BackgroundSync audience={audience} />}
    </NavigationContainer>
  );
}
