import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useIsSignedIn, useSessionStage } from '../api/session';
import { AccountScreen } from '../features/account/account-screen';
import { DeleteAccountScreen } from '../features/account/delete-account-screen';
import { DisplayNameScreen } from '../features/account/display-name-screen';
import { SuspendedScreen } from '../features/account/suspended-screen';
import { SignInCodeScreen } from '../features/auth/sign-in-code-screen';
import { SignUpScreen } from '../features/auth/sign-up-screen';
import { WelcomeScreen } from '../features/auth/welcome-screen';
import { CallRoomScreen } from '../features/calls/call-room-screen';
import { CardsScreen } from '../features/cards/cards-screen';
import { BookCallScreen } from '../features/checkout/book-call-screen';
import { ComposeDmScreen } from '../features/checkout/compose-dm-screen';
import { ProfileScreen } from '../features/discovery/profile-screen';
import { EarningsReportScreen } from '../features/earnings/earnings-report-screen';
import { InvoiceScreen } from '../features/earnings/invoice-screen';
import { PayoutsScreen } from '../features/earnings/payouts-screen';
import { NotificationListener } from '../features/notifications/notification-listener';
import { NotificationSettingsScreen } from '../features/notifications/notification-settings-screen';
import { OnboardingScreen } from '../features/onboarding/onboarding-screen';
import { BannerScreen } from '../features/promotion/banner-screen';
import { ConnectToolsScreen } from '../features/promotion/connect-tools-screen';
import { MyRepliesScreen } from '../features/replies/my-replies-screen';
import { RecordReplyScreen } from '../features/replies/record-reply-screen';
import { ReplyUploadsProvider } from '../features/replies/reply-uploads-provider';
import { ReceiptScreen } from '../features/requests/receipt-screen';
import { RequestDetailScreen } from '../features/requests/request-detail-screen';
import { BlockedUsersScreen } from '../features/safety/blocked-users-screen';
import { DaysOffScreen } from '../features/settings/days-off-screen';
import { EditProfileScreen } from '../features/settings/edit-profile-screen';
import { GstDetailsScreen } from '../features/settings/gst-details-screen';
import { PayoutDetailsScreen } from '../features/settings/payout-details-screen';
import { TimeZoneScreen } from '../features/settings/time-zone-screen';
import { VerificationScreen } from '../features/settings/verification-screen';
import { CompactHeader } from '../ui/compact-header';
import { ErrorBoundary } from '../ui/error-boundary';
import { CreatorTabs, SeekerTabs } from './role-tabs';
import type { RootStackParamList } from './routes';

// From iOS 26 a back swipe can start anywhere by default, which conflicts with dragging the playback position.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const Stack = createNativeStackNavigator<RootStackParamList>();

function renderSignedInLayout({ children }: PropsWithChildren): ReactElement {
  return (
    <ReplyUploadsProvider>
      {children}
      <NotificationListener />
    </ReplyUploadsProvider>
  );
}

interface ScreenLayoutProps extends PropsWithChildren {
  route: { params?: object };
  navigation: { canGoBack: () => boolean };
}

/** Confines a render error to its screen, so that Back works and uploads continue. */
function renderScreenLayout({ route, navigation, children }: ScreenLayoutProps): ReactElement {
  const { requestId, handle }: { requestId?: string; handle?: string } = route.params ?? {};
  // A link to the current screen only changes its params. The key discards the previous request's or Creator's state.
  return (
    <ErrorBoundary key={requestId ?? handle} header={navigation.canGoBack() && <CompactHeader />}>
      {children}
    </ErrorBoundary>
  );
}

/** No screen is presented as a modal, because iOS draws modals outside the capture protection. */
export function RootStack(): ReactNode {
  const stage = useSessionStage();
  const isSignedIn = useIsSignedIn();
  const slideUpOptions = { animation: useReducedMotion() ? 'fade' : 'slide_from_bottom' } as const;
  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={SCREEN_OPTIONS}
      layout={isSignedIn ? renderSignedInLayout : undefined}
    >
      {stage === 'signedOut' && (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        </>
      )}
      {stage === 'signUp' && <Stack.Screen name="SignUp" component={SignUpScreen} />}
      {stage === 'onboarding' && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
      {stage === 'suspended' && <Stack.Screen name="Suspended" component={SuspendedScreen} />}
      {isSignedIn && (
        <>
          <Stack.Screen name="Tabs" component={stage === 'creator' ? CreatorTabs : SeekerTabs} />
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen name="RequestDetail" component={RequestDetailScreen} />
          <Stack.Screen name="CallRoom" component={CallRoomScreen} options={slideUpOptions} />
          <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
          <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
          <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </>
      )}
      {stage === 'seeker' && (
        <>
          <Stack.Screen name="ComposeDm" component={ComposeDmScreen} options={slideUpOptions} />
          <Stack.Screen name="BookCall" component={BookCallScreen} options={slideUpOptions} />
          <Stack.Screen name="Cards" component={CardsScreen} />
          <Stack.Screen name="Receipt" component={ReceiptScreen} />
        </>
      )}
      {stage === 'creator' && (
        <>
          <Stack.Screen name="RecordReply" component={RecordReplyScreen} options={slideUpOptions} />
          <Stack.Screen name="MyReplies" component={MyRepliesScreen} />
          <Stack.Screen name="EarningsReport" component={EarningsReportScreen} />
          <Stack.Screen name="Payouts" component={PayoutsScreen} />
          <Stack.Screen name="Invoice" component={InvoiceScreen} />
          <Stack.Screen name="ConnectTools" component={ConnectToolsScreen} />
          <Stack.Screen name="Banner" component={BannerScreen} />
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="Verification" component={VerificationScreen} />
          <Stack.Screen name="GstDetails" component={GstDetailsScreen} />
          <Stack.Screen name="PayoutDetails" component={PayoutDetailsScreen} />
          <Stack.Screen name="TimeZone" component={TimeZoneScreen} />
          <Stack.Screen name="DaysOff" component={DaysOffScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
