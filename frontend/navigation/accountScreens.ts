import AbhaScreen from '../screens/abha/AbhaScreen';
import OtpScreen from '../screens/auth/OtpScreen';
import PhoneScreen from '../screens/auth/PhoneScreen';
import PrivacyAgreementScreen from '../screens/auth/PrivacyAgreementScreen';
import ProfileScreen from '../screens/auth/ProfileScreen';
import WelcomeScreen from '../screens/auth/WelcomeScreen';
import AddMemberScreen from '../screens/family/AddMemberScreen';
import ConsentHistoryScreen from '../screens/family/ConsentHistoryScreen';
import ConsentsScreen from '../screens/family/ConsentsScreen';
import EditMemberScreen from '../screens/family/EditMemberScreen';
import FamilyScreen from '../screens/family/FamilyScreen';
import InPersonConsentScreen from '../screens/family/InPersonConsentScreen';
import MemberConsentScreen from '../screens/family/MemberConsentScreen';
import ClosedAccountScreen from '../screens/settings/ClosedAccountScreen';
import DeleteAccountScreen from '../screens/settings/DeleteAccountScreen';
import NoticePreferencesScreen from '../screens/settings/NoticePreferencesScreen';
import PrivacyScreen from '../screens/settings/PrivacyScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import type {AreaScreens, ScreenTable} from './routes';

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
    EditMember: {memberId: string};
    Abha: {memberId: string};
    Consents: undefined;
    ConsentHistory: undefined;
    Settings: undefined;
    NoticePreferences: undefined;
    DeleteAccount: undefined;
    ClosedAccount: undefined;
    Privacy: undefined;
  }
}

const PROVIDER_SCREENS: ScreenTable = {
  Settings: () => SettingsScreen,
  Consents: () => ConsentsScreen,
  ConsentHistory: () => ConsentHistoryScreen,
};

export const accountScreens: AreaScreens = {
  signedOut: {
    Welcome: () => WelcomeScreen,
    Phone: () => PhoneScreen,
    Otp: () => OtpScreen,
  },
  newUser: {
    PrivacyAgreement: () => PrivacyAgreementScreen,
    Profile: () => ProfileScreen,
  },
  closedAccount: {ClosedAccount: () => ClosedAccountScreen},
  tabs: {Family: () => FamilyScreen},
  family: {
    AddMember: () => AddMemberScreen,
    MemberConsent: () => MemberConsentScreen,
    InPersonConsent: () => InPersonConsentScreen,
    EditMember: () => EditMemberScreen,
    Abha: () => AbhaScreen,
    Consents: () => ConsentsScreen,
    ConsentHistory: () => ConsentHistoryScreen,
    Settings: () => SettingsScreen,
    NoticePreferences: () => NoticePreferencesScreen,
    DeleteAccount: () => DeleteAccountScreen,
  },
  provider: PROVIDER_SCREENS,
  unverifiedProvider: PROVIDER_SCREENS,
  shared: {Privacy: () => PrivacyScreen},
};
