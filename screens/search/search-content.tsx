import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { LabelledAction } from "@/components/atoms/text-button";
import { ScreenBanner } from "@/components/molecules/banner";
import { Hint } from "@/components/molecules/hint";
import { ResultListSkeleton } from "@/components/molecules/row-skeleton";
import { StatusView } from "@/components/molecules/status-view";
import { QUERY_LENGTH } from "@/constants/limits";
import { spacing } from "@/constants/theme";
import { useIsOnline } from "@/hooks/use-is-online";
import { useSearchResults } from "@/hooks/use-search-results";
import { formatError } from "@/lib/format/errors";
import { NothingFound } from "@/screens/search/nothing-found";
import { SearchResults } from "@/screens/search/search-results";
import { OfflineSuggestions, SearchSuggestions } from "@/screens/search/search-suggestions";

/** Everything below the filters, by the state of the search. */
export function SearchContent(): ReactElement {
  const { state, retry, showMore } = useSearchResults();
  const retryAction = { label: "Retry", onPress: retry };
  const slowBanner = (
    <ScreenBanner icon="slow" message="Search is taking longer than usual" action={retryAction} />
  );

  switch (state.status) {
    case "idle":
      return <SearchSuggestions />;
    case "offline":
      return (
        <>
          <ScreenBanner icon="offline" message="You're offline. Showing saved searches only" />
          <OfflineSuggestions />
        </>
      );
    case "tooShort":
      return <LengthHint message={`Type at least ${QUERY_LENGTH.min} characters to search.`} />;
    case "tooLong":
      return (
        <LengthHint message={`Shorten your search to ${QUERY_LENGTH.max} characters or fewer.`} />
      );
    case "loading":
      return (
        <>
          {state.isSlow && slowBanner}
          <ResultListSkeleton />
        </>
      );
    case "failed":
      return (
        <StatusView
          icon="warning"
          title="Couldn't search"
          message={formatError(state.error) ?? ""}
          action={retryAction}
        />
      );
    case "empty":
      return <NothingFound query={state.query} />;
    case "results":
      return (
        <>
          {state.isSlow && slowBanner}
          {state.isOutdated && !state.isSlow && <OutdatedBanner retryAction={retryAction} />}
          <SearchResults
            query={state.query}
            isCorrected={state.correctedQuery !== null}
            groups={state.groups}
            isUpdating={state.isUpdating}
            onShowMore={showMore}
          />
        </>
      );
  }
}

function OutdatedBanner({ retryAction }: { retryAction: LabelledAction }): ReactElement {
  const isOnline = useIsOnline();
  const message = "These results may be outdated.";

  if (isOnline) return <ScreenBanner message={message} action={retryAction} />;
  return <ScreenBanner icon="offline" message={`You're offline. ${message}`} />;
}

function LengthHint({ message }: { message: string }): ReactElement {
  return (
    <View style={styles.hint}>
      <Hint icon="info">{message}</Hint>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.lg },
});
