import type { BannerFormat } from '@reach/contracts/promotion';
import {
  StackActions,
  useNavigation,
  useRoute,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';

export type TabParamList = {
  Discover: undefined;
  MyRequests: undefined;
  Calls: undefined;
  SeekerAccount: undefined;
  CreatorHome: undefined;
  Inbox: undefined;
  Earnings: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  SignInCode: { email: string };
  SignUp: undefined;
  Onboarding: undefined;
  Suspended: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Profile: { handle: string };
  RequestDetail: { requestId: string };
  CallRoom: { requestId: string };
  NotificationSettings: undefined;
  BlockedUsers: undefined;
  DisplayName: undefined;
  DeleteAccount: undefined;

  ComposeDm: { handle: string; initialBody?: string };
  BookCall: { handle: string; callStart?: string };
  Cards: undefined;
  Receipt: { requestId: string };

  RecordReply: { requestId: string };
  MyReplies: undefined;
  EarningsReport: { month?: string } | undefined;
  Payouts: undefined;
  Invoice: { invoiceId: string; number: string };
  ConnectTools: undefined;
  Banner: { format: BannerFormat };
  Account: undefined;
  EditProfile: undefined;
  Verification: undefined;
  GstDetails: undefined;
  PayoutDetails: undefined;
  TimeZone: undefined;
  DaysOff: undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its types from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging requires an interface.
    interface RootParamList extends RootStackParamList {}
  }
}

/** `useNavigation` with the stack's methods, such as `replace` and `popTo`. */
export function useStackNavigation(): NativeStackNavigationProp<RootStackParamList> {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}

export function useScreenParams<Name extends keyof RootStackParamList>(): RootStackParamList[Name] {
  return useRoute<RouteProp<RootStackParamList, Name>>().params as RootStackParamList[Name];
}

/** Returns a function that closes every stacked screen and selects a tab. */
export function useOpenTab(): (tabName: keyof TabParamList) => void {
  const navigation = useNavigation();
  return useCallback((tabName) => navigation.dispatch(StackActions.popTo('Tabs', { screen: tabName })), [navigation]);
}
