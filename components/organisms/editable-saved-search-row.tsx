import { type ReactElement, useEffect, useRef } from "react";
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { AppText } from "@/components/atoms/app-text";
import { Touchable } from "@/components/atoms/touchable";
import { SavedSearchRow, type SavedSearchRowProps } from "@/components/molecules/saved-search-row";
import { Icon } from "@/components/ui/icon";
import { radii, spacing, toneColors } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";

const EDIT_ACTIONS = [
  { name: "rename", label: "Rename", tone: "neutral" },
  { name: "delete", label: "Delete", tone: "error" },
] as const;

const ACCESSIBILITY_ACTIONS = EDIT_ACTIONS.map(({ name, label }) => ({ name, label }));

type EditableSavedSearchRowProps = Pick<
  SavedSearchRowProps,
  "savedSearch" | "apps" | "newMatchCount" | "onPress"
> & {
  canEdit: boolean;
  /** Whether the actions are revealed. The list keeps at most one row open. */
  isOpen: boolean;
  onOpen: () => void;
  onClose: () => void;
  onRename: () => void;
  onDelete: () => void;
};

/** A saved search whose actions appear on a swipe or a long press, and in a screen reader's menu. */
export function EditableSavedSearchRow({
  canEdit,
  isOpen,
  onOpen,
  onClose,
  onPress,
  onRename,
  onDelete,
  ...rowProps
}: EditableSavedSearchRowProps): ReactElement {
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => {
    if (!isOpen) return;
    const swipeable = swipeableRef.current;
    return () => swipeable?.close();
  }, [isOpen]);

  function runAction(actionName: string): void {
    onClose();
    if (actionName === "rename") onRename();
    if (actionName === "delete") onDelete();
  }

  function handlePress(): void {
    // The release that ends a swipe can also arrive as a press.
    if (!isOpen) onPress();
  }

  function handleLongPress(): void {
    onOpen();
    swipeableRef.current?.openRight();
  }

  function renderActions(): ReactElement {
    return (
      <View aria-hidden={!isOpen} style={styles.actions}>
        {EDIT_ACTIONS.map(({ name, label, tone }) => (
          <Touchable
            key={name}
            aria-label={`${label} ${rowProps.savedSearch.name}`}
            disabled={!canEdit}
            onPress={() => runAction(name)}
            style={[styles.action, { backgroundColor: colors[toneColors[tone].background] }]}
          >
            <Icon name={name} color={toneColors[tone].foreground} />
            <AppText variant="byline" color={toneColors[tone].foreground}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={onOpen}
      onSwipeableClose={onClose}
      containerStyle={styles.container}
    >
      {/* A tap on an open row goes to Swipeable alone, which closes the row. */}
      <View collapsable={false} style={isOpen && styles.openRow}>
        <SavedSearchRow
          {...rowProps}
          accessibilityActions={canEdit ? ACCESSIBILITY_ACTIONS : undefined}
          onAccessibilityAction={(event: AccessibilityActionEvent) =>
            runAction(event.nativeEvent.actionName)
          }
          onLongPress={handleLongPress}
          onPress={handlePress}
        />
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.xs, borderRadius: radii.row },
  openRow: { pointerEvents: "box-only" },
  actions: { flexDirection: "row", gap: spacing.xs, paddingStart: spacing.xs },
  action: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
    minWidth: 72,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.row,
  },
});
