import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { useSession } from "@/hooks/use-session";
import type { StackParamList } from "@/navigation/routes";
import { TabNavigator } from "@/navigation/tab-navigator";
import { AccountScreen } from "@/screens/account-screen";
import { AppOrderScreen } from "@/screens/app-order-screen";
import { AppearanceScreen } from "@/screens/appearance-screen";
import { ChangePasswordScreen } from "@/screens/change-password-screen";
import { FeedbackScreen } from "@/screens/feedback-screen";
import { NoOrganisationScreen } from "@/screens/no-organisation-screen";
import { PreviewScreen } from "@/screens/preview-screen";
import { SearchScreen } from "@/screens/search/search-screen";
import { ServerAddressScreen } from "@/screens/server-address-screen";
import { SignInScreen } from "@/screens/sign-in-screen";

const Stack = createNativeStackNavigator<StackParamList>();

/** Registers only the screens that the session allows, so a change of session replaces the stack. */
export function StackNavigator(): ReactElement {
  const { status } = useSession();
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? "fade" : "default" }}
    >
      {status === "needsServer" && (
        <Stack.Screen name="ServerAddress" component={ServerAddressScreen} />
      )}
      {status === "signedOut" && (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="ChangeServer" component={ServerAddressScreen} />
        </>
      )}
      {status === "noOrganisation" && (
        <Stack.Screen name="NoOrganisation" component={NoOrganisationScreen} />
      )}
      {status === "signedIn" && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="Preview" component={PreviewScreen} />
          <Stack.Screen name="AppOrder" component={AppOrderScreen} />
          <Stack.Screen name="Appearance" component={AppearanceScreen} />
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
          <Stack.Screen name="Feedback" component={FeedbackScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
