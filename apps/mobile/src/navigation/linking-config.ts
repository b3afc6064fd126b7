import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from './routes';

export const LINKING_CONFIG: LinkingOptions<RootStackParamList>['config'] = {
  // A linked screen opens above the tabs, so that Back stays in the app.
  initialRouteName: 'Tabs',
  screens: {
    Welcome: 'welcome',
    SignInCode: 'sign-in',
    SignUp: 'sign-up',
    Onboarding: 'onboarding',
    Suspended: 'suspended',
    Tabs: {
      screens: {
        Discover: 'discover',
        MyRequests: 'requests',
        Calls: 'calls',
        SeekerAccount: 'account',
        CreatorHome: 'home',
        Inbox: 'inbox',
        Earnings: 'earnings',
        Settings: 'settings',
      },
    },
    Profile: 'creators/:handle',
    ComposeDm: 'creators/:handle/dm',
    BookCall: 'creators/:handle/call',
    RequestDetail: 'requests/:requestId',
    Receipt: 'requests/:requestId/receipt',
    RecordReply: 'requests/:requestId/record',
    CallRoom: 'requests/:requestId/call',
    MyReplies: 'replies',
    EarningsReport: 'earnings/report',
    Payouts: 'earnings/payouts',
    Invoice: 'invoices/:invoiceId',
    ConnectTools: 'connect-tools',
    Banner: 'connect-tools/banners/:format',
    Account: 'settings/account',
    EditProfile: 'settings/profile',
    Verification: 'settings/verification',
    GstDetails: 'settings/gst',
    PayoutDetails: 'settings/payout',
    TimeZone: 'settings/time-zone',
    DaysOff: 'settings/days-off',
    Cards: 'account/cards',
    NotificationSettings: 'account/notifications',
    BlockedUsers: 'account/blocked-users',
    DisplayName: 'account/display-name',
    DeleteAccount: 'account/delete',
  },
};
