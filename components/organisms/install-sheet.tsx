import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppIcon } from "@/components/atoms/app-icon";
import { AppText } from "@/components/atoms/app-text";
import { Button } from "@/components/atoms/button";
import { Sheet } from "@/components/organisms/sheet";
import { appIconSizes, spacing } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { LaunchFallback } from "@/lib/types";

type InstallSheetProps = {
  fallback: LaunchFallback;
  onOpenStore: (url: string) => void;
  onOpenBrowser: (url: string) => void;
  onClose: () => void;
};

/** Offers the store and the browser for a companion app that did not open. */
export function InstallSheet({
  fallback: { app, storeUrl, webUrl },
  onOpenStore,
  onOpenBrowser,
  onClose,
}: InstallSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  // Cancelling iOS's "Open in" prompt also leads here, so the title does not claim a missing app.
  const title = app.launchUrl ? `Couldn't open ${app.name}` : `Open ${app.name}`;
  useAnnouncement(title);

  return (
    <Sheet onClose={onClose}>
      <BottomSheetScrollView>
        <View
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.summary}>
            <AppIcon appId={app.id} size={appIconSizes.sheet} />
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <AppText color="textSecondary" style={styles.message}>
              {storeUrl ? "Install it, or carry on in your browser." : "Carry on in your browser."}
            </AppText>
          </View>
          {storeUrl ? (
            <Button
              label="Get the app"
              leadingIcon="download"
              onPress={() => onOpenStore(storeUrl)}
            />
          ) : null}
          <Button
            label="Open in browser"
            leadingIcon="browser"
            tone={storeUrl ? "neutral" : "primary"}
            onPress={() => onOpenBrowser(webUrl)}
          />
        </View>
      </BottomSheetScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  summary: { alignItems: "center", gap: spacing.xs, paddingVertical: spacing.lg },
  title: { marginTop: spacing.md, textAlign: "center" },
  message: { textAlign: "center" },
});
