import { type ReactElement, useState } from "react";

import { AppFilterChips } from "@/components/organisms/app-filter-chips";
import { FilterBar } from "@/components/organisms/filter-bar";
import { Sheet } from "@/components/organisms/sheet";
import { useIsOnline } from "@/hooks/use-is-online";
import { useSearchFilters } from "@/hooks/use-search-filters";
import { formatContactSelection } from "@/lib/format/people";
import { MoreFiltersForm } from "@/screens/search/more-filters-form";
import { PeopleForm } from "@/screens/search/people-form";

/** The controls are hidden offline. An open sheet stays, so that its selection is not lost. */
export function SearchFilterControls(): ReactElement {
  const isOnline = useIsOnline();
  const { filters, contacts, apps, selectedAppId, matchCounts, moreFilterCount, selectApp } =
    useSearchFilters();
  const [openSheet, setOpenSheet] = useState<"people" | "moreFilters" | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <>
      {isOnline && (
        <>
          <AppFilterChips
            apps={apps}
            selectedAppId={selectedAppId}
            matchCounts={matchCounts}
            onSelect={selectApp}
          />
          <FilterBar
            peopleLabel={formatContactSelection(filters.contactIds, contacts)}
            moreFilterCount={moreFilterCount}
            onOpenPeople={() => setOpenSheet("people")}
            onOpenMoreFilters={() => setOpenSheet("moreFilters")}
          />
        </>
      )}
      {openSheet && (
        <Sheet height="92%" onClose={closeSheet}>
          {openSheet === "people" ? (
            <PeopleForm onClose={closeSheet} />
          ) : (
            <MoreFiltersForm onClose={closeSheet} />
          )}
        </Sheet>
      )}
    </>
  );
}
