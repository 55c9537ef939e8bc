import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/atoms/button";
import { Chip } from "@/components/atoms/chip";
import { GroupHeading } from "@/components/molecules/group-heading";
import { PreferenceControl, PreferenceSwitch } from "@/components/molecules/preference-item";
import { SegmentedControl } from "@/components/molecules/segmented-control";
import { DateRangePicker } from "@/components/organisms/date-range-picker";
import { SheetForm } from "@/components/organisms/sheet-form";
import { spacing } from "@/constants/theme";
import { useFilterDraft } from "@/hooks/use-filter-draft";
import { ITEM_TYPE_LABELS } from "@/lib/format/labels";

const DATE_RANGE_OPTIONS = [
  { value: "any", label: "Any time" },
  { value: "d7", label: "7 days" },
  { value: "d30", label: "30 days" },
  { value: "custom", label: "Custom" },
] as const;

const SORT_OPTIONS = [
  { value: "relevance", label: "Best match" },
  { value: "newest", label: "Newest" },
] as const;

type MoreFiltersFormProps = { onClose: () => void };

export function MoreFiltersForm({ onClose }: MoreFiltersFormProps): ReactElement {
  const { draft, update, itemTypes, isRangeInvalid, reset, apply } = useFilterDraft();

  function handleApply(): void {
    if (apply()) onClose();
  }

  return (
    <SheetForm
      title="More filters"
      resetAction={{ label: "Reset", onPress: reset }}
      footer={<Button label="Show results" isDisabled={isRangeInvalid} onPress={handleApply} />}
      onClose={onClose}
    >
      <BottomSheetScrollView contentContainerStyle={styles.content}>
        <GroupHeading title="Date" />
        <SegmentedControl
          label="Date"
          options={DATE_RANGE_OPTIONS}
          value={draft.dateRange}
          onChange={(dateRange) => update({ dateRange })}
        />
        {draft.dateRange === "custom" && (
          <DateRangePicker
            range={{ from: draft.from, to: draft.to }}
            isInvalid={isRangeInvalid}
            onChange={update}
          />
        )}
        <GroupHeading title="Type" />
        <View role="radiogroup" aria-label="Type" style={styles.chips}>
          <Chip
            label="Any"
            isSelected={draft.itemType === null}
            onPress={() => update({ itemType: null })}
          />
          {itemTypes.map((itemType) => (
            <Chip
              key={itemType}
              label={ITEM_TYPE_LABELS[itemType]}
              isSelected={draft.itemType === itemType}
              onPress={() => update({ itemType })}
            />
          ))}
        </View>
        <View style={styles.rows}>
          <PreferenceSwitch
            label="Only items I own"
            isOn={draft.ownedByMe}
            onChange={(ownedByMe) => update({ ownedByMe })}
          />
          <PreferenceControl label="Sort by">
            <SegmentedControl
              label="Sort by"
              options={SORT_OPTIONS}
              value={draft.sort}
              onChange={(sort) => update({ sort })}
            />
          </PreferenceControl>
        </View>
      </BottomSheetScrollView>
    </SheetForm>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  rows: { gap: spacing.xs, paddingTop: spacing.xxl },
});
