import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { AccountScreen } from '../screens/account/AccountScreen';
import { ChangePasswordScreen } from '../screens/account/ChangePasswordScreen';
import { ConfirmEmailScreen } from '../screens/account/ConfirmEmailScreen';
import { CreateAccountScreen } from '../screens/auth/CreateAccountScreen';
import { NewPasswordScreen } from '../screens/auth/NewPasswordScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { AbroadEditorScreen } from '../screens/calendar/AbroadEditorScreen';
import { PartialFillScreen } from '../screens/calendar/PartialFillScreen';
import { ClientScreen } from '../screens/clients/ClientScreen';
import { ClientStateDetailScreen } from '../screens/clients/ClientStateDetailScreen';
import { StateDetailScreen } from '../screens/dashboard/StateDetailScreen';
import { DetectedDaysScreen } from '../screens/detectedDays/DetectedDaysScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import type { StackParams } from '../screens/routes';
import { ThresholdsScreen } from '../screens/settings/ThresholdsScreen';
import { InviteCodeScreen } from '../screens/share/InviteCodeScreen';
import { TripEditorScreen } from '../screens/tripEditor/TripEditorScreen';
import { FailedChangesScreen } from '../screens/trips/FailedChangesScreen';
import { ProfessionalTabs, TravelerTabs } from './TabNavigators';

const Stack = createNativeStackNavigator<StackParams>();

const accountScreens = (
  <>
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
  </>
);

export function SignedOutStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
    </Stack.Navigator>
  );
}

export function TravelerStack(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TravelerTabs} />
      <Stack.Screen
        name="TripEditor"
        component={TripEditorScreen}
        options={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
      />
      <Stack.Screen name="StateDetail" component={StateDetailScreen} />
      <Stack.Screen name="PartialFill" component={PartialFillScreen} />
      <Stack.Screen name="AbroadEditor" component={AbroadEditorScreen} />
      <Stack.Screen name="DetectedDays" component={DetectedDaysScreen} />
      <Stack.Screen name="FailedChanges" component={FailedChangesScreen} />
      <Stack.Screen name="Thresholds" component={ThresholdsScreen} />
      <Stack.Screen name="InviteCode" component={InviteCodeScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      {accountScreens}
    </Stack.Navigator>
  );
}

export function ProfessionalStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={ProfessionalTabs} />
      <Stack.Screen name="Client" component={ClientScreen} />
      <Stack.Screen name="ClientStateDetail" component={ClientStateDetailScreen} />
      {accountScreens}
    </Stack.Navigator>
  );
}
