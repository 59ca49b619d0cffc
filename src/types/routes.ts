import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabParams = {
  Dashboard: undefined;
  Hunts: undefined;
  Review: undefined;
  Register: { huntId: string } | undefined;
  More: undefined;
};

export type StackParams = {
  SignIn: undefined;
  ForgotPassword: { email: string } | undefined;
  AcceptInvitation: { token: string };
  ResetPassword: { token: string };
  SsoSignIn: { token: string };

  Tabs: NavigatorScreenParams<TabParams> | undefined;

  HuntDetail: { huntId: string };
  HuntEditor: { huntId: string } | undefined;
  StopEditor: { huntId: string; stopId?: string };
  ChallengeEditor: { huntId: string; stopId: string; challengeId?: string };
  RejectedChallenges: undefined;

  LiveTracker: { huntId: string };
  ParticipantDetail: { huntId: string; participantId: string };

  Receipt: { clientRef: string };

  SalesHistory: undefined;
  SaleDetail: { saleId: string };
  SalesReport: undefined;
  Shift: undefined;

  ChangePassword: undefined;
  Staff: undefined;
  StaffEditor: { staffId: string } | undefined;
  Locations: undefined;
  LocationEditor: { locationId: string } | undefined;

  LocationAnalytics: { locationId: string; days: 7 | 30 | 90 };
  Operations: undefined;
  AuditLog: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    // Types `useNavigation()`.
    interface RootParamList extends StackParams {}
  }
}
