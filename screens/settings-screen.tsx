import { useNavigation } from "@react-navigation/native";
import Constants from "expo-constants";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppIcon } from "@/components/atoms/app-icon";
import { AppText } from "@/components/atoms/app-text";
import { Avatar } from "@/components/atoms/avatar";
import { DisclosureIndicator } from "@/components/atoms/disclosure-indicator";
import { ScreenBanner } from "@/components/molecules/banner";
import { DefaultAppPicker } from "@/components/molecules/default-app-picker";
import { HighlightColourPicker } from "@/components/molecules/highlight-colour-picker";
import { ListRow } from "@/components/molecules/list-row";
import {
  PreferenceAction,
  PreferenceControl,
  PreferenceLink,
  PreferenceSwitch,
} from "@/components/molecules/preference-item";
import { RowGroup } from "@/components/molecules/row-group";
import { SegmentedControl } from "@/components/molecules/segmented-control";
import { TabTitle } from "@/components/molecules/tab-title";
import { ScreenLayout, ScreenScrollView } from "@/components/organisms/screen-layout";
import { showConfirmationToast } from "@/components/organisms/toast-host";
import { appIconSizes, spacing } from "@/constants/theme";
import { useAppearance } from "@/contexts/theme-context";
import { useAccount } from "@/hooks/use-account";
import { useIsOnline } from "@/hooks/use-is-online";
import { useRecentSearches } from "@/hooks/use-recent-searches";
import { useSettings } from "@/hooks/use-settings";
import { APPEARANCE_LABELS } from "@/lib/format/labels";
import { joinDetails, joinLabels } from "@/lib/format/lists";
import { ROLE_LABELS } from "@/lib/format/people";
import { SignOutControl } from "@/screens/shared/sign-out-control";

const PER_APP_LIMIT_OPTIONS = ([3, 5, 10] as const).map((value) => ({
  value,
  label: String(value),
}));
const PREVIEWED_APP_COUNT = 4;

export function SettingsScreen(): ReactElement {
  const isOnline = useIsOnline();
  const { isStorageFull } = useSettings();

  return (
    <ScreenLayout>
      <TabTitle title="Settings" />
      {!isOnline && (
        <ScreenBanner icon="offline" message="You're offline. Changes will sync later." />
      )}
      {isStorageFull && (
        <ScreenBanner message="Your phone is out of space. Keep Ninefold open until your changes sync." />
      )}
      <ScreenScrollView>
        <AccountRow />
        <SearchPreferences />
        <GeneralPreferences />
        <AppText variant="numeric" color="textSecondary" style={styles.version}>
          Ninefold {Constants.expoConfig?.version}
        </AppText>
      </ScreenScrollView>
    </ScreenLayout>
  );
}

function AccountRow(): ReactElement {
  const navigation = useNavigation();
  const { user, organisation, role } = useAccount();
  const membership = joinDetails(organisation?.name, role && ROLE_LABELS[role]);

  return (
    <ListRow
      aria-label={joinLabels("Account", user.displayName, membership)}
      leading={<Avatar name={user.displayName} />}
      trailing={<DisclosureIndicator />}
      onPress={() => navigation.navigate("Account")}
      style={styles.accountRow}
    >
      <AppText variant="action" numberOfLines={2}>
        {user.displayName}
      </AppText>
      <AppText color="textSecondary" numberOfLines={2}>
        {membership}
      </AppText>
    </ListRow>
  );
}

function SearchPreferences(): ReactElement {
  const navigation = useNavigation();
  const { settings, orderedApps, update } = useSettings();
  const { clear: clearHistory } = useRecentSearches();

  function handleClearHistory(): void {
    clearHistory();
    showConfirmationToast("Search history cleared");
  }

  return (
    <RowGroup title="Search">
      <PreferenceLink
        label="App order"
        preview={
          <View style={styles.appIcons}>
            {orderedApps.slice(0, PREVIEWED_APP_COUNT).map((app) => (
              <AppIcon key={app.id} appId={app.id} size={appIconSizes.inline} />
            ))}
          </View>
        }
        onPress={() => navigation.navigate("AppOrder")}
      />
      <DefaultAppPicker
        apps={orderedApps}
        value={settings.defaultAppId}
        onChange={(defaultAppId) => update({ defaultAppId })}
      />
      <PreferenceControl label="Results per app">
        <SegmentedControl
          label="Results per app"
          options={PER_APP_LIMIT_OPTIONS}
          value={settings.perAppLimit}
          onChange={(perAppLimit) => update({ perAppLimit })}
        />
      </PreferenceControl>
      <PreferenceSwitch
        label="Highlight matches"
        isOn={settings.highlight}
        onChange={(highlight) => update({ highlight })}
      />
      <HighlightColourPicker
        value={settings.highlightColour}
        isDisabled={!settings.highlight}
        onChange={(highlightColour) => update({ highlightColour })}
      />
      <PreferenceSwitch
        label="Keep search history"
        isOn={settings.keepHistory}
        onChange={(keepHistory) => update({ keepHistory })}
      />
      <PreferenceAction label="Clear search history" onPress={handleClearHistory} />
    </RowGroup>
  );
}

function GeneralPreferences(): ReactElement {
  const navigation = useNavigation();
  const { appearance } = useAppearance();

  return (
    <RowGroup title="General">
      <PreferenceLink
        label="Appearance"
        value={APPEARANCE_LABELS[appearance]}
        onPress={() => navigation.navigate("Appearance")}
      />
      <PreferenceLink label="Send feedback" onPress={() => navigation.navigate("Feedback")} />
      <SignOutControl>{(action) => <PreferenceAction {...action} isDestructive />}</SignOutControl>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  accountRow: { marginTop: spacing.xs, paddingVertical: spacing.md },
  appIcons: { flexDirection: "row", gap: spacing.xs },
  version: { paddingTop: spacing.xxl, textAlign: "center" },
});
