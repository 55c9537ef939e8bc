import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { FadeInView } from "@/components/atoms/fade-in-view";
import { LoadFailureView } from "@/components/molecules/load-failure-view";
import { PullToRefresh } from "@/components/molecules/pull-to-refresh";
import { AppGrid, AppGridSkeleton } from "@/components/organisms/app-grid";
import { HomeHeader } from "@/components/organisms/home-header";
import { SavedSearchShortcuts } from "@/components/organisms/saved-search-shortcuts";
import { ScreenLayout } from "@/components/organisms/screen-layout";
import { useAccount } from "@/hooks/use-account";
import { useCatalogue } from "@/hooks/use-catalogue";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useLauncher } from "@/hooks/use-launcher";
import { useOpenSearch } from "@/hooks/use-open-search";
import { useSavedSearches } from "@/hooks/use-saved-searches";
import { LaunchFallbackSheet } from "@/screens/shared/launch-fallback-sheet";

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const { user, organisation } = useAccount();
  const catalogue = useCatalogue();
  const saved = useSavedSearches();
  const launcher = useLauncher();
  const { openNewSearch, openSavedSearch } = useOpenSearch();
  // On a first launch the tiles wait for the shortcuts above them, which would otherwise move them.
  const status = saved.status === "loading" ? "loading" : catalogue.status;

  return (
    <ScreenLayout>
      <ScrollView
        contentContainerStyle={styles.content}
        refreshControl={
          <PullToRefresh onRefresh={() => Promise.all([catalogue.refresh(), saved.refresh()])} />
        }
      >
        <HomeHeader
          userName={user.displayName}
          organisationName={organisation?.name}
          now={now}
          onOpenAccount={() => navigation.navigate("Account")}
          onOpenSearch={openNewSearch}
        />
        {status === "loading" && <AppGridSkeleton />}
        {(status === "offline" || status === "failed") && (
          <LoadFailureView status={status} subject="your apps" onRetry={catalogue.refresh} />
        )}
        {status === "ready" && (
          <FadeInView>
            <SavedSearchShortcuts
              savedSearches={saved.savedSearches}
              newMatchCounts={saved.newMatchCounts}
              onRun={openSavedSearch}
            />
            <AppGrid apps={catalogue.apps} onOpenApp={launcher.openApp} />
          </FadeInView>
        )}
      </ScrollView>
      <LaunchFallbackSheet launcher={launcher} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
