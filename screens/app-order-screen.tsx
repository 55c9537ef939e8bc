import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/atoms/app-text";
import { LoadFailureView } from "@/components/molecules/load-failure-view";
import { RowListSkeleton } from "@/components/molecules/row-skeleton";
import { AppOrderList } from "@/components/organisms/app-order-list";
import { spacing } from "@/constants/theme";
import { useCatalogue } from "@/hooks/use-catalogue";
import { useSettings } from "@/hooks/use-settings";
import { PushedScreen } from "@/screens/shared/pushed-screen";

export function AppOrderScreen(): ReactElement {
  const { status, refresh } = useCatalogue();
  const { orderedApps, moveApp } = useSettings();

  return (
    <PushedScreen title="App order">
      {status === "loading" && (
        <View style={styles.skeleton}>
          <RowListSkeleton label="Loading your apps" />
        </View>
      )}
      {(status === "offline" || status === "failed") && (
        <LoadFailureView status={status} subject="your apps" onRetry={refresh} />
      )}
      {status === "ready" && (
        <>
          <AppText color="textSecondary" style={styles.instructions}>
            Hold and drag to choose which results come first.
          </AppText>
          <AppOrderList apps={orderedApps} onMove={moveApp} />
        </>
      )}
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: spacing.lg },
  instructions: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
});
