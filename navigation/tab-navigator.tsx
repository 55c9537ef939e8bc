import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/atoms/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { iconSizes, MAX_FONT_SCALE, spacing, typography } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";
import type { TabParamList } from "@/navigation/routes";
import { HomeScreen } from "@/screens/home-screen";
import { SavedSearchesScreen } from "@/screens/saved-searches-screen";
import { SettingsScreen } from "@/screens/settings-screen";

const TAB_BAR_HEIGHT_WITHOUT_LABEL = 44;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(label: string, icon: IconName): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: label,
    tabBarButtonTestID: `tab-${label.toLowerCase()}`,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={icon} size={iconSizes.large} tintColor={color} isFilled={focused} />
    ),
    tabBarLabel: ({ color }) => (
      <AppText variant="byline" numberOfLines={1} style={{ color }}>
        {label}
      </AppText>
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const labelHeight = typography.byline.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.textPrimary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: "below-icon",
        tabBarStyle: {
          height: TAB_BAR_HEIGHT_WITHOUT_LABEL + labelHeight + insets.bottom,
          paddingTop: spacing.xs,
          borderTopWidth: 0,
          elevation: 0,
        },
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions("Home", "allApps")}
      />
      <Tab.Screen
        name="Saved"
        component={SavedSearchesScreen}
        options={createTabOptions("Saved", "star")}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions("Settings", "settings")}
      />
    </Tab.Navigator>
  );
}
