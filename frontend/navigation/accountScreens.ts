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
    Settings: undefined;
    Privacy: undefined;
  }
}

export const accountScreens: AreaScreens = {
  signedOut: {Welcome: WelcomeScreen, Phone: PhoneScreen, Otp: OtpScreen},
  newUser: {PrivacyAgreement: PrivacyAgreementScreen, Profile: ProfileScreen},
  tabs: {Family: FamilyScreen},
  family: {
    AddMember: AddMemberScreen,
    MemberConsent: MemberConsentScreen,
    InPersonConsent: InPersonConsentScreen,
    Consents: ConsentsScreen,
    Settings: SettingsScreen,
  },
  provider: {
    Settings: SettingsScreen,
  },
  unverifiedProvider: {
    Settings: SettingsScreen,
  },
  shared: {Privacy: PrivacyScreen},
};
