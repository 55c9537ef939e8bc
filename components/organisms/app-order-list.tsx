import { type ReactElement, useState } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import ReorderableList, { useIsActive, useReorderableDrag } from "react-native-reorderable-list";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppIcon } from "@/components/atoms/app-icon";
import { AppText } from "@/components/atoms/app-text";
import { ListRow } from "@/components/molecules/list-row";
import { playLightHaptic } from "@/components/ui/haptics";
import { Icon } from "@/components/ui/icon";
import { appIconSizes, shadows, spacing } from "@/constants/theme";
import type { SuiteApp } from "@/lib/types";

const LONG_PRESS_DELAY_MS = 200;
// The delay keeps scrolling and swipe-back working. The pan cancels a pending long press, whose
// JavaScript timer can be several frames late, so it must activate well after that timer.
const PAN_DELAY_MS = LONG_PRESS_DELAY_MS + 100;
const CELL_ANIMATIONS = { opacity: 1 };

const MOVE_UP = { name: "moveUp", label: "Move up" };
const MOVE_DOWN = { name: "moveDown", label: "Move down" };

type AppOrderListProps = { apps: SuiteApp[]; onMove: (fromIndex: number, toIndex: number) => void };

export function AppOrderList({ apps, onMove }: AppOrderListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [panGesture] = useState(() => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS));

  function handleMove(fromIndex: number, toIndex: number): void {
    playLightHaptic();
    onMove(fromIndex, toIndex);
    AccessibilityInfo.announceForAccessibility(
      `Moved to position ${toIndex + 1} of ${apps.length}`,
    );
  }

  return (
    <ReorderableList
      data={apps}
      keyExtractor={(app) => app.id}
      renderItem={({ item, index }) => (
        <AppOrderRow app={item} index={index} appCount={apps.length} onMove={handleMove} />
      )}
      onReorder={({ from, to }) => handleMove(from, to)}
      panGesture={panGesture}
      cellAnimations={CELL_ANIMATIONS}
      shouldUpdateActiveItem
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
    />
  );
}

type AppOrderRowProps = Pick<AppOrderListProps, "onMove"> & {
  app: SuiteApp;
  index: number;
  appCount: number;
};

function AppOrderRow({ app, index, appCount, onMove }: AppOrderRowProps): ReactElement {
  const startDrag = useReorderableDrag();
  const isDragging = useIsActive();
  const actions = [...(index > 0 ? [MOVE_UP] : []), ...(index < appCount - 1 ? [MOVE_DOWN] : [])];

  return (
    <ListRow
      testID={`app-order-${app.id}`}
      aria-label={`${app.name}, position ${index + 1} of ${appCount}`}
      accessibilityActions={actions}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(index, nativeEvent.actionName === MOVE_UP.name ? index - 1 : index + 1)
      }
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={startDrag}
      leading={<AppIcon appId={app.id} size={appIconSizes.result} />}
      trailing={<Icon name="dragHandle" color="textSecondary" />}
      style={[styles.row, isDragging && styles.draggedRow]}
    >
      <AppText variant="label">{app.name}</AppText>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  row: { marginBottom: spacing.xs, paddingVertical: spacing.md },
  draggedRow: { opacity: 1, boxShadow: shadows.floating },
});
