import { type ReactElement, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useTheme } from "@/contexts/theme-context";

// On Android a scroll view passes itself to its refresh control through `children` and `style`.
type PullToRefreshProps = Pick<RefreshControlProps, "children" | "style"> & {
  /** The spinner shows until the promise settles. */
  onRefresh: () => Promise<unknown>;
};

export function PullToRefresh({ onRefresh, ...controlProps }: PullToRefreshProps): ReactElement {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.textPrimary]}
      progressBackgroundColor={colors.surface}
      {...controlProps}
    />
  );
}
