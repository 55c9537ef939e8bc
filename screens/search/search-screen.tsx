import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ScreenLayout } from "@/components/organisms/screen-layout";
import { useIsOnline } from "@/hooks/use-is-online";
import { SearchContent } from "@/screens/search/search-content";
import { SearchFilterControls } from "@/screens/search/search-filter-controls";
import { SearchHeader } from "@/screens/search/search-header";

export type SearchParams = {
  /** Opens the keyboard. False for a saved search, whose results the keyboard would cover. */
  autoFocus: boolean;
};

/** Each part subscribes to its own state, so a keystroke renders only the header. */
export function SearchScreen({ route }: StaticScreenProps<SearchParams>): ReactElement {
  const isOnline = useIsOnline();

  return (
    <ScreenLayout>
      <SearchHeader autoFocus={route.params.autoFocus && isOnline} />
      <SearchFilterControls />
      <SearchContent />
    </ScreenLayout>
  );
}
