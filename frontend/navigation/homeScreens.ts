import AllServicesScreen from '../screens/home/AllServicesScreen';
import HomeScreen from '../screens/home/HomeScreen';
import NoticesScreen from '../screens/notices/NoticesScreen';
import ProviderHomeScreen from '../screens/provider/ProviderHomeScreen';
import type {AreaScreens} from './routes';

declare module './routes' {
  interface StackParams {
    AllServices: undefined;
    ProviderHome: undefined;
    Notices: undefined;
  }
}

export const homeScreens: AreaScreens = {
  tabs: {Home: () => HomeScreen},
  family: {AllServices: () => AllServicesScreen, Notices: () => NoticesScreen},
  provider: {
    ProviderHome: () => ProviderHomeScreen,
    Notices: () => NoticesScreen,
  },
  unverifiedProvider: {ProviderHome: () => ProviderHomeScreen},
};
