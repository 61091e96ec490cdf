import OtpScreen from '../screens/auth/OtpScreen';
import PhoneScreen from '../screens/auth/PhoneScreen';
import PrivacyAgreementScreen from '../screens/auth/PrivacyAgreementScreen';
import ProfileScreen from '../screens/auth/ProfileScreen';
import WelcomeScreen from '../screens/auth/WelcomeScreen';
import AddMemberScreen from '../screens/family/AddMemberScreen';
import ConsentsScreen from '../screens/family/ConsentsScreen';
import FamilyScreen from '../screens/family/FamilyScreen';
import InPersonConsentScreen from '../screens/family/InPersonConsentScreen';
import MemberConsentScreen from '../screens/family/MemberConsentScreen';
import HomeScreen from '../screens/home/HomeScreen';
import NoticesScreen from '../screens/notices/NoticesScreen';
import ProviderHomeScreen from '../screens/provider/ProviderHomeScreen';
import PrivacyScreen from '../screens/settings/PrivacyScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import type {AreaScreens} from './routes';

declare module './routes' {
  interface StackParams {
    Welcome: undefined;
    Phone: undefined;
    Otp: {phone: string};
    PrivacyAgreement: undefined;
    Profile: undefined;
    AddMember: undefined;
    MemberConsent: {memberId: string};
    InPersonConsent: {memberId: string};
    Consents: undefined;
    ProviderHome: undefined;
    Notices: undefined;
    Settings: undefined;
    Privacy: undefined;
  }
}

export const accountScreens: AreaScreens = {
  signedOut: {Welcome: WelcomeScreen, Phone: PhoneScreen, Otp: OtpScreen},
  newUser: {PrivacyAgreement: PrivacyAgreementScreen, Profile: ProfileScreen},
  tabs: {Home: HomeScreen, Family: FamilyScreen},
  family: {
    AddMember: AddMemberScreen,
    MemberConsent: MemberConsentScreen,
    InPersonConsent: InPersonConsentScreen,
    Consents: ConsentsScreen,
    Notices: NoticesScreen,
    Settings: SettingsScreen,
  },
  provider: {
    ProviderHome: ProviderHomeScreen,
    Notices: NoticesScreen,
    Settings: SettingsScreen,
  },
  unverifiedProvider: {
    ProviderHome: ProviderHomeScreen,
    Settings: SettingsScreen,
  },
  shared: {Privacy: PrivacyScreen},
};
