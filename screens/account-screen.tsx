import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/atoms/app-text";
import { Avatar } from "@/components/atoms/avatar";
import { DetailList } from "@/components/molecules/detail-list";
import { PreferenceAction, PreferenceLink } from "@/components/molecules/preference-item";
import { RowGroup } from "@/components/molecules/row-group";
import { ScreenScrollView } from "@/components/organisms/screen-layout";
import { avatarSizes, spacing } from "@/constants/theme";
import { useAccount } from "@/hooks/use-account";
import { formatServerUrl } from "@/lib/format/labels";
import { ROLE_LABELS } from "@/lib/format/people";
import { PushedScreen } from "@/screens/shared/pushed-screen";
import { SignOutControl } from "@/screens/shared/sign-out-control";

export function AccountScreen(): ReactElement {
  const navigation = useNavigation();
  const { user, organisation, role, serverUrl } = useAccount();

  return (
    <PushedScreen title="Account">
      <ScreenScrollView>
        <View style={styles.profile}>
          <Avatar name={user.displayName} size={avatarSizes.large} />
          <AppText variant="heading" style={[styles.centredText, styles.name]}>
            {user.displayName}
          </AppText>
          <AppText selectable color="textSecondary" style={styles.centredText}>
            {user.email}
          </AppText>
        </View>
        <DetailList
          details={{
            Organisation: organisation?.name,
            Role: role && ROLE_LABELS[role],
            "Signs in with": user.hasPassword ? null : "Single sign-on",
            Server: formatServerUrl(serverUrl),
          }}
        />
        <RowGroup title="Security">
          {user.hasPassword && (
            <PreferenceLink
              label="Change password"
              onPress={() => navigation.navigate("ChangePassword")}
            />
          )}
          <SignOutControl>
            {(action) => <PreferenceAction {...action} isDestructive />}
          </SignOutControl>
        </RowGroup>
      </ScreenScrollView>
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: "center", paddingTop: spacing.lg, paddingBottom: spacing.xxl },
  centredText: { alignSelf: "stretch", textAlign: "center" },
  name: { paddingTop: spacing.md },
});
