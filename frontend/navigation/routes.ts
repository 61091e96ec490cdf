import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';

export type TabParamList = {
  Home: undefined;
  Bookings: {memberId?: string} | undefined;
  Records: {memberId?: string} | undefined;
  Medications: undefined;
  Family: undefined;
};

/** Each area's screen list adds its routes by declaration merging. */
export interface StackParams {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
}

export type RouteName = keyof StackParams;
export type StackParamList = {[Name in RouteName]: StackParams[Name]};

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<StackParamList>
>;

/** Imports are lazy, so a screen's module is evaluated only when its function is called. */
export type ScreenTable = {
  [Name in RouteName]?: () => ComponentType<ScreenProps<Name>>;
};

/** Who is using the app. Each audience has its own stack. */
export type Audience =
  | 'signedOut'
  | 'newUser'
  | 'closedAccount'
  | 'family'
  | 'provider'
  | 'unverifiedProvider';

export interface AreaScreens extends Partial<Record<Audience, ScreenTable>> {
  /** For every audience. */
  shared?: ScreenTable;
  tabs?: {[Name in keyof TabParamList]?: () => ComponentType<TabProps<Name>>};
}
