import type { ReactElement } from "react";

import { Chip } from "@/components/atoms/chip";
import { ChipScrollView } from "@/components/molecules/chip-scroll-view";
import { Icon } from "@/components/ui/icon";
import { iconSizes } from "@/constants/theme";
import { formatNewMatchCount } from "@/lib/format/counts";
import { joinLabels } from "@/lib/format/lists";
import type { SavedSearch } from "@/lib/types";

/** The row is not virtualised, and the Saved tab lists the rest. */
const MAX_SHORTCUT_COUNT = 10;

type SavedSearchShortcutsProps = {
  savedSearches: SavedSearch[];
  /** Keyed by saved search id. */
  newMatchCounts: Record<string, number>;
  onRun: (savedSearch: SavedSearch) => void;
};

export function SavedSearchShortcuts({
  savedSearches,
  newMatchCounts,
  onRun,
}: SavedSearchShortcutsProps): ReactElement | null {
  if (savedSearches.length === 0) return null;

  return (
    <ChipScrollView>
      {savedSearches.slice(0, MAX_SHORTCUT_COUNT).map((savedSearch) => {
        const newMatchLabel = formatNewMatchCount(newMatchCounts[savedSearch.id]);
        return (
          <Chip
            key={savedSearch.id}
            label={savedSearch.name}
            detail={newMatchLabel}
            accessibilityLabel={joinLabels(savedSearch.name, newMatchLabel)}
            icon={<Icon name="star" size={iconSizes.small} color="star" isFilled />}
            onPress={() => onRun(savedSearch)}
          />
        );
      })}
    </ChipScrollView>
  );
}
