import { type ReactElement, useEffect, useRef } from "react";
import { type LayoutRectangle, type ScrollView, useWindowDimensions } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { Chip } from "@/components/atoms/chip";
import { ChipScrollView } from "@/components/molecules/chip-scroll-view";
import { Icon } from "@/components/ui/icon";
import { appColors, iconSizes } from "@/constants/theme";
import { formatMatchCount, formatResultCount } from "@/lib/format/counts";
import type { AppId, SuiteApp } from "@/lib/types";

type AppFilterChipsProps = {
  apps: SuiteApp[];
  /** Null selects All. */
  selectedAppId: AppId | null;
  matchCounts: Partial<Record<AppId, number>>;
  onSelect: (appId: AppId | null) => void;
};

/** All, then one chip for each app. The row scrolls to centre the selected chip. */
export function AppFilterChips({
  apps,
  selectedAppId,
  matchCounts,
  onSelect,
}: AppFilterChipsProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const { width: rowWidth } = useWindowDimensions();
  const rowRef = useRef<ScrollView>(null);
  const scrollOffsetsRef = useRef(new Map<AppId | null, number>());

  useEffect(() => {
    rowRef.current?.scrollTo({
      x: scrollOffsetsRef.current.get(selectedAppId) ?? 0,
      animated: !isMotionReduced,
    });
  }, [selectedAppId, isMotionReduced]);

  function handleChipLayout(appId: AppId, layout: LayoutRectangle): void {
    const x = Math.max(0, layout.x + (layout.width - rowWidth) / 2);
    scrollOffsetsRef.current.set(appId, x);
    if (appId === selectedAppId) rowRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <ChipScrollView ref={rowRef} role="radiogroup" aria-label="App to search">
      <Chip label="All" isSelected={selectedAppId === null} onPress={() => onSelect(null)} />
      {apps.map(({ id, name }) => {
        const matchCount = matchCounts[id];
        const isSelected = id === selectedAppId;
        return (
          <Chip
            key={id}
            label={name}
            detail={matchCount ? formatMatchCount(matchCount) : undefined}
            accessibilityLabel={matchCount ? `${name}, ${formatResultCount(matchCount)}` : name}
            icon={
              <Icon
                name={id}
                size={iconSizes.small}
                color="onPrimary"
                tintColor={isSelected ? undefined : appColors[id]}
                isFilled
              />
            }
            isSelected={isSelected}
            onPress={() => onSelect(id)}
            onLayout={(event) => handleChipLayout(id, event.nativeEvent.layout)}
          />
        );
      })}
    </ChipScrollView>
  );
}
