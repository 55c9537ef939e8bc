import type { ReactElement } from "react";

import { StatusView } from "@/components/molecules/status-view";
import { useSearchFilters } from "@/hooks/use-search-filters";

type NothingFoundProps = { query: string };

export function NothingFound({ query }: NothingFoundProps): ReactElement {
  const { hasFilters, clearFilters } = useSearchFilters();

  return (
    <StatusView
      icon="noResults"
      title={`Nothing found for ‘${query}’`}
      message={
        hasFilters
          ? "Your filters may be hiding it. Try all apps, anyone and any time."
          : "No filters are on. Try fewer or other words."
      }
      action={{ label: "Clear filters", onPress: clearFilters, isDisabled: !hasFilters }}
    />
  );
}
