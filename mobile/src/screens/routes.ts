import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { CalendarDate } from '../domain/calendarDate';
import type { Gap } from '../domain/gaps';
import type { StateCode } from '../domain/states';
import type { TripFields } from '../domain/trip';

export type ClientView = 'dashboard' | 'trips' | 'calendar';

export type TabParams = {
  Dashboard: { year?: number } | undefined;
  /** A `year` of null lists all years. */
  Trips:
    | {
        view?: 'list' | 'calendar';
        year?: number | null;
        state?: StateCode | null;
        scrollTarget?: { tripId: string };
      }
    | undefined;
  Share: undefined;
  Clients: { year?: number } | undefined;
  Invite: undefined;
  Settings: undefined;
};

export type StackParams = {
  // Signed out
  Welcome: undefined;
  SignIn: { email?: string } | undefined;
  CreateAccount: { email?: string } | undefined;
  ResetPassword: { email?: string } | undefined;
  NewPassword: { email: string };

  // Both roles
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Account: undefined;
  ChangePassword: undefined;
  ConfirmEmail: undefined;

  // Traveler
  /** Edits the trip `tripId`, or adds one. `initialFields` prefills the form in both cases. */
  TripEditor: { tripId?: string; initialFields?: Partial<TripFields> } | undefined;
  StateDetail: { state: StateCode; year: number };
  PartialFill: { gap: Gap };
  AbroadEditor: { initialDate: CalendarDate };
  DetectedDays: undefined;
  FailedChanges: undefined;
  Thresholds: undefined;
  InviteCode: { code?: string } | undefined;
  Import: undefined;

  // Professional
  /** `state` and `showsAllYears` filter only the trips view. */
  Client: {
    clientId: string;
    displayName: string;
    year: number;
    view?: ClientView;
    state?: StateCode;
    showsAllYears?: boolean;
  };
  ClientStateDetail: { clientId: string; state: StateCode; year: number };
};

export type StackNavigation = NativeStackNavigationProp<StackParams>;

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;
